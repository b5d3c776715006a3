import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { buildHours, createShop, createUser } from '../support/factories';
import { closeDate, createGuestBooking, createStaff, createTimeOff } from '../support/frontDesk';
import { parseTime } from '../support/server';

const SCHEDULE_PATH = '/Operator/OperatorTabs/Schedule';
const SCHEDULE_REQUEST = '**/branches/*/schedule?*';

captureScreen('schedule', async ({ page, openApp }) => {
  await openApp(SCHEDULE_PATH, 'owner');
  await waitForText(page, 'คุณแพร');
});

captureScreen('schedule-tomorrow', async ({ page, openApp }) => {
  await openApp(SCHEDULE_PATH, 'owner');
  await tapButton(page, 'วันถัดไป');
  await waitForText(page, 'คุณขวัญ');
});

captureScreen('schedule-calendar', async ({ page, openApp }) => {
  await openApp(SCHEDULE_PATH, 'owner');
  await tapButton(page, 'เลือกวัน');
});

captureScreen('schedule-one-staff-conflict', async ({ page, openApp, server }) => {
  const hours = buildHours('10:00', '20:00').map((day) => ({
    ...day,
    breakStart: '13:00',
    breakEnd: '13:30',
  }));
  const shop = await createShop(server, { branch: { hours } });
  await createGuestBooking(shop, { start: parseTime('14:00') });
  await createGuestBooking(shop, { guestName: 'แพร', start: parseTime('16:00') });
  await createTimeOff(shop, '15:00', '18:00');
  await openApp(SCHEDULE_PATH, shop.owner.login);
  await waitForText(page, 'ดูนัดที่ต้องเลื่อน');
});

captureScreen('schedule-ten-staff-overnight', async ({ page, openApp, server }) => {
  const shop = await createShop(server, {
    branch: { hours: buildHours('21:00', '02:00') },
    service: { name: 'นวดไทย' },
  });
  await createStaff(shop, 'ป้านวล', { workingWeekdays: [1, 2] });
  for (const name of ['กัญญารัตน์ ศรีสวัสดิ์', 'แก้ว', 'จันทร์', 'ดาว', 'นก', 'บัว', 'พร', 'อ้อย']) {
    const staff = await createStaff(shop, name);
    await createGuestBooking(shop, { staffId: staff.id, start: parseTime('23:30') });
  }
  await openApp(SCHEDULE_PATH, shop.owner.login);
  await page.getByRole('button', { name: 'นวดไทย · บัว' }).scrollIntoViewIfNeeded();
});

captureScreen('schedule-closed', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  await closeDate(shop);
  await openApp(SCHEDULE_PATH, shop.owner.login);
  await waitForText(page, 'ร้านปิดในวันที่เลือก');
});

captureScreen('schedule-new-store', async ({ page, openApp, server }) => {
  const owner = await createUser(server);
  await owner.post('/stores', { name: 'ร้านใหม่', category: 'barber' });
  await openApp(SCHEDULE_PATH, owner.login);
  await waitForText(page, 'ยังรับจองไม่ได้');
});

captureScreen('schedule-offline', async ({ page, context, openApp }) => {
  await openApp(SCHEDULE_PATH, 'owner');
  await waitForText(page, 'คุณแพร');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('schedule-loading', async ({ page, openApp }) => {
  await stallRequests(page, SCHEDULE_REQUEST);
  await openApp(SCHEDULE_PATH, 'owner');
  await waitForText(page, 'เพิ่มนัด');
});

captureScreen('schedule-error', async ({ page, openApp }) => {
  await failRequests(page, SCHEDULE_REQUEST);
  await openApp(SCHEDULE_PATH, 'owner');
  await waitForText(page, 'ลองอีกครั้ง');
});

captureScreen('conflicts', async ({ page, openApp, seed }) => {
  await closeDate(seed, '2027-01-16');
  await openApp(`/Operator/Conflicts?branchId=${seed.branch.id}`, 'owner');
  await waitForText(page, 'คุณขวัญ');
});

captureScreen('conflicts-empty', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/Conflicts?branchId=${seed.branch.id}`, 'owner');
  await waitForText(page, 'ไม่มีนัดที่ต้องจัดการ');
});

captureScreen('add-booking-search', async ({ page, openApp }) => {
  await openApp('/Operator/AddBooking?source=walk_in', 'owner');
  await page.getByLabel('ชื่อลูกค้า').fill('มะ');
  await waitForText(page, 'คุณมะลิ');
});

captureScreen('add-booking-validation', async ({ page, openApp }) => {
  await openApp('/Operator/AddBooking?source=walk_in', 'owner');
  await page.getByLabel('เบอร์โทร').fill('081');
  await tapButton(page, 'เพิ่มเข้าคิว');
});

captureScreen('add-booking-customer', async ({ page, openApp, seed }) => {
  await openApp(`/Operator/AddBooking?customerId=${seed.customer.user.id}`, 'owner');
  await waitForText(page, 'คุณมะลิ');
});

captureScreen('add-booking-time', async ({ page, openApp, seed }) => {
  await openApp(
    `/Operator/AddBooking?customerId=${seed.customer.user.id}&date=2027-01-19`,
    'owner',
  );
  await tapButton(page, 'เลือกบริการ');
  await tapButton(page, 'ทำสีผม', 'radio');
  await tapButton(page, 'เลือกวันและเวลา');
  await tapButton(page, '11:00', 'radio');
});

captureScreen('add-booking-services', async ({ page, openApp }) => {
  await openApp('/Operator/AddBooking', 'owner');
  await tapButton(page, 'เลือกบริการ');
  await waitForText(page, 'ทำสีผม');
});
