import { StyleSheet } from 'react-native';

import { Chip, Row } from '../../../../components/ui';
import { ISO_WEEKDAYS, formatWeekday } from '../../../../lib/dates';

/** `value` is a list of ISO weekdays. */
export function WeekdayPicker({ value, onChange }) {
  const isEveryDay = value.length === ISO_WEEKDAYS.length;
  const toggleWeekday = (weekday) =>
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
    );
  const chipProps = { isTile: true, role: 'checkbox', style: styles.chip };
  return (
    <Row wrap align="stretch">
      <Chip
        {...chipProps}
        label="ทุกวัน"
        isSelected={isEveryDay}
        onPress={() => onChange(isEveryDay ? [] : ISO_WEEKDAYS)}
      />
      {ISO_WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          {...chipProps}
          aria-label={formatWeekday(weekday)}
          label={formatWeekday(weekday, 'short')}
          isSelected={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two rows of four: seven full-size touch targets don't fit in one row.
  chip: { flexBasis: '20%' },
});
