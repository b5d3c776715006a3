import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { Gradient } from './ui';

/** `fraction` runs from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ label, fraction }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Gradient style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.pressed, overflow: 'hidden' },
  fill: { height: spacing.sm, borderRadius: radii.pill },
});
