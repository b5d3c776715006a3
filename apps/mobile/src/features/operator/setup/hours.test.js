import {
  DEFAULT_HOURS_GROUP,
  findHoursError,
  formatHours,
  formatWeekdays,
  replaceHoursGroup,
} from './hours';

const buildGroup = (fields) => ({ ...DEFAULT_HOURS_GROUP, ...fields });

test('weekdays with the same times share a line', () => {
  const hours = [
    { weekday: 1, open: '10:00', close: '20:00' },
    { weekday: 6, open: '09:00', close: '02:00' },
    { weekday: 7, open: '10:00', close: '20:00' },
  ];

  expect(formatHours(hours)).toBe('จ. อา. 10:00–20:00 น.\nส. 09:00–02:00 น.');
});

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'ทุกวัน'],
  [[5, 1, 2, 3, 4], 'จ.–ศ.'],
  [[6, 7], 'ส. อา.'],
  [[1, 3, 5], 'จ. พ. ศ.'],
])('weekdays %j are formatted as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test('a weekday added to one group leaves the other', () => {
  const groups = [buildGroup({ weekdays: [1, 2] }), buildGroup({ weekdays: [] })];

  const newGroups = replaceHoursGroup(groups, 1, buildGroup({ weekdays: [2] }));

  expect(newGroups).toMatchObject([{ weekdays: [1] }, { weekdays: [2] }]);
});

test.each([
  { open: '22:00', close: '01:00' },
  { open: '00:00', close: '00:00' },
  { open: '18:00', close: '04:00', breakStart: '23:30', breakEnd: '00:30' },
])('hours %j are valid', (times) => {
  expect(findHoursError([buildGroup(times)])).toBeNull();
});

test.each([
  ['09:00', '11:00'],
  ['10:00', '11:00'],
  ['13:00', '12:00'],
  ['19:00', '20:00'],
])('a break from %s to %s is not inside 10:00-20:00', (breakStart, breakEnd) => {
  expect(findHoursError([buildGroup({ breakStart, breakEnd })])).toBe(
    'เวลาพักต้องเริ่มหลัง 10:00 น. และจบก่อน 20:00 น.',
  );
});

test("Sunday's hours must end by Monday's opening", () => {
  const groups = [
    buildGroup({ weekdays: [7], open: '18:00', close: '11:00' }),
    buildGroup({ weekdays: [1] }),
  ];

  expect(findHoursError(groups)).toBe('วันอาทิตย์ต้องปิดก่อนเวลาเปิดของวันถัดไป');
});

test('a group needs a weekday', () => {
  expect(findHoursError([buildGroup({ weekdays: [] })])).toBe(
    'กรุณาเลือกวันที่เปิดอย่างน้อย 1 วันในทุกชุดเวลา',
  );
});
