import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../../theme';

/** A small action that takes the room of one line of text, with a full-size touch target. */
export function TextLink({
  label,
  icon,
  trailingIcon,
  color = 'primary',
  numberOfLines,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={styles.link} {...props}>
      {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
      <Text variant="label" color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={sizes.iconSmall} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.md,
    borderRadius: radii.md,
  },
});
