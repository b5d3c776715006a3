import { expect } from '@playwright/test';

import { getGreeting, tapButton } from './support/actions';
import { test } from './support/fixtures';

const OPERATOR_BUNDLE = /OperatorNavigator-/;
const GOOGLE_MAP_OPTIONS = { googleMapSettings: { apiKey: 'stand-in', mapId: 'stand-in' } };

test('the page shows a splash until the app is ready', async ({ page, openApp }) => {
  await page.route('**/auth/line/sessions', () => {});

  await openApp('/', 'customer');

  await expect(page.getByRole('progressbar', { name: 'กำลังเปิดแอป' })).toBeVisible();
});

test('Home downloads no operator screen, map or whole font', async ({ page, openApp }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await openApp('/', 'owner', GOOGLE_MAP_OPTIONS);

  await getGreeting(page).waitFor();
  expect(urls.filter((url) => /OperatorNavigator-|GoogleMap-|googleapis|\.ttf/.test(url))).toEqual(
    [],
  );
});

test("LINE's reader scans a voucher for an operator", async ({ page, openApp, seed }) => {
  const { items } = await seed.customer.get(`/me/stores/${seed.store.id}/vouchers`);
  const voucher = items.find(({ status }) => status === 'active');
  await openApp('/Operator/VoucherScan', 'owner', {
    mockData: { scanCode: { value: voucher.code } },
  });

  await tapButton(page, 'สแกน QR คูปอง');

  await expect(page.getByText(voucher.title).first()).toBeVisible();
});

test.describe('when a download fails', () => {
  test.use({ expectedConsoleError: /ERR_FAILED|Google Maps JavaScript API failed to load/ });

  test('operator screens can be retried', async ({ page, openApp }) => {
    await page.route(OPERATOR_BUNDLE, (route) => route.abort());
    await openApp('/Operator', 'owner');
    await page.getByText('โหลดข้อมูลไม่สำเร็จ').waitFor();
    await page.unroute(OPERATOR_BUNDLE);

    await tapButton(page, 'ลองอีกครั้ง');

    await expect(page.getByRole('tab', { name: 'สลิป' })).toBeVisible();
  });

  test("the map says so, and the selected shop's card remains", async ({ page, openApp }) => {
    await page.route(/maps\.googleapis\.com/, (route) => route.abort());
    await openApp('/', 'customer', GOOGLE_MAP_OPTIONS);

    await page.getByRole('button', { name: 'แผนที่' }).tap();

    await expect(page.getByText('แสดงแผนที่ไม่ได้ในขณะนี้')).toBeVisible();
    await expect(page.getByText('650 ม.')).toBeVisible();
  });
});
