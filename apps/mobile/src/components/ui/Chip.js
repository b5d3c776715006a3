import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../theme';

/** One choice among several: a pill, or with `isTile` a cell of a `Grid` with an optional `detail`. */
export function Chip({ label, detail, icon, isSelected, isTile, role = 'radio', style, ...props }) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[
        styles.chip,
        isTile ? styles.tile : styles.pill,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
      <Text variant="strong" color={color} align="center">
        {label}
      </Text>
      {detail && (
        <Text variant="label" color={isSelected ? color : 'success'}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  pill: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  tile: { flexGrow: 1, padding: spacing.xs, borderRadius: radii.md },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
