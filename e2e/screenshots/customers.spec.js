import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { scrollToText } from './scrolling';
import { createShop, createUser, creditWallet } from '../support/factories';

const LIST_PATH = '/Operator/Customers';

const getCustomerPath = (routeName, customer) =>
  `/Operator/${routeName}?customerId=${customer.user.id}`;

captureScreen('customers', async ({ page, openApp }) => {
  await openApp(LIST_PATH, 'owner');
  await waitForText(page, 'ซิลเวอร์');
});

captureScreen('customers-no-match', async ({ page, openApp }) => {
  await openApp(LIST_PATH, 'owner');
  await page.getByRole('searchbox').fill('กตัญญู');
  await waitForText(page, 'ไม่พบลูกค้า');
});

captureScreen('customers-empty', async ({ page, openApp, server }) => {
  await openApp(LIST_PATH, (await createShop(server)).owner.login);
  await waitForText(page, 'ยังไม่มีลูกค้า');
});

captureScreen('customers-loading', async ({ page, openApp }) => {
  await stallRequests(page, /\/customers\?/);
  await openApp(LIST_PATH, 'owner');
  await waitForText(page, 'มีเงินในกระเป๋า');
});

captureScreen('customers-error', async ({ page, openApp }) => {
  await failRequests(page, /\/customers\?/);
  await openApp(LIST_PATH, 'owner');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

for (const login of ['owner', 'staff']) {
  captureScreen(`customer-detail-${login}`, async ({ page, openApp, seed }) => {
    await openApp(getCustomerPath('CustomerDetail', seed.customer), login);
    await waitForText(page, 'ยืนยันแล้ว');
  });
}

captureScreen('customer-long-name', async ({ page, openApp, server }) => {
  const shop = await createShop(server);
  const customer = await createUser(server, 'น้ำผึ้งพระจันทร์ กตัญญูวงศ์ไพบูลย์ ณ อยุธยา');
  await creditWallet(shop, customer, 12_345_675);
  await openApp(getCustomerPath('CustomerDetail', customer), shop.owner.login);
  await waitForText(page, 'ยกเลิกแล้ว');
});

for (const [title, tab, text] of [
  ['wallet', 'กระเป๋าเงิน', 'รวมโบนัส'],
  ['points', 'แต้ม', 'แต้มจากการใช้บริการ'],
]) {
  captureScreen(`customer-${title}`, async ({ page, openApp, seed }) => {
    await openApp(getCustomerPath('CustomerDetail', seed.customer), 'owner');
    await tapButton(page, tab, 'tab');
    await waitForText(page, text);
    await scrollToText(page, 'โน้ตของร้าน');
  });
}

captureScreen('customer-note', async ({ page, openApp, seed }) => {
  await openApp(getCustomerPath('CustomerNote', seed.customer), 'owner');
  await waitForText(page, 'โน้ตเกี่ยวกับลูกค้า');
});

captureScreen('customer-adjust-balance', async ({ page, openApp, seed }) => {
  await openApp(getCustomerPath('AdjustBalance', seed.customer), 'owner');
  await page.getByLabel('จำนวนเงิน').fill('250');
});

captureScreen('customer-adjust-points-invalid', async ({ page, openApp, seed }) => {
  await openApp(getCustomerPath('AdjustPoints', seed.customer), 'owner');
  await tapButton(page, 'หักออก', 'tab');
  await page.getByLabel('จำนวนแต้ม').fill('5000');
  await tapButton(page, 'ยืนยันการปรับ');
  await waitForText(page, 'กรุณาระบุเหตุผล');
});

captureScreen('customer-payout', async ({ page, openApp, seed }) => {
  await openApp(getCustomerPath('Payout', seed.customer), 'owner');
  await waitForText(page, 'โบนัสที่ร้านเคยให้');
});

captureScreen('customer-payout-dialog', async ({ page, openApp, seed }) => {
  await openApp(getCustomerPath('Payout', seed.customer), 'owner');
  await tapButton(page, 'ไม่รวมโบนัส', 'radio');
  await tapButton(page, 'บันทึกการโอนคืน');
  await waitForText(page, 'ส่วนที่ไม่ได้คืน');
});

captureScreen('customer-payout-empty', async ({ page, openApp, seed }) => {
  const { items } = await seed.owner.get(`/stores/${seed.store.id}/customers`);
  const { customerId } = items.find(({ balanceSatang }) => balanceSatang === 0);
  await openApp(`/Operator/Payout?customerId=${customerId}`, 'owner');
  await waitForText(page, 'ไม่มีเงินที่ต้องโอนคืน');
});
