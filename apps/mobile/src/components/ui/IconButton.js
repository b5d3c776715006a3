import { StyleSheet, View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing, tones } from '../../theme';

/** `label` is read by screen readers. */
export function IconButton({ icon, label, tone = 'plain', color, badgeCount, disabled, ...props }) {
  const backgroundColor = colors[tones[disabled && tone !== 'plain' ? 'neutral' : tone].background];
  return (
    <View>
      <Touchable
        aria-label={label}
        disabled={disabled}
        style={[styles.button, { backgroundColor }]}
        {...props}
      >
        <Icon name={icon} color={disabled ? 'fieldOutline' : (color ?? tones[tone].color)} />
      </Touchable>
      <CountBadge count={badgeCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
