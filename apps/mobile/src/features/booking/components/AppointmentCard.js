import { addMinutes } from 'date-fns/addMinutes';

import { StoreHeading } from './StoreHeading';
import { Card, Divider, SummaryRow } from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatFullDate, formatTimeRange } from '../../../lib/dates';
import { ANY_STAFF_LABEL } from '../shopSelection';

export function AppointmentCard({ selection: { shop, branch, service, staff }, start }) {
  return (
    <Card>
      <StoreHeading store={shop.store} title={shop.store.name} subtitle={branch.name} />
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
