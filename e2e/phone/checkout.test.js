import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createShop } from '../support/factories';
import {
  callBooking,
  checkInBooking,
  createBookedShop,
  createGuestBooking,
} from '../support/frontDesk';
import { createReward, redeemReward } from '../support/walletFactories';
import { fillField, pressButton, pressTab } from './support/actions';
import { launchApp, server } from './support/app';

async function openCheckout({ shop, booking }) {
  await checkInBooking(shop, booking);
  await callBooking(shop, booking);
  launchApp({ user: shop.owner, isOperatorMode: true });
  await pressButton('เสร็จสิ้นและคิดเงิน');
}

async function changePrice(price, reason) {
  await pressButton('แก้ไขราคา');
  await fillField('ราคาจริง', price);
  await fillField('เหตุผลที่เปลี่ยนราคา', reason);
  await pressButton('ใช้ราคานี้');
}

async function enterVoucherCode(code) {
  await pressButton('ใช้คูปองของลูกค้า');
  await fillField('รหัสคูปอง', code);
  await pressButton('ตรวจสอบคูปอง');
}

async function waitForReceipt({ shop, booking }) {
  await screen.findByText(/^คิดเงินแล้ว/);
  return (await shop.owner.get(`/bookings/${booking.id}`)).receipt;
}

function adjustAccount({ shop, customer }, resource, fields) {
  const url = `/stores/${shop.store.id}/customers/${customer.user.id}/${resource}`;
  return shop.owner.post(url, { requestId: randomUUID(), reason: 'ปรับยอด', ...fields });
}

async function createVoucher({ shop, customer }, discountBaht) {
  const reward = await createReward(shop, { costPoints: 10, value: discountBaht });
  await adjustAccount({ shop, customer }, 'points-adjustments', { delta: 10 });
  return redeemReward(customer, shop, reward);
}

test('the wallet and a transfer pay what the deposit leaves due', async () => {
  const bookedShop = await createBookedShop(server, { depositBaht: 100, balanceSatang: 30_000 });
  await openCheckout(bookedShop);

  await pressTab('โอน');
  await pressButton('ยืนยันรับเงิน');

  expect(await waitForReceipt(bookedShop)).toMatchObject({
    depositSatang: 10_000,
    walletSatang: 20_000,
    counterSatang: 20_000,
    counterMethod: 'transfer',
  });
});

test('an unchecked wallet option leaves the whole amount to the counter', async () => {
  const bookedShop = await createBookedShop(server, { balanceSatang: 30_000 });
  await openCheckout(bookedShop);

  await pressButton('หักจากกระเป๋าเงิน', 'checkbox');
  await pressButton('ยืนยันรับเงิน');

  expect(await waitForReceipt(bookedShop)).toMatchObject({
    walletSatang: 0,
    counterSatang: 50_000,
  });
});

test('a changed price needs a reason', async () => {
  await openCheckout(await createBookedShop(server));

  await changePrice('650', '');

  expect(await screen.findByText('กรุณาระบุเหตุผลที่เปลี่ยนราคา')).toBeOnTheScreen();
});

test('a raised price takes no more than the booked price from the wallet', async () => {
  const bookedShop = await createBookedShop(server, { balanceSatang: 200_000 });
  await openCheckout(bookedShop);

  await changePrice('1,250.50', 'ทำสีเพิ่ม');
  await pressButton('ยืนยันรับเงิน');

  expect(await waitForReceipt(bookedShop)).toMatchObject({
    priceReason: 'ทำสีเพิ่ม',
    walletSatang: 50_000,
    counterSatang: 75_050,
  });
});

test('a changed price is still charged after the sheet was closed', async () => {
  const bookedShop = await createBookedShop(server);
  await openCheckout(bookedShop);
  await changePrice('800', 'ทำสีเพิ่ม');
  await screen.findByText('รับเงิน ฿800 โดย');
  await pressButton('ปิด');

  await pressButton('เสร็จสิ้นและคิดเงิน');
  await pressButton('ยืนยันรับเงิน');

  expect((await waitForReceipt(bookedShop)).counterSatang).toBe(80_000);
});

test('a price below the deposit returns the overpayment that the sheet states', async () => {
  const bookedShop = await createBookedShop(server, { depositBaht: 100, balanceSatang: 10_000 });
  await openCheckout(bookedShop);
  await changePrice('80', 'เล็มหน้าม้า');
  await screen.findByText('ลูกค้าจ่ายเกิน ฿20');

  await pressButton('ยืนยันเสร็จสิ้น');

  expect((await waitForReceipt(bookedShop)).overpaidSatang).toBe(2_000);
});

test('a voucher code lowers the amount and the points', async () => {
  const bookedShop = await createBookedShop(server);
  const voucher = await createVoucher(bookedShop, 50);
  await openCheckout(bookedShop);

  await enterVoucherCode(voucher.code.toLowerCase());
  await pressButton('ยืนยันรับเงิน');

  expect(await waitForReceipt(bookedShop)).toMatchObject({
    counterSatang: 45_000,
    earnedPoints: 45,
  });
});

test('an unknown voucher code is refused and stays in its field', async () => {
  await openCheckout(await createBookedShop(server));

  await enterVoucherCode('ABCD-2345');

  expect(await screen.findByText(/^ไม่พบคูปองรหัสนี้/)).toBeOnTheScreen();
  expect(screen.getByLabelText('รหัสคูปอง')).toHaveDisplayValue('ABCD-2345');
});

test('a balance that fell while the sheet was open is quoted again', async () => {
  const bookedShop = await createBookedShop(server, { balanceSatang: 30_000 });
  await openCheckout(bookedShop);
  await screen.findByText('รับเพิ่มอีก ฿200 โดย');
  await adjustAccount(bookedShop, 'balance-adjustments', { amountSatang: -20_000 });

  await pressButton('ยืนยันรับเงิน');

  expect(await screen.findByText('รับเพิ่มอีก ฿400 โดย')).toBeOnTheScreen();
});

test('a waiting guest is checked out from the menu, and has a receipt', async () => {
  const shop = await createShop(server);
  await createGuestBooking(shop, { start: null });
  launchApp({ user: shop.owner, isOperatorMode: true });
  await pressButton('ตัวเลือกอื่นของคุณสมใจ');
  await pressButton('คิดเงินโดยไม่เรียกคิว');

  await pressButton('ยืนยันรับเงิน');
  await pressButton('ดูใบเสร็จ');

  expect(await screen.findByRole('heading', { name: 'ใบเสร็จ' })).toBeOnTheScreen();
});
