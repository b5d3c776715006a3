import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { scrollToText } from './scrolling';
import { createShop } from '../support/factories';

const REPORTS_PATH = '/Operator/Reports';

for (const [title, query] of [
  ['day', 'period=today'],
  ['month', 'period=last30Days'],
  ['quarter', 'period=custom&firstDate=2026-10-18&lastDate=2027-01-15'],
  ['year', 'period=last12Months'],
]) {
  captureScreen(`reports-${title}`, async ({ page, openApp }) => {
    await openApp(`${REPORTS_PATH}?${query}`, 'owner');
    await waitForText(page, '% ของยอดขาย');
  });
}

captureScreen('reports-methods', async ({ page, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await tapButton(page, 'วิธีจ่าย', 'tab');
  await waitForText(page, 'เงินสด');
  await scrollToText(page, 'ที่มาของยอดขาย');
});

captureScreen('reports-bookings', async ({ page, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await waitForText(page, '% ของยอดขาย');
  await scrollToText(page, 'การจอง');
});

captureScreen('reports-statement', async ({ page, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await waitForText(page, 'ยอดยกมา');
  await waitForText(page, '% ของยอดขาย');
  await scrollToText(page, 'กระเป๋าเงินของลูกค้า');
});

captureScreen('reports-table', async ({ page, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await tapButton(page, 'ดูตาราง');
});

captureScreen('reports-filter', async ({ page, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await tapButton(page, 'รายงานของ');
});

captureScreen('reports-calendar', async ({ page, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await tapButton(page, 'รายงานของ');
  await tapButton(page, 'เลือกวันเอง', 'radio');
  await waitForText(page, 'แตะวันแรก');
});

captureScreen('reports-empty', async ({ page, openApp, server }) => {
  await openApp(REPORTS_PATH, (await createShop(server)).owner.login);
  await waitForText(page, 'ยอดขายจะแสดงที่นี่');
});

captureScreen('reports-offline', async ({ page, context, openApp }) => {
  await openApp(REPORTS_PATH, 'owner');
  await waitForText(page, '% ของยอดขาย');
  await context.setOffline(true);
  await waitForText(page, 'ไม่มีอินเทอร์เน็ต');
});

captureScreen('reports-loading', async ({ page, openApp }) => {
  await stallRequests(page, /reports\/overview/);
  await openApp(REPORTS_PATH, 'owner');
  await waitForText(page, '7 วันล่าสุด');
});

captureScreen('reports-error', async ({ page, openApp }) => {
  await failRequests(page, /reports\/overview/);
  await openApp(REPORTS_PATH, 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});
