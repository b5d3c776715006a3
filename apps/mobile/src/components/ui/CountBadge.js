import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, spacing, typography } from '../../theme';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="tab"
        color="onPrimary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: typography.tab.lineHeight,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
});
