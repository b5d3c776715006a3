import { useReviewTopupMutation } from '../../../../api/topups';
import { ConfirmDialog, Stack, SummaryRow } from '../../../../components/ui';
import { playSuccessHaptic } from '../../../../lib/haptics';
import { formatSatang, formatSatangChange } from '../../../../lib/money';
import { formatCustomerName } from '../../../../lib/text';
import { showToast } from '../../../../state/toast';
import { useWorkplace } from '../../workplace/useWorkplace';

export function ApproveDialog({ topup, onReviewed, onClose }) {
  const { storeId } = useWorkplace();
  const mutation = useReviewTopupMutation(storeId, topup.id, 'approve');

  function handleApproved() {
    playSuccessHaptic();
    showToast(`อนุมัติแล้ว ${formatSatang(topup.amountSatang)} เข้ากระเป๋าลูกค้า`);
    onReviewed();
  }

  return (
    <ConfirmDialog
      title={`ร้านได้รับ ${formatSatang(topup.transferredSatang)} แล้ว?`}
      message="สลิปไม่ได้ยืนยันว่าเงินเข้า กรุณาดูยอดในบัญชีธนาคารของร้านก่อน อนุมัติแล้วย้อนกลับไม่ได้"
      confirmLabel="ได้รับแล้ว อนุมัติ"
      mutation={mutation}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleApproved })}
      onClose={onClose}
    >
      <Stack gap="sm">
        <SummaryRow label="ลูกค้า" value={formatCustomerName(topup.customerName)} />
        {topup.bonusSatang > 0 && (
          <SummaryRow
            label="โบนัส"
            value={formatSatangChange(topup.bonusSatang)}
            valueColor="success"
          />
        )}
        <SummaryRow label="ยอดที่จะเข้ากระเป๋า" value={formatSatang(topup.amountSatang)} />
      </Stack>
    </ConfirmDialog>
  );
}
