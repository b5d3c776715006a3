import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton, Row, Stack, Text, Touchable } from '../../../../components/ui';
import {
  ISO_WEEKDAYS,
  formatFullDate,
  formatMonth,
  formatWeekday,
  getToday,
} from '../../../../lib/dates';
import { colors, radii, sizes, tones } from '../../../../theme';

const MONDAY = 1;
const CALENDAR_THEME = { weekVerticalMargin: 0 };

const SelectionContext = createContext(null);

function MonthHeader({ month, addMonth }) {
  return (
    <Stack>
      <Row>
        <IconButton icon="chevron-left" label="เดือนก่อนหน้า" onPress={() => addMonth(-1)} />
        <Text grow variant="section" align="center">
          {formatMonth(month.toString('yyyy-MM-dd'))}
        </Text>
        <IconButton icon="chevron-right" label="เดือนถัดไป" onPress={() => addMonth(1)} />
      </Row>
      <Row aria-hidden gap="none">
        {ISO_WEEKDAYS.map((weekday) => (
          <Text key={weekday} grow variant="caption" align="center" maxFontSizeMultiplier={1.4}>
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

function getDayTone(date, { firstDate, lastDate }) {
  if (date === firstDate || date === lastDate) {
    return tones.solid;
  }
  return firstDate < date && date < lastDate ? tones.primary : tones.plain;
}

function Day({ date: { dateString: date, day } }) {
  const { minDate, maxDate, onDayPress, ...range } = use(SelectionContext);
  const isDisabled = date < minDate || date > maxDate;
  const tone = getDayTone(date, range);
  return (
    <Touchable
      role="checkbox"
      aria-label={formatFullDate(date)}
      aria-checked={tone !== tones.plain}
      disabled={isDisabled}
      style={[
        styles.day,
        date === getToday() && styles.today,
        { backgroundColor: colors[tone.background] },
      ]}
      onPress={() => onDayPress(date)}
    >
      <Text
        variant="strong"
        color={isDisabled ? 'outlineStrong' : tone.color}
        maxFontSizeMultiplier={1.4}
      >
        {day}
      </Text>
    </Touchable>
  );
}

/** A month with Buddhist Era years. Takes `firstDate`, `lastDate`, `minDate`, `maxDate` and `onDayPress`. */
export function ThaiCalendar(selection) {
  return (
    <SelectionContext value={selection}>
      <Calendar
        hideExtraDays
        current={selection.firstDate ?? getToday()}
        firstDay={MONDAY}
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={CALENDAR_THEME}
      />
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.md,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
});
