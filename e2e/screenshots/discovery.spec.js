import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createUser } from '../support/factories';
import { parseTime } from '../support/server';

captureScreen('home', async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await waitForText(page, '650 ม.');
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
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp('/', 'owner');
  await waitForText(page, 'พิมพ์ชื่อพื้นที่');
  await waitForText(page, 'เริ่มต้น');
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

captureScreen('favourites', async ({ page, openApp }) => {
  await openApp('/favourites', 'customer');
  await waitForText(page, '650 ม.');
});

captureScreen('favourites-empty', async ({ page, openApp }) => {
  await openApp('/favourites', 'owner');
  await waitForText(page, 'ยังไม่มีร้านโปรด');
});
