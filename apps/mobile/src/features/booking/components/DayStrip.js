import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HorizontalScroll, SectionHeader, Text, Touchable } from '../../../components/ui';
import { formatFullDate, formatMonth, formatPattern, getToday } from '../../../lib/dates';
import { colors, radii, spacing } from '../../../theme';

const DAY_WIDTH = 60;
const STATUS_LABELS = { free: 'ว่าง', full: 'เต็ม', closed: 'ปิด' };

/** A `date` before today is a business date that runs past midnight. */
function formatDayName(date) {
  const today = getToday();
  if (date < today) {
    return 'คืนนี้';
  }
  return date === today ? 'วันนี้' : formatPattern(date, 'EEEEEE');
}

function DayTile({ day: { date, status }, isSelected, onPress }) {
  const isFree = status === 'free';

  function getColor(freeColor) {
    if (isSelected) {
      return 'onPrimary';
    }
    return isFree ? freeColor : 'secondaryText';
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatFullDate(date)} ${STATUS_LABELS[status]}`}
      style={[styles.day, !isFree && styles.unavailable, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text variant="caption" color={getColor('secondaryText')}>
        {formatDayName(date)}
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
  const { width: screenWidth } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = days.findIndex((day) => day.date === value);
  const selectedCenterX = (contentWidth * (selectedIndex + 0.5)) / days.length;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedCenterX - screenWidth / 2) });
  }, [selectedCenterX, screenWidth]);

  return (
    <>
      <SectionHeader title={formatMonth(value)} />
      <HorizontalScroll
        ref={scrollRef}
        role="radiogroup"
        aria-label="วันที่"
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            isSelected={day.date === value}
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
