import { useState } from 'react';
import { useController } from 'react-hook-form';

import { DateRangeSheet, DateSheet } from './DateSheets';
import { Field, SelectBox } from '../../../../components/form';
import { formatDateRange, formatFullDate } from '../../../../lib/dates';

/** Its value is `{ firstDate, lastDate }`, or null. `isSingleDay` limits the choice to one date. */
export function DateRangeField({ control, name, label, hint, minDate, isSingleDay }) {
  const {
    field: { value: range, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = { title: label, minDate, onClose: () => setIsOpen(false) };
  const hasOneDate = isSingleDay || range?.firstDate === range?.lastDate;
  return (
    <Field label={label} hint={hint} error={error}>
      <SelectBox
        label={label}
        icon="calendar-outline"
        value={range && (hasOneDate ? formatFullDate(range.firstDate) : formatDateRange(range))}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isSingleDay && (
        <DateRangeSheet {...sheetProps} value={range} onChange={onChange} />
      )}
      {isOpen && isSingleDay && (
        <DateSheet
          {...sheetProps}
          value={range?.firstDate}
          onChange={(date) => onChange({ firstDate: date, lastDate: date })}
        />
      )}
    </Field>
  );
}
