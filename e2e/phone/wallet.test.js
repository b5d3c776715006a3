import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createShop,
  createUser,
  creditWallet,
  savePaymentSettings,
} from '../support/factories';
import { parseTime } from '../support/server';
import { pressButton, pressTab } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';
import { setOnline } from './support/device';

let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
  await creditWallet(shop, customer, 100_000);
});

async function openWalletFromTab() {
  await pressTab('กระเป๋า');
  await pressButton('ใบเตย แฮร์สตูดิโอ');
  await screen.findByText('ร้านปรับยอดเงิน');
}

describe('a 14:00 booking with a 100-baht deposit', () => {
  async function openBookingAt(time) {
    await savePaymentSettings(shop, { depositBaht: 100 });
    const booking = await createBooking(customer, shop, { start: parseTime('14:00') });
    await setTime(parseTime(time));
    launchApp({ user: customer, path: `/bookings/${booking.id}` });
  }

  async function cancelBooking() {
    await pressButton('ยกเลิกการจอง');
    await pressButton('ยืนยันการยกเลิก');
    await pressButton('ย้อนกลับ');
  }

  test('cancelling 3 hours before the start refunds the deposit', async () => {
    await openBookingAt('11:00');

    await cancelBooking();

    await openWalletFromTab();
    expect(await screen.findByText('฿1,000.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'คืนเงินเข้ากระเป๋า' })).toHaveTextContent(/\+฿100$/);
  });

  test('cancelling 1 hour before the start refunds nothing', async () => {
    await openBookingAt('13:00');

    await cancelBooking();

    await openWalletFromTab();
    expect(await screen.findByText('฿900.00')).toBeOnTheScreen();
    expect(screen.queryByText('คืนเงินเข้ากระเป๋า')).not.toBeOnTheScreen();
  });

  test('prepaying takes the rest of the price from the wallet', async () => {
    await openBookingAt('11:00');

    await pressButton('จ่ายล่วงหน้า');
    await pressButton('จ่าย ฿400');

    await pressButton('ย้อนกลับ');
    await openWalletFromTab();
    expect(await screen.findByText('฿500.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'จ่ายค่าบริการ' })).toHaveTextContent(/-฿400$/);
  });
});

test('a store without bank details offers no top-up', async () => {
  launchApp({ user: customer, path: `/wallets/${shop.store.id}` });

  expect(await screen.findByText('ร้านนี้ไม่ได้เปิดรับเติมเงิน')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'เติมเงิน' })).not.toBeOnTheScreen();
});

describe('a restart without a network', () => {
  beforeEach(async () => {
    await savePaymentSettings(shop);
    launchApp({ user: customer });
    await openWalletFromTab();
    await quitApp();
    await setTime(parseTime('12:00'));
    setOnline(false);
  });

  test('shows the stored wallet with its time, and disables top-up', async () => {
    launchApp({ path: `/wallets/${shop.store.id}` });

    expect(await screen.findByText('฿1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('ร้านปรับยอดเงิน')).toBeOnTheScreen();
    expect(screen.getByText(/ข้อมูลล่าสุด วันนี้ 09:/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'เติมเงิน' })).toBeDisabled();
  });

  test('shows the stored membership', async () => {
    launchApp({ path: `/wallets/${shop.store.id}?tab=membership` });

    expect(await screen.findByText('สมาชิกซิลเวอร์')).toBeOnTheScreen();
  });
});
