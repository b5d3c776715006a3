import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from './support/actions';
import {
  findConflictsHeading,
  getSetup,
  openSetupScreen,
  saveForm,
  selectHour,
} from './support/storeSetup';
import { selectDateRange } from './support/storeTab';

const BOOKED_DATE = 'ศุกร์ 15 ม.ค. 2570';
const MONDAY = 'จันทร์ 18 ม.ค. 2570';
const WEDNESDAY = 'พุธ 20 ม.ค. 2570';

async function addClosedDates(firstDate, lastDate) {
  await pressButton('เพิ่มวันหยุด');
  await selectDateRange(firstDate, lastDate);
  await screen.findByText('บันทึกแล้ว');
}

async function addDaysOff(firstDate, lastDate) {
  await pressButton('เพิ่มวันลา');
  await pressButton('วันที่ลา เลือก');
  await selectDateRange(firstDate, lastDate);
  await saveForm();
}

async function fillPartialDayOff(endHour) {
  await pressButton('เพิ่มวันลา');
  await pressTab('บางช่วงเวลา');
  await pressButton('วันที่ลา เลือก');
  await pressButton(MONDAY, 'checkbox');
  await selectHour('ลาถึง 15:00', endHour);
}

test('a range closes each of its dates', async () => {
  const shop = await openSetupScreen('วันหยุด');

  await addClosedDates(MONDAY, WEDNESDAY);

  expect((await getSetup(shop)).branches[0].closedDates).toEqual([
    '2027-01-18',
    '2027-01-19',
    '2027-01-20',
  ]);
});

test('closed dates can be reopened', async () => {
  await openSetupScreen('วันหยุด');
  await addClosedDates(MONDAY, WEDNESDAY);

  await pressButton('ลบวันหยุด 18 ม.ค. – 20 ม.ค.');
  await pressButton('ลบวันหยุด');

  expect(await screen.findByText('ยังไม่มีวันหยุดพิเศษ')).toBeOnTheScreen();
});

test('closing a booked date leads to the conflicts', async () => {
  await openSetupScreen('วันหยุด');

  await addClosedDates(BOOKED_DATE, MONDAY);

  expect(await findConflictsHeading()).toBeOnTheScreen();
});

test('time off over a booking leads to the conflicts', async () => {
  await openSetupScreen('วันหยุด');

  await addDaysOff(BOOKED_DATE, MONDAY);

  expect(await findConflictsHeading()).toBeOnTheScreen();
});

test('time off for part of a day is listed with its times', async () => {
  await openSetupScreen('วันหยุด');
  await fillPartialDayOff('16');

  await saveForm();

  expect(await screen.findByText('18 ม.ค. 13:00–16:00 น.')).toBeOnTheScreen();
});

test('time off that ends before it starts is refused', async () => {
  await openSetupScreen('วันหยุด');
  await fillPartialDayOff('11');

  await pressButton('บันทึก');

  expect(await screen.findByText('เวลาสิ้นสุดต้องอยู่หลังเวลาเริ่ม')).toBeOnTheScreen();
});

test('time off can be deleted', async () => {
  await openSetupScreen('วันหยุด');
  await addDaysOff(MONDAY, WEDNESDAY);

  await pressButton('ลบวันลา ช่างฝน 18 ม.ค. – 20 ม.ค. ทั้งวัน');
  await pressButton('ลบวันลา');

  expect(await screen.findByText('ยังไม่มีใครลา')).toBeOnTheScreen();
});
