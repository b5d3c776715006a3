import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { joinParts } from '../../../../lib/text';
import { colors, radii, sizes } from '../../../../theme';
import { calculatePercentage } from '../percentages';

const PLOT_HEIGHT = 96;
const EMPTY_BAR_HEIGHT = 3;

function Bar({ bar, maxSatang, isCurrent }) {
  const height = `${calculatePercentage(bar.salesSatang, maxSatang)}%`;
  return (
    <Stack grow align="center" gap="xs">
      <View style={styles.column}>
        <View
          style={[
            styles.bar,
            bar.salesSatang === 0 && styles.emptyBar,
            isCurrent && styles.currentBar,
            { height },
          ]}
        />
      </View>
      {bar.tick && (
        <View style={styles.tick}>
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {bar.tick}
          </Text>
        </View>
      )}
    </Stack>
  );
}

/** `series` comes from `buildSalesSeries`. The bar that ends `today` is highlighted. */
export function SalesChart({ series: { title, bars }, today }) {
  const maxSatang = Math.max(...bars.map(({ salesSatang }) => salesSatang));
  const maxBar = bars.find(({ salesSatang }) => salesSatang === maxSatang);
  const summary =
    maxSatang > 0
      ? joinParts(`สูงสุด ${formatSatang(maxSatang)}`, maxBar.label)
      : 'ยังไม่มียอดขายในช่วงนี้';
  return (
    <Stack accessible role="img" aria-label={`กราฟ${title} ${summary}`} gap="md">
      <Text variant="caption">{summary}</Text>
      <Row gap="none" align="flex-start">
        {bars.map((bar) => (
          <Bar
            key={bar.firstDate}
            bar={bar}
            maxSatang={maxSatang}
            isCurrent={bar.lastDate === today}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: {
    justifyContent: 'flex-end',
    width: '68%',
    maxWidth: sizes.thumbnail,
    height: PLOT_HEIGHT,
  },
  bar: { minHeight: EMPTY_BAR_HEIGHT, borderRadius: radii.sm / 2, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.outlineStrong },
  currentBar: { backgroundColor: colors.action },
  // Wider than a narrow bar: it extends under the neighbours, which have no tick.
  tick: { width: sizes.thumbnail },
});
