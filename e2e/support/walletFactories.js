import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createBooking } from './factories';

const SLIP_IMAGE = readFileSync(require.resolve('@tamnat/mobile/assets/icon.png'));

export async function createTopup(server, customer, shop, { amountBaht = 1000 } = {}) {
  const body = new FormData();
  body.append('file', new Blob([SLIP_IMAGE]), 'slip');
  const response = await fetch(`${server.url}/media?purpose=slip`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${customer.token}` },
    body,
  });
  const { key: slipKey } = await response.json();
  const url = `/me/stores/${shop.store.id}/topups`;
  return customer.post(url, { requestId: randomUUID(), amountBaht, slipKey });
}

/** By default: 1 point per 10 baht, Gold at 2,000 baht and Platinum at 5,000. */
export function saveLoyaltySettings(shop, fields) {
  return shop.owner.put(`/stores/${shop.store.id}/loyalty-settings`, {
    earnPoints: 1,
    earnBaht: 10,
    goldThresholdBaht: 2000,
    platinumThresholdBaht: 5000,
    ...fields,
  });
}

/** Books for today, checks in, and completes with `paidSatang` in cash. */
export async function createVisit(customer, shop, { start, paidSatang }) {
  const { id } = await createBooking(customer, shop, { start });
  await shop.owner.post(`/bookings/${id}/check-in`);
  await shop.owner.post(`/bookings/${id}/complete`, {
    requestId: randomUUID(),
    finalPriceSatang: paidSatang,
    priceReason: 'ราคาตามจริง',
    counterSatang: paidSatang,
    counterMethod: 'cash',
  });
}

/** By default: a 50-baht discount for 100 points, with unlimited stock. */
export function createReward(shop, fields) {
  return shop.owner.post(`/stores/${shop.store.id}/rewards`, {
    title: 'ส่วนลด ฿50',
    costPoints: 100,
    kind: 'discount_baht',
    value: 50,
    ...fields,
  });
}

export function redeemReward(customer, shop, reward) {
  const body = { requestId: randomUUID(), rewardId: reward.id };
  return customer.post(`/me/stores/${shop.store.id}/vouchers`, body);
}
