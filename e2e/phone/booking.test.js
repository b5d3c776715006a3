import { screen, waitFor } from '@testing-library/react-native';

import { buildHours, createBooking, createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { pressButton, pressRadio } from './support/actions';
import { launchApp, server, setTime } from './support/app';
import { waitForSocket } from './support/push';

async function openTimeGrid(shop) {
  const customer = await createUser(server);
  launchApp({ user: customer, path: `/shops/${shop.store.id}` });
  await pressButton('จอง ตัดผม');
  await pressButton('ช่างฝน');
  return customer;
}

function deactivateService({ owner, store, service: { id, name, priceBaht, durationMin } }) {
  const body = { name, priceBaht, durationMin, active: false };
  return owner.put(`/stores/${store.id}/services/${id}`, body);
}

async function confirmTime(time) {
  await pressRadio(time);
  await pressButton('ถัดไป');
  await pressButton('ยืนยันการจอง');
}

test('the grid offers only the times that end by closing', async () => {
  await openTimeGrid(await createShop(server, { branch: { hours: buildHours('10:00', '12:00') } }));

  const times = await screen.findAllByText(/^\d\d:\d\d$/);

  expect(times.map((text) => text.props.children)).toEqual(['10:00', '10:30', '11:00']);
});

test('five taps from the shop confirm a booking', async () => {
  await openTimeGrid(await createShop(server));

  await confirmTime('14:00');

  expect(await screen.findByRole('status', { name: 'ยืนยันแล้ว' })).toBeOnTheScreen();
});

test('going back from a new booking shows it in My bookings', async () => {
  await openTimeGrid(await createShop(server));
  await confirmTime('14:00');
  await screen.findByText('รายละเอียดการจอง');

  await pressButton('ย้อนกลับ');

  expect(await screen.findByRole('button', { name: 'วันนี้ 14:00 น.' })).toBeOnTheScreen();
});

test('the second customer to confirm a time is told that it was just taken', async () => {
  const shop = await createShop(server);
  const customer = await openTimeGrid(shop);
  await pressRadio('14:00');
  await pressButton('ถัดไป');
  await createBooking(await createUser(server, 'แพร'), shop, { staffId: shop.staff.id });

  await pressButton('ยืนยันการจอง');

  expect(await screen.findByText(/กรุณาเลือกเวลาใหม่/)).toBeOnTheScreen();
  expect(screen.getByText('เวลานี้เพิ่งถูกจองไป')).toBeOnTheScreen();
  expect(screen.getByText('ช่างฝน · 60 นาที')).toBeOnTheScreen();
  expect((await customer.get('/me/bookings')).items).toEqual([]);
});

test('the grid drops a time as soon as someone else books it', async () => {
  const shop = await createShop(server);
  await openTimeGrid(shop);
  await screen.findByRole('radio', { name: '14:00' });

  await createBooking(await createUser(server, 'แพร'), shop);

  await waitFor(() => expect(screen.queryByText('14:00')).not.toBeOnTheScreen());
});

test('the strip opens on the first free day', async () => {
  const shop = await createShop(server, { branch: { hours: buildHours('10:00', '11:00') } });
  await createBooking(await createUser(server, 'แพร'), shop, { start: parseTime('10:00') });

  await openTimeGrid(shop);

  expect(await screen.findByRole('radio', { name: 'เสาร์ 16 ม.ค. 2570 ว่าง' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'ศุกร์ 15 ม.ค. 2570 เต็ม' })).not.toBeChecked();
});

test('after midnight the strip labels the business date in progress as tonight', async () => {
  const shop = await createShop(server, { branch: { hours: buildHours('16:00', '02:00') } });
  await setTime(parseTime('00:10', '2027-01-16'));

  await openTimeGrid(shop);

  expect(await screen.findByRole('radio', { name: /^ศุกร์ 15 ม.ค./ })).toHaveTextContent(/^คืนนี้/);
});

test('a phone in Los Angeles shows Bangkok date and time', async () => {
  await setTime(parseTime('05:00'));
  await openTimeGrid(await createShop(server, { branch: { hours: buildHours('06:00', '12:00') } }));

  await confirmTime('06:30');

  expect(await screen.findByText('06:30 น.')).toBeOnTheScreen();
  expect(screen.getByText('ศุกร์ 15 ม.ค. 2570')).toBeOnTheScreen();
});

test('a service that is deactivated during the summary is shown as unavailable', async () => {
  const shop = await createShop(server);
  await openTimeGrid(shop);
  await pressRadio('14:00');
  await pressButton('ถัดไป');
  await screen.findByText('จ่ายที่ร้าน');
  await waitForSocket();
  await deactivateService(shop);

  await pressButton('ยืนยันการจอง');

  expect(await screen.findByText('รายการที่เลือกปิดรับจองแล้ว')).toBeOnTheScreen();
});

test('a link to a deactivated service leads to the shop', async () => {
  const shop = await createShop(server);
  await deactivateService(shop);
  const query = `branchId=${shop.branch.id}&serviceId=${shop.service.id}`;
  launchApp({ user: await createUser(server), path: `/shops/${shop.store.id}/book/time?${query}` });

  await pressButton('ดูบริการของร้าน');

  expect(await screen.findByRole('tab', { name: 'บริการ' })).toBeSelected();
});
