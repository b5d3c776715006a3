import { StyleSheet, View } from 'react-native';

import { Chip, Grid, Stack, Text } from '../../../components/ui';
import { formatShortDate, formatTime, getHour, toDate } from '../../../lib/dates';
import { colors, radii, sizes } from '../../../theme';

const MIN_TILE_WIDTH = 72;
const SKELETON_TILE_COUNT = 12;

const PERIODS = [
  { endHour: 12, label: 'ช่วงเช้า' },
  { endHour: 17, label: 'ช่วงบ่าย' },
  { endHour: 20, label: 'ช่วงเย็น' },
  { endHour: 24, label: 'ช่วงค่ำ' },
];

function getPeriodLabel(start, businessDate) {
  if (toDate(start) !== businessDate) {
    return `หลังเที่ยงคืน (เข้าวันที่ ${formatShortDate(start)})`;
  }
  return PERIODS.find(({ endHour }) => getHour(start) < endHour).label;
}

export function TimeGrid({ date, starts, value, onChange }) {
  const slots = starts.map((start) => ({ start, period: getPeriodLabel(start, date) }));
  const periods = [...new Set(slots.map((slot) => slot.period))];
  return periods.map((period) => (
    <Stack key={period} gap="sm">
      <Text variant="strong" color="secondaryText">
        {period}
      </Text>
      <Grid role="radiogroup" aria-label={period} minColumnWidth={MIN_TILE_WIDTH}>
        {slots
          .filter((slot) => slot.period === period)
          .map(({ start }) => (
            <Chip
              key={start}
              isTile
              label={formatTime(start)}
              isSelected={start === value}
              onPress={() => onChange(start)}
            />
          ))}
      </Grid>
    </Stack>
  ));
}

export function TimeGridSkeleton() {
  return (
    <Grid accessible role="progressbar" aria-label="กำลังโหลด" minColumnWidth={MIN_TILE_WIDTH}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonTile} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  skeletonTile: {
    height: sizes.touchTarget,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
});
