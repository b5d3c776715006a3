import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Field, SelectBox } from '../../../../components/form';
import { formatDateRange, getToday } from '../../../../lib/dates';
import { DateRangeSheet } from '../../workplace/components/DateSheets';

const LABEL = 'ช่วงวันที่';

export function PromotionDatesField({ control }) {
  const { field, fieldState } = useController({ control, name: 'dateRange' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field label={LABEL} hint="แสดงในหน้าร้านจนถึงเที่ยงคืนของวันสุดท้าย" error={fieldState.error}>
      <SelectBox
        label={LABEL}
        icon="calendar-outline"
        value={formatDateRange(field.value)}
        hasError={fieldState.invalid}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          title={LABEL}
          value={field.value}
          minDate={getToday()}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
