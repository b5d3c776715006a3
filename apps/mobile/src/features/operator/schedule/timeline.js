/** The contents of a `ScheduleRead`'s columns. An "interval" is `{ start, end }` in timestamps. */
import { millisecondsInHour } from 'date-fns/constants';

import { formatTime } from '../../../lib/dates';
import { isBookingActive } from '../../booking/statuses';

export const toInterval = ({ start, end }) => ({ start: Date.parse(start), end: Date.parse(end) });

const isOverlapping = (first, second) => first.start < second.end && second.start < first.end;

/** Returns the whole hours that cover the opening hours and every entry. At least one must exist. */
export function getDayInterval({ openIntervals, entries }) {
  const intervals = [...openIntervals, ...entries].map(toInterval);
  const firstStart = Math.min(...intervals.map(({ start }) => start));
  const lastEnd = Math.max(...intervals.map(({ end }) => end));
  return {
    start: Math.floor(firstStart / millisecondsInHour) * millisecondsInHour,
    end: Math.ceil(lastEnd / millisecondsInHour) * millisecondsInHour,
  };
}

/** Returns the timestamp of each hour of `interval`, including its end. */
export function listHours({ start, end }) {
  const length = (end - start) / millisecondsInHour + 1;
  return Array.from({ length }, (_, index) => start + index * millisecondsInHour);
}

function listClosures(schedule, day) {
  const openIntervals = schedule.openIntervals.map(toInterval);
  const starts = [day.start, ...openIntervals.map(({ end }) => end)];
  return starts
    .map((start, index) => {
      const nextOpening = openIntervals[index]?.start;
      const isBreak = index > 0 && nextOpening !== undefined;
      return { start, end: nextOpening ?? day.end, title: isBreak ? 'พัก' : 'ร้านปิด' };
    })
    .filter(({ start, end }) => start < end);
}

function listTimeOff(schedule, staffId, day) {
  return schedule.timeOff
    .filter((timeOff) => timeOff.staffId === staffId)
    .map(toInterval)
    .filter((interval) => isOverlapping(interval, day))
    .map(({ start, end }) => ({
      start: Math.max(start, day.start),
      end: Math.min(end, day.end),
      title: 'ลา',
      detail: end < day.end ? `ถึง ${formatTime(end)}` : 'ถึงร้านปิด',
    }));
}

/** Returns the intervals in which a staff member can't be booked, with a `title` and `detail`. */
export function listAbsences(schedule, staffId) {
  const day = getDayInterval(schedule);
  const isWorking = schedule.staff.some((staff) => staff.id === staffId && staff.isWorking);
  return isWorking
    ? [...listClosures(schedule, day), ...listTimeOff(schedule, staffId, day)]
    : [{ ...day, title: 'วันหยุด' }];
}

/** Whether a staff member's column has room for `entry`. The server also checks buffer times. */
export function isStaffFree(schedule, staffId, entry) {
  const bookedIntervals = schedule.entries
    .filter((other) => other.staffId === staffId && other.id !== entry.id && isBookingActive(other))
    .map(toInterval);
  return ![...bookedIntervals, ...listAbsences(schedule, staffId)].some((interval) =>
    isOverlapping(interval, toInterval(entry)),
  );
}

/**
 * Returns `{ entry, laneIndex, laneCount }` for one column's `entries`, which are sorted by start.
 * A no-show or an early finish frees its time, so entries can overlap and must share the width.
 */
export function assignLanes(entries) {
  const groups = [];
  for (const entry of entries) {
    const { start, end } = toInterval(entry);
    const overlapsLastGroup = groups.at(-1)?.laneEnds.some((laneEnd) => laneEnd > start);
    if (!overlapsLastGroup) {
      groups.push({ laneEnds: [], items: [] });
    }
    const { laneEnds, items } = groups.at(-1);
    const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = end;
    items.push({ entry, laneIndex });
  }
  return groups.flatMap(({ laneEnds, items }) =>
    items.map((item) => ({ ...item, laneCount: laneEnds.length })),
  );
}
