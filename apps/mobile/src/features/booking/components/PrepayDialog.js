import { useNavigation } from '@react-navigation/native';

import { useBookingActionMutation } from '../../../api/bookings';
import { ConfirmDialog, SummaryRow } from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { formatSatang } from '../../../lib/money';
import { useRequestId } from '../../../lib/useRequestId';
import { showToast } from '../../../state/toast';

export function PrepayDialog({ booking, account, onClose }) {
  const navigation = useNavigation();
  const mutation = useBookingActionMutation(booking, 'prepay');
  const requestId = useRequestId();
  const hasEnoughBalance = account.balanceSatang >= booking.dueSatang;

  function handlePaid() {
    playSuccessHaptic();
    showToast('จ่ายล่วงหน้าแล้ว');
    onClose();
  }

  function handleConfirm() {
    if (hasEnoughBalance) {
      mutation.mutate({ requestId }, { onSuccess: handlePaid });
    } else {
      onClose();
      navigation.navigate('Topup', { storeId: account.storeId });
    }
  }

  return (
    <ConfirmDialog
      title={hasEnoughBalance ? 'จ่ายล่วงหน้าจากกระเป๋า?' : 'ยอดในกระเป๋าไม่พอ'}
      message="หากยกเลิกการจอง ยอดที่จ่ายล่วงหน้าจะคืนเข้ากระเป๋าเต็มจำนวน"
      confirmLabel={hasEnoughBalance ? `จ่าย ${formatSatang(booking.dueSatang)}` : 'เติมเงิน'}
      mutation={mutation}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <SummaryRow label="ยอดที่ต้องจ่าย" value={formatSatang(booking.dueSatang)} />
      <SummaryRow label="ยอดในกระเป๋า" value={formatSatang(account.balanceSatang)} />
    </ConfirmDialog>
  );
}
