/** Arranges a store's history, and opens the screens behind its Store tab. */
import { randomUUID } from 'node:crypto';

import { pressButton, pressTab } from './actions';
import { launchApp, server, setTime } from './app';
import { createBooking, createUser } from '../../support/factories';
import { callBooking, checkInBooking } from '../../support/frontDesk';
import { TEST_DATE, parseTime } from '../../support/server';

/** Returns the app's adapters. */
export async function openStoreTab(operator) {
  const adapters = launchApp({ user: operator, isOperatorMode: true });
  await pressTab('ร้าน');
  return adapters;
}

/** Returns the app's adapters. */
export async function openShortcut(operator, label) {
  const adapters = await openStoreTab(operator);
  await pressButton(label);
  return adapters;
}

export async function selectDateRange(firstDateLabel, lastDateLabel) {
  await pressButton(firstDateLabel, 'checkbox');
  await pressButton(lastDateLabel, 'checkbox');
  await pressButton(/^เลือก \d/);
}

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
