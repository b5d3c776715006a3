import { createQueryKey } from '@tamnat/mobile/src/api/queries';
import { queryClient } from '@tamnat/mobile/src/api/queryClient';
import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createShop,
  createUser,
  creditWallet,
  savePaymentSettings,
} from '../support/factories';
import { parseTime } from '../support/server';
import { pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';
import { setOnline } from './support/device';
import { dropNextPostResponse } from './support/droppedResponse';
import { waitForSocket } from './support/push';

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

  test('a prepayment whose response is lost shows as paid, without its dialog', async () => {
    await openBookingAt('11:00');
    await pressButton('จ่ายล่วงหน้า');
    dropNextPostResponse(customer);

    await pressButton('จ่าย ฿400');

    expect(await screen.findByText('จ่ายล่วงหน้าแล้ว')).toBeOnTheScreen();
    expect(screen.queryByText('จ่ายล่วงหน้า?')).not.toBeOnTheScreen();
  });
});

test('the summary of a booking without a deposit shows the balance', async () => {
  launchApp({ user: customer, path: `/shops/${shop.store.id}` });
  await pressButton('จอง ตัดผม');
  await pressButton('ช่างฝน');
  await pressRadio('14:00');

  await pressButton('ถัดไป');

  expect(await screen.findByText('ไม่มีมัดจำ ยอดในกระเป๋า ฿1,000')).toBeOnTheScreen();
});

test('a store without bank details offers no top-up', async () => {
  launchApp({ user: customer, path: `/wallets/${shop.store.id}` });

  expect(await screen.findByText('ร้านนี้ไม่ได้เปิดรับเติมเงิน')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'เติมเงิน' })).not.toBeOnTheScreen();
});

test('the history is shown after a restart without a network', async () => {
  launchApp({ user: customer });
  await openWalletFromTab();
  await quitApp();
  setOnline(false);

  launchApp({ path: `/wallets/${shop.store.id}` });

  expect(await screen.findByText('ร้านปรับยอดเงิน')).toBeOnTheScreen();
});

test('a history of 1,000 entries renders only a window of the newest', async () => {
  const path = `/me/stores/${shop.store.id}/wallet-entries`;
  const [entry] = (await customer.get(path)).items;
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...entry,
    id: 1000 - index,
    note: `รายการที่ ${1000 - index}`,
  }));
  launchApp({ user: customer });
  await openWalletFromTab();
  await waitForSocket();

  queryClient.setQueryData(createQueryKey(path), { pages: [{ items }], pageParams: [null] });

  expect(await screen.findByText(/^รายการที่ 1000/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^รายการที่/).length).toBeLessThan(100);
});
