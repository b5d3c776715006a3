import { expect } from '@playwright/test';

import { getButton, pickPhoto, signInWithLine, tapButton } from './support/actions';
import { test } from './support/fixtures';
import { savePaymentSettings } from '../support/factories';

const selectAmount = (page) => page.getByRole('radio', { name: '฿1,000' }).tap();

test.describe('top-up', () => {
  test.beforeEach(({ shop }) => savePaymentSettings(shop));

  test('a slip reaches the shop as a pending top-up', async ({ page, openApp, shop }) => {
    await openApp(`/wallets/${shop.store.id}/topup`, 'customer');

    await selectAmount(page);
    await page.getByRole('button', { name: 'เลือกรูปหรือถ่ายสลิป' }).tap();
    await pickPhoto(page);
    await page.getByRole('button', { name: 'ส่งสลิป' }).tap();

    await expect(page.getByText('ส่งสลิปให้ร้านแล้ว')).toBeVisible();
    expect((await shop.owner.get(`/stores/${shop.store.id}/topups/pending`)).items).toMatchObject([
      { amountSatang: 100_000, slip: { url: expect.stringContaining('/media/') } },
    ]);
  });

  test('inside LINE, the QR code is shown as an image to save', async ({ page, openApp, shop }) => {
    await openApp(`/wallets/${shop.store.id}/topup`, 'customer');
    await selectAmount(page);

    await tapButton(page, 'บันทึกรูป QR');

    await expect(page.getByRole('dialog').getByRole('img')).toHaveAttribute(
      'src',
      /^data:image\/png;base64,iVBOR/,
    );
  });

  test('outside LINE, the QR code is downloaded', async ({ page, openApp, shop }) => {
    await openApp(`/wallets/${shop.store.id}/topup`);
    await signInWithLine(page, 'มะลิ');
    await selectAmount(page);
    const downloadEvent = page.waitForEvent('download');

    await tapButton(page, 'บันทึกรูป QR');

    expect((await downloadEvent).suggestedFilename()).toMatch(/\.png$/);
  });
});

test("a shop's QR code is saved at a size fit for printing", async ({ page, openApp }) => {
  await openApp('/Operator/ShopLink', 'owner');
  await page.getByRole('img', { name: 'QR สำหรับจองคิว' }).waitFor();

  await tapButton(page, 'บันทึกรูป QR ไว้พิมพ์');

  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('a chat image reaches the shop, and shows in the thread', async ({
  page,
  openApp,
  shop,
  customer,
}) => {
  await openApp(`/chats/${shop.store.id}`, customer.login);

  await tapButton(page, 'แนบรูปหรือไฟล์');
  await pickPhoto(page);

  await page.getByText('ส่งแล้ว').waitFor();
  await expect(getButton(page, 'ดูรูปภาพ').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  const messagesPath = `/conversations/${shop.store.id}/${customer.user.id}/messages`;
  expect((await shop.owner.get(messagesPath)).items).toMatchObject([
    { file: { mime: 'image/jpeg' } },
  ]);
});

test('inside LINE, a calendar file opens in another window', async ({
  page,
  openApp,
  customer,
  booking,
}) => {
  await openApp(`/bookings/${booking.id}`, customer.login);
  const downloadEvent = page.waitForEvent('download');
  const popupEvent = page.waitForEvent('popup');

  await tapButton(page, 'เพิ่มลงปฏิทิน');

  await popupEvent;
  expect((await downloadEvent).suggestedFilename()).toMatch(/\.ics$/);
});

test("inside LINE, a shop is shared through LINE's picker", async ({
  page,
  openApp,
  siteUrl,
  shop,
}) => {
  await openApp(`/shops/${shop.store.id}`, 'customer', { mockData: { isApiAvailable: true } });
  const logEvent = page.waitForEvent('console', (message) => message.type() === 'info');

  await tapButton(page, 'แชร์ร้านนี้');

  expect((await logEvent).text()).toBe(
    `shareTargetPicker: จองคิว ใบเตย แฮร์สตูดิโอ\n${siteUrl}/shops/${shop.store.id}`,
  );
});

test("outside LINE, a shop's link is copied", async ({ page, context, openApp, siteUrl, shop }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(`/shops/${shop.store.id}`);

  await tapButton(page, 'แชร์ร้านนี้');

  await page.getByText('คัดลอกลิงก์แล้ว').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${siteUrl}/shops/${shop.store.id}`,
  );
});
