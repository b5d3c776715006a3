import {
  formatDateTime,
  formatFullDate,
  formatMinutes,
  formatTime,
  shiftDate,
  toDate,
  toInstant,
} from './dates';

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-15T00:30:00+07:00')));

afterEach(() => jest.restoreAllMocks());

test('a date is shown with its Buddhist Era year', () => {
  expect(formatFullDate('2027-01-15')).toBe('ศุกร์ 15 ม.ค. 2570');
});

test('29 February survives the conversion of its year', () => {
  expect(formatFullDate('2028-02-29')).toBe('อังคาร 29 ก.พ. 2571');
});

test("an instant is shown in Bangkok's time, not the device's", () => {
  expect(formatTime('2027-01-14T23:30:00Z')).toBe('06:30');
});

test("a time that the device's daylight saving skips is shown unchanged", () => {
  expect(formatTime(toInstant('2027-03-14', '02:30'))).toBe('02:30');
});

test('a date for a request is Gregorian and in Bangkok', () => {
  expect(toDate('2027-01-14T23:30:00Z')).toBe('2027-01-15');
});

test('shifting a date crosses the end of a year', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

test.each([
  ['2027-01-15T13:20:00+07:00', 'วันนี้ 13:20 น.'],
  ['2027-01-14T23:59:00+07:00', 'เมื่อวาน 23:59 น.'],
  ['2027-01-16T01:00:00+07:00', 'พรุ่งนี้ 01:00 น.'],
  ['2027-01-20T09:00:00+07:00', '20 ม.ค. 09:00 น.'],
  ['2026-12-20T09:00:00+07:00', '20 ธ.ค. 2569 09:00 น.'],
])('%s is described relative to today as %s', (instant, expectedText) => {
  expect(formatDateTime(instant)).toBe(expectedText);
});

test('before midnight, 01:00 on the next date is described as tonight', () => {
  Date.now.mockReturnValue(Date.parse('2027-01-15T23:10:00+07:00'));

  expect(formatDateTime('2027-01-16T01:00:00+07:00')).toBe('คืนนี้ 01:00 น.');
});

test.each([
  [90, '90 นาที'],
  [150, '2 ชม. 30 นาที'],
  [180, '3 ชม.'],
])('%d minutes are shown as %s', (minuteCount, expectedText) => {
  expect(formatMinutes(minuteCount)).toBe(expectedText);
});
