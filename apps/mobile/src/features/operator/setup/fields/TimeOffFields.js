import { useState } from 'react';
import { useController } from 'react-hook-form';

import { TimeRangePicker } from './TimeRangePicker';
import { Field, SelectBox, SelectField } from '../../../../components/form';
import { Card, Notice, SegmentedControl } from '../../../../components/ui';
import { formatDateRange, formatFullDate } from '../../../../lib/dates';
import { DateRangeSheet, DateSheet } from '../../workplace/components/DateSheets';

const DATES_LABEL = 'วันที่ลา';
const EXTENT_OPTIONS = [
  { value: true, label: 'ทั้งวัน' },
  { value: false, label: 'บางช่วงเวลา' },
];

function DatesField({ control, allowsRange, minDate }) {
  const {
    field: { value: dates, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dates' });
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = { title: DATES_LABEL, minDate, onClose: () => setIsOpen(false) };
  const isRange = allowsRange && dates?.firstDate !== dates?.lastDate;
  return (
    <Field label={DATES_LABEL} error={error}>
      <SelectBox
        label={DATES_LABEL}
        icon="calendar-outline"
        value={dates && (isRange ? formatDateRange(dates) : formatFullDate(dates.firstDate))}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && allowsRange && (
        <DateRangeSheet {...sheetProps} value={dates} onChange={onChange} />
      )}
      {isOpen && !allowsRange && (
        <DateSheet
          {...sheetProps}
          value={dates?.firstDate}
          onChange={(date) => onChange({ firstDate: date, lastDate: date })}
        />
      )}
    </Field>
  );
}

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
        <DatesField control={control} allowsRange={isWholeDay} minDate={branch.businessDate} />
        {!isWholeDay && <TimesField control={control} />}
      </Card>
      <Notice>หากมีนัดในช่วงที่ลา เราจะแสดงรายการให้คุณเลื่อนหรือยกเลิกหลังบันทึก</Notice>
    </>
  );
}
