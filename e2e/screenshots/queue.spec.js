import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { scrollToText } from './scrolling';
import { createShop, createUser } from '../support/factories';
import { checkInBooking, createGuestBooking } from '../support/frontDesk';
import { parseTime } from '../support/server';
import { createVisit } from '../support/walletFactories';

const QUEUE_PATH = '/Operator/OperatorTabs/Queue';
const QUEUE_REQUEST = '**/branches/*/queue';

captureScreen('queue', async ({ page, openApp }) => {
  await openApp(QUEUE_PATH, 'owner');
  await waitForText(page, 'เสร็จสิ้นและคิดเงิน');
});

captureScreen('queue-scrolled', async ({ page, openApp }) => {
  await openApp(QUEUE_PATH, 'owner');
  await scrollToText(page, 'คุณจูน');
  await waitForText(page, 'จบแล้ววันนี้');
});

captureScreen('queue-menu', async ({ page, openApp }) => {
  await openApp(QUEUE_PATH, 'owner');
  await tapButton(page, 'ตัวเลือกอื่นของคุณต้น');
});

captureScreen('queue-branches', async ({ page, openApp, seed }) => {
  await openApp(QUEUE_PATH, 'owner');
  await tapButton(page, seed.branch.name);
});

captureScreen('queue-late', async ({ page, openApp }) => {
  await openApp(QUEUE_PATH, 'owner');
  await page.getByText('คุณนิด').evaluate((element) => element.scrollIntoView({ block: 'center' }));
});

captureScreen('queue-no-show', async ({ page, openApp }) => {
  await openApp(QUEUE_PATH, 'owner');
  await tapButton(page, 'ไม่มาตามนัด');
  await waitForText(page, 'ยืนยันว่าไม่มา');
});

captureScreen('queue-overdue', async ({ page, openApp, server }) => {
  await server.resetData({ time: parseTime('09:00', '2027-01-14') });
  const shop = await createShop(server);
  await checkInBooking(
    shop,
    await createGuestBooking(shop, { start: parseTime('16:00', '2027-01-14') }),
  );
  await createGuestBooking(shop, { guestName: 'แพร', start: parseTime('15:00') });
  await server.setClock(parseTime('13:52'));
  await openApp(QUEUE_PATH, shop.owner.login);
  await tapButton(page, 'ดูคิวค้าง');
});

captureScreen('queue-empty', async ({ page, openApp, server }) => {
  await openApp(QUEUE_PATH, (await createShop(server)).owner.login);
  await waitForText(page, 'วันนี้ยังไม่มีคิว');
});

captureScreen('queue-new-store', async ({ page, openApp, server }) => {
  const owner = await createUser(server);
  await owner.post('/stores', { name: 'ร้านใหม่', category: 'barber' });
  await openApp(QUEUE_PATH, owner.login);
  await waitForText(page, 'เพิ่มสาขา');
});

captureScreen('queue-offline', async ({ page, openApp, context }) => {
  await openApp(QUEUE_PATH, 'owner');
  await waitForText(page, 'เสร็จสิ้นและคิดเงิน');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('queue-loading', async ({ page, openApp }) => {
  await stallRequests(page, QUEUE_REQUEST);
  await openApp(QUEUE_PATH, 'owner');
  await waitForText(page, 'เพิ่มคิว');
});

captureScreen('queue-error', async ({ page, openApp }) => {
  await failRequests(page, QUEUE_REQUEST);
  await openApp(QUEUE_PATH, 'owner');
  await waitForText(page, 'ลองอีกครั้ง');
});

captureScreen('queue-finished', async ({ page, openApp, server }) => {
  const shop = await createShop(server, { branch: { name: 'สาขาศูนย์การค้าริมแม่น้ำเจ้าพระยา ชั้น 3' } });
  const customer = await createUser(server, 'น้ำผึ้งพระจันทร์ กตัญญูวงศ์ไพบูลย์');
  await createVisit(customer, shop, { start: parseTime('15:00'), paidSatang: 50_000 });
  await openApp(QUEUE_PATH, shop.owner.login);
  await waitForText(page, 'ไม่มีคิวที่รออยู่');
});
