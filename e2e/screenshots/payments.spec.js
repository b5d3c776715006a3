import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { createShop, createUser, savePaymentSettings } from '../support/factories';
import { createTopup } from '../support/walletFactories';

const SLIPS_PATH = '/Operator/OperatorTabs/Slips';
const SETTINGS_PATH = '/Operator/PaymentSettings';

async function openPendingSlip(page, openApp) {
  await openApp(SLIPS_PATH, 'owner');
  await tapButton(page, '฿');
  await waitForText(page, 'ยอดที่แจ้งโอน');
}

captureScreen('slips', async ({ page, openApp }) => {
  await openApp(SLIPS_PATH, 'owner');
  await waitForText(page, 'การจองรอมัดจำ');
});

captureScreen('slips-reviewed', async ({ page, openApp }) => {
  await openApp(SLIPS_PATH, 'owner');
  await tapButton(page, 'ประวัติ', 'tab');
  await waitForText(page, 'อนุมัติแล้ว');
});

captureScreen('slips-empty', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  await savePaymentSettings(shop);
  await openApp(SLIPS_PATH, shop.owner.login);
  await waitForText(page, 'ไม่มีสลิปรอตรวจ');
});

captureScreen('slips-no-account', async ({ page, openApp, server }) => {
  await openApp(SLIPS_PATH, (await createShop(server)).owner.login);
  await waitForText(page, 'ระบุบัญชีรับเงิน');
});

captureScreen('slips-loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/topups/pending*');
  await openApp(SLIPS_PATH, 'owner');
  await waitForText(page, 'สลิปเติมเงิน');
});

captureScreen('slips-error', async ({ page, openApp }) => {
  await failRequests(page, '**/topups/pending*');
  await openApp(SLIPS_PATH, 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('slip-review', ({ page, openApp }) => openPendingSlip(page, openApp));

captureScreen('slip-review-full-screen', async ({ page, openApp }) => {
  await openPendingSlip(page, openApp);
  await tapButton(page, 'ดูสลิปเต็มจอ');
});

captureScreen('slip-review-approve', async ({ page, openApp }) => {
  await openPendingSlip(page, openApp);
  await tapButton(page, /^อนุมัติ$/);
});

captureScreen('slip-review-reject', async ({ page, openApp }) => {
  await openPendingSlip(page, openApp);
  await tapButton(page, 'ไม่อนุมัติ');
  await tapButton(page, 'ยอดเงินไม่ตรง', 'radio');
});

captureScreen('slip-review-rejected', async ({ page, openApp }) => {
  await openApp(SLIPS_PATH, 'owner');
  await tapButton(page, 'ประวัติ', 'tab');
  await tapButton(page, 'ไม่อนุมัติ');
  await waitForText(page, 'ทำรายการโดย');
});

captureScreen('slip-review-deleted-customer', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  await savePaymentSettings(shop);
  const customer = await createUser(server);
  const topup = await createTopup(server, customer, shop);
  const rejectionUrl = `/stores/${shop.store.id}/topups/${topup.id}/reject`;
  await shop.owner.post(rejectionUrl, { reason: 'ยอดเงินไม่ตรง' });
  const lineCredentials = { idToken: customer.login, accessToken: customer.login };
  await customer.post('/me/deletion', { lineCredentials });
  await openApp(SLIPS_PATH, shop.owner.login);
  await tapButton(page, 'ประวัติ', 'tab');
  await tapButton(page, 'ไม่อนุมัติ');
  await waitForText(page, 'ไม่มีรูปสลิปแล้ว');
});

captureScreen('payment-settings', async ({ page, openApp }) => {
  await openApp(SETTINGS_PATH, 'owner');
  await waitForText(page, 'ธนาคารกสิกรไทย');
});

captureScreen('payment-settings-tiers', async ({ page, openApp }) => {
  await openApp(SETTINGS_PATH, 'owner');
  await page.getByText('เพิ่มขั้นโบนัส').scrollIntoViewIfNeeded();
});

captureScreen('payment-settings-banks', async ({ page, openApp }) => {
  await openApp(SETTINGS_PATH, 'owner');
  await tapButton(page, 'ธนาคารกสิกรไทย');
  await waitForText(page, 'ธนาคารออมสิน');
});

captureScreen('payment-settings-invalid', async ({ page, openApp }) => {
  await openApp(SETTINGS_PATH, 'owner');
  await page.getByLabel('พร้อมเพย์').fill('081234');
  await page.getByLabel('เลขบัญชี').fill('01234567890');
  await tapButton(page, 'บันทึก');
  await waitForText(page, 'ยังมีช่องที่ต้องแก้ไข');
});
