import { Text as PaperText } from 'react-native-paper';

import { colors, typography } from '../../theme';

const DEFAULT_COLOR_BY_VARIANT = {
  display: 'heading',
  title: 'heading',
  section: 'heading',
  caption: 'secondaryText',
};

/** `variant` is a key of `typography`, and `color` a key of `colors`. `grow` fills a row. */
export function Text({ variant = 'body', color, align, grow, style, ...props }) {
  const colorName = color ?? DEFAULT_COLOR_BY_VARIANT[variant] ?? 'text';
  const flexStyle = grow ? { flex: 1 } : { flexShrink: 1 };
  return (
    <PaperText
      style={[
        typography[variant],
        flexStyle,
        { color: colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
