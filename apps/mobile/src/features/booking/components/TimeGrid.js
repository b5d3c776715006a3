import { Chip, Grid, Stack, Text } from '../../../components/ui';
import { formatShortDate, formatTime, getHour, toDate } from '../../../lib/dates';

const MIN_TILE_WIDTH = 72;

function getPeriodLabel(start, businessDate) {
  if (toDate(start) !== businessDate) {
    return `หลังเที่ยงคืน (เข้าวันที่ ${formatShortDate(start)})`;
  }
  if (getHour(start) < 12) {
    return 'ช่วงเช้า';
  }
  return getHour(start) < 17 ? 'ช่วงบ่าย' : 'ช่วงเย็น';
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
