/** Arranges a shop's day through the API, as its owner. */
import { randomUUID } from 'node:crypto';

import {
  createBooking,
  createShop,
  createUser,
  creditWallet,
  savePaymentSettings,
} from './factories';
import { TEST_DATE, parseTime } from './server';

/** Returns a `shop`, and its `customer` with `balanceSatang` before a `booking` at 14:00. */
export async function createBookedShop(server, { depositBaht, balanceSatang } = {}) {
  const shop = await createShop(server);
  const customer = await createUser(server);
  if (balanceSatang) {
    await creditWallet(shop, customer, balanceSatang);
  }
  if (depositBaht) {
    await savePaymentSettings(shop, { depositBaht });
  }
  return { shop, customer, booking: await createBooking(customer, shop) };
}

export const checkInBooking = (shop, booking) =>
  shop.owner.post(`/bookings/${booking.id}/check-in`);

export const callBooking = (shop, booking) => shop.owner.post(`/bookings/${booking.id}/call`);

/** A null `start` makes a walk-in. */
export function createGuestBooking(shop, fields) {
  return shop.owner.post(`/branches/${shop.branch.id}/bookings`, {
    requestId: randomUUID(),
    serviceId: shop.service.id,
    guestName: 'สมใจ',
    ...fields,
  });
}

export function createStaff(shop, name, fields) {
  return shop.owner.post(`/branches/${shop.branch.id}/staff`, {
    name,
    serviceIds: [shop.service.id],
    ...fields,
  });
}

export function createTimeOff(shop, startTime, endTime) {
  return shop.owner.post(`/branches/${shop.branch.id}/staff/${shop.staff.id}/time-off`, {
    start: parseTime(startTime),
    end: parseTime(endTime),
  });
}

export function closeDate(shop, date = TEST_DATE) {
  return shop.owner.patch(`/branches/${shop.branch.id}/closed-dates`, {
    dates: [date],
    isClosed: true,
  });
}
