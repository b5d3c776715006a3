import { useState } from 'react';

import { ThaiCalendar } from './ThaiCalendar';
import { Button, Sheet, Text } from '../../../../components/ui';
import { formatDateRange } from '../../../../lib/dates';

/** Chooses one date, and closes. `bounds` are `minDate` and `maxDate`. */
export function DateSheet({ title, value, onChange, onClose, ...bounds }) {
  function handleDayPress(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ThaiCalendar firstDate={value} lastDate={value} onDayPress={handleDayPress} {...bounds} />
    </Sheet>
  );
}

/** Chooses an inclusive `{ firstDate, lastDate }` with two taps, or a single day with one. */
export function DateRangeSheet({ title, value, onChange, onClose, ...bounds }) {
  const [range, setRange] = useState(value);
  const [isChoosingLastDate, setIsChoosingLastDate] = useState(false);

  function handleDayPress(date) {
    const completesRange = isChoosingLastDate && date >= range.firstDate;
    setRange({ firstDate: completesRange ? range.firstDate : date, lastDate: date });
    setIsChoosingLastDate(!completesRange);
  }

  function handleConfirmPress() {
    onChange(range);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="caption">
        {isChoosingLastDate ? 'แตะวันสุดท้าย หรือยืนยันหากเป็นวันเดียว' : 'แตะวันแรก แล้วแตะวันสุดท้าย'}
      </Text>
      <ThaiCalendar {...range} {...bounds} onDayPress={handleDayPress} />
      <Button
        label={range ? `เลือก ${formatDateRange(range)}` : 'กรุณาเลือกวัน'}
        disabled={!range}
        onPress={handleConfirmPress}
      />
    </Sheet>
  );
}
