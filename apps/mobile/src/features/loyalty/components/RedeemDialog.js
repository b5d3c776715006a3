import { RewardIcon } from './RewardIcon';
import { VoucherSheet } from './VoucherSheet';
import { useRedeemRewardMutation } from '../../../api/loyalty';
import { ConfirmDialog, ListRow, SummaryRow } from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useRequestId } from '../../../lib/useRequestId';
import { formatPoints } from '../points';
import { formatBenefit } from '../rewards';

/** Asks for confirmation, and then shows the new voucher. */
export function RedeemDialog({ account, reward, onClose }) {
  const mutation = useRedeemRewardMutation(account.storeId);
  const requestId = useRequestId();
  if (mutation.isSuccess) {
    return <VoucherSheet title="แลกสำเร็จแล้ว" voucher={mutation.data} onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      title="แลกของรางวัลนี้?"
      message={'คุณจะได้คูปองที่ใช้ได้ภายใน 90 วัน\nแลกแล้วขอคืนแต้มไม่ได้'}
      confirmLabel={`ใช้ ${formatPoints(reward.costPoints)}`}
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate({ requestId, rewardId: reward.id }, { onSuccess: playSuccessHaptic })
      }
      onClose={onClose}
    >
      <ListRow
        title={reward.title}
        subtitle={formatBenefit(reward)}
        leading={<RewardIcon kind={reward.kind} />}
      />
      <SummaryRow label="ตอนนี้คุณมี" value={formatPoints(account.membership.points)} />
    </ConfirmDialog>
  );
}
