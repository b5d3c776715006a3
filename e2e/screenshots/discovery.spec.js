import { expect } from '@playwright/test';

import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';

async function denyLocation(context) {
  await context.clearPermissions();
  await context.grantPermissions([]);
}

captureScreen('home', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await waitForText(page, '650 ม.');
});

captureScreen('home-guest', async ({ page, openApp }) => {
  await openApp('/');
  await tapButton(page, 'ดูร้านก่อน');
  await waitForText(page, '650 ม.');
});

captureScreen('home-offline', async ({ page, context, openApp }) => {
  await openApp('/', 'customer');
  await waitForText(page, '650 ม.');
  await context.setOffline(true);
  await tapButton(page, 'นวด', 'radio');
  await waitForText(page, 'ยังไม่มีข้อมูลในเครื่อง');
});

captureScreen('home-loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/discovery/branches*');
  await openApp('/', 'customer');
  await waitForText(page, 'ร้านใกล้คุณ');
});

captureScreen('home-error', async ({ page, openApp }) => {
  await failRequests(page, '**/discovery/branches*');
  await openApp('/', 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('home-map', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await tapButton(page, 'แผนที่');
  await waitForText(page, '650 ม.');
});

captureScreen('home-area-sheet', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await tapButton(page, 'กรุงเทพฯ');
  // Filling the field during the opening animation would scroll the sheet's container.
  await expect(page.getByText('เช่น ทองหล่อ')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('พิมพ์เขต อำเภอ หรือจังหวัด').fill('บางก');
  await waitForText(page, 'บางกะปิ');
});

captureScreen('home-no-results', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await page.getByRole('searchbox').fill('ซ่อมนาฬิกา');
  await waitForText(page, 'ไม่พบร้านที่ค้นหา');
});

captureScreen('home-no-stores', async ({ page, openApp, server }) => {
  await server.resetData({ time: parseTime('13:52') });
  await openApp('/', (await createUser(server)).login);
  await waitForText(page, 'ยังไม่มีร้านใกล้คุณ');
});

captureScreen('home-location-denied', async ({ page, context, openApp }) => {
  await denyLocation(context);
  await openApp('/', 'owner');
  await waitForText(page, 'พิมพ์ชื่อพื้นที่');
  await waitForText(page, 'เริ่มต้น');
});

captureScreen('home-area-sheet-location-denied', async ({ page, context, openApp }) => {
  await denyLocation(context);
  await openApp('/', 'customer');
  await tapButton(page, 'พิมพ์ชื่อพื้นที่');
  await tapButton(page, 'ใช้ตำแหน่งปัจจุบัน');
  await page.getByRole('alert').waitFor();
});

async function selectShops(page, shopCount) {
  await waitForText(page, '650 ม.');
  await tapButton(page, 'เปรียบเทียบร้าน');
  for (let index = 0; index < shopCount; index += 1) {
    await page.getByRole('checkbox').nth(index).tap();
  }
}

captureScreen('compare-selection', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await selectShops(page, 1);
});

for (const shopCount of [2, 3]) {
  captureScreen(`compare-${shopCount}-shops`, async ({ page, openApp }) => {
    await openApp('/', 'customer');
    await selectShops(page, shopCount);
    await tapButton(page, `เปรียบเทียบ ${shopCount} ร้าน`);
    await waitForText(page, 'ระยะทาง');
  });
}

captureScreen('compare-closed-shops', async ({ page, openApp, server }) => {
  const shops = [await createShop(server), await createShop(server)];
  await Promise.all(shops.map(({ owner, store }) => owner.post(`/stores/${store.id}/closure`)));
  await openApp(`/compare/${shops.map(({ branch }) => branch.id).join(',')}`, 'customer');
  await waitForText(page, 'ร้านที่เลือกปิดรับจองแล้ว');
});

captureScreen('favourites', async ({ page, openApp }) => {
  await openApp('/favourites', 'customer');
  await waitForText(page, 'เริ่มต้น');
});

captureScreen('favourites-empty', async ({ page, openApp }) => {
  await openApp('/favourites', 'owner');
  await waitForText(page, 'ยังไม่มีร้านโปรด');
});
