import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createShop, createUser, creditWallet } from '../support/factories';
import { fillField, pressButton, pressTab } from './support/actions';
import { launchApp, quitApp, resetApp, server } from './support/app';
import { createSale, createStaffOperator, openShortcut } from './support/storeTab';

let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
  await creditWallet(shop, customer, 105_000);
});

async function openCustomer(operator = shop.owner) {
  await openShortcut(operator, 'ลูกค้า');
  await pressButton('คุณมะลิ');
}

async function openWalletForm(label) {
  await openCustomer();
  await pressTab('กระเป๋าเงิน');
  await pressButton(label);
}

async function enterPayout(amountText) {
  await openWalletForm('โอนเงินคืน');
  await fillField('ยอดที่โอนคืนจริง', amountText);
  await pressButton('บันทึกการโอนคืน');
}

test('search finds a customer by a phone number in Thai digits', async () => {
  await createBooking(await createUser(server, 'แพร', '0699990000'), shop);
  await openShortcut(shop.owner, 'ลูกค้า');
  await screen.findByText('คุณมะลิ');

  await fillField('ค้นหาชื่อหรือเบอร์โทร', '๐๖๙-๙๙๙');

  await waitFor(() => expect(screen.queryByText('คุณมะลิ')).not.toBeOnTheScreen());
  expect(screen.getByText('คุณแพร')).toBeOnTheScreen();
});

test("staff see a customer's statistics but not their wallet history", async () => {
  await createSale(shop, customer);

  await openCustomer(await createStaffOperator(shop));

  expect(await screen.findByLabelText('ใช้บริการ 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('กระเป๋า ฿1,050')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'กระเป๋าเงิน' })).not.toBeOnTheScreen();
});

test("a saved note shows on the customer's page", async () => {
  await openCustomer();
  await pressButton('เพิ่มโน้ต');

  await fillField('โน้ตเกี่ยวกับลูกค้า', 'แพ้น้ำหอม');
  await pressButton('บันทึก');

  expect(await screen.findByText('แพ้น้ำหอม')).toBeOnTheScreen();
});

test('booking for a customer opens the form with them chosen', async () => {
  await openCustomer();

  await pressButton('จองให้ลูกค้า');

  expect(await screen.findByRole('heading', { name: 'เพิ่มนัด' })).toBeOnTheScreen();
  expect(await screen.findByText(/คุณมะลิ/)).toBeOnTheScreen();
});

test('a deduction lowers the balance, exact to the satang', async () => {
  await openWalletForm('ปรับยอดเงิน');

  await pressTab('หักออก');
  await fillField('จำนวนเงิน', '1,000.25');
  await fillField('เหตุผล', 'บันทึกยอดซ้ำ');
  await pressButton('ยืนยันการปรับ');

  expect(await screen.findByLabelText('กระเป๋า ฿49.75')).toBeOnTheScreen();
});

test('a deduction above the balance is refused with the limit', async () => {
  await openWalletForm('ปรับยอดเงิน');

  await pressTab('หักออก');
  await fillField('จำนวนเงิน', '1051');
  await fillField('เหตุผล', 'บันทึกยอดซ้ำ');
  await pressButton('ยืนยันการปรับ');

  expect(await screen.findByText('หักได้ไม่เกิน ฿1,050')).toBeOnTheScreen();
});

test('added points appear in the history with the reason and the operator', async () => {
  await openCustomer();
  await pressTab('แต้ม');
  await pressButton('ปรับแต้ม');

  await fillField('จำนวนแต้ม', '40');
  await fillField('เหตุผล', 'แต้มจากบัตรเดิม');
  await pressButton('ยืนยันการปรับ');

  expect(await screen.findByText('แต้มจากบัตรเดิม · โดย ใบเตย')).toBeOnTheScreen();
  expect(await screen.findByLabelText('แต้ม 40')).toBeOnTheScreen();
});

test('a payout empties the wallet and records the amount transferred', async () => {
  await enterPayout('1,000');

  await pressButton('ยืนยันว่าโอนแล้ว');

  expect(await screen.findByLabelText('กระเป๋า ฿0')).toBeOnTheScreen();
  const { items } = await customer.get(`/me/stores/${shop.store.id}/wallet-entries`);
  expect(items[0]).toMatchObject({
    type: 'payout',
    amountSatang: -105_000,
    transferredSatang: 100_000,
  });
});

test('a payout is refused if the balance changes during its confirmation', async () => {
  await enterPayout('1,050');
  await creditWallet(shop, customer, 20_000);

  await pressButton('ยืนยันว่าโอนแล้ว');

  expect(await screen.findByText(/ยอดเงินเพิ่งเปลี่ยนไป/)).toBeOnTheScreen();
  expect((await customer.get(`/me/stores/${shop.store.id}/account`)).balanceSatang).toBe(125_000);
});

test('a refused payout succeeds when it is confirmed for the new balance', async () => {
  await enterPayout('1,050');
  await creditWallet(shop, customer, 20_000);
  await pressButton('ยืนยันว่าโอนแล้ว');
  await screen.findByText('฿1,250');

  await fillField('ยอดที่โอนคืนจริง', '1,250');
  await pressButton('บันทึกการโอนคืน');
  await pressButton('ยืนยันว่าโอนแล้ว');

  expect(await screen.findByLabelText('กระเป๋า ฿0')).toBeOnTheScreen();
});

test('a customer deletes their account after a payout', async () => {
  await enterPayout('1,050');
  await pressButton('ยืนยันว่าโอนแล้ว');
  await screen.findByLabelText('กระเป๋า ฿0');
  await quitApp();
  await resetApp();
  const { lineSignIn } = launchApp({ user: customer });
  lineSignIn.getCredentials.mockResolvedValue({
    idToken: customer.login,
    accessToken: customer.login,
  });

  await pressTab('บัญชี');
  await pressButton('ลบบัญชี');
  await pressButton('ลบบัญชีถาวร');
  await pressButton('ยืนยันลบบัญชี');

  expect(await screen.findByText('ลบบัญชีแล้ว')).toBeOnTheScreen();
  expect((await shop.owner.get(`/stores/${shop.store.id}/customers`)).items).toEqual([]);
});
