import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildHours, createShop } from '../support/factories';
import {
  closeDate,
  createBookedShop,
  createGuestBooking,
  createStaff,
  createTimeOff,
} from '../support/frontDesk';
import { parseTime } from '../support/server';
import { fillField, pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, server, setTime } from './support/app';
import { createBranch } from './support/storeTab';

async function openSchedule({ owner }) {
  launchApp({ user: owner, isOperatorMode: true });
  await pressTab('ตารางนัด');
}

test('after midnight the schedule opens on the business date in progress', async () => {
  const shop = await createShop(server, { branch: { hours: buildHours('22:00', '02:00') } });
  await createGuestBooking(shop, { start: parseTime('01:00', '2027-01-16') });
  await setTime(parseTime('00:30', '2027-01-16'));

  await openSchedule(shop);

  expect(await screen.findByRole('button', { name: /^01:00–02:00/ })).toBeOnTheScreen();
  expect(screen.getByText('ศุกร์ 15 ม.ค. 2570')).toBeOnTheScreen();
});

test('returning to the schedule hours later scrolls to the current time', async () => {
  const { shop } = await createBookedShop(server);
  await openSchedule(shop);
  fireEvent(await screen.findByRole('button', { name: /^14:00–15:00/ }), 'contentSizeChange');
  await pressTab('คิววันนี้');
  await setTime(parseTime('16:30'));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

  await pressTab('ตารางนัด');
  fireEvent(await screen.findByRole('button', { name: /^14:00–15:00/ }), 'contentSizeChange');

  // The offset of 15:00 at Jest's fontScale of 2.
  expect(scrollTo).toHaveBeenLastCalledWith({ y: expect.closeTo(1040, -1), animated: false });
});

test('a closed date says that the shop is closed', async () => {
  const shop = await createShop(server);
  await closeDate(shop, '2027-01-16');
  await openSchedule(shop);

  await pressButton('วันถัดไป');

  expect(await screen.findByText('ร้านปิดในวันที่เลือก')).toBeOnTheScreen();
});

test("the schedule returns from another date to today's", async () => {
  await openSchedule(await createShop(server));
  await pressButton('วันถัดไป');

  await pressButton('กลับไปวันนี้');

  expect(await screen.findByText('ศุกร์ 15 ม.ค. 2570')).toBeOnTheScreen();
});

test('a phone booking for a customer found by number reaches their account', async () => {
  const { shop, customer } = await createBookedShop(server);
  await openSchedule(shop);
  await pressButton('วันถัดไป');
  await pressButton('เพิ่มนัด');

  await fillField('เบอร์โทร (ไม่บังคับ)', '+66 81 234');
  await pressButton('คุณมะลิ');
  await pressButton('เลือกวันและเวลา');
  await pressRadio('11:00');
  await pressButton('บันทึกนัด');

  expect(await screen.findByRole('button', { name: /^11:00–12:00/ })).toBeOnTheScreen();
  expect((await customer.get('/me/bookings')).items[1]).toMatchObject({
    source: 'phone',
    businessDate: '2027-01-16',
  });
});

test('a phone booking is taken for another branch without retyping the guest', async () => {
  const shop = await createShop(server);
  // The app selects the oldest branch, so the two must differ in creation time.
  await setTime(parseTime('09:01'));
  await createStaff({ ...shop, branch: await createBranch(shop, 'สาขาอารีย์') }, 'ช่างเอก');
  await openSchedule(shop);
  await pressButton('เพิ่มนัด');
  await fillField('ชื่อลูกค้า', 'สมใจ');

  await pressRadio('สาขาอารีย์');
  await pressButton('เลือกวันและเวลา');
  await pressRadio('11:00');
  await pressButton('บันทึกนัด');

  expect(await screen.findByText('เพิ่มนัดของคุณสมใจ แล้ว · วันนี้ 11:00 น. · ช่างเอก')).toBeOnTheScreen();
});

test('going back from the time step keeps the typed guest', async () => {
  await openSchedule(await createShop(server));
  await pressButton('เพิ่มนัด');
  await fillField('ชื่อลูกค้า', 'สมใจ');
  await pressButton('เลือกวันและเวลา');
  await screen.findByRole('radio', { name: '11:00' });

  await pressButton('ย้อนกลับ');

  expect(await screen.findByLabelText('ชื่อลูกค้า')).toHaveDisplayValue('สมใจ');
});

test('a booking needs a customer or the name of a guest', async () => {
  await openSchedule(await createShop(server));
  await pressButton('เพิ่มนัด');

  await pressButton('เลือกวันและเวลา');

  expect(await screen.findByText('กรุณากรอกชื่อลูกค้า')).toBeOnTheScreen();
});

test('moving a booking out of time off resolves its conflict', async () => {
  const { shop } = await createBookedShop(server);
  await createTimeOff(shop, '13:00', '16:00');
  await openSchedule(shop);
  await pressButton('ดูนัดที่ต้องเลื่อน');

  await pressButton('เลื่อนนัด');
  await pressRadio('16:00');
  await pressButton('ยืนยันเลื่อนนัด');
  await pressButton('ไม่ต้องโทร');

  expect(await screen.findByText('ไม่มีนัดที่ต้องจัดการ')).toBeOnTheScreen();
});
