import { useNavigation } from '@react-navigation/native';

import { StoreAvatar } from '../../../components/StoreCover';
import { Card, Divider, Icon, Pill, Row, Stack, Text } from '../../../components/ui';
import { formatFullDate, formatRelativeDate, formatTime } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';
import { STATUS_PILLS } from '../statuses';

export function BookingCard({ booking }) {
  const navigation = useNavigation();
  return (
    <Card gap="md" onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Row gap="md">
        <StoreAvatar store={booking.store} />
        <Stack grow>
          <Text variant="strong">{booking.serviceName}</Text>
          <Text variant="caption">{joinParts(booking.store.name, booking.branch.name)}</Text>
        </Stack>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Text variant="strong" color="heading">
          {formatRelativeDate(booking.start, formatFullDate)} {formatTime(booking.start)} น.
        </Text>
        <Pill {...STATUS_PILLS[booking.status]} />
      </Row>
    </Card>
  );
}
