import { expect } from '@playwright/test';

import {
  getButton,
  getGreeting,
  getHeading,
  openTimeGrid,
  selectTime,
  signInWithLine,
  tapButton,
} from './support/actions';
import { test } from './support/fixtures';

test.describe('from a link to a shop', () => {
  test.beforeEach(({ openApp, shop, customer }) =>
    openApp(`/shops/${shop.store.id}`, customer.login),
  );

  test('the back button leads Home', async ({ page }) => {
    await getButton(page, 'จองคิว').waitFor();

    await tapButton(page, 'ย้อนกลับ');

    await expect(getGreeting(page)).toBeVisible();
  });

  test('a reload keeps the choices of a booking in progress', async ({ page }) => {
    await openTimeGrid(page);
    await selectTime(page, '16:00');
    await page.waitForURL(/summary/);

    await page.reload();

    await expect(page.getByText(/16:00.*17:00/)).toBeVisible();
  });

  test("the browser's Back returns to the previous step", async ({ page }) => {
    await openTimeGrid(page);
    await page.waitForURL(/time/);

    await page.goBack();

    await expect(getHeading(page, 'เลือกผู้ให้บริการ')).toBeVisible();
  });

  test("the browser's Back returns to the previous step after a reload", async ({ page }) => {
    await openTimeGrid(page);
    await page.waitForURL(/time/);
    await page.reload();
    await getHeading(page, 'เลือกวันและเวลา').waitFor();

    await page.goBack();

    await expect(getHeading(page, 'เลือกผู้ให้บริการ')).toBeVisible();
  });

  test('the back button returns to the shop after a reload', async ({ page }) => {
    await openTimeGrid(page);
    await page.waitForURL(/time/);
    await page.reload();

    await tapButton(page, 'ย้อนกลับ');

    await expect(getButton(page, 'จองคิว')).toBeVisible();
  });

  test('the back button leads from a new booking to My bookings', async ({ page }) => {
    await openTimeGrid(page);
    await selectTime(page, '16:00');
    await tapButton(page, 'ยืนยันการจอง');
    await page.waitForURL(/bookings\/.+/);

    await tapButton(page, 'ย้อนกลับ');

    await expect(getHeading(page, 'การจองของฉัน')).toBeVisible();
  });
});

test('a link to a booking survives a reload', async ({ page, openApp, customer, booking }) => {
  await openApp(`/bookings/${booking.id}`, customer.login);
  await page.getByRole('status').waitFor();

  await page.reload();

  await expect(page.getByRole('status')).toHaveText('ยืนยันแล้ว');
});

test('a link to a booking survives LINE sign-in outside LINE', async ({ page, openApp, seed }) => {
  const { items } = await seed.customer.get('/me/bookings');
  await openApp(`/bookings/${items.find(({ status }) => status === 'waiting').id}`);

  await signInWithLine(page, 'มะลิ');

  await expect(page.getByRole('status')).toHaveText('กำลังรอคิว');
});

test('a guest who books continues at the same step after LINE sign-in', async ({
  page,
  openApp,
  shop,
}) => {
  await openApp(`/shops/${shop.store.id}`);
  await tapButton(page, 'จอง ตัดผม');

  await signInWithLine(page, 'มะลิ');

  await expect(page.getByRole('button', { name: 'ช่างฝน' })).toBeVisible();
});

test('the root link restores operator mode', async ({ page, openApp, shop }) => {
  await openApp('/account', shop.owner.login);
  await page.getByRole('button', { name: shop.store.name }).tap();
  await page.getByRole('tab', { name: 'สลิป' }).waitFor();

  await openApp('/?lineAppVersion=15.0.0', shop.owner.login);

  await expect(page.getByRole('tab', { name: 'สลิป' })).toBeVisible();
});

for (const unknownPath of ['/no/such/page', '/Operators', '/shops/1/unknown']) {
  test(`the unknown link ${unknownPath} opens Home`, async ({ page, openApp, siteUrl }) => {
    await openApp(unknownPath, 'customer');

    await expect(getGreeting(page)).toBeVisible();
    await expect(page).toHaveURL(`${siteUrl}/`);
  });
}
