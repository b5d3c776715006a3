import { useNavigation } from '@react-navigation/native';

import { BookingHeading } from './StoreHeading';
import { Card, Divider, Pill, Row, Text } from '../../../components/ui';
import { formatPattern, formatRelativeDate, formatShortDate, formatTime } from '../../../lib/dates';
import { STATUS_PILLS } from '../statuses';

const formatWeekdayAndDate = (date) => `${formatPattern(date, 'EEEEEE')} ${formatShortDate(date)}`;

export function BookingCard({ booking }) {
  const navigation = useNavigation();
  return (
    <Card gap="md" onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <BookingHeading booking={booking} />
      <Divider />
      <Row wrap justify="space-between">
        <Text variant="strong" color="heading">
          {formatRelativeDate(booking.start, formatWeekdayAndDate)} {formatTime(booking.start)} น.
        </Text>
        <Pill {...STATUS_PILLS[booking.status]} />
      </Row>
    </Card>
  );
}
