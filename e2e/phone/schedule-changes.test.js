import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createBookedShop, createGuestBooking, createStaff } from '../support/frontDesk';
import { parseTime } from '../support/server';
import { fillField, pressButton, pressRadio } from './support/actions';
import { launchApp, server, setTime } from './support/app';

const PAID_DEPOSIT = { depositBaht: 100, balanceSatang: 10_000 };

async function openBooking({ shop }) {
  launchApp({ user: shop.owner, isOperatorMode: true });
  await pressButton('14:00 · ตัดผม · ช่างฝน');
}

test('after a move the operator is prompted to phone the customer', async () => {
  await openBooking(await createBookedShop(server));
  await pressButton('เลื่อนนัด');
  await pressRadio('16:00');
  await pressButton('ยืนยันเลื่อนนัด');
  await screen.findByText('วันนี้ 16:00 น. · ช่างฝน');

  await pressButton('โทร 081-234-5678');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+66812345678');
});

test('choosing other staff clears the time without calling it taken', async () => {
  const { shop } = await createBookedShop(server);
  const otherStaff = await createStaff(shop, 'ช่างเอก');
  await createGuestBooking(shop, { staffId: otherStaff.id, start: parseTime('16:00') });
  await openBooking({ shop });
  await pressButton('เลื่อนนัด');
  await pressRadio('16:00');

  await pressRadio('ช่างเอก');

  expect(await screen.findByText('กรุณาเลือกเวลา')).toBeOnTheScreen();
  expect(screen.queryByText('เวลานี้เพิ่งถูกจองไป')).not.toBeOnTheScreen();
});

test('a booking is reassigned to the staff member who is free', async () => {
  const { shop } = await createBookedShop(server);
  const busyStaff = await createStaff(shop, 'ช่างกบ');
  await createGuestBooking(shop, { staffId: busyStaff.id, start: parseTime('14:30') });
  await createStaff(shop, 'ช่างเอก');
  await openBooking({ shop });

  await pressButton('เปลี่ยนผู้ให้บริการ');
  await pressButton(/^เปลี่ยนเป็น/);

  expect(await screen.findByText('วันนี้ 14:00 น. · ช่างเอก')).toBeOnTheScreen();
});

test('a cancellation needs a reason', async () => {
  await openBooking(await createBookedShop(server));
  await pressButton('ยกเลิกนัด');

  await pressButton('ยืนยันการยกเลิก');

  expect(await screen.findByText('กรุณาระบุเหตุผล')).toBeOnTheScreen();
});

test('a late cancellation by the shop refunds the amount that it states', async () => {
  const { shop, customer, booking } = await createBookedShop(server, PAID_DEPOSIT);
  await setTime(parseTime('13:30'));
  await openBooking({ shop });
  await pressButton('ยกเลิกนัด');
  await screen.findByText('ลูกค้าจะได้รับ ฿100 คืนเข้ากระเป๋า');

  await fillField('เหตุผลที่ยกเลิก', 'ไฟดับ');
  await pressButton('ยืนยันการยกเลิก');

  expect(await screen.findByText(/กรุณาโทรแจ้งด้วย/)).toBeOnTheScreen();
  expect(await customer.get(`/bookings/${booking.id}`)).toMatchObject({
    cancellationReason: 'ไฟดับ',
    refundedSatang: 10_000,
  });
});

test('cancelling the no-show of a deleted customer promises no refund', async () => {
  const { shop, customer } = await createBookedShop(server, PAID_DEPOSIT);
  await setTime(parseTime('19:00'));
  const lineCredentials = { idToken: customer.login, accessToken: customer.login };
  await customer.post('/me/deletion', { lineCredentials });
  await openBooking({ shop });

  await pressButton('ยกเลิกนัด');

  expect(await screen.findByText('ลูกค้าจะไม่ได้รับมัดจำ ฿100 คืน')).toBeOnTheScreen();
});
