import { captureScreen, tapButton, waitForText } from './capture';
import { ITEM_REWARD, createItemVoucher, createUsedVoucher } from './vouchers';
import { createShop } from '../support/factories';
import { createReward, saveLoyaltySettings } from '../support/walletFactories';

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

captureScreen('voucher-sheet', async ({ page, openApp, seed }) => {
  const { title } = await createItemVoucher(seed);
  await openApp(`/wallets/${seed.store.id}/vouchers`, 'customer');
  await tapButton(page, title);
  await page.getByRole('img', { name: 'QR ของคูปอง' }).waitFor();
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
