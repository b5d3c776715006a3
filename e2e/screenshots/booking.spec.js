import { captureScreen, tapButton, waitForText } from './capture';
import { buildHours, createBooking, createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';

const getStepPath = ({ store, branch, service, services }, step) =>
  `/shops/${store.id}/book/${step}?branchId=${branch.id}&serviceId=${(service ?? services[0]).id}`;

async function selectFreeTime(page) {
  await tapButton(page, '19 ม.ค.', 'radio');
  await tapButton(page, '17:00', 'radio');
}

async function findBooking({ customer }, predicate) {
  const upcoming = await customer.get('/me/bookings');
  const past = await customer.get('/me/bookings?isUpcoming=false');
  return [...upcoming.items, ...past.items].find(predicate);
}

const isConfirmedWithDeposit = (booking) => booking.status === 'confirmed' && booking.isDepositPaid;

captureScreen('book-service', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'service'), 'customer');
  await waitForText(page, 'ทำสีผม');
});

captureScreen('book-staff', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'staff'), 'customer');
  await waitForText(page, 'ช่างฝน');
});

captureScreen('book-time', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'time'), 'customer');
  await selectFreeTime(page);
});

captureScreen('book-time-taken', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  await openApp(getStepPath(shop, 'time'), 'customer');
  await selectFreeTime(page);
  await createBooking(await createUser(server), shop, { start: parseTime('17:00', '2027-01-19') });
  await waitForText(page, 'เวลานี้เพิ่งถูกจองไป');
});

captureScreen('book-time-full', async ({ page, openApp, server }) => {
  const shop = await createShop(server, { branch: { hours: buildHours('10:00', '11:00') } });
  await createBooking(await createUser(server), shop, { start: parseTime('10:00', '2027-01-16') });
  await openApp(`${getStepPath(shop, 'time')}&date=2027-01-16`, 'customer');
  await waitForText(page, 'แจ้งเมื่อมีเวลาว่าง');
});

captureScreen('book-summary', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'time'), 'customer');
  await selectFreeTime(page);
  await tapButton(page, 'ถัดไป');
  await tapButton(page, 'ใช้คูปองส่วนลด');
  await tapButton(page, 'ส่วนลด', 'radio');
  await waitForText(page, '-฿');
});

captureScreen('book-summary-low-balance', async ({ page, openApp, server, seed }) => {
  await openApp(getStepPath(seed, 'time'), (await createUser(server)).login);
  await selectFreeTime(page);
  await tapButton(page, 'ถัดไป');
  await waitForText(page, 'ขาดอีก');
});

captureScreen('bookings-upcoming', async ({ page, openApp }) => {
  await openApp('/bookings', 'customer');
  await waitForText(page, 'ยืนยันแล้ว');
});

captureScreen('bookings-past', async ({ page, openApp }) => {
  await openApp('/bookings', 'customer');
  await tapButton(page, 'ที่ผ่านมา', 'tab');
  await waitForText(page, 'เสร็จสิ้น');
});

captureScreen('bookings-empty', async ({ page, openApp }) => {
  await openApp('/bookings', 'owner');
  await waitForText(page, 'ยังไม่มีนัดที่จะมาถึง');
});

for (const status of ['confirmed', 'waiting', 'completed', 'cancelled']) {
  captureScreen(`booking-${status}`, async ({ page, openApp, seed }) => {
    const booking = await findBooking(seed, (candidate) => candidate.status === status);
    await openApp(`/bookings/${booking.id}`, 'customer');
    await waitForText(page, 'แชทกับร้าน');
  });
}

captureScreen('booking-called', async ({ page, openApp, seed }) => {
  const booking = await findBooking(seed, ({ status }) => status === 'waiting');
  await seed.owner.post(`/bookings/${booking.id}/call`);
  await openApp(`/bookings/${booking.id}`, 'customer');
  await waitForText(page, 'เชิญเข้ารับบริการ');
});

captureScreen('booking-hold', async ({ page, openApp, server, seed }) => {
  const customer = await createUser(server);
  const shop = { branch: seed.branch, service: seed.services[0] };
  const booking = await createBooking(customer, shop, { start: parseTime('17:00', '2027-01-19') });
  await openApp(`/bookings/${booking.id}`, customer.login);
  await waitForText(page, 'เติมเงินเพื่อจ่ายมัดจำ');
});

captureScreen('booking-cancel-dialog', async ({ page, openApp, seed }) => {
  await openApp(`/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}`, 'customer');
  await tapButton(page, 'ยกเลิกการจอง');
});

captureScreen('booking-prepay-dialog', async ({ page, openApp, seed }) => {
  await openApp(`/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}`, 'customer');
  await tapButton(page, 'จ่ายล่วงหน้า');
});

captureScreen('booking-reschedule', async ({ page, openApp, seed }) => {
  await openApp(
    `/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}/reschedule`,
    'customer',
  );
  await selectFreeTime(page);
});
