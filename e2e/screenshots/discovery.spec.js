import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';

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
