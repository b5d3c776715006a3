import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createBooking, createShop, createUser, savePaymentSettings } from '../support/factories';
import { parseTime } from '../support/server';
import { createTopup } from '../support/walletFactories';

async function findBooking({ customer }, predicate) {
  const upcoming = await customer.get('/me/bookings');
  const past = await customer.get('/me/bookings?isUpcoming=false');
  return [...upcoming.items, ...past.items].find(predicate);
}

const isConfirmedWithDeposit = (booking) => booking.status === 'confirmed' && booking.isDepositPaid;

async function createUnpaidHold(server, seed) {
  const customer = await createUser(server);
  const shop = { branch: seed.branch, service: seed.services[0] };
  const booking = await createBooking(customer, shop, { start: parseTime('17:00', '2027-01-19') });
  return { customer, booking };
}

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

captureScreen('bookings-loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/me/bookings*');
  await openApp('/bookings', 'customer');
  await waitForText(page, 'กำลังจะมาถึง');
});

captureScreen('bookings-error', async ({ page, openApp }) => {
  await failRequests(page, '**/me/bookings*');
  await openApp('/bookings', 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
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
  const { customer, booking } = await createUnpaidHold(server, seed);
  await openApp(`/bookings/${booking.id}`, customer.login);
  await waitForText(page, 'เติมเงินเพื่อจ่ายมัดจำ');
});

captureScreen('booking-hold-slip-pending', async ({ page, openApp, server, seed }) => {
  const { customer, booking } = await createUnpaidHold(server, seed);
  await createTopup(server, customer, seed, { amountBaht: 100 });
  await openApp(`/bookings/${booking.id}`, customer.login);
  await waitForText(page, 'ร้านกำลังตรวจสลิปของคุณ');
});

captureScreen('booking-hold-slip-rejected', async ({ page, openApp, server, seed }) => {
  const { customer, booking } = await createUnpaidHold(server, seed);
  const { id } = await createTopup(server, customer, seed, { amountBaht: 100 });
  await seed.owner.post(`/stores/${seed.store.id}/topups/${id}/reject`, { reason: 'รูปสลิปไม่ชัด' });
  await openApp(`/bookings/${booking.id}`, customer.login);
  await waitForText(page, 'ส่งสลิปใหม่');
});

captureScreen('booking-hold-expired', async ({ page, openApp, server, seed }) => {
  const { customer, booking } = await createUnpaidHold(server, seed);
  await server.setClock(parseTime('14:10'));
  await openApp(`/bookings/${booking.id}`, customer.login);
  await waitForText(page, 'หมดเวลาจ่ายมัดจำ');
});

captureScreen('booking-no-show', async ({ page, openApp, server, seed }) => {
  const booking = await findBooking(seed, ({ status }) => status === 'waiting');
  await seed.owner.post(`/bookings/${booking.id}/call`);
  await server.setClock(parseTime('14:31'));
  await seed.owner.post(`/bookings/${booking.id}/mark-no-show`);
  await openApp(`/bookings/${booking.id}`, 'customer');
  await waitForText(page, 'มัดจำที่ไม่คืน');
});

captureScreen('booking-cancelled-by-store', async ({ page, openApp, seed }) => {
  const booking = await findBooking(seed, isConfirmedWithDeposit);
  await seed.owner.post(`/bookings/${booking.id}/cancel-by-store`, { reason: 'ช่างลาป่วยกะทันหัน' });
  await openApp(`/bookings/${booking.id}`, 'customer');
  await waitForText(page, 'ร้านยกเลิกการจองนี้');
});

captureScreen('booking-moved-by-store', async ({ page, openApp, seed }) => {
  const { id, staffId } = await findBooking(seed, isConfirmedWithDeposit);
  await seed.owner.post(`/bookings/${id}/move`, {
    start: parseTime('11:00', '2027-01-28'),
    staffId,
  });
  await openApp(`/bookings/${id}`, 'customer');
  await waitForText(page, 'ร้านปรับนัดนี้');
});

captureScreen('booking-reviewed', async ({ page, openApp, seed }) => {
  const booking = await findBooking(seed, ({ reviewStars }) => reviewStars !== null);
  await openApp(`/bookings/${booking.id}`, 'customer');
  await page.getByText('แชทกับร้าน').scrollIntoViewIfNeeded();
});

captureScreen('booking-offline', async ({ page, context, openApp, seed }) => {
  await openApp(`/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}`, 'customer');
  await waitForText(page, 'จ่ายล่วงหน้า');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
  await page.getByText('ยกเลิกการจอง').scrollIntoViewIfNeeded();
});

captureScreen('booking-forfeit-dialog', async ({ page, openApp, seed }) => {
  const booking = await findBooking(seed, ({ status }) => status === 'waiting');
  await openApp(`/bookings/${booking.id}`, 'customer');
  await tapButton(page, 'ยกเลิกการจอง');
  await waitForText(page, 'คุณจะไม่ได้รับมัดจำ');
});

captureScreen('booking-cancel-dialog', async ({ page, openApp, seed }) => {
  await openApp(`/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}`, 'customer');
  await tapButton(page, 'ยกเลิกการจอง');
});

captureScreen('booking-prepay-dialog', async ({ page, openApp, seed }) => {
  await openApp(`/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}`, 'customer');
  await tapButton(page, 'จ่ายล่วงหน้า');
});

captureScreen('booking-prepay-low-balance', async ({ page, openApp, server, seed }) => {
  const shop = await createShop(server);
  await savePaymentSettings(shop);
  const booking = await createBooking(seed.customer, shop, { start: parseTime('17:00') });
  await openApp(`/bookings/${booking.id}`, 'customer');
  await tapButton(page, 'จ่ายล่วงหน้า');
  await waitForText(page, 'ยอดในกระเป๋าไม่พอ');
});

captureScreen('booking-reschedule', async ({ page, openApp, seed }) => {
  await openApp(
    `/bookings/${(await findBooking(seed, isConfirmedWithDeposit)).id}/reschedule`,
    'customer',
  );
  await tapButton(page, '17:00', 'radio');
});
