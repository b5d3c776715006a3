import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Pattern, Rect, Svg } from 'react-native-svg';

import { Text } from '../../../../components/ui';
import { colors, radii, spacing } from '../../../../theme';

const STRIPE_WIDTH = 6;

function Stripes() {
  const patternId = useId();
  const tileSize = 2 * STRIPE_WIDTH;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={tileSize}
          height={tileSize}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Rect width={STRIPE_WIDTH} height={tileSize} fill={colors.outline} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

export function AbsenceBlock({ title, detail }) {
  return (
    <View accessible style={styles.block}>
      <Stripes />
      <View style={styles.text}>
        <Text variant="label" color="secondaryText">
          {title}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs / 2 },
});
