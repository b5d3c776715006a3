import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { getInitials } from '../../lib/text';
import { colors, radii, sizes, tones } from '../../theme';

/** A tinted circle or square that holds an `icon`, or else the initials of a `name`. */
export function Avatar({ icon, name, tone = 'primary', size = sizes.avatar, isSquare }) {
  const { color, background } = tones[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: isSquare ? radii.md : radii.pill,
    backgroundColor: colors[background],
  };
  return (
    <Stack aria-hidden align="center" justify="center" style={style}>
      {icon ? (
        <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
      ) : (
        <Text variant="strong" color={color} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </Stack>
  );
}
