import { useState } from 'react';

import { useOperatorBookingQuery } from '../../../../api/schedule';
import { Footer, ListCard, QueryBody, QueryScreen } from '../../../../components/ui';
import { ReceiptCard } from '../../../booking/components/ReceiptCard';
import { findById } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { BookingMenu, hasMenuRows } from '../components/BookingMenu';
import { BookingNotices } from '../components/BookingNotices';
import { BookingOverlay } from '../components/BookingOverlay';
import { BookingSummary } from '../components/BookingSummary';
import { QueueButtons, hasQueueButtons } from '../components/QueueButtons';

function OperatorBooking({ query }) {
  const [overlay, setOverlay] = useState(null);
  const booking = query.data;
  const branch = findById(useWorkplace().branches, booking.branchId);
  const isOverdue = booking.businessDate < branch?.businessDate;
  const openOverlay = (name) => setOverlay({ name, entry: booking });
  return (
    <>
      <QueryBody query={query}>
        <BookingSummary booking={booking} />
        <BookingNotices booking={booking} />
        {booking.receipt && <ReceiptCard receipt={booking.receipt} />}
        {hasMenuRows(booking) && (
          <ListCard>
            <BookingMenu entry={booking} onOpen={openOverlay} />
          </ListCard>
        )}
      </QueryBody>
      {hasQueueButtons(booking) && (
        <Footer>
          <QueueButtons entry={booking} isOverdue={isOverdue} onOpen={openOverlay} />
        </Footer>
      )}
      <BookingOverlay value={overlay} onChange={setOverlay} />
    </>
  );
}

export function OperatorBookingScreen({ route }) {
  const query = useOperatorBookingQuery(route.params.bookingId);
  return (
    <QueryScreen query={query} title="รายละเอียดนัด">
      {(booking) => <OperatorBooking key={booking.id} query={query} />}
    </QueryScreen>
  );
}
