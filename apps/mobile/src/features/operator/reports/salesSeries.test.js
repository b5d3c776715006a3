import { buildSalesSeries } from './salesSeries';
import { shiftDate } from '../../../lib/dates';

/** Each day sells 100 satang, and the previous period sold 70. */
function buildBars(firstDate, dayCount) {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: shiftDate(firstDate, index),
    salesSatang: 100,
  }));
  return buildSalesSeries({ days, previousTotals: { salesSatang: 70 } }).bars;
}

const listTicks = (bars) => bars.map(({ tick }) => tick).filter(Boolean);

test('a single day is shown beside the day before', () => {
  expect(buildBars('2027-01-15', 1)).toMatchObject([
    { firstDate: '2027-01-14', salesSatang: 70 },
    { firstDate: '2027-01-15', salesSatang: 100 },
  ]);
});

test('a week names each weekday', () => {
  expect(listTicks(buildBars('2027-01-09', 7))).toEqual([
    'ส.',
    'อา.',
    'จ.',
    'อ.',
    'พ.',
    'พฤ.',
    'ศ.',
  ]);
});

test('a month has a bar for each day and three ticks', () => {
  const bars = buildBars('2027-01-01', 31);

  expect(bars).toHaveLength(31);
  expect(listTicks(bars)).toEqual(['6 ม.ค.', '17 ม.ค.', '28 ม.ค.']);
});

test('32 days are summed into weeks that start on Monday', () => {
  const bars = buildBars('2027-01-01', 32);

  expect(bars.map(({ salesSatang }) => salesSatang)).toEqual([300, 700, 700, 700, 700, 100]);
  expect(bars[1]).toMatchObject({ firstDate: '2027-01-04', lastDate: '2027-01-10' });
});

test('the same month of two years makes two bars', () => {
  const bars = buildBars('2026-01-15', 366);

  expect(bars).toHaveLength(13);
  expect([bars[0].salesSatang, bars[12].salesSatang]).toEqual([1700, 1500]);
});
