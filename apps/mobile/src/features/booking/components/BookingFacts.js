import { useNavigation } from '@react-navigation/native';

import { BookingAmountRows } from './AmountRows';
import { StoreAvatar } from '../../../components/StoreCover';
import {
  Card,
  Divider,
  Icon,
  Row,
  Stack,
  SummaryRow,
  Text,
  TextLink,
  Touchable,
} from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatRelativeDate, formatTimeRange } from '../../../lib/dates';
import { openInMapsApp } from '../../../lib/externalLinks';
import { joinParts } from '../../../lib/text';

export function BookingFacts({ booking }) {
  const navigation = useNavigation();
  const { store, branch, branchId } = booking;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Shop', { storeId: store.id, branchId })}>
        <Row gap="md">
          <StoreAvatar store={store} />
          <Stack grow>
            <Text variant="section">{booking.serviceName}</Text>
            <Text variant="caption">{joinParts(store.name, branch.name)}</Text>
          </Stack>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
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
