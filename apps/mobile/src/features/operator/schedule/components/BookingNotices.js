import { useCustomerQuery } from '../../../../api/customers';
import { Notice } from '../../../../components/ui';
import { formatTime } from '../../../../lib/dates';

const CANCELLATION_TITLES = {
  customer: 'ลูกค้ายกเลิกนัดนี้',
  store: 'ร้านยกเลิกนัดนี้',
  hold_expired: 'นัดถูกยกเลิก เพราะหมดเวลาจ่ายมัดจำ',
};

function CustomerNote({ storeId, customerId }) {
  const note = useCustomerQuery(storeId, customerId).data?.note;
  return note ? (
    <Notice icon="note-text-outline" title="โน้ตของร้าน">
      {note}
    </Notice>
  ) : null;
}

export function BookingNotices({ booking }) {
  const { status, cancellationCause, customerId } = booking;
  return (
    <>
      {cancellationCause && (
        <Notice tone="neutral" title={CANCELLATION_TITLES[cancellationCause]}>
          {booking.cancellationReason}
        </Notice>
      )}
      {status === 'pending_deposit' && (
        <Notice
          tone="warning"
          icon="timer-sand"
          title={`เก็บเวลานี้ไว้ถึง ${formatTime(booking.holdExpiresAt)} น.`}
        >
          หากอนุมัติสลิปทัน นัดจะยืนยันเอง
        </Notice>
      )}
      {customerId && <CustomerNote storeId={booking.store.id} customerId={customerId} />}
    </>
  );
}
