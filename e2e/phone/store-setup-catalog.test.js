import { SchematicMap } from '@tamnat/dev/standIns/SchematicMap';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressRadio } from './support/actions';
import { device } from './support/device';
import { networkLink } from './support/networkLink';
import {
  findConflictsHeading,
  getSetup,
  openSetupScreen,
  saveForm,
  selectHour,
  setSwitch,
} from './support/storeSetup';

test('a branch is added with a typed area when location is denied', async () => {
  device.position = null;
  await openSetupScreen('สาขา');
  await pressButton('เพิ่มสาขา');
  await fillField('ชื่อสาขา', 'สาขาสีลม');
  await fillField('เบอร์โทรสาขา', '๐๒-๑๒๓-๔๕๖๘');
  await fillField('ที่อยู่', '9 ถนนสีลม');
  await pressButton('ค้นหาตำแหน่งร้าน');
  await fillField('พิมพ์เขต อำเภอ หรือจังหวัด', 'บางรัก');
  await pressButton('บางรัก');

  await saveForm();

  expect(await screen.findByRole('button', { name: 'สาขาสีลม' })).toHaveTextContent(/ยังไม่มีผู้ให้บริการ/);
});

test('a tap on the map moves the pin', async () => {
  const shop = await openSetupScreen('สาขา');
  await pressButton('สาขาทองหล่อ');
  await screen.findByText('หมุดบนแผนที่');

  fireEvent.press(screen.root.findByType(SchematicMap), { lat: 13.722, lng: 100.592 });
  await saveForm();

  expect((await getSetup(shop)).branches).toMatchObject([{ lat: 13.722, lng: 100.592 }]);
});

test('hours are saved with a closed weekday, a break and closing after midnight', async () => {
  const shop = await openSetupScreen('สาขา');
  await pressButton('สาขาทองหล่อ');
  await pressButton('จันทร์', 'checkbox');
  await selectHour('เวลาปิด 18:00', '02');
  await setSwitch('มีเวลาพัก', true);

  await saveForm();

  const [{ hours }] = (await getSetup(shop)).branches;
  expect(hours).toHaveLength(6);
  expect(hours[0]).toEqual({
    weekday: 2,
    open: '10:00',
    close: '02:00',
    breakStart: '12:00',
    breakEnd: '13:00',
  });
});

test('a break outside the hours is refused with the reason', async () => {
  await openSetupScreen('สาขา');
  await pressButton('สาขาทองหล่อ');
  await selectHour('เวลาเปิด 10:00', '13');
  await setSwitch('มีเวลาพัก', true);

  await pressButton('บันทึก');

  expect(await screen.findByText('เวลาพักต้องเริ่มหลัง 13:00 น. และจบก่อน 18:00 น.')).toBeOnTheScreen();
});

test('closing before a booking leads to the conflicts', async () => {
  await openSetupScreen('สาขา');
  await pressButton('สาขาทองหล่อ');
  await selectHour('เวลาปิด 18:00', '13');

  await saveForm();

  expect(await findConflictsHeading()).toBeOnTheScreen();
});

test('a service is added with a starting price and a buffer', async () => {
  const shop = await openSetupScreen('บริการ');
  await pressButton('เพิ่มบริการ');
  await fillField('ชื่อบริการ', 'ทำสีผม');
  await fillField('ราคา', '๑,๘๐๐ บาท');
  await setSwitch('เป็นราคาเริ่มต้น', true);
  await pressButton('เวลาเตรียมก่อนคิวถัดไป ไม่มี');
  await pressRadio('15 นาที');

  await saveForm();

  expect((await getSetup(shop)).services).toContainEqual(
    expect.objectContaining({
      name: 'ทำสีผม',
      priceBaht: 1800,
      isStartingPrice: true,
      bufferMinutes: 15,
    }),
  );
});

test('a deactivated service is marked in the list', async () => {
  await openSetupScreen('บริการ');
  await pressButton('ตัดผม');
  await setSwitch('เปิดใช้งาน', false);

  await saveForm();

  expect(await screen.findByRole('button', { name: 'ตัดผม' })).toHaveTextContent(/ปิดใช้งาน/);
});

test('removing a booked staff member from a service leads to the conflicts', async () => {
  await openSetupScreen('บริการ');
  await pressButton('ตัดผม');
  await pressButton('ช่างฝน', 'checkbox');

  await saveForm();

  expect(await findConflictsHeading()).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  await openSetupScreen('ผู้ให้บริการ');
  await pressButton('เพิ่มผู้ให้บริการ');
  await fillField('ชื่อผู้ให้บริการ', 'ช่างเอก');
  networkLink.setReachable(false);

  await pressButton('บันทึก');

  expect(await screen.findByText(/เชื่อมต่อไม่ได้/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ชื่อผู้ให้บริการ')).toHaveDisplayValue('ช่างเอก');
});

test('a new staff member is listed with their working weekdays', async () => {
  await openSetupScreen('ผู้ให้บริการ');
  await pressButton('เพิ่มผู้ให้บริการ');
  await fillField('ชื่อผู้ให้บริการ', 'ช่างเอก');
  await pressButton('อาทิตย์', 'checkbox');

  await saveForm();

  expect(await screen.findByRole('button', { name: 'ช่างเอก' })).toHaveTextContent(
    /จ\.–ส\. · 1 บริการ/,
  );
});

test('deactivating a booked staff member leads to the conflicts', async () => {
  await openSetupScreen('ผู้ให้บริการ');
  await pressButton('ช่างฝน');
  await setSwitch('เปิดใช้งาน', false);

  await saveForm();

  expect(await findConflictsHeading()).toBeOnTheScreen();
});
