import { createCalendarFile, useBookingQuery } from '../../../api/bookings';
import { useOpenFileMutation } from '../../../components/media/useOpenFileMutation';
import { IconButton, QueryBody, QueryScreen } from '../../../components/ui';
import { ReminderPrompt } from '../../notifications/components/ReminderPrompt';
import { BookingActions } from '../components/BookingActions';
import { BookingDetailsCard } from '../components/BookingDetailsCard';
import { BookingTicket } from '../components/BookingTicket';
import { HoldPayment } from '../components/HoldPayment';
import { OutcomeNotice } from '../components/OutcomeNotice';
import { QueueProgress } from '../components/QueueProgress';
import { ReceiptCard } from '../components/ReceiptCard';
import { RefundNotice } from '../components/RefundNotice';

export function BookingDetailScreen({ route }) {
  const { bookingId } = route.params;
  const query = useBookingQuery(bookingId);
  const calendarMutation = useOpenFileMutation(() => createCalendarFile(bookingId));
  const isConfirmed = query.data?.status === 'confirmed';
  const calendarButton = (
    <IconButton
      icon="calendar-plus"
      label="เพิ่มลงปฏิทิน"
      disabled={calendarMutation.isPending}
      onPress={calendarMutation.mutate}
    />
  );

  return (
    <QueryScreen query={query} title="รายละเอียดการจอง" actions={isConfirmed && calendarButton}>
      {(booking) => (
        <QueryBody key={booking.id} query={query}>
          <BookingTicket booking={booking} />
          <QueueProgress status={booking.status} />
          <OutcomeNotice booking={booking} />
          {booking.status === 'pending_deposit' && <HoldPayment booking={booking} />}
          {isConfirmed && <ReminderPrompt onAddToCalendar={calendarMutation.mutate} />}
          <BookingDetailsCard booking={booking} />
          {booking.receipt && <ReceiptCard receipt={booking.receipt} />}
          {isConfirmed && booking.refundDeadline && (
            <RefundNotice deadline={booking.refundDeadline} />
          )}
          <BookingActions booking={booking} />
        </QueryBody>
      )}
    </QueryScreen>
  );
}
