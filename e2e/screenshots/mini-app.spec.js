import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';

captureScreen('mini-app-splash', async ({ page, openApp }) => {
  await stallRequests(page, '**/auth/line/sessions');
  await openApp('/', 'customer');
  // An indeterminate progress bar never gives two equal pictures.
  await page.getByRole('progressbar').evaluate((element) => element.setAttribute('value', '0.5'));
});

captureScreen('mini-app-init-failure', async ({ page, openApp }) => {
  await openApp('/', 'customer', { failsInit: true });
  await waitForText(page, 'ติดต่อ LINE ไม่ได้');
});

captureScreen('mini-app-map-failure', async ({ page, openApp }) => {
  await failRequests(page, /maps\.googleapis\.com/);
  await openApp('/', 'customer', { googleMapSettings: { apiKey: 'stand-in' } });
  await tapButton(page, 'แผนที่');
  await waitForText(page, 'แสดงแผนที่ไม่ได้');
});

captureScreen('mini-app-download-failure', async ({ page, openApp }) => {
  await failRequests(page, /OperatorNavigator-/);
  await openApp('/Operator', 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('mini-app-save-image', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}/topup`, 'customer');
  await tapButton(page, '฿1,000', 'radio');
  await page.getByRole('img', { name: 'QR' }).waitFor();
  await tapButton(page, 'บันทึกรูป QR');
  await waitForText(page, 'แตะรูปค้างไว้');
});
