import { EntrySummary } from './EntrySummary';
import { Card, Divider, SummaryRow } from '../../../../components/ui';
import { formatFullDate, formatRelativeDate, formatTimeRange } from '../../../../lib/dates';
import { joinParts } from '../../../../lib/text';
import { BookingAmountRows } from '../../../booking/components/AmountRows';
import { isBookingActive } from '../../../booking/statuses';

const SOURCE_LABELS = { app: 'จองผ่านแอป', phone: 'ร้านจองให้', walk_in: 'มาที่ร้าน' };

function hasAmountRows(booking) {
  const isDepositSettled = booking.refundedSatang + booking.forfeitedSatang > 0;
  return !booking.receipt && (isBookingActive(booking) || isDepositSettled);
}

export function BookingSummary({ booking }) {
  return (
    <Card>
      <EntrySummary
        entry={booking}
        detail={joinParts(SOURCE_LABELS[booking.source], booking.branch.name)}
      />
      <Divider />
      <SummaryRow label="บริการ" value={booking.serviceName} />
      <SummaryRow label="ผู้ให้บริการ" value={booking.staffName} />
      <SummaryRow label="วันที่" value={formatRelativeDate(booking.start, formatFullDate)} />
      <SummaryRow label="เวลา" value={formatTimeRange(booking.start, booking.end)} />
      {hasAmountRows(booking) && (
        <>
          <Divider />
          <BookingAmountRows booking={booking} />
        </>
      )}
    </Card>
  );
}
