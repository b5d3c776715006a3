import { useState } from 'react';

import { Field } from '../../../../components/form';
import { Button, Chip, Grid, Row, Sheet } from '../../../../components/ui';
import { sizes } from '../../../../theme';

const HOURS = Array.from({ length: 24 }, (_, hour) => `${hour}`.padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];

/** Chooses an "HH:mm" on a 24-hour clock, and closes. */
export function TimeSheet({ title, value, onChange, onClose }) {
  const [time, setTime] = useState(value);
  const [selectedHour, selectedMinute] = time.split(':');

  function handleConfirmPress() {
    onChange(time);
    onClose();
  }

  const renderChip = (label, chipTime) => (
    <Chip
      key={label}
      isTile
      label={label}
      isSelected={chipTime === time}
      onPress={() => setTime(chipTime)}
    />
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <Field label="ชั่วโมง">
        <Grid role="radiogroup" minColumnWidth={sizes.header}>
          {HOURS.map((hour) => renderChip(hour, `${hour}:${selectedMinute}`))}
        </Grid>
      </Field>
      <Field label="นาที">
        <Row role="radiogroup">
          {MINUTES.map((minute) => renderChip(`:${minute}`, `${selectedHour}:${minute}`))}
        </Row>
      </Field>
      <Button label={`เลือก ${time} น.`} onPress={handleConfirmPress} />
    </Sheet>
  );
}
