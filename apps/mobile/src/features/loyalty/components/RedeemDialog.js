import { useEffect } from 'react';

import { RewardIcon } from './RewardIcon';
import { VoucherSheet } from './VoucherSheet';
import { useRedeemRewardMutation, useVouchersQuery } from '../../../api/loyalty';
import { ConfirmDialog, ListRow, SummaryRow } from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useRequestId } from '../../../lib/useRequestId';
import { formatPoints } from '../points';
import { formatBenefit } from '../rewards';

/** Closes when the store accepts the voucher. */
function NewVoucherSheet({ storeId, voucher, onClose }) {
  const { data: inactiveVouchers } = useVouchersQuery(storeId, { isActive: false });
  const isUsed = inactiveVouchers?.some(({ id }) => id === voucher.id);
  useEffect(() => {
    if (isUsed) {
      onClose();
    }
  }, [isUsed, onClose]);
  return <VoucherSheet title="แลกสำเร็จแล้ว" voucher={voucher} onClose={onClose} />;
}

/** Asks for confirmation, and then shows the new voucher. */
export function RedeemDialog({ account, reward, onClose }) {
  const mutation = useRedeemRewardMutation(account.storeId);
  const requestId = useRequestId();
  if (mutation.isSuccess) {
    return <NewVoucherSheet storeId={account.storeId} voucher={mutation.data} onClose={onClose} />;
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
