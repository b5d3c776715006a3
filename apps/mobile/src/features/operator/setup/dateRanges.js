/** A range is an inclusive `{ firstDate, lastDate }`. */
import { shiftDate } from '../../../lib/dates';

export function listDates({ firstDate, lastDate }) {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = shiftDate(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Merges each run of consecutive `sortedDates` into a range. */
export function groupDates(sortedDates) {
  const ranges = [];
  for (const date of sortedDates) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastDate === shiftDate(date, -1)) {
      lastRange.lastDate = date;
    } else {
      ranges.push({ firstDate: date, lastDate: date });
    }
  }
  return ranges;
}
