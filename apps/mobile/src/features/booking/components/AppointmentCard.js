import { addMinutes } from 'date-fns/addMinutes';

import { StoreAvatar } from '../../../components/StoreCover';
import { Card, Divider, Row, Stack, SummaryRow, Text } from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatFullDate, formatTimeRange } from '../../../lib/dates';
import { ANY_STAFF_LABEL } from '../shopSelection';

export function AppointmentCard({ selection: { shop, branch, service, staff }, start }) {
  return (
    <Card>
      <Row gap="md">
        <StoreAvatar store={shop.store} />
        <Stack grow>
          <Text variant="strong">{shop.store.name}</Text>
          <Text variant="caption">{branch.name}</Text>
        </Stack>
      </Row>
      <Divider />
      <SummaryRow label="บริการ" value={service.name} />
      <SummaryRow
        label={CATEGORIES[shop.store.category].staffTitle}
        value={staff?.name ?? ANY_STAFF_LABEL}
      />
      <SummaryRow label="วันที่" value={formatFullDate(start)} />
      <SummaryRow
        label="เวลา"
        value={formatTimeRange(start, addMinutes(start, service.durationMin))}
      />
    </Card>
  );
}
