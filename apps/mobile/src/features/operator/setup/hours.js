/**
 * The API lists hours by weekday; the form groups the weekdays that share the same times.
 * Times are "HH:mm", and one at or before `open` is on the next day.
 *
 * @typedef {{ weekdays: number[], open: string, close: string, breakStart: string | null, breakEnd: string | null }} HoursGroup
 */
import { ISO_WEEKDAYS, formatWeekday } from '../../../lib/dates';

const TIME_KEYS = ['open', 'close', 'breakStart', 'breakEnd'];

/** @type {HoursGroup} */
export const DEFAULT_HOURS_GROUP = {
  weekdays: ISO_WEEKDAYS,
  open: '10:00',
  close: '20:00',
  breakStart: null,
  breakEnd: null,
};

export const isOvernight = ({ open, close }) => close <= open;

/** @returns {HoursGroup[]} */
export function groupHours(hours) {
  const groups = [];
  for (const { weekday, ...times } of hours) {
    const group = groups.find((other) => TIME_KEYS.every((key) => other[key] === times[key]));
    if (group) {
      group.weekdays.push(weekday);
    } else {
      groups.push({ ...times, weekdays: [weekday] });
    }
  }
  return groups;
}

export function ungroupHours(groups) {
  return groups.flatMap(({ weekdays, ...times }) =>
    weekdays.map((weekday) => ({ weekday, ...times })),
  );
}

export function listClosedWeekdays(groups) {
  return ISO_WEEKDAYS.filter(
    (weekday) => !groups.some(({ weekdays }) => weekdays.includes(weekday)),
  );
}

/** Replaces the group at `index`, and removes its weekdays from the other groups. */
export function replaceHoursGroup(groups, index, newGroup) {
  const isUnassigned = (weekday) => !newGroup.weekdays.includes(weekday);
  return groups.map((group, groupIndex) =>
    groupIndex === index ? newGroup : { ...group, weekdays: group.weekdays.filter(isUnassigned) },
  );
}

function hasInvalidBreak({ open, close, breakStart, breakEnd }) {
  if (breakStart === null) {
    return false;
  }
  const prefixDayOffset = (time) => `${time <= open ? 1 : 0} ${time}`;
  const [start, end, closing] = [breakStart, breakEnd, close].map(prefixDayOffset);
  return start >= end || end >= closing;
}

function overlapsNextDay(day, hours) {
  const nextDay = hours.find(({ weekday }) => weekday === (day.weekday % 7) + 1);
  return nextDay !== undefined && isOvernight(day) && day.close > nextDay.open;
}

/** Returns the message for the first rule that `groups` break, or null. */
export function findHoursError(groups) {
  if (groups.some(({ weekdays }) => weekdays.length === 0)) {
    return 'กรุณาเลือกวันที่เปิดอย่างน้อย 1 วันในทุกชุดเวลา';
  }
  const invalidGroup = groups.find(hasInvalidBreak);
  if (invalidGroup) {
    return `เวลาพักต้องเริ่มหลัง ${invalidGroup.open} น. และจบก่อน ${invalidGroup.close} น.`;
  }
  const hours = ungroupHours(groups);
  const overlappingDay = hours.find((day) => overlapsNextDay(day, hours));
  return overlappingDay
    ? `วัน${formatWeekday(overlappingDay.weekday)}ต้องปิดก่อนเวลาเปิดของวันถัดไป`
    : null;
}

/** "ทุกวัน", "จ.–ศ." or "จ. พ. ศ." */
export function formatWeekdays(weekdays) {
  const labels = ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatWeekday(weekday, 'short'),
  );
  if (labels.length === ISO_WEEKDAYS.length) {
    return 'ทุกวัน';
  }
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === labels.length - 1;
  return isConsecutive && labels.length > 2 ? `${labels[0]}–${labels.at(-1)}` : labels.join(' ');
}

/** One line for each group, such as "จ.–ศ. 10:00–20:00 น." */
export function formatHours(hours) {
  return groupHours(hours)
    .map(({ weekdays, open, close }) => `${formatWeekdays(weekdays)} ${open}–${close} น.`)
    .join('\n');
}
