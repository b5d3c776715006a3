import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createBooking,
  createShop,
  createUser,
  creditWallet,
  savePaymentSettings,
} from '../support/factories';
import { parseTime } from '../support/server';
import { pressTab, signOut } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';
import { setOnline } from './support/device';
import { networkLink } from './support/networkLink';

let shop;
let customer;
let booking;

async function readStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

/** Opens Home alone, which is enough to store the offline copies. */
async function launchAndStoreCopies() {
  launchApp({ user: customer });
  await screen.findByText('นัดถัดไปของคุณ');
  await waitFor(async () => expect(await readStorage()).toContain('balanceSatang'));
}

async function restartInAirplaneMode(path) {
  await launchAndStoreCopies();
  await quitApp();
  await setTime(parseTime('11:00'));
  setOnline(false);
  launchApp({ path });
}

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
  await savePaymentSettings(shop);
  await creditWallet(shop, customer, 95_000);
  booking = await createBooking(customer, shop);
});

test('in airplane mode the wallet shows its cached balance and the time of the copy', async () => {
  await restartInAirplaneMode(`/wallets/${shop.store.id}`);

  expect(await screen.findByText('฿950.00')).toBeOnTheScreen();
  expect(screen.getByText(/ไม่มีอินเทอร์เน็ต · ข้อมูลล่าสุด วันนี้ 09:0\d น\./)).toBeOnTheScreen();
});

test('in airplane mode top-up is disabled', async () => {
  await restartInAirplaneMode(`/wallets/${shop.store.id}`);

  expect(await screen.findByRole('button', { name: 'เติมเงิน' })).toBeDisabled();
});

test('in airplane mode the membership is shown', async () => {
  await restartInAirplaneMode(`/wallets/${shop.store.id}?tab=membership`);

  expect(await screen.findByText('สมาชิกซิลเวอร์')).toBeOnTheScreen();
});

test('in airplane mode a booking that was never opened is shown', async () => {
  await restartInAirplaneMode(`/bookings/${booking.id}`);

  expect(await screen.findByText('วันนี้ 14:00–15:00 น.')).toBeOnTheScreen();
});

test('going offline disables Book under the banner', async () => {
  launchApp({ user: customer, path: `/shops/${shop.store.id}` });
  await screen.findByRole('button', { name: 'จองคิว', disabled: false });

  act(() => setOnline(false));

  expect(await screen.findByText(/ไม่มีอินเทอร์เน็ต/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'จองคิว' })).toBeDisabled();
});

test('an unreachable server shows a retry and keeps the data', async () => {
  await launchAndStoreCopies();
  networkLink.setReachable(false);

  await pressTab('การจอง');

  expect(await screen.findByRole('button', { name: 'ลองอีกครั้ง' })).toBeOnTheScreen();
  expect(screen.getByText('วันนี้ 14:00 น.')).toBeOnTheScreen();
});

test("signing out leaves nothing of the user in the phone's storage", async () => {
  await launchAndStoreCopies();

  await signOut();

  await screen.findByText('ดูร้านก่อน');
  expect(await readStorage()).not.toMatch(new RegExp(`มะลิ|${shop.store.id}|${customer.user.id}`));
});
