/** Arranges a store's history, and opens the screens behind its Store tab. */
import { randomUUID } from 'node:crypto';

import { pressButton, pressTab } from './actions';
import { launchApp, server, setTime } from './app';
import { createBooking, createUser } from '../../support/factories';
import { callBooking, checkInBooking } from '../../support/frontDesk';
import { TEST_DATE, parseTime } from '../../support/server';

/** Takes the `options` of `launchApp`, and returns the app's adapters. */
export async function openStoreTab(operator, options) {
  const adapters = launchApp({ user: operator, isOperatorMode: true, ...options });
  await pressTab('ร้าน');
  return adapters;
}

/** Like `openStoreTab`, and then presses the button with `label`. */
export async function openShortcut(operator, label, options) {
  const adapters = await openStoreTab(operator, options);
  await pressButton(label);
  return adapters;
}

export async function selectDateRange(firstDateLabel, lastDateLabel) {
  await pressButton(firstDateLabel, 'checkbox');
  await pressButton(lastDateLabel, 'checkbox');
  await pressButton(/^เลือก \d/);
}

export const createBranch = (shop, name) =>
  shop.owner.post(`/stores/${shop.store.id}/branches`, { ...shop.branch, name });

export async function createStaffOperator(shop) {
  const operator = await createUser(server, 'ฝน', '0823456789');
  const { code } = await shop.owner.post(`/stores/${shop.store.id}/invitations`);
  await operator.post('/me/operated-stores', { code });
  return operator;
}

/** Returns a booking on `date` that was paid in cash. The clock is left at 09:00 on that date. */
export async function createSale(shop, customer, date = TEST_DATE) {
  await setTime(parseTime('09:00', date));
  const booking = await createBooking(customer, shop, { start: parseTime('10:00', date) });
  await checkInBooking(shop, booking);
  await callBooking(shop, booking);
  return shop.owner.post(`/bookings/${booking.id}/complete`, {
    requestId: randomUUID(),
    counterSatang: shop.service.priceBaht * 100,
    counterMethod: 'cash',
  });
}
