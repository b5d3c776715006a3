import { View } from 'react-native';

import { spacing } from '../../theme';

/** A column. `gap` and `padding` are keys of `spacing`; `grow` fills the parent. */
export function Stack({ gap = 'none', padding, align, justify, grow, style, ...props }) {
  const layoutStyle = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layoutStyle, grow && { flex: 1 }, style]} {...props} />;
}

/** A `Stack` laid out horizontally. With `wrap`, children move down when text is large. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }) {
  const rowStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}
