import { expect } from '@playwright/test';

import {
  completeProfile,
  getButton,
  getGreeting,
  signInWithLine,
  signOut,
  signUpWithEmail,
  tapButton,
} from './support/actions';
import { test } from './support/fixtures';
import { createApiClient } from '../support/server';

const LINE_BUTTON = 'ล็อกอินด้วย LINE';

test.describe('inside LINE', () => {
  test('sign-in takes no tap', async ({ page, openApp }) => {
    await openApp('/', 'customer');

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณมะลิ');
  });

  test("another LINE user's stored session is replaced", async ({ page, openApp }) => {
    await openApp('/', 'customer');
    await getGreeting(page).waitFor();

    await openApp('/', 'owner');

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณใบเตย');
  });

  test('an expired ID token is renewed without a tap', async ({ page, openApp }) => {
    await openApp('/', 'customer', { expiredTokenCount: 1 });

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณมะลิ');
  });

  test.describe('when the server refuses a token', () => {
    test.use({ expectedConsoleError: /status of 4\d\d/ });

    test('a tap recovers from a renewal that failed', async ({ page, openApp }) => {
      await openApp('/', 'customer', { expiredTokenCount: 2 });
      await page.getByText('การเชื่อมต่อกับ LINE หมดอายุ').waitFor();

      await tapButton(page, LINE_BUTTON);

      await expect(getGreeting(page)).toHaveText('สวัสดี คุณมะลิ');
    });

    test('a revoked session is replaced, and the link survives', async ({
      page,
      openApp,
      server,
      customer,
      booking,
    }) => {
      await openApp('/', customer.login);
      await getGreeting(page).waitFor();
      const { token } = JSON.parse(await page.evaluate(() => localStorage['tamnat.token']));
      await page.goto('about:blank');
      await createApiClient(server.url, token).delete('/auth/session');
      await customer.post(`/bookings/${booking.id}/cancel`);

      await openApp(`/bookings/${booking.id}`, customer.login);

      await expect(page.getByRole('status')).toHaveText('ยกเลิกแล้ว');
    });

    test('signing out leads to Sign-in, and then Home', async ({ page, openApp }) => {
      await openApp('/', 'customer');
      await signOut(page);

      await tapButton(page, LINE_BUTTON);

      await expect(getGreeting(page)).toBeVisible();
    });
  });
});

test.describe('outside LINE', () => {
  test("a test login is signed in after LINE's redirect", async ({ page, openApp }) => {
    await openApp('/');

    await signInWithLine(page, 'มะลิ');

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณมะลิ');
  });

  test('a new LINE user enters a profile and reaches Home', async ({ page, openApp }) => {
    await openApp('/');

    await signInWithLine(page, 'New user');
    await completeProfile(page, 'น้ำผึ้ง');

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณน้ำผึ้ง');
  });

  test('a cancelled LINE login returns to Sign-in', async ({ page, openApp }) => {
    await openApp('/');

    await signInWithLine(page, 'Cancel');

    await expect(getButton(page, LINE_BUTTON)).toBeEnabled();
  });
});

test.describe('when liff.init fails', () => {
  test.use({ expectedConsoleError: /INIT_FAILED/ });

  test('the linked shop opens, and the access token leaves the URL', async ({
    page,
    openApp,
    siteUrl,
    shop,
  }) => {
    const shopPath = `/shops/${shop.store.id}`;

    await openApp(`/?liff.state=${encodeURIComponent(shopPath)}#access_token=secret`, 'customer', {
      failsInit: true,
    });

    await expect(getButton(page, 'จองคิว')).toBeVisible();
    await expect(page).toHaveURL(siteUrl + shopPath);
  });

  test('e-mail sign-in works', async ({ page, openApp, server }) => {
    await openApp('/', 'customer', { failsInit: true });

    await signUpWithEmail(page, server, 'น้ำผึ้ง');

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณน้ำผึ้ง');
  });

  test('a tap signs in once LINE is reachable again', async ({ page, openApp }) => {
    await openApp('/', 'customer', { failsInit: true });
    await page.getByText('ติดต่อ LINE ไม่ได้').waitFor();
    await page.addInitScript(() => (window.devOptions.failsInit = false));

    await tapButton(page, LINE_BUTTON);

    await expect(getGreeting(page)).toHaveText('สวัสดี คุณมะลิ');
  });

  test('the LINE button outside LINE explains the failure', async ({ page, openApp }) => {
    await openApp('/', undefined, { failsInit: true });

    await tapButton(page, LINE_BUTTON);

    await expect(page.getByText('ติดต่อ LINE ไม่ได้')).toBeVisible();
  });
});
