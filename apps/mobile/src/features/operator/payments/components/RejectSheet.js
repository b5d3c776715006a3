import { useReviewTopupMutation } from '../../../../api/topups';
import { useSubmitAndGoBack } from '../../../../components/form';
import { Button, ErrorNotice, Sheet, Text } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { ReasonField, useReasonForm } from '../../workplace/components/ReasonField';
import { useWorkplace } from '../../workplace/useWorkplace';

const COMMON_REASONS = ['ไม่พบยอดเงินเข้า', 'ยอดเงินไม่ตรง', 'รูปสลิปไม่ชัด', 'โอนผิดบัญชี'];

export function RejectSheet({ topup, onClose }) {
  const { storeId } = useWorkplace();
  const form = useReasonForm();
  const mutation = useReviewTopupMutation(storeId, topup.id, 'reject');
  const rejectTopup = useSubmitAndGoBack(mutation, 'แจ้งเหตุผลให้ลูกค้าแล้ว');

  return (
    <Sheet title="ไม่อนุมัติสลิป" onClose={onClose}>
      <Text color="secondaryText">
        {joinParts(formatCustomerName(topup.customerName), formatSatang(topup.transferredSatang))}
      </Text>
      <ReasonField
        control={form.control}
        commonReasons={COMMON_REASONS}
        label="เหตุผล"
        hint="ลูกค้าจะเห็นเหตุผลนี้ และส่งสลิปใหม่ได้"
      />
      <ErrorNotice error={mutation.error} />
      <Button
        needsNetwork
        variant="danger"
        label="ยืนยันไม่อนุมัติ"
        isLoading={mutation.isPending}
        onPress={form.handleSubmit(rejectTopup)}
      />
    </Sheet>
  );
}
