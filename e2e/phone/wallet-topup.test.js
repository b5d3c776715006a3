import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createBooking, createShop, createUser, savePaymentSettings } from '../support/factories';
import { parseTime } from '../support/server';
import { createTopup } from '../support/walletFactories';
import { fillField, pressButton, pressRadio } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';
import { createPickedImage, device } from './support/device';
import { dropNextPostResponse } from './support/droppedResponse';
import { networkLink } from './support/networkLink';

let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
  await savePaymentSettings(shop, { depositBaht: 150, tiers: [{ minBaht: 1000, bonusPct: 5 }] });
  device.pickedFile = createPickedImage();
});

const openWallet = () => launchApp({ user: customer, path: `/wallets/${shop.store.id}` });

const openTopup = () => launchApp({ user: customer, path: `/wallets/${shop.store.id}/topup` });

async function openUnpaidHold(bookingFields) {
  const booking = await createBooking(customer, shop, bookingFields);
  launchApp({ user: customer, path: `/bookings/${booking.id}` });
}

async function pickSlip(source = 'เลือกจากคลังรูป') {
  await pressButton('เลือกรูปหรือถ่ายสลิป');
  await pressButton(source);
}

async function getPendingTopup() {
  const { items } = await shop.owner.get(`/stores/${shop.store.id}/topups/pending`);
  return items[0];
}

async function approvePendingTopup() {
  const { id } = await getPendingTopup();
  await shop.owner.post(`/stores/${shop.store.id}/topups/${id}/approve`);
}

function rejectTopup({ id }) {
  return shop.owner.post(`/stores/${shop.store.id}/topups/${id}/reject`, { reason: 'รูปสลิปไม่ชัด' });
}

test('a submitted slip shows as pending and leaves the balance unchanged', async () => {
  openWallet();
  await pressButton('เติมเงิน');
  await pressRadio('฿1,000');
  await pickSlip();

  await pressButton('ส่งสลิป ฿1,000');
  await pressButton('เสร็จสิ้น');

  expect(await screen.findByRole('button', { name: 'เติมเงิน ฿1,000' })).toHaveTextContent(
    /รอตรวจสลิป/,
  );
  expect(screen.getByText('฿0.00')).toBeOnTheScreen();
});

test('a customer who has never booked tops up from the shop', async () => {
  launchApp({ user: customer, path: `/shops/${shop.store.id}` });
  await pressButton('กระเป๋าเงินและแต้ม');
  await pressButton('เติมเงิน');
  await pressRadio('฿500');

  await pressButton('โอนแล้ว แนบสลิป');
  await pressButton('เลือกจากคลังรูป');
  await pressButton('ส่งสลิป ฿500');

  expect(await screen.findByText('ส่งสลิปให้ร้านแล้ว')).toBeOnTheScreen();
});

test('a rejection replaces the heading of the open confirmation', async () => {
  openTopup();
  await pressRadio('฿500');
  await pickSlip();
  await pressButton('ส่งสลิป ฿500');
  await screen.findByText('ส่งสลิปให้ร้านแล้ว');

  await rejectTopup(await getPendingTopup());

  expect(await screen.findByRole('heading', { name: 'ร้านไม่อนุมัติสลิปนี้' })).toBeOnTheScreen();
});

test('approval of 1,000 baht at a 5% tier adds 1,050 baht to the open wallet', async () => {
  await createTopup(server, customer, shop, { amountBaht: 1000 });
  openWallet();
  await screen.findByText('รอตรวจสลิป');

  await approvePendingTopup();

  expect(await screen.findByText('฿1,050.00')).toBeOnTheScreen();
  expect(await screen.findByText('+฿1,050')).toBeOnTheScreen();
});

test('an amount typed in Thai digits gets its bonus and its QR code', async () => {
  openTopup();
  await pressRadio('อื่น ๆ');

  await fillField('จำนวนเงิน', '๑,๒๕๐');

  expect(await screen.findByText(/ได้รับ ฿1,312.50/)).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: 'QR พร้อมเพย์ ฿1,250' })).toBeOnTheScreen();
});

test('an amount above the limit gets an error and no QR code', async () => {
  openTopup();
  await pressRadio('อื่น ๆ');

  await fillField('จำนวนเงิน', '50001');

  expect(await screen.findByRole('alert', { name: /100 ถึง 50,000/ })).toBeOnTheScreen();
  expect(screen.queryByText('บันทึกรูป QR')).not.toBeOnTheScreen();
});

test('the account number is copied without separators', async () => {
  const setStringAsync = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  openTopup();

  await pressButton('คัดลอกเลขบัญชี');

  expect(setStringAsync).toHaveBeenCalledWith('0123456789');
});

test('a file can be attached after the camera is denied', async () => {
  device.isCameraAllowed = false;
  openTopup();
  await pickSlip('ถ่ายรูป');
  await screen.findByText(/ยังไม่ได้รับอนุญาตให้ใช้กล้อง/);

  await pressButton('เลือกไฟล์');

  expect(await screen.findByText('แนบสลิปแล้ว')).toBeOnTheScreen();
});

