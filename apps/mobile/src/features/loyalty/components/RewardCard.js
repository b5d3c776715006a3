import { RewardIcon } from './RewardIcon';
import { Button, ListCard, ListRow } from '../../../components/ui';
import { formatNumber } from '../../../lib/numbers';
import { joinParts } from '../../../lib/text';
import { formatPoints } from '../points';
import { formatStock } from '../rewards';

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
  const { label, detail, canRedeem } = getAvailability(reward, points);
  return (
    <ListCard>
      <ListRow
        title={reward.title}
        subtitle={joinParts(formatPoints(reward.costPoints), detail)}
        leading={<RewardIcon kind={reward.kind} isAvailable={reward.stock !== 0} />}
        trailing={
          <Button
            isCompact
            needsNetwork
            label={label}
            aria-label={`${label} ${reward.title}`}
            disabled={!canRedeem}
            onPress={onRedeem}
          />
        }
      />
    </ListCard>
  );
}
