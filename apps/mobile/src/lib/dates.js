/**
 * Dates and times in Bangkok, whatever the device's zone and calendar.
 *
 * An "instant" is an ISO 8601 string, a Date or a timestamp. A "date" is a `YYYY-MM-DD` string.
 * The date formatters accept both.
 */
import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { th } from 'date-fns/locale/th';

const BANGKOK_OFFSET_HOURS = 7;
const BUDDHIST_ERA_OFFSET_YEARS = 543;
const NIGHT_END_HOUR = 5;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns a Date whose fields are those of a clock in Bangkok. */
function toWallClock(instant) {
  return addHours(new UTCDate(instant), BANGKOK_OFFSET_HOURS);
}

/** Formats with a date-fns `pattern`. Years come from `formatYear`. */
export function formatPattern(instant, pattern) {
  return format(toWallClock(instant), pattern, { locale: th });
}

export const toDate = (instant) => formatPattern(instant, 'yyyy-MM-dd');

export const toInstant = (date, time = '00:00') =>
  new Date(`${date}T${time}:00+07:00`).toISOString();

export const getToday = () => toDate(Date.now());

export const shiftDate = (date, dayCount) => toDate(addDays(new UTCDate(date), dayCount));

export const getIsoWeekday = (date) => getISODay(toWallClock(date));

export const getHour = (instant) => toWallClock(instant).getHours();

const formatYear = (date) => `${toWallClock(date).getFullYear() + BUDDHIST_ERA_OFFSET_YEARS}`;

/** "จันทร์", or "จ." with `width` "short". */
export const formatWeekday = (isoWeekday, width = 'wide') =>
  th.localize.day(isoWeekday % 7, { width });

/** "14:00" */
export const formatTime = (instant) => formatPattern(instant, 'HH:mm');

/** "14:00–15:00 น." */
export const formatTimeRange = (start, end) => `${formatTime(start)}–${formatTime(end)} น.`;

/** "มกราคม 2570" */
export const formatMonth = (date) => `${formatPattern(date, 'MMMM')} ${formatYear(date)}`;

/** "ศุกร์ 15 ม.ค. 2570" */
export const formatFullDate = (date) => `${formatPattern(date, 'EEEE d MMM')} ${formatYear(date)}`;

/** "15 ม.ค.", followed by the year unless it is the current one. */
export function formatShortDate(date) {
  const dayAndMonth = formatPattern(date, 'd MMM');
  const year = formatYear(date);
  return year === formatYear(Date.now()) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** "15 ม.ค. – 20 ม.ค.", or "15 ม.ค." for a single day. */
export function formatDateRange({ firstDate, lastDate }) {
  return [...new Set([firstDate, lastDate])].map(formatShortDate).join(' – ');
}

/** "วันนี้", "คืนนี้", "พรุ่งนี้" or "เมื่อวาน", and otherwise the result of `formatOtherDate`. */
export function formatRelativeDate(date, formatOtherDate = formatShortDate) {
  const today = getToday();
  // In the evening, "พรุ่งนี้ 01:00" is read as the following night.
  const isComingNight = getHour(date) < NIGHT_END_HOUR && getHour(Date.now()) >= NIGHT_END_HOUR;
  const labelsByDate = {
    [shiftDate(today, -1)]: 'เมื่อวาน',
    [today]: 'วันนี้',
    [shiftDate(today, 1)]: isComingNight ? 'คืนนี้' : 'พรุ่งนี้',
  };
  return labelsByDate[toDate(date)] ?? formatOtherDate(date);
}

/** "วันนี้ 13:20 น." */
export const formatDateTime = (instant) =>
  `${formatRelativeDate(instant)} ${formatTime(instant)} น.`;

/** "45 นาที" or "2 ชม. 30 นาที" */
export function formatMinutes(minuteCount) {
  if (minuteCount <= 120) {
    return `${minuteCount} นาที`;
  }
  const hours = `${Math.floor(minuteCount / 60)} ชม.`;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minuteCount % 60} นาที`;
}
