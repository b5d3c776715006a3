import { useNavigation } from '@react-navigation/native';

import { BookingAmountRows } from './AmountRows';
import { BookingHeading } from './StoreHeading';
import { Card, Divider, Row, SummaryRow, Text, TextLink, Touchable } from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatRelativeDate, formatTimeRange } from '../../../lib/dates';
import { openInMapsApp } from '../../../lib/externalLinks';

export function BookingDetailsCard({ booking }) {
  const navigation = useNavigation();
  const { store, branch, branchId } = booking;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Shop', { storeId: store.id, branchId })}>
        <BookingHeading booking={booking} />
      </Touchable>
      <Divider />
      <SummaryRow
        label="เวลานัด"
        value={`${formatRelativeDate(booking.start)} ${formatTimeRange(booking.start, booking.end)}`}
      />
      <SummaryRow label={CATEGORIES[store.category].staffTitle} value={booking.staffName} />
      {!booking.receipt && <BookingAmountRows booking={booking} />}
      {booking.status === 'confirmed' && (
        <>
          <Divider />
          <Row gap="md">
            <Text grow variant="caption">
              {branch.address}
            </Text>
            <TextLink
              icon="map-marker-outline"
              label="แผนที่"
              onPress={() => openInMapsApp(branch)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
