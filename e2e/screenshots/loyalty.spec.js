import { captureScreen, tapButton, waitForText } from './capture';
import { createShop } from '../support/factories';
import { createReward, redeemReward, saveLoyaltySettings } from '../support/walletFactories';

const ITEM_REWARD = {
  title: 'ทรีตเมนต์น้ำผึ้งและน้ำมันมะพร้าวสกัดเย็น ขนาดพกพา',
  kind: 'item',
  costPoints: 10,
  stock: 3,
};

async function createItemVoucher(seed) {
  return redeemReward(seed.customer, seed, await createReward(seed, ITEM_REWARD));
}

async function createUsedVoucher(seed) {
  const { code } = await createItemVoucher(seed);
  return seed.owner.post(`/stores/${seed.store.id}/vouchers/${code}/fulfill`);
}

async function getDiscountVoucher({ customer, store }) {
  return (await customer.get(`/me/stores/${store.id}/vouchers`)).items[0];
}

async function lookUpVoucher(page, openApp, { code }) {
  await openApp('/Operator/VoucherScan', 'owner');
  await page.getByLabel('รหัสคูปอง').fill(code);
  await tapButton(page, 'ตรวจสอบคูปอง');
}

captureScreen('membership-silver', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}?tab=membership`, 'staff');
  await waitForText(page, 'ยังไม่มีประวัติแต้ม');
});

captureScreen('membership-gold', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}?tab=membership`, 'customer');
  await waitForText(page, 'แลกของรางวัล');
});

captureScreen('membership-platinum', async ({ page, openApp, seed }) => {
  await saveLoyaltySettings(seed, { goldThresholdBaht: 1000, platinumThresholdBaht: 2000 });
  await openApp(`/wallets/${seed.store.id}?tab=membership`, 'customer');
  await waitForText(page, 'แลกของรางวัล');
});

captureScreen('rewards', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}?tab=rewards`, 'customer');
  await waitForText(page, 'แต้มไม่พอ');
});

captureScreen('rewards-empty', async ({ page, openApp, server }) => {
  await openApp(`/wallets/${(await createShop(server)).store.id}?tab=rewards`, 'customer');
  await waitForText(page, 'ร้านยังไม่มีของรางวัล');
});

captureScreen('rewards-redeem-dialog', async ({ page, openApp, seed }) => {
  await createReward(seed, ITEM_REWARD);
  await openApp(`/wallets/${seed.store.id}?tab=rewards`, 'customer');
  await tapButton(page, 'แลก ทรีตเมนต์');
});

captureScreen('rewards-redeemed', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}?tab=rewards`, 'customer');
  await tapButton(page, 'แลก ส่วนลด ฿50');
  await tapButton(page, 'ใช้ 50 แต้ม');
  await waitForText(page, 'แลกสำเร็จแล้ว');
});

captureScreen('vouchers', async ({ page, openApp, seed }) => {
  await createItemVoucher(seed);
  await openApp(`/wallets/${seed.store.id}/vouchers`, 'customer');
  await waitForText(page, 'ใช้ได้ถึง');
});

captureScreen('vouchers-used', async ({ page, openApp, seed }) => {
  await createUsedVoucher(seed);
  await openApp(`/wallets/${seed.store.id}/vouchers`, 'customer');
  await tapButton(page, 'หมดอายุ', 'tab');
  await waitForText(page, 'ใช้แล้วเมื่อ');
});

captureScreen('vouchers-empty', async ({ page, openApp, seed }) => {
  await openApp(`/wallets/${seed.store.id}/vouchers`, 'staff');
  await waitForText(page, 'ยังไม่มีคูปอง');
});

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
