import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useOwnBookingsQuery } from '../../../api/bookings';
import { Gradient, Icon, Row, Stack, Text, Touchable } from '../../../components/ui';
import { formatRelativeDate, formatTime } from '../../../lib/dates';
import { colors, radii, spacing } from '../../../theme';
import { STATUS_PILLS, getStatusGradient } from '../statuses';

/** `storeId` limits it to one store's bookings. */
export function NextBookingCard({ storeId }) {
  const navigation = useNavigation();
  const { data: bookings } = useOwnBookingsQuery({ isUpcoming: true });
  const booking = bookings?.find(({ store }) => !storeId || store.id === storeId);
  if (!booking) {
    return null;
  }
  const caption =
    booking.status === 'confirmed' ? 'นัดถัดไปของคุณ' : STATUS_PILLS[booking.status].label;
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    >
      <Gradient colors={getStatusGradient(booking.status)}>
        <Row gap="md" padding="md">
          <Stack align="center" style={styles.time}>
            <Text variant="caption" color="heading">
              {formatRelativeDate(booking.start)}
            </Text>
            <Text variant="section">{formatTime(booking.start)}</Text>
          </Stack>
          <Stack grow>
            <Text variant="caption" color="onPrimaryMuted">
              {caption}
            </Text>
            <Text variant="strong" color="onPrimary" numberOfLines={1}>
              {booking.serviceName}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="onPrimary" />
        </Row>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  time: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.action,
  },
});
