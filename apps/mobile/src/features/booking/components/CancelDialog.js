import { useBookingActionMutation } from '../../../api/bookings';
import { ConfirmDialog, Notice } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatSatang } from '../../../lib/money';

export function CancelDialog({ booking, onClose }) {
  const mutation = useBookingActionMutation(booking, 'cancel');
  const forfeitSatang = booking.cancellationForfeitSatang;
  const refundSatang = booking.heldSatang - forfeitSatang;
  return (
    <ConfirmDialog
      isDestructive
      title="ยกเลิกการจองนี้?"
      message={`${booking.serviceName}\n${formatDateTime(booking.start)}`}
      confirmLabel="ยืนยันการยกเลิก"
      cancelLabel="เก็บนัดไว้"
      mutation={mutation}
      onConfirm={() =>
        mutation.mutate({ expectedForfeitSatang: forfeitSatang }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      {refundSatang > 0 && (
        <Notice tone="success" title={`ได้รับ ${formatSatang(refundSatang)} คืนเข้ากระเป๋า`} />
      )}
      {forfeitSatang > 0 && (
        <Notice tone="warning" title={`คุณจะไม่ได้รับมัดจำ ${formatSatang(forfeitSatang)} คืน`}>
          เพราะเหลือเวลาไม่ถึง 2 ชั่วโมง
        </Notice>
      )}
    </ConfirmDialog>
  );
}
