import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { scrollToText } from './scrolling';
import { createShop, createUser } from '../support/factories';

const STORE_PATH = '/Operator/OperatorTabs/Store';

captureScreen('store-tab', async ({ page, openApp }) => {
  await openApp(STORE_PATH, 'owner');
  await waitForText(page, 'สูงสุด');
});

captureScreen('store-tab-menu', async ({ page, openApp }) => {
  await openApp(STORE_PATH, 'owner');
  await waitForText(page, 'สูงสุด');
  await scrollToText(page, 'ตั้งค่าร้าน');
});

captureScreen('store-tab-staff', async ({ page, openApp }) => {
  await openApp(STORE_PATH, 'staff');
  await waitForText(page, 'จัดการร้าน');
});

captureScreen('store-tab-new', async ({ page, openApp, server }) => {
  const owner = await createUser(server);
  await owner.post('/stores', {
    name: 'ร้านนวดแผนไทยและสปาเพื่อสุขภาพบ้านคุณยายน้ำผึ้ง',
    category: 'massage',
  });
  await openApp(STORE_PATH, owner.login);
  await waitForText(page, 'จัดการร้าน');
});

captureScreen('store-tab-loading', async ({ page, openApp }) => {
  await stallRequests(page, /reports\/overview/);
  await openApp(STORE_PATH, 'owner');
  await waitForText(page, 'จัดการร้าน');
});

captureScreen('store-tab-error', async ({ page, openApp }) => {
  await failRequests(page, /reports\/overview/);
  await openApp(STORE_PATH, 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('store-tab-switcher', async ({ page, openApp, seed }) => {
  await seed.owner.post('/stores', { name: 'ไอหมอก สปา', category: 'spa' });
  await openApp(STORE_PATH, 'owner');
  await tapButton(page, 'สลับหรือเพิ่มร้าน');
});

captureScreen('store-link', async ({ page, openApp }) => {
  await openApp('/Operator/ShopLink', 'owner');
  await waitForText(page, 'แชร์ลิงก์');
});

captureScreen('store-link-save', async ({ page, openApp }) => {
  await openApp('/Operator/ShopLink', 'owner');
  await tapButton(page, 'บันทึกรูป QR');
  await page.getByRole('dialog').waitFor();
});

captureScreen('store-closure-blocked', async ({ page, openApp }) => {
  await openApp('/Operator/CloseStore', 'owner');
  await waitForText(page, 'ต้องจัดการก่อนปิดร้าน');
});

captureScreen('store-closure', async ({ page, openApp, server }) => {
  await openApp('/Operator/CloseStore', (await createShop(server)).owner.login);
  await waitForText(page, 'ปิดร้านนี้');
});

captureScreen('store-closure-dialog', async ({ page, openApp, server }) => {
  await openApp('/Operator/CloseStore', (await createShop(server)).owner.login);
  await tapButton(page, 'ปิดร้านนี้');
});
