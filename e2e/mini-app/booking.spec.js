import { expect } from '@playwright/test';

import { openTimeGrid, selectTime, tapButton } from './support/actions';
import { test } from './support/fixtures';

test("a shop's link leads to a confirmed booking in five taps", async ({
  page,
  openApp,
  shop,
  customer,
}) => {
  await openApp(`/shops/${shop.store.id}`, customer.login);

  await openTimeGrid(page);
  await selectTime(page, '16:00');
  await tapButton(page, 'ยืนยันการจอง');

  await expect(page.getByRole('status')).toHaveText('ยืนยันแล้ว');
  expect((await customer.get('/me/bookings')).items).toMatchObject([
    { status: 'confirmed', start: '2027-01-15T09:00:00Z' },
  ]);
});

test('the chip turns to Called when the shop calls', async ({
  page,
  openApp,
  shop,
  customer,
  booking,
}) => {
  await shop.owner.post(`/bookings/${booking.id}/check-in`);
  await openApp(`/bookings/${booking.id}`, customer.login);
  await expect(page.getByRole('status')).toHaveText('กำลังรอคิว');

  await shop.owner.post(`/bookings/${booking.id}/call`);

  await expect(page.getByRole('status')).toHaveText('ถึงคิวแล้ว');
});
