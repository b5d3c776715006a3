import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createShop, createUser, savePaymentSettings } from '../support/factories';
import { createTopup } from '../support/walletFactories';
import { fillField, pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, quitApp, resetApp, server } from './support/app';

let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
});

async function openOperatorTab(label) {
  launchApp({ user: shop.owner, isOperatorMode: true });
  await pressTab(label);
}

describe('slip review', () => {
  beforeEach(() =>
    savePaymentSettings(shop, { depositBaht: 100, tiers: [{ minBaht: 1000, bonusPct: 5 }] }),
  );

  async function openPendingSlip() {
    const topup = await createTopup(server, customer, shop, { amountBaht: 1000 });
    await openOperatorTab('สลิป');
    await pressButton('คุณมะลิ');
    return topup;
  }

  async function switchToCustomerWallet() {
    await screen.findByText('ไม่มีสลิปรอตรวจ');
    await quitApp();
    await resetApp();
    launchApp({ user: customer, path: `/wallets/${shop.store.id}` });
  }

  test('approving a slip credits its amount and bonus', async () => {
    await openPendingSlip();

    await pressButton('อนุมัติ');
    await pressButton('ได้รับแล้ว อนุมัติ');

    await switchToCustomerWallet();
    expect(await screen.findByText('฿1,050.00')).toBeOnTheScreen();
  });

  test('a rejected slip shows its reason and leaves the balance unchanged', async () => {
    await openPendingSlip();

    await pressButton('ไม่อนุมัติ');
    await pressRadio('ยอดเงินไม่ตรง');
    await pressButton('ยืนยันไม่อนุมัติ');

    await switchToCustomerWallet();
    expect(await screen.findByRole('button', { name: 'ไม่อนุมัติ' })).toHaveTextContent(/ยอดเงินไม่ตรง/);
    expect(screen.getByText('฿0.00')).toBeOnTheScreen();
  });

  test('rejecting requires a reason', async () => {
    await openPendingSlip();
    await pressButton('ไม่อนุมัติ');

    await pressButton('ยืนยันไม่อนุมัติ');

    expect(await screen.findByText('กรุณาระบุเหตุผล')).toBeOnTheScreen();
  });

  test("a colleague's decision replaces the buttons of an open slip", async () => {
    const topup = await openPendingSlip();
    await screen.findByText('อนุมัติ');

    await shop.owner.post(`/stores/${shop.store.id}/topups/${topup.id}/approve`);

    expect(await screen.findByText('อนุมัติแล้ว')).toBeOnTheScreen();
    expect(screen.queryByText('อนุมัติ')).not.toBeOnTheScreen();
  });

  test('the tab counts a slip as soon as it arrives', async () => {
    await openOperatorTab('สลิป');
    await screen.findByText('ไม่มีสลิปรอตรวจ');

    await createTopup(server, customer, shop);

    await waitFor(() =>
      expect(screen.getByRole('tab', { name: 'สลิป' })).toHaveTextContent(/สลิป1$/),
    );
  });

  test('a hold in the queue opens its slip once the customer has sent one', async () => {
    await createBooking(customer, shop);
    await openOperatorTab('คิววันนี้');
    await screen.findByRole('button', { name: 'รอลูกค้าส่งสลิป', disabled: true });
    await createTopup(server, customer, shop);

    await pressButton('ตรวจสลิปมัดจำ');
    await pressButton('อนุมัติ');
    await pressButton('ได้รับแล้ว อนุมัติ');

    expect(await screen.findByRole('button', { name: 'เช็กอิน' })).toBeOnTheScreen();
  });

  test('a slip that a hold awaits shows the countdown', async () => {
    await createBooking(customer, shop);
    await createTopup(server, customer, shop);

    await openOperatorTab('สลิป');

    expect(await screen.findByText(/การจองรอมัดจำ อีก 1\d:\d\d นาที/)).toBeOnTheScreen();
  });
});

describe('payment settings', () => {
  async function fillBankAccount(accountNumber) {
    await openOperatorTab('ร้าน');
    await pressButton('การรับเงิน');
    await fillField('ชื่อบัญชี', 'บจก. ใบเตย แฮร์');
    await pressButton('เลือกธนาคาร');
    await pressRadio('ธนาคารกสิกรไทย');
    await fillField('เลขบัญชี', accountNumber);
  }

  async function submitSettings() {
    await pressButton('บันทึก');
    await screen.findByText('บันทึกการรับเงินแล้ว');
    return shop.owner.get(`/stores/${shop.store.id}/payment-settings`);
  }

  test('the account, deposit and tier are saved', async () => {
    await fillBankAccount('012-3-45678-9');
    await fillField('มัดจำต่อการจอง', '100');
    await pressButton('เพิ่มขั้นโบนัส');
    await fillField('เติมตั้งแต่ ขั้นที่ 1', '1,000');
    await fillField('รับโบนัส ขั้นที่ 1', '5');

    const settings = await submitSettings();

    expect(settings).toEqual({
      bankCode: '004',
      bankAccountNumber: '0123456789',
      bankAccountName: 'บจก. ใบเตย แฮร์',
      promptpayId: null,
      depositBaht: 100,
      tiers: [{ minBaht: 1000, bonusPct: 5 }],
    });
  });

  test("entering a PromptPay number clears the deposit's error", async () => {
    const errorMessage = 'กรุณาระบุบัญชีธนาคารหรือพร้อมเพย์ก่อนเก็บมัดจำ';
    await openOperatorTab('ร้าน');
    await pressButton('การรับเงิน');
    await fillField('มัดจำต่อการจอง', '100');
    await pressButton('บันทึก');
    await screen.findByText(errorMessage);

    await fillField('พร้อมเพย์', '0834567890');

    await waitFor(() => expect(screen.queryByText(errorMessage)).not.toBeOnTheScreen());
  });

  test('an account number of unusual length is saved after a warning', async () => {
    await fillBankAccount('01234567890');
    await screen.findByText('เลขบัญชีธนาคารกสิกรไทยมักมี 10 หลัก');

    const settings = await submitSettings();

    expect(settings.bankAccountNumber).toBe('01234567890');
  });
});
