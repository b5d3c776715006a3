import { SummaryRow } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { isBookingActive } from '../statuses';

/** Shows nothing for an amount of 0. */
export function AmountRow({ satang, ...props }) {
  return satang ? <SummaryRow value={formatSatang(satang)} {...props} /> : null;
}

/** `terms` is a booking or its quote. */
export function PriceRows({ terms, isStartingPrice }) {
  return (
    <>
      <SummaryRow
        label={isStartingPrice ? 'ค่าบริการเริ่มต้น' : 'ค่าบริการ'}
        value={formatSatang(terms.priceSatang)}
      />
      <AmountRow label="คูปอง" satang={-terms.discountSatang} valueColor="success" />
    </>
  );
}

/** The money of a booking that has no receipt. */
export function BookingAmountRows({ booking }) {
  if (!isBookingActive(booking)) {
    return (
      <>
        <AmountRow label="คืนเข้ากระเป๋าแล้ว" satang={booking.refundedSatang} valueColor="success" />
        <AmountRow label="มัดจำที่ไม่คืน" satang={booking.forfeitedSatang} valueColor="error" />
      </>
    );
  }
  return (
    <>
      <PriceRows terms={booking} isStartingPrice={booking.isStartingPrice} />
      <AmountRow
        label={booking.isDepositPaid ? 'มัดจำแล้ว' : 'มัดจำ (ยังไม่จ่าย)'}
        satang={booking.depositSatang}
      />
      <AmountRow label="จ่ายล่วงหน้าแล้ว" satang={booking.prepaidSatang} />
      <SummaryRow label="จ่ายที่ร้าน" value={formatSatang(booking.dueSatang)} />
    </>
  );
}
