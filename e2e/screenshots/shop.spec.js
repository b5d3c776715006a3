import { captureScreen, tapButton, waitForText } from './capture';

captureScreen('shop', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await waitForText(page, 'เปิดอยู่');
});

captureScreen('shop-portfolios', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'ผลงาน', 'tab');
  await page.getByText('ช่างบี').scrollIntoViewIfNeeded();
});

captureScreen('shop-details', async ({ page, openApp, seed }) => {
  await openApp(`/shops/${seed.store.id}`, 'customer');
  await tapButton(page, 'ข้อมูลร้าน', 'tab');
  await page.getByText('เกี่ยวกับร้าน').scrollIntoViewIfNeeded();
});
