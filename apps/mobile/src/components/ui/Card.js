import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { colors, radii, shadows, spacing } from '../../theme';

/** `gap` and `padding` are keys of `spacing`. With `onPress`, the whole card is a button. */
export function Card({ gap = 'sm', padding = 'lg', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const spacingStyle = { gap: spacing[gap], padding: spacing[padding] };
  return <Container style={[styles.card, spacingStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, backgroundColor: colors.surface, boxShadow: shadows.card },
});
