import { useState } from 'react';

import { RemoveButton } from './RemoveButton';
import { useUpdateClosedDatesMutation } from '../../../../api/stores';
import {
  Avatar,
  Button,
  ErrorNotice,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../../components/ui';
import { formatDateRange, shiftDate } from '../../../../lib/dates';
import { DateRangeSheet } from '../../workplace/components/DateSheets';
import { groupDates, listDates } from '../dateRanges';
import { useConflictCheckedMutation } from '../useConflictCheckedMutation';

// One request takes at most 366 dates.
const MAX_DAYS_AHEAD = 365;

function ClosedRangeRow({ branch, range }) {
  const mutation = useUpdateClosedDatesMutation(branch);
  const dates = listDates(range);
  const rangeLabel = formatDateRange(range);
  return (
    <ListRow
      title={rangeLabel}
      subtitle={`หยุด ${dates.length} วัน`}
      leading={<Avatar icon="calendar-remove-outline" tone="warning" />}
      trailing={
        <RemoveButton
          label={`ลบวันหยุด ${rangeLabel}`}
          title="ลบวันหยุดนี้?"
          message={`ลูกค้าจะจองวันที่ ${rangeLabel} ได้ตามปกติ`}
          confirmLabel="ลบวันหยุด"
          mutation={mutation}
          variables={{ dates, isClosed: false }}
        />
      }
    />
  );
}

export function ClosedDateSection({ branch }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useConflictCheckedMutation(useUpdateClosedDatesMutation(branch), [branch.id]);
  const ranges = groupDates(branch.closedDates.filter((date) => date >= branch.businessDate));
  return (
    <>
      <SectionHeader title="วันหยุดพิเศษของสาขา" />
      <ListCard>
        {ranges.map((range) => (
          <ClosedRangeRow key={range.firstDate} branch={branch} range={range} />
        ))}
        {ranges.length === 0 && (
          <ListRow
            title="ยังไม่มีวันหยุดพิเศษ"
            subtitle="เช่น สงกรานต์ หรือปิดปรับปรุงร้าน"
            leading={<Avatar icon="calendar-check-outline" tone="neutral" />}
          />
        )}
      </ListCard>
      <ErrorNotice
        error={mutation.error}
        action={{ label: 'ลองอีกครั้ง', onPress: () => mutation.mutate(mutation.variables) }}
      />
      <Button
        needsNetwork
        variant="outline"
        icon="plus"
        label="เพิ่มวันหยุด"
        isLoading={mutation.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          title="สาขาหยุดวันไหน"
          minDate={branch.businessDate}
          maxDate={shiftDate(branch.businessDate, MAX_DAYS_AHEAD)}
          onChange={(range) => mutation.mutate({ dates: listDates(range), isClosed: true })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
