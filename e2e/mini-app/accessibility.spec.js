import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getButton, openTimeGrid, selectTime, tapButton } from './support/actions';
import { test } from './support/fixtures';

// Each `readyText` appears once the screen has its data.
const SCREENS = [
  { path: '/', readyText: '650 ม.' },
  { path: '/shops/:storeId', readyText: 'ทำสีผม' },
  { path: '/shops/:storeId/reviews', readyText: 'รีวิว' },
  { path: '/bookings', readyText: 'ยืนยันแล้ว' },
  { path: '/wallets', readyText: 'สมาชิกโกลด์' },
  { path: '/wallets/:storeId', readyText: 'เติมเงิน' },
  { path: '/wallets/:storeId?tab=membership', readyText: 'โกลด์' },
  { path: '/wallets/:storeId?tab=rewards', readyText: 'แลก' },
  { path: '/wallets/:storeId/topup', readyText: 'ถ่ายสลิป' },
  { path: '/wallets/:storeId/vouchers', readyText: 'ส่วนลด' },
  { path: '/chats', readyText: 'ขอบคุณค่ะ' },
  { path: '/chats/:storeId', readyText: 'ราคาทำสี.pdf' },
  { path: '/notifications', readyText: 'การแจ้งเตือน' },
  { path: '/notifications/settings', readyText: 'โปรโมชัน' },
  { path: '/account', readyText: 'ออกจากระบบ' },
  { path: '/account/edit', readyText: 'เบอร์มือถือ' },
  { path: '/privacy', readyText: 'ความเป็นส่วนตัว' },
  { path: '/Operator/OperatorTabs/Queue', readyText: 'คุณมะลิ', login: 'owner' },
  { path: '/Operator/OperatorTabs/Schedule', readyText: 'ช่างฝน', login: 'owner' },
  { path: '/Operator/OperatorTabs/Slips', readyText: '฿', login: 'owner' },
  { path: '/Operator/OperatorTabs/Store', readyText: 'รายงาน', login: 'owner' },
];

/** Returns "rule: element" for each serious or critical violation, once nothing is loading. */
async function listViolations(page) {
  await expect(page.getByRole('progressbar', { name: 'กำลังโหลด' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    // LINE's guidelines fix this button's white on green, whose contrast is 2.3.
    .exclude('[aria-label="ล็อกอินด้วย LINE"]')
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { path, readyText, login = 'customer' } of SCREENS) {
  test(`${path} has no serious violation`, async ({ page, openApp, seed }) => {
    await openApp(path.replace(':storeId', seed.store.id), login);
    await page.getByText(readyText).filter({ visible: true }).first().waitFor();

    expect(await listViolations(page)).toEqual([]);
  });
}

test('Sign-in has no serious violation', async ({ page, openApp }) => {
  await openApp('/');
  await getButton(page, 'ใช้อีเมล').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

test('the time grid has no serious violation', async ({ page, openApp, shop }) => {
  await openApp(`/shops/${shop.store.id}`, 'customer');
  await openTimeGrid(page);
  await page.getByRole('radio', { name: '16:00' }).waitFor();

  expect(await listViolations(page)).toEqual([]);
});

test('the booking summary has no serious violation', async ({ page, openApp, shop }) => {
  await openApp(`/shops/${shop.store.id}`, 'customer');
  await openTimeGrid(page);
  await selectTime(page, '16:00');
  await expect(getButton(page, 'ยืนยันการจอง')).toBeEnabled();

  expect(await listViolations(page)).toEqual([]);
});

test('Booking detail has no serious violation', async ({ page, openApp, customer, booking }) => {
  await openApp(`/bookings/${booking.id}`, customer.login);
  await page.getByRole('status').waitFor();

  expect(await listViolations(page)).toEqual([]);
});

test('a bottom sheet has no serious violation', async ({ page, openApp, shop }) => {
  await openApp(`/chats/${shop.store.id}`, 'customer');
  await tapButton(page, 'แนบรูปหรือไฟล์');
  await expect(page.getByRole('button', { name: 'เลือกไฟล์' })).toBeInViewport({ ratio: 1 });

  expect(await listViolations(page)).toEqual([]);
});
