import { useSubmitAndGoBack } from '../../../../components/form';
import { ConfirmDialog, Divider, Stack, SummaryRow } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';

/** Confirms and sends `payout`, a `PayoutCreate`. */
export function PayoutDialog({ payout, mutation, onClose }) {
  const submitForm = useSubmitAndGoBack(mutation, 'บันทึกการโอนเงินคืนแล้ว');
  const withheldSatang = payout.expectedBalanceSatang - payout.transferredSatang;

  return (
    <ConfirmDialog
      title="โอนเงินให้ลูกค้าแล้ว?"
      message="กระเป๋าเงินของลูกค้าจะเหลือ ฿0 และยกเลิกรายการนี้ไม่ได้"
      confirmLabel="ยืนยันว่าโอนแล้ว"
      cancelLabel="กลับไปแก้ไข"
      mutation={mutation}
      onConfirm={() => submitForm(payout)}
      onClose={onClose}
    >
      <Stack gap="xs">
        <SummaryRow label="หักจากกระเป๋า" value={formatSatang(payout.expectedBalanceSatang)} />
        {withheldSatang > 0 && (
          <SummaryRow label="ส่วนที่ไม่ได้คืน" value={formatSatang(-withheldSatang)} />
        )}
        <Divider />
        <SummaryRow isTotal label="โอนคืน" value={formatSatang(payout.transferredSatang)} />
      </Stack>
    </ConfirmDialog>
  );
}
