import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';

const TEAM_URL = '**/stores/*/team';

captureScreen('team', async ({ page, openApp }) => {
  await openApp('/Operator/Team', 'owner');
  await tapButton(page, 'เชิญทีมงาน');
  await waitForText(page, 'คัดลอกรหัส');
});

captureScreen('team-revoke', async ({ page, openApp }) => {
  await openApp('/Operator/Team', 'owner');
  await tapButton(page, 'ออกจากทีมงาน');
  await waitForText(page, 'นำออกจากทีมงาน?');
});

captureScreen('team-loading', async ({ page, openApp }) => {
  await stallRequests(page, TEAM_URL);
  await openApp('/Operator/Team', 'owner');
  await waitForText(page, /^ทีมงาน$/);
});

captureScreen('team-error', async ({ page, openApp }) => {
  await failRequests(page, TEAM_URL);
  await openApp('/Operator/Team', 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('join-store', async ({ page, openApp }) => {
  await openApp('/Operator/JoinStore', 'customer');
  await waitForText(page, 'กรอกรหัสเชิญ');
});

captureScreen('join-store-refused', async ({ page, openApp }) => {
  await openApp('/Operator/JoinStore', 'customer');
  await page.getByLabel('รหัสเชิญ').fill('ABCD-2345');
  await tapButton(page, 'เข้าร่วม');
  await waitForText(page, 'รหัสเชิญไม่ถูกต้อง');
});

captureScreen('workplace-revoked', async ({ page, openApp }) => {
  await openApp('/Operator/OperatorTabs/Queue', 'customer');
  await waitForText(page, 'ร้านอาจปิดไปแล้ว');
});

captureScreen('workplace-error', async ({ page, openApp }) => {
  await failRequests(page, '**/stores/*/setup');
  await openApp('/Operator/OperatorTabs/Queue', 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});
