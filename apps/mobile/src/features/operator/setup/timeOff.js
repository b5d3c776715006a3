/** Time off follows business dates: Friday off includes Friday's hours after midnight. */
import { isOvernight } from './hours';
import {
  formatDateRange,
  formatDateTime,
  formatShortDate,
  formatTimeRange,
  getIsoWeekday,
  shiftDate,
  toDate,
  toInstant,
} from '../../../lib/dates';

/** Returns the time on the next calendar date at which the business `date` ends. */
function getDayEndTime(hours, date) {
  const day = hours.find(({ weekday }) => weekday === getIsoWeekday(date));
  return day && isOvernight(day) ? day.close : '00:00';
}

const getDayStart = (hours, date) => toInstant(date, getDayEndTime(hours, shiftDate(date, -1)));

/** Converts the form's values to `{ start, end }` instants. Part of a day is on `dates.firstDate`. */
export function calculateTimeOffInterval(hours, { isWholeDay, dates, times }) {
  const { firstDate, lastDate } = dates;
  if (isWholeDay) {
    return {
      start: getDayStart(hours, firstDate),
      end: getDayStart(hours, shiftDate(lastDate, 1)),
    };
  }
  const dayEndTime = getDayEndTime(hours, firstDate);
  const nextDate = shiftDate(firstDate, 1);
  return {
    start: toInstant(times.start < dayEndTime ? nextDate : firstDate, times.start),
    end: toInstant(times.end <= dayEndTime ? nextDate : firstDate, times.end),
  };
}

/** Two lines, such as "15 ม.ค." and "13:00–15:00 น." */
export function formatTimeOff(hours, { start, end }) {
  const isDayStart = (instant) =>
    Date.parse(instant) === Date.parse(getDayStart(hours, toDate(instant)));
  const firstDate = toDate(start);
  if (isDayStart(start) && isDayStart(end)) {
    return `${formatDateRange({ firstDate, lastDate: shiftDate(toDate(end), -1) })}\nทั้งวัน`;
  }
  const isWithinOneDay = Date.parse(end) <= Date.parse(getDayStart(hours, shiftDate(firstDate, 1)));
  return isWithinOneDay
    ? `${formatShortDate(start)}\n${formatTimeRange(start, end)}`
    : `${formatDateTime(start)}\nถึง ${formatDateTime(end)}`;
}
