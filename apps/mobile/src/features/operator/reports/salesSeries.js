import {
  formatDateRange,
  formatPattern,
  formatWeekday,
  getIsoWeekday,
  shiftDate,
} from '../../../lib/dates';

const formatDayAndMonth = (date) => formatPattern(date, 'd MMM');

/** Finest first. The days with the same `getBarKey` add up to one bar. */
const RESOLUTIONS = [
  {
    maxDayCount: 7,
    title: 'ยอดขายรายวัน',
    getBarKey: (date) => date,
    formatTick: (date) => formatWeekday(getIsoWeekday(date), 'short'),
    maxTickCount: 7,
  },
  {
    maxDayCount: 31,
    title: 'ยอดขายรายวัน',
    getBarKey: (date) => date,
    formatTick: formatDayAndMonth,
    maxTickCount: 3,
  },
  {
    maxDayCount: 120,
    title: 'ยอดขายรายสัปดาห์',
    getBarKey: (date) => shiftDate(date, 1 - getIsoWeekday(date)),
    formatTick: formatDayAndMonth,
    maxTickCount: 3,
  },
  {
    maxDayCount: Infinity,
    title: 'ยอดขายรายเดือน',
    getBarKey: (date) => formatPattern(date, 'yyyy-MM'),
    formatTick: (date) => formatPattern(date, 'MMM'),
    maxTickCount: 6,
  },
];

function sumDaysIntoBars(days, getBarKey) {
  const barsByKey = {};
  for (const { date, salesSatang } of days) {
    const key = getBarKey(date);
    barsByKey[key] ??= { firstDate: date, salesSatang: 0 };
    barsByKey[key].lastDate = date;
    barsByKey[key].salesSatang += salesSatang;
  }
  return Object.values(barsByKey);
}

/** A lone bar has no scale, so a single day is shown beside the day before. */
function listChartedDays({ days, previousTotals }) {
  const previousDay = { ...previousTotals, date: shiftDate(days[0].date, -1) };
  return days.length === 1 ? [previousDay, ...days] : days;
}

/**
 * Groups an `Overview` into at most 31 bars of `{ firstDate, lastDate, salesSatang, label, tick }`.
 * `tick` is null where the axis has no room for one.
 */
export function buildSalesSeries(overview) {
  const days = listChartedDays(overview);
  const resolution = RESOLUTIONS.find(({ maxDayCount }) => days.length <= maxDayCount);
  const bars = sumDaysIntoBars(days, resolution.getBarKey);
  const tickStep = Math.ceil(bars.length / resolution.maxTickCount);
  const hasTick = (index) => index % tickStep === Math.floor(tickStep / 2);
  return {
    title: resolution.title,
    bars: bars.map((bar, index) => ({
      ...bar,
      label: formatDateRange(bar),
      tick: hasTick(index) ? resolution.formatTick(bar.firstDate) : null,
    })),
  };
}
