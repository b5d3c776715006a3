import { StyleSheet, useWindowDimensions } from 'react-native';

import { RewardIcon } from './RewardIcon';
import { Button, Card, Row, Stack, Text } from '../../../components/ui';
import { formatNumber } from '../../../lib/numbers';
import { joinParts } from '../../../lib/text';
import { formatPoints } from '../points';
import { formatStock } from '../rewards';

// With less room than this, the button moves under the summary.
const MIN_SUMMARY_WIDTH = 140;

function getAvailability({ stock, costPoints }, points) {
  if (stock === 0) {
    return { label: 'หมดแล้ว' };
  }
  if (points < costPoints) {
    return { label: 'แต้มไม่พอ', detail: `ขาดอีก ${formatNumber(costPoints - points)}` };
  }
  return { label: 'แลก', detail: stock !== null && formatStock(stock), canRedeem: true };
}

export function RewardCard({ reward, points, onRedeem }) {
  const { fontScale } = useWindowDimensions();
  const { label, detail, canRedeem } = getAvailability(reward, points);
  return (
    <Card>
      <Row wrap justify="flex-end">
        <Row gap="md" style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <RewardIcon kind={reward.kind} isAvailable={reward.stock !== 0} />
          <Stack grow>
            <Text variant="strong">{reward.title}</Text>
            <Text variant="caption">{joinParts(formatPoints(reward.costPoints), detail)}</Text>
          </Stack>
        </Row>
        <Button
          isCompact
          needsNetwork
          label={label}
          aria-label={`${label} ${reward.title}`}
          disabled={!canRedeem}
          onPress={onRedeem}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1 },
});
