import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';

/** Equal columns across the screen: as many as fit `minColumnWidth` at the user's text size. */
export function Grid({ minColumnWidth, children, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor((width - 2 * spacing.lg) / (minColumnWidth * fontScale)),
  );
  return (
    <View style={styles.grid} {...props}>
      {Children.toArray(children).map((child) => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
