import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { colors, sizes } from '../../theme';

export const iconFontAssets = MaterialCommunityIcons.font;

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, color = 'primary', size = sizes.icon }) {
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
