import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { colors, radii, spacing } from '../../theme';

/** Goes under a header. `step` counts from 1. */
export function StepProgress({ step, stepCount }) {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`ขั้นตอนที่ ${step} จาก ${stepCount}`}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  reached: { backgroundColor: colors.primary },
});
