import { useReviewTopupMutation } from '../../../../api/topups';
import { useSubmitAndGoBack } from '../../../../components/form';
import { ConfirmDialog, Stack, SummaryRow } from '../../../../components/ui';
import { formatSatang, formatSatangChange } from '../../../../lib/money';
import { formatCustomerName } from '../../../../lib/text';
import { useWorkplace } from '../../workplace/useWorkplace';

export function ApproveDialog({ topup, onClose }) {
  const { storeId } = useWorkplace();
  const mutation = useReviewTopupMutation(storeId, topup.id, 'approve');
  const approveTopup = useSubmitAndGoBack(
    mutation,
    `อนุมัติแล้ว ${formatSatang(topup.amountSatang)} เข้ากระเป๋าลูกค้า`,
  );

  return (
    <ConfirmDialog
      title={`ร้านได้รับ ${formatSatang(topup.transferredSatang)} แล้ว?`}
      message="สลิปไม่ได้ยืนยันว่าเงินเข้า กรุณาดูยอดในบัญชีธนาคารของร้านก่อน อนุมัติแล้วย้อนกลับไม่ได้"
      confirmLabel="ได้รับแล้ว อนุมัติ"
      mutation={mutation}
      onConfirm={approveTopup}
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
