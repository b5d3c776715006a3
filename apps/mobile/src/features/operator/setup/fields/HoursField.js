import { useController } from 'react-hook-form';

import { HoursGroupCard } from './HoursGroupCard';
import { Button, Notice } from '../../../../components/ui';
import { formatWeekday } from '../../../../lib/dates';
import { listClosedWeekdays, replaceHoursGroup } from '../hours';

/** Its value is a list of `HoursGroup`. A weekday that is in no group is closed. */
export function HoursField({ control, name }) {
  const {
    field: { value: groups, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const closedWeekdays = listClosedWeekdays(groups);
  const removeGroup = (group) => onChange(groups.filter((other) => other !== group));
  return (
    <>
      {groups.map((group, index) => (
        <HoursGroupCard
          key={index}
          group={group}
          onChange={(newGroup) => onChange(replaceHoursGroup(groups, index, newGroup))}
          onRemove={groups.length > 1 ? () => removeGroup(group) : undefined}
        />
      ))}
      {error && <Notice tone="error">{error.message}</Notice>}
      {closedWeekdays.length > 0 && (
        <Notice tone="warning" icon="calendar-remove-outline" title="วันหยุดประจำสัปดาห์">
          {closedWeekdays.map((weekday) => formatWeekday(weekday)).join(', ')}
        </Notice>
      )}
      <Button
        variant="outline"
        icon="plus"
        label="บางวันเปิดคนละเวลา"
        onPress={() => onChange([...groups, { ...groups.at(-1), weekdays: [] }])}
      />
    </>
  );
}
