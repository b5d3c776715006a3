import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { colors, radii, sizes, spacing, tones } from '../../theme';

/** A tinted status. Put it in a `Row`, or it stretches. */
export function Pill({ label, tone = 'primary', icon, numberOfLines }) {
  const { color, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
      <Text variant="label" color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.lg,
  },
});
