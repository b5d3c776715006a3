import { PERIODS, getMaxLastDate } from './periods';

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-01-15', '2027-01-09', '2027-01-15'],
  ['last30Days', '2027-01-15', '2026-12-17', '2027-01-15'],
  ['currentMonth', '2027-02-01', '2027-02-01', '2027-02-01'],
  ['previousMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['last12Months', '2027-01-15', '2026-02-01', '2027-01-15'],
])('%s on %s runs from %s to %s', (period, today, firstDate, lastDate) => {
  expect(PERIODS[period].getRange(today)).toEqual({ firstDate, lastDate });
});

test('a report may span a whole leap year', () => {
  expect(getMaxLastDate('2028-01-01')).toBe('2028-12-31');
});
