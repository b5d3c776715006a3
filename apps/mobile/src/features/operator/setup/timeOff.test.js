import { calculateTimeOffInterval, formatTimeOff } from './timeOff';
import { ISO_WEEKDAYS, toInstant } from '../../../lib/dates';

const DAYTIME_HOURS = ISO_WEEKDAYS.map((weekday) => ({ weekday, open: '10:00', close: '18:00' }));
const OVERNIGHT_HOURS = ISO_WEEKDAYS.map((weekday) => ({ weekday, open: '14:00', close: '02:00' }));
const FRIDAY = { firstDate: '2027-01-15', lastDate: '2027-01-15' };

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T09:00:00+07:00'));
});

test('a whole day runs from midnight to midnight', () => {
  expect(calculateTimeOffInterval(DAYTIME_HOURS, { isWholeDay: true, dates: FRIDAY })).toEqual({
    start: toInstant('2027-01-15', '00:00'),
    end: toInstant('2027-01-16', '00:00'),
  });
});

test('a whole day with overnight hours runs from closing to closing', () => {
  expect(calculateTimeOffInterval(OVERNIGHT_HOURS, { isWholeDay: true, dates: FRIDAY })).toEqual({
    start: toInstant('2027-01-15', '02:00'),
    end: toInstant('2027-01-16', '02:00'),
  });
});

test('part of a day with overnight hours can end after midnight', () => {
  const times = { start: '22:00', end: '02:00' };

  expect(
    calculateTimeOffInterval(OVERNIGHT_HOURS, { isWholeDay: false, dates: FRIDAY, times }),
  ).toEqual({
    start: toInstant('2027-01-15', '22:00'),
    end: toInstant('2027-01-16', '02:00'),
  });
});

test.each([
  ['2027-01-15T02:00+07:00', '2027-01-18T02:00+07:00', '15 ม.ค. – 17 ม.ค.\nทั้งวัน'],
  ['2027-01-15T22:00+07:00', '2027-01-16T01:00+07:00', '15 ม.ค.\n22:00–01:00 น.'],
  ['2027-01-15T22:00+07:00', '2027-01-17T15:00+07:00', '15 ม.ค. 22:00 น.\nถึง 17 ม.ค. 15:00 น.'],
])('time off from %s to %s is formatted as %j', (start, end, expected) => {
  expect(formatTimeOff(OVERNIGHT_HOURS, { start, end })).toBe(expected);
});
