import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { HorizontalScroll, SectionHeader, Text, Touchable } from '../../../components/ui';
import { formatFullDate, formatMonth, formatPattern, getToday } from '../../../lib/dates';
import { colors, radii, spacing } from '../../../theme';

const DAY_WIDTH = 60;
const STATUS_LABELS = { free: 'ว่าง', full: 'เต็ม', closed: 'ปิด' };

function DayTile({ day: { date, status }, isSelected, ...props }) {
  const isFree = status === 'free';
  const getColor = (freeColor) => (isSelected ? 'onPrimary' : isFree ? freeColor : 'secondaryText');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatFullDate(date)} ${STATUS_LABELS[status]}`}
      style={[styles.day, !isFree && styles.unavailable, isSelected && styles.selected]}
      {...props}
    >
      <Text variant="caption" color={getColor('secondaryText')}>
        {date === getToday() ? 'วันนี้' : formatPattern(date, 'EEEEEE')}
      </Text>
      <Text variant="section" color={getColor('text')}>
        {formatPattern(date, 'd')}
      </Text>
      <Text variant="caption" color={getColor('success')}>
        {STATUS_LABELS[status]}
      </Text>
    </Touchable>
  );
}

export function DayStrip({ days, value, onChange }) {
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function revealInitialDay({ nativeEvent: { layout } }) {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - 3 * DAY_WIDTH), animated: false });
    }
  }

  return (
    <>
      <SectionHeader title={formatMonth(value)} />
      <HorizontalScroll ref={scrollRef} role="radiogroup" aria-label="วันที่">
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            isSelected={day.date === value}
            onLayout={day.date === value ? revealInitialDay : undefined}
            onPress={() => onChange(day.date)}
          />
        ))}
      </HorizontalScroll>
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    minWidth: DAY_WIDTH,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  unavailable: { borderStyle: 'dashed', backgroundColor: colors.background },
  selected: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.primary },
});
