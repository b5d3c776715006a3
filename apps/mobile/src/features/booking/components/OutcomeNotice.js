import { Notice } from '../../../components/ui';

/** Explains a change that the customer did not make. */
export function OutcomeNotice({ booking }) {
  if (booking.cancellationCause === 'store') {
    return (
      <Notice tone="warning" title="ร้านยกเลิกการจองนี้">
        {booking.cancellationReason}
      </Notice>
    );
  }
  if (booking.cancellationCause === 'hold_expired') {
    return (
      <Notice tone="warning" title="หมดเวลาจ่ายมัดจำ">
        หากโอนเงินแล้ว เงินจะเข้ากระเป๋าเมื่อร้านอนุมัติสลิป และใช้จองอีกครั้งได้
      </Notice>
    );
  }
  if (booking.status === 'no_show') {
    return (
      <Notice tone="warning" title="นัดนี้ถูกบันทึกว่าไม่มาตามนัด">
        หากคุณมาใช้บริการแล้ว กรุณาแชทแจ้งให้ร้านแก้ไข
      </Notice>
    );
  }
  if (booking.isMovedByStore && booking.status === 'confirmed') {
    return <Notice title="ร้านปรับนัดนี้">หากไม่สะดวก คุณเลื่อนหรือยกเลิกได้โดยไม่เสียเงิน</Notice>;
  }
  return null;
}
