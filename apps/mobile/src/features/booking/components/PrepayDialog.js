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
  const shortfallSatang = booking.dueSatang - account.balanceSatang;

  function handlePaid() {
    playSuccessHaptic();
    showToast('จ่ายล่วงหน้าแล้ว');
    onClose();
  }

  function openTopup() {
    onClose();
    navigation.navigate('Topup', { storeId: account.storeId });
  }

  const dialogProps =
    shortfallSatang > 0
      ? {
          title: 'ยอดในกระเป๋าไม่พอ',
          message: `เติมเงินอีก ${formatSatang(shortfallSatang)}\nหรือจ่ายที่ร้านหลังใช้บริการก็ได้`,
          confirmLabel: 'เติมเงิน',
          onConfirm: openTopup,
        }
      : {
          title: 'จ่ายล่วงหน้า?',
          message: 'หากยกเลิกการจอง\nยอดนี้จะคืนเข้ากระเป๋าเต็มจำนวน',
          confirmLabel: `จ่าย ${formatSatang(booking.dueSatang)}`,
          onConfirm: () => mutation.mutate({ requestId }, { onSuccess: handlePaid }),
        };

  return (
    <ConfirmDialog {...dialogProps} mutation={mutation} onClose={onClose}>
      <SummaryRow label="ยอดที่ต้องจ่าย" value={formatSatang(booking.dueSatang)} />
      <SummaryRow label="ยอดในกระเป๋า" value={formatSatang(account.balanceSatang)} />
    </ConfirmDialog>
  );
}
