import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton, Row, Stack, Text, Touchable } from '../../../../components/ui';
import {
  ISO_WEEKDAYS,
  formatFullDate,
  formatMonth,
  formatWeekday,
  getToday,
} from '../../../../lib/dates';
import { colors, radii, sizes } from '../../../../theme';

const MONDAY = 1;
const MAX_FONT_SCALE = 1.4;
const CALENDAR_THEME = { weekVerticalMargin: 1 };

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
          <Text
            key={weekday}
            grow
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

function Day({ date: { dateString: date, day } }) {
  const { firstDate, lastDate, minDate, maxDate, onDayPress } = use(SelectionContext);
  const isDisabled = date < minDate || date > maxDate;
  const isSelected = firstDate <= date && date <= lastDate;
  const isEndpoint = date === firstDate || date === lastDate;
  const defaultColor = isDisabled ? 'outlineStrong' : 'heading';
  return (
    <View
      style={[
        styles.cell,
        isSelected && styles.range,
        date === firstDate && styles.rangeStart,
        date === lastDate && styles.rangeEnd,
      ]}
    >
      <Touchable
        role="checkbox"
        aria-label={formatFullDate(date)}
        aria-checked={isSelected}
        disabled={isDisabled}
        style={[styles.day, date === getToday() && styles.today, isEndpoint && styles.endpoint]}
        onPress={() => onDayPress(date)}
      >
        <Text
          variant="strong"
          color={isEndpoint ? 'onPrimary' : defaultColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {day}
        </Text>
      </Touchable>
    </View>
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
  cell: { alignSelf: 'stretch' },
  range: { backgroundColor: colors.primaryContainer },
  rangeStart: { borderTopLeftRadius: radii.md, borderBottomLeftRadius: radii.md },
  rangeEnd: { borderTopRightRadius: radii.md, borderBottomRightRadius: radii.md },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.touchTarget,
    borderRadius: radii.md,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary },
});
