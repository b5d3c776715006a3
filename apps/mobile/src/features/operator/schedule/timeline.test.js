import { assignLanes, getDayInterval, isStaffFree, listAbsences, listHours } from './timeline';
import { formatTime, formatTimeRange, toInstant } from '../../../lib/dates';

const DATE = '2027-01-15';
const STAFF_ID = 'staff';

function buildRow(startTime, endTime, fields) {
  return {
    id: startTime,
    staffId: STAFF_ID,
    start: toInstant(DATE, startTime),
    end: toInstant(DATE, endTime),
    ...fields,
  };
}

function buildSchedule(fields) {
  return {
    openIntervals: [buildRow('10:00', '18:00')],
    staff: [{ id: STAFF_ID, isWorking: true }],
    entries: [],
    timeOff: [],
    ...fields,
  };
}

const listHourLabels = (schedule) => listHours(getDayInterval(schedule)).map(formatTime);

const describeAbsences = (schedule) =>
  listAbsences(schedule, STAFF_ID).map(
    ({ title, start, end }) => `${title} ${formatTimeRange(start, end)}`,
  );

test('the hours continue past midnight', () => {
  const openIntervals = [
    { start: toInstant(DATE, '22:30'), end: toInstant('2027-01-16', '00:30') },
  ];

  expect(listHourLabels(buildSchedule({ openIntervals }))).toEqual([
    '22:00',
    '23:00',
    '00:00',
    '01:00',
  ]);
});

test('an entry after closing extends the day with a closure', () => {
  const schedule = buildSchedule({ entries: [buildRow('18:30', '19:30')] });

  expect(describeAbsences(schedule)).toEqual(['ร้านปิด 18:00–20:00 น.']);
});

test('the gap between open intervals is a break', () => {
  const openIntervals = [buildRow('10:00', '12:00'), buildRow('13:00', '18:00')];

  expect(describeAbsences(buildSchedule({ openIntervals }))).toEqual(['พัก 12:00–13:00 น.']);
});

test('time off is clipped to the day', () => {
  const schedule = buildSchedule({ timeOff: [buildRow('00:00', '13:00')] });

  expect(describeAbsences(schedule)).toEqual(['ลา 10:00–13:00 น.']);
});

test.each([
  ['an overlapping booking', buildRow('14:30', '15:30', { status: 'confirmed' }), false],
  ['an adjacent booking', buildRow('15:00', '16:00', { status: 'confirmed' }), true],
  ['an overlapping no-show', buildRow('14:30', '15:30', { status: 'no_show' }), true],
])('isStaffFree accounts for %s', (_, otherEntry, expected) => {
  const schedule = buildSchedule({ entries: [otherEntry] });

  expect(isStaffFree(schedule, STAFF_ID, buildRow('14:00', '15:00'))).toBe(expected);
});

test('only overlapping entries share the width of a column', () => {
  const entries = [
    buildRow('10:00', '12:00'),
    buildRow('10:30', '11:00'),
    buildRow('11:00', '11:30'),
    buildRow('12:00', '13:00'),
  ];

  expect(assignLanes(entries)).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});
