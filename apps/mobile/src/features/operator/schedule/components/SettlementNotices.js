import { Notice } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';

/** States what becomes of the money that `booking` holds, if the store keeps `forfeitSatang`. */
export function SettlementNotices({ booking, forfeitSatang, forfeitReason }) {
  const refundSatang = booking.heldSatang - forfeitSatang;
  return (
    <>
      {refundSatang > 0 && (
        <Notice
          icon="wallet-plus-outline"
          title={`ลูกค้าจะได้รับ ${formatSatang(refundSatang)} คืนเข้ากระเป๋า`}
        />
      )}
      {forfeitSatang > 0 && (
        <Notice tone="warning" title={`ลูกค้าจะไม่ได้รับมัดจำ ${formatSatang(forfeitSatang)} คืน`}>
          {forfeitReason}
        </Notice>
      )}
    </>
  );
}
