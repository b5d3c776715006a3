import { screen } from '@testing-library/react-native';

import { buildHours, createBooking, createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { pressButton, pressRadio } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';

/** Returns the waiting `customer`, and the `otherCustomer` whose `booking` fills 18 January. */
async function joinWaitlist() {
  const shop = await createShop(server, { branch: { hours: buildHours('10:00', '11:00') } });
  const otherCustomer = await createUser(server, 'แพร');
  const booking = await createBooking(otherCustomer, shop, {
    start: parseTime('10:00', '2027-01-18'),
  });
  const customer = await createUser(server);
  launchApp({ user: customer, path: `/shops/${shop.store.id}` });
  await pressButton('จอง ตัดผม');
  await pressButton('ช่างฝน');
  await pressRadio('จันทร์ 18 ม.ค. 2570 เต็ม');
  await pressButton('แจ้งเมื่อมีเวลาว่าง');
  await screen.findByRole('button', { name: 'ไม่ต้องแจ้งแล้ว' });
  return { customer, otherCustomer, booking };
}

test('a waitlist notification leads to booking the freed time', async () => {
  const { otherCustomer, booking } = await joinWaitlist();
  await quitApp();
  await otherCustomer.post(`/bookings/${booking.id}/cancel`);
  await setTime(parseTime('09:01'));
  launchApp();

  await pressButton('การแจ้งเตือน ยังไม่อ่าน 1 รายการ');
  await pressButton(/มีเวลาว่างแล้ว/);
  await pressRadio('10:00');
  await pressButton('ถัดไป');
  await pressButton('ยืนยันการจอง');

  expect(await screen.findByRole('status', { name: 'ยืนยันแล้ว' })).toBeOnTheScreen();
  expect(screen.getByText('จันทร์ 18 ม.ค. 2570')).toBeOnTheScreen();
});

test('a customer leaves the waitlist from the grid', async () => {
  const { customer } = await joinWaitlist();

  await pressButton('ไม่ต้องแจ้งแล้ว');

  expect(await screen.findByRole('button', { name: 'แจ้งเมื่อมีเวลาว่าง' })).toBeOnTheScreen();
  expect(await customer.get('/me/waitlist')).toEqual([]);
});