test('a failed upload is retried without picking the slip again', async () => {
  openTopup();
  await screen.findByText('3. แนบสลิป');
  networkLink.setReachable(false);
  await pickSlip();
  await screen.findByText(/เชื่อมต่อไม่ได้/);
  networkLink.setReachable(true);

  await pressButton('แนบอีกครั้ง');

  expect(await screen.findByText('แนบสลิปแล้ว')).toBeOnTheScreen();
});

test('the amount and the slip survive a restart', async () => {
  openTopup();
  await pressRadio('฿3,000');
  await pickSlip();
  await screen.findByText('แนบสลิปแล้ว');

  await quitApp();
  openWallet();
  await pressButton('ทำรายการต่อ');
  await pressButton('ส่งสลิป ฿3,000');

  expect(await screen.findByText('ส่งสลิปให้ร้านแล้ว')).toBeOnTheScreen();
});

test('resending after a lost response and a restart creates one top-up', async () => {
  openTopup();
  await pressRadio('฿500');
  await pickSlip();
  await screen.findByText('แนบสลิปแล้ว');
  dropNextPostResponse(customer);
  await pressButton('ส่งสลิป ฿500');
  await screen.findByText(/กรุณาลองอีกครั้ง/);
  await quitApp();

  openTopup();
  await pressButton('ส่งสลิป ฿500');

  await screen.findByText('ส่งสลิปให้ร้านแล้ว');
  expect((await customer.get(`/me/stores/${shop.store.id}/wallet-entries`)).items).toHaveLength(1);
});

test('a slip that is already pending is refused, and another is requested', async () => {
  await createTopup(server, customer, shop);
  openTopup();
  await pressRadio('฿500');
  await pickSlip();

  await pressButton('ส่งสลิป ฿500');

  expect(await screen.findByText(/สลิปนี้เคยส่งให้ร้านแล้ว/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'แนบสลิปใหม่' })).toBeEnabled();
});

test('an approved top-up of the shortfall confirms an unpaid hold', async () => {
  await openUnpaidHold();
  await pressButton('เติมเงินเพื่อจ่ายมัดจำ');
  await pickSlip();
  await pressButton('ส่งสลิป ฿150');
  await pressButton('กลับไปที่การจอง');
  await screen.findByText('ร้านกำลังตรวจสลิปของคุณ');

  await approvePendingTopup();

  expect(await screen.findByRole('status', { name: 'ยืนยันแล้ว' })).toBeOnTheScreen();
});

test('a hold asks for what a pending slip leaves uncovered', async () => {
  await createTopup(server, customer, shop, { amountBaht: 100 });
  await openUnpaidHold();
  await screen.findByText('รอตรวจสลิป');

  await pressButton('เติมเงินเพื่อจ่ายมัดจำ');

  expect(await screen.findByText('มัดจำยังขาดอีก ฿50')).toBeOnTheScreen();
});

test("a hold's default amount survives a restart with its slip", async () => {
  await openUnpaidHold();
  await pressButton('เติมเงินเพื่อจ่ายมัดจำ');
  await pickSlip();
  await screen.findByText('แนบสลิปแล้ว');

  await quitApp();
  openTopup();

  expect(await screen.findByRole('button', { name: 'ส่งสลิป ฿150' })).toBeEnabled();
});

test("reopening the shop's link leads back to an unpaid hold", async () => {
  await createBooking(customer, shop);
  launchApp({ user: customer, path: `/shops/${shop.store.id}` });

  await pressButton('รอมัดจำ');

  expect(await screen.findByRole('button', { name: 'เติมเงินเพื่อจ่ายมัดจำ' })).toBeOnTheScreen();
});

test('a hold shows why the latest slip was rejected', async () => {
  await rejectTopup(await createTopup(server, customer, shop));

  await openUnpaidHold();

  expect(await screen.findByText('รูปสลิปไม่ชัด')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ส่งสลิปใหม่' })).toBeOnTheScreen();
});

test('the top-up form reports that its hold has expired', async () => {
  await openUnpaidHold();
  await pressButton('เติมเงินเพื่อจ่ายมัดจำ');
  await screen.findByText(/^เราเก็บเวลานัดไว้ให้อีก \d/);

  await setTime(parseTime('09:15'));

  expect(await screen.findByText('หมดเวลาจ่ายมัดจำแล้ว')).toBeOnTheScreen();
});

test('an expired hold shows the balance once its slip is approved', async () => {
  await createTopup(server, customer, shop, { amountBaht: 150 });
  await openUnpaidHold();
  await setTime(parseTime('09:15'));
  await screen.findByText(/^ร้านกำลังตรวจสลิปของคุณ ไม่ต้องโอนซ้ำ/);

  await approvePendingTopup();

  expect(await screen.findByText(/^คุณมี ฿150 ในกระเป๋าร้านนี้/)).toBeOnTheScreen();
});

test('booking an expired hold again opens its date', async () => {
  await openUnpaidHold({ start: parseTime('14:00', '2027-01-20') });
  await setTime(parseTime('09:15'));

  await pressButton('จองอีกครั้ง');

  expect(await screen.findByRole('radio', { name: /^พุธ 20 ม.ค./ })).toBeChecked();
});
