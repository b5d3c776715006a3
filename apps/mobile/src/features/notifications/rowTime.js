import { formatRelativeDate, formatTime, getToday, toDate } from '../../lib/dates';

/** When an inbox row arrived: "13:20" today, and otherwise "เมื่อวาน" or "12 ม.ค.". */
export const formatRowTime = (instant) =>
  toDate(instant) === getToday() ? formatTime(instant) : formatRelativeDate(instant);
