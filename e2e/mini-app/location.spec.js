import { expect } from '@playwright/test';

import { tapButton } from './support/actions';
import { test } from './support/fixtures';

test.describe("without the Permissions API, as in LINE's browser", () => {
  test.beforeEach(({ page }) => page.addInitScript(() => delete Navigator.prototype.permissions));

  test('Home shows distances', async ({ page, openApp }) => {
    await openApp('/', 'customer');

    await expect(page.getByText('650 ม.')).toBeVisible();
  });

  test('the area sheet explains a denied permission', async ({ page, context, openApp }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await openApp('/', 'customer');
    await tapButton(page, 'เลือกพื้นที่');

    await tapButton(page, 'ใช้ตำแหน่งปัจจุบัน');

    await expect(page.getByText('ยังไม่ได้รับอนุญาตให้ใช้ตำแหน่ง')).toBeVisible();
  });
});

test("an area typed in the sheet becomes Home's origin", async ({ page, openApp }) => {
  await openApp('/', 'customer');
  await tapButton(page, 'วัฒนา, กรุงเทพฯ');
  await page.getByRole('searchbox', { name: 'พิมพ์เขต' }).fill('บางรัก');

  await page.getByRole('dialog').getByRole('button', { name: 'บางรัก' }).tap();

  await expect(page.getByRole('button', { name: 'บางรัก, กรุงเทพฯ' })).toBeVisible();
});
