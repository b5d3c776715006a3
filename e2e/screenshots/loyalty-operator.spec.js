import { captureScreen, tapButton, waitForText } from './capture';
import { ITEM_REWARD, createItemVoucher, createUsedVoucher } from './vouchers';
import { createShop } from '../support/factories';
import { createReward } from '../support/walletFactories';

async function getDiscountVoucher({ customer, store }) {
  return (await customer.get(`/me/stores/${store.id}/vouchers`)).items[0];
}

async function lookUpVoucher(page, openApp, { code }) {
  await openApp('/Operator/VoucherScan', 'owner');
  await page.getByLabel('รหัสคูปอง').fill(code);
  await tapButton(page, 'ตรวจสอบคูปอง');
}

captureScreen('loyalty-settings', async ({ page, openApp }) => {
  await openApp('/Operator/LoyaltySettings', 'owner');
  await waitForText(page, 'ลูกค้าจะเห็นว่า');
});

captureScreen('loyalty-settings-invalid', async ({ page, openApp }) => {
  await openApp('/Operator/LoyaltySettings', 'owner');
  await page.getByLabel('ทุกยอดจ่าย').fill('0');
  await tapButton(page, 'บันทึก');
  await waitForText(page, 'ยังมีช่องที่ต้องแก้ไข');
});

captureScreen('reward-setup', async ({ page, openApp, seed }) => {
  await createReward(seed, { ...ITEM_REWARD, costPoints: 500, active: false });
  await openApp('/Operator/RewardSetup', 'owner');
  await waitForText(page, 'ปิดการแลก');
});

captureScreen('reward-setup-empty', async ({ page, openApp, server }) => {
  await openApp('/Operator/RewardSetup', (await createShop(server)).owner.login);
  await waitForText(page, 'ยังไม่มีของรางวัล');
});

captureScreen('reward-setup-edit', async ({ page, openApp }) => {
  await openApp('/Operator/RewardSetup', 'owner');
  await tapButton(page, 'ชุดแชมพู');
  await waitForText(page, 'เงื่อนไขการแลก');
});

captureScreen('reward-setup-invalid', async ({ page, openApp }) => {
  await openApp('/Operator/EditReward', 'owner');
  await tapButton(page, 'บันทึก');
  await waitForText(page, 'กรุณาตั้งชื่อของรางวัล');
});

captureScreen('voucher-scan-not-found', async ({ page, openApp }) => {
  await lookUpVoucher(page, openApp, { code: 'ABCD-2345' });
  await waitForText(page, 'ไม่พบคูปอง');
});

for (const [state, getVoucher] of Object.entries({
  item: createItemVoucher,
  used: createUsedVoucher,
  discount: getDiscountVoucher,
})) {
  captureScreen(`voucher-scan-${state}`, async ({ page, openApp, seed }) => {
    await lookUpVoucher(page, openApp, await getVoucher(seed));
    await waitForText(page, 'ตรวจคูปองใบอื่น');
  });
}

captureScreen('voucher-scan-dialog', async ({ page, openApp, seed }) => {
  await lookUpVoucher(page, openApp, await createItemVoucher(seed));
  await tapButton(page, 'มอบของรางวัล');
});

captureScreen('voucher-scan-fulfilled', async ({ page, openApp, seed }) => {
  await lookUpVoucher(page, openApp, await createItemVoucher(seed));
  await tapButton(page, 'มอบของรางวัล');
  await tapButton(page, 'ยืนยันการมอบ');
  await waitForText(page, 'บันทึกการมอบของรางวัลแล้ว');
});
