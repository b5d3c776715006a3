import { randomUUID } from 'node:crypto';

import { parseTime } from './server';

export const BRANCH_POSITION = { lat: 13.732, lng: 100.582 };

export const buildHours = (open, close) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, open, close }));

/** Returns the API client of a new user with a complete profile. */
export async function createUser(server, name = 'มะลิ', phone = '0812345678') {
  const client = await server.signIn(randomUUID());
  return { ...client, user: await client.put('/me', { name, phone }) };
}

/** By default: open 10:00-18:00, 30-minute slots, one staff member, a 60-minute 500-baht service. */
export async function createShop(server, overrides = {}) {
  const owner = await createUser(server, 'ใบเตย', '0834567890');
  const store = await owner.post('/stores', {
    name: 'ใบเตย แฮร์สตูดิโอ',
    category: 'hair_salon',
    ...overrides.store,
  });
  const branch = await owner.post(`/stores/${store.id}/branches`, {
    name: 'สาขาทองหล่อ',
    address: '55 ถนนสุขุมวิท',
    phone: '021234567',
    hours: buildHours('10:00', '18:00'),
    slotMinutes: 30,
    ...BRANCH_POSITION,
    ...overrides.branch,
  });
  const service = await owner.post(`/stores/${store.id}/services`, {
    name: 'ตัดผม',
    priceBaht: 500,
    durationMin: 60,
    ...overrides.service,
  });
  const staff = await owner.post(`/branches/${branch.id}/staff`, {
    name: 'ช่างฝน',
    serviceIds: [service.id],
  });
  return { owner, store, branch, service, staff };
}

export function createBooking(customer, shop, { start = parseTime('14:00'), ...fields } = {}) {
  return customer.post('/bookings', {
    requestId: randomUUID(),
    branchId: shop.branch.id,
    serviceId: shop.service.id,
    start,
    ...fields,
  });
}

export function savePaymentSettings(shop, fields) {
  return shop.owner.put(`/stores/${shop.store.id}/payment-settings`, {
    bankCode: '004',
    bankAccountNumber: '0123456789',
    bankAccountName: 'บจก. ใบเตย แฮร์',
    promptpayId: '0834567890',
    depositBaht: 0,
    tiers: [],
    ...fields,
  });
}

/** Makes `customer` known to the store with a cancelled booking, and credits the wallet. */
export async function creditWallet(shop, customer, amountSatang) {
  const booking = await createBooking(customer, shop, { start: parseTime('10:00', '2027-02-01') });
  await customer.post(`/bookings/${booking.id}/cancel`);
  const url = `/stores/${shop.store.id}/customers/${customer.user.id}/balance-adjustments`;
  await shop.owner.post(url, { requestId: randomUUID(), amountSatang, reason: 'ยอดยกมา' });
}
