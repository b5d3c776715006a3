import { StyleSheet, View } from 'react-native';

import { STAR_VALUES, Stars } from './Stars';
import { Row, Stack, Text } from '../../../components/ui';
import { formatNumber } from '../../../lib/numbers';
import { colors, radii, spacing } from '../../../theme';

/** Shows nothing for a store without reviews. */
export function RatingDistribution({ rating: { average, count, starCounts } }) {
  if (count === 0) {
    return null;
  }
  return (
    <Row gap="lg" style={styles.distribution}>
      <Stack align="center">
        <Text variant="display">{average.toFixed(1)}</Text>
        <Stars value={Math.round(average)} />
        <Text variant="caption">{formatNumber(count)} รีวิว</Text>
      </Stack>
      <Stack grow>
        {[...STAR_VALUES].reverse().map((stars) => (
          <Row
            key={stars}
            accessible
            role="img"
            aria-label={`${stars} ดาว ${starCounts[stars - 1]} รีวิว`}
          >
            <Text variant="label">{stars}</Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * starCounts[stars - 1]) / count}%` }]} />
            </View>
            <Text variant="caption" align="right" style={styles.count}>
              {formatNumber(starCounts[stars - 1])}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  distribution: { paddingVertical: spacing.md },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.action },
  count: { minWidth: spacing.xl },
});
