import { useState } from 'react';

import { TimeSheet } from './TimeSheet';
import { Field, SelectBox } from '../../../../components/form';
import { Row, Stack } from '../../../../components/ui';

function TimePicker({ label, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stack grow>
      <Field label={label}>
        <SelectBox
          label={label}
          value={value}
          icon="clock-outline"
          onPress={() => setIsOpen(true)}
        />
      </Field>
      {isOpen && (
        <TimeSheet
          title={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}

/** `value` is `{ start, end }`, each an "HH:mm". */
export function TimeRangePicker({ startLabel, endLabel, value, onChange }) {
  return (
    <Row align="flex-end">
      <TimePicker
        label={startLabel}
        value={value.start}
        onChange={(start) => onChange({ ...value, start })}
      />
      <TimePicker
        label={endLabel}
        value={value.end}
        onChange={(end) => onChange({ ...value, end })}
      />
    </Row>
  );
}
