import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients, radii, spacing } from '../../theme';

export function Gradient({ colors = gradients.brand, ...props }) {
  return <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}

/** The card that leads a screen: a queue number, a balance or a membership. */
export function GradientCard({ style, ...props }) {
  return <Gradient style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg + spacing.xs, borderRadius: radii.xl },
});
