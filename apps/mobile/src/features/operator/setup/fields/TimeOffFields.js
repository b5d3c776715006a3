import { useController } from 'react-hook-form';

import { TimeRangePicker } from './TimeRangePicker';
import { SelectField } from '../../../../components/form';
import { Card, Notice, SegmentedControl } from '../../../../components/ui';
import { DateRangeField } from '../../workplace/components/DateRangeField';

const EXTENT_OPTIONS = [
  { value: true, label: 'ทั้งวัน' },
  { value: false, label: 'บางช่วงเวลา' },
];

function TimesField({ control }) {
  const { field, fieldState } = useController({ control, name: 'times' });
  return (
    <>
      <TimeRangePicker
        startLabel="ลาตั้งแต่"
        endLabel="ลาถึง"
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && <Notice tone="error">{fieldState.error.message}</Notice>}
    </>
  );
}

export function TimeOffFields({ control, branch, staff }) {
  const {
    field: { value: isWholeDay, onChange: setIsWholeDay },
  } = useController({ control, name: 'isWholeDay' });
  return (
    <>
      <Card>
        <SelectField
          control={control}
          name="staffId"
          label="ผู้ให้บริการ"
          hint={branch.name}
          options={staff.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </Card>
      <Card gap="lg">
        <SegmentedControl options={EXTENT_OPTIONS} value={isWholeDay} onChange={setIsWholeDay} />
        <DateRangeField
          control={control}
          name="dates"
          label="วันที่ลา"
          isSingleDay={!isWholeDay}
          minDate={branch.businessDate}
        />
        {!isWholeDay && <TimesField control={control} />}
      </Card>
      <Notice>หากมีนัดในช่วงที่ลา เราจะแสดงรายการให้คุณเลื่อนหรือยกเลิกหลังบันทึก</Notice>
    </>
  );
}
