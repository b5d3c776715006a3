import { TimeRangePicker } from './TimeRangePicker';
import { WeekdayPicker } from './WeekdayPicker';
import { Field } from '../../../../components/form';
import { Button, Card, Notice, Stack, SwitchRow } from '../../../../components/ui';
import { isOvernight } from '../hours';

const DEFAULT_BREAK = { breakStart: '12:00', breakEnd: '13:00' };
const NO_BREAK = { breakStart: null, breakEnd: null };

function describeOvernightHours({ open, close }) {
  if (open === close) {
    return 'เปิดตลอด 24 ชั่วโมง';
  }
  return close === '00:00' ? 'ปิดเที่ยงคืน' : `ปิด ${close} น. ของวันถัดไป`;
}

/** Edits one `HoursGroup`. Without `onRemove` it can't be removed. */
export function HoursGroupCard({ group, onChange, onRemove }) {
  const hasBreak = group.breakStart !== null;
  const updateGroup = (changes) => onChange({ ...group, ...changes });
  return (
    <Card gap="md">
      <Field label="วันที่เปิด" hint="แตะวันเพื่อเลือกหรือนำออก">
        <WeekdayPicker value={group.weekdays} onChange={(weekdays) => updateGroup({ weekdays })} />
      </Field>
      <TimeRangePicker
        startLabel="เวลาเปิด"
        endLabel="เวลาปิด"
        value={{ start: group.open, end: group.close }}
        onChange={({ start, end }) => updateGroup({ open: start, close: end })}
      />
      {isOvernight(group) && <Notice icon="weather-night">{describeOvernightHours(group)}</Notice>}
      <Stack>
        <SwitchRow
          title="มีเวลาพัก"
          value={hasBreak}
          onChange={(isOn) => updateGroup(isOn ? DEFAULT_BREAK : NO_BREAK)}
        />
        {hasBreak && (
          <TimeRangePicker
            startLabel="เริ่มพัก"
            endLabel="พักถึง"
            value={{ start: group.breakStart, end: group.breakEnd }}
            onChange={({ start, end }) => updateGroup({ breakStart: start, breakEnd: end })}
          />
        )}
      </Stack>
      {onRemove && (
        <Button
          isCompact
          variant="dangerText"
          icon="trash-can-outline"
          label="ลบชุดเวลานี้"
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
