import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import {
  buildHours,
  createBooking,
  createShop,
  createUser,
  savePaymentSettings,
} from '../support/factories';
import { closeDate } from '../support/frontDesk';
import { parseTime } from '../support/server';

const getStepPath = ({ store, branch, service, services }, step) =>
  `/shops/${store.id}/book/${step}?branchId=${branch.id}&serviceId=${(service ?? services[0]).id}`;

async function selectFreeTime(page) {
  await tapButton(page, '19 ม.ค.', 'radio');
  await tapButton(page, '17:00', 'radio');
}

async function openSummary(page) {
  await selectFreeTime(page);
  await tapButton(page, 'ถัดไป');
}

/** Returns a shop whose only slot on `date` is booked. */
async function createFullShop(server, date) {
  const shop = await createShop(server, { branch: { hours: buildHours('10:00', '11:00') } });
  await createBooking(await createUser(server), shop, { start: parseTime('10:00', date) });
  return shop;
}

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
  const shop = await createFullShop(server, '2027-01-16');
  await openApp(`${getStepPath(shop, 'time')}&date=2027-01-16`, 'customer');
  await waitForText(page, 'แจ้งเมื่อมีเวลาว่าง');
});

captureScreen('book-time-waitlisted', async ({ page, openApp, server }) => {
  const shop = await createFullShop(server, '2027-01-16');
  await openApp(`${getStepPath(shop, 'time')}&date=2027-01-16`, 'customer');
  await tapButton(page, 'แจ้งเมื่อมีเวลาว่าง');
  await waitForText(page, 'ไม่ต้องแจ้งแล้ว');
});

captureScreen('bookings-waitlist', async ({ page, openApp, server, seed }) => {
  const date = '2027-01-16';
  const { branch, service } = await createFullShop(server, date);
  await seed.customer.post('/me/waitlist', { branchId: branch.id, serviceId: service.id, date });
  await openApp('/bookings', 'customer');
  await waitForText(page, 'เลิกรอ');
});

captureScreen('book-time-closed', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  await closeDate(shop, '2027-02-02');
  await openApp(`${getStepPath(shop, 'time')}&date=2027-02-02`, 'customer');
  await waitForText(page, 'วันที่เลือกไม่เปิดรับจอง');
});

captureScreen('book-time-overnight', async ({ page, openApp, server }) => {
  const shop = await createShop(server, { branch: { hours: buildHours('22:00', '02:00') } });
  await openApp(getStepPath(shop, 'time'), 'customer');
  await tapButton(page, '00:30', 'radio');
});

captureScreen('book-time-loading', async ({ page, openApp, seed }) => {
  await stallRequests(page, '**/availability/days*');
  await openApp(getStepPath(seed, 'time'), 'customer');
  await waitForText(page, 'กรุณาเลือกเวลา');
});

captureScreen('book-time-error', async ({ page, openApp, seed }) => {
  await failRequests(page, '**/availability/slots*');
  await openApp(getStepPath(seed, 'time'), 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('book-summary', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'time'), 'customer');
  await openSummary(page);
  await tapButton(page, 'ใช้คูปองส่วนลด');
  await tapButton(page, 'ส่วนลด', 'radio');
  await waitForText(page, '-฿');
});

captureScreen('book-summary-no-deposit', async ({ page, openApp, server }) => {
  await openApp(getStepPath(await createShop(server), 'time'), 'customer');
  await openSummary(page);
  await waitForText(page, 'ไม่มีมัดจำ');
});

captureScreen('book-summary-offline', async ({ page, context, openApp, seed }) => {
  await openApp(getStepPath(seed, 'time'), 'customer');
  await openSummary(page);
  await waitForText(page, 'มัดจำตอนนี้');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('book-success', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'time'), 'customer');
  await openSummary(page);
  await tapButton(page, 'ยืนยันและจ่ายมัดจำ');
  await waitForText(page, 'จองสำเร็จแล้ว');
});

captureScreen('book-summary-low-balance', async ({ page, openApp, server, seed }) => {
  await openApp(getStepPath(seed, 'time'), (await createUser(server)).login);
  await openSummary(page);
  await waitForText(page, 'ขาดอีก');
});

captureScreen('book-summary-voucher-sheet', async ({ page, openApp, seed }) => {
  await openApp(getStepPath(seed, 'time'), 'customer');
  await openSummary(page);
  await tapButton(page, 'ใช้คูปองส่วนลด');
  await waitForText(page, 'ไม่ใช้คูปอง');
});

captureScreen('book-summary-unpaid-hold', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  const customer = await createUser(server);
  await savePaymentSettings(shop, { depositBaht: 100 });
  await createBooking(customer, shop, { start: parseTime('16:00') });
  await openApp(getStepPath(shop, 'time'), customer.login);
  await openSummary(page);
  await tapButton(page, 'จองไว้ก่อน');
  await waitForText(page, 'ดูการจองของฉัน');
});

captureScreen('book-unavailable', async ({ page, openApp, server, seed }) => {
  const { service: otherStoreService } = await createShop(server);
  await openApp(getStepPath({ ...seed, service: otherStoreService }, 'time'), 'customer');
  await waitForText(page, 'รายการที่เลือกปิดรับจองแล้ว');
});
