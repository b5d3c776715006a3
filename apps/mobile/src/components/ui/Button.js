import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsOnline } from '../../lib/useIsOnline';
import { colors, radii, sizes, spacing, tones } from '../../theme';

const VARIANTS = {
  main: tones.action,
  primary: tones.solid,
  outline: { color: 'primary', background: 'surface', border: 'outlineStrong' },
  text: { color: 'primary', background: 'transparent' },
  danger: { color: 'onPrimary', background: 'error' },
  dangerOutline: { color: 'error', background: 'surface', border: 'outlineStrong' },
  dangerText: { color: 'error', background: 'transparent' },
};

function getPalette(variant, isDisabled) {
  if (!isDisabled) {
    return VARIANTS[variant];
  }
  const { background } = VARIANTS[variant];
  return background === 'transparent' ? { color: 'secondaryText', background } : tones.neutral;
}

/** A screen has one `main` button. `needsNetwork` disables it under the offline banner. */
export function Button({
  label,
  variant = 'main',
  icon,
  isCompact,
  isLoading,
  disabled,
  needsNetwork,
  style,
  ...props
}) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (needsNetwork && !isOnline));
  const { color, background, border = 'transparent' } = getPalette(variant, isDisabled);
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, colorStyle, style]}
      {...props}
    >
      {isLoading ? (
        <Spinner aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.header, paddingHorizontal: spacing.md },
});
