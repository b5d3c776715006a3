import { expect } from '@playwright/test';

import { test as baseTest } from '../../support/browser';
import { createBooking, createShop, createUser } from '../../support/factories';
import { parseTime } from '../../support/server';

export const test = baseTest.extend({
  /** A pattern for the console errors that a test provokes. Any other fails the test. */
  expectedConsoleError: [null, { option: true }],

  async page({ page, expectedConsoleError }, provide) {
    const errors = [];
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(page);
    expect(errors.filter((text) => !expectedConsoleError?.test(text))).toEqual([]);
  },

  shop: async ({ server }, provide) => provide(await createShop(server)),

  customer: async ({ server }, provide) => provide(await createUser(server)),

  booking: async ({ customer, shop }, provide) =>
    provide(await createBooking(customer, shop, { start: parseTime('16:00') })),
});
