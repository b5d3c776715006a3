import { millisecondsInMinute } from 'date-fns/constants';
import { useWindowDimensions } from 'react-native';

import { getDayInterval } from './timeline';
import { sizes, spacing } from '../../../theme';

const AXIS_WIDTH = 56;
const MIN_COLUMN_WIDTH = 84;
// The visible part of the next column shows that the grid scrolls sideways.
const PARTIAL_COLUMN_FRACTION = 0.35;
// The grid is scaled so that its shortest entry, within these limits, is a full touch target.
const MIN_SCALE_MINUTES = 15;
const MAX_SCALE_MINUTES = 30;

/** Returns the pixel measurements of the grid for `schedule`, at the user's text size. */
export function useGridLayout(schedule) {
  const { width, fontScale } = useWindowDimensions();
  const day = getDayInterval(schedule);

  const axisWidth = AXIS_WIDTH * fontScale;
  const columnsWidth = width - axisWidth - spacing.sm;
  const fittingColumnCount = Math.max(1, Math.floor(columnsWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const visibleColumnCount = Math.min(
    schedule.staff.length,
    fittingColumnCount + PARTIAL_COLUMN_FRACTION,
  );

  const durations = schedule.entries.map(({ durationMin }) => durationMin);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, Math.min(MAX_SCALE_MINUTES, ...durations));
  const minuteHeight = (sizes.control * fontScale) / scaleMinutes;
  const getOffset = (time) => ((time - day.start) / millisecondsInMinute) * minuteHeight;

  return {
    day,
    axisWidth,
    columnWidth: columnsWidth / visibleColumnCount,
    height: getOffset(day.end),
    getOffset,
    getBounds: ({ start, end }) => ({
      top: getOffset(start),
      height: getOffset(end) - getOffset(start),
    }),
  };
}
