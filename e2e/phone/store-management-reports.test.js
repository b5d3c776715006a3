import { screen, waitFor } from '@testing-library/react-native';

import { buildHours, createShop, createUser, creditWallet } from '../support/factories';
import { parseTime } from '../support/server';
import { pressButton, pressRadio, pressTab } from './support/actions';
import { server, setTime } from './support/app';
import {
  createBranch,
  createSale,
  openShortcut,
  openStoreTab,
  selectDateRange,
} from './support/storeTab';

let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
  await createSale(shop, customer, '2027-01-15');
});

test("the Store tab compares the week's sales with the week before", async () => {
  await createSale(shop, customer, '2027-01-21');
  await createSale(shop, customer, '2027-01-22');

  await openStoreTab(shop.owner);

  expect(await screen.findByLabelText('ยอดขาย ฿1,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('เพิ่มขึ้น 100% จากช่วงก่อนหน้า')).toBeOnTheScreen();
});

test('returning to the Store tab shows a sale made meanwhile', async () => {
  await setTime(parseTime('08:00', '2027-01-16'));
  await openStoreTab(shop.owner);
  await screen.findByLabelText('ยอดขาย ฿500');
  await pressTab('คิววันนี้');
  await createSale(shop, customer, '2027-01-16');

  await pressTab('ร้าน');

  expect(await screen.findByLabelText('ยอดขาย ฿1,000')).toBeOnTheScreen();
});

test("after midnight, today's report covers the business date in progress", async () => {
  const overnightShop = await createShop(server, {
    branch: { hours: buildHours('10:00', '02:00') },
  });
  await createSale(overnightShop, customer, '2027-01-16');
  await setTime(parseTime('01:00', '2027-01-17'));
  await openShortcut(overnightShop.owner, 'รายงาน');

  await pressButton('7 วันล่าสุด');
  await pressRadio('วันนี้');

  await screen.findByLabelText('รายงานของ วันนี้');
  expect(await screen.findByLabelText('ยอดขาย ฿500')).toBeOnTheScreen();
});

test('a custom range includes its first and last dates only', async () => {
  await createSale(shop, customer, '2027-01-16');
  await createSale(shop, customer, '2027-01-17');
  await createSale(shop, customer, '2027-01-18');
  await openShortcut(shop.owner, 'รายงาน');

  await pressButton('7 วันล่าสุด');
  await pressRadio('เลือกวันเอง');
  await selectDateRange('เสาร์ 16 ม.ค. 2570', 'อาทิตย์ 17 ม.ค. 2570');

  expect(await screen.findByLabelText('ยอดขาย ฿1,000')).toBeOnTheScreen();
});

test('the report keeps the branch chosen on the Store tab', async () => {
  await createBranch(shop, 'สาขาอารีย์');
  await openStoreTab(shop.owner);
  await pressButton('ทุกสาขา · 7 วันล่าสุด');
  await pressRadio('สาขาอารีย์');

  await pressButton('รายงาน');

  expect(await screen.findByLabelText('รายงานของ สาขาอารีย์ · 7 วันล่าสุด')).toBeOnTheScreen();
  expect(await screen.findByLabelText('ยอดขาย ฿0')).toBeOnTheScreen();
});

test.each([
  ['บริการ', 'ตัดผม'],
  ['ผู้ให้บริการ', 'ช่างฝน'],
  ['วิธีจ่าย', 'เงินสด'],
])('sales by %s credit %s', async (grouping, name) => {
  await openShortcut(shop.owner, 'รายงาน');

  await pressTab(grouping);

  expect(await screen.findByRole('summary', { name })).toHaveTextContent(/฿500/);
});

test('the wallet statement leads from the opening to the closing balance', async () => {
  await creditWallet(shop, customer, 30_000);
  await setTime(parseTime('09:00', '2027-01-25'));
  await creditWallet(shop, customer, 12_050);

  await openShortcut(shop.owner, 'รายงาน');

  expect(await screen.findByText('฿300')).toBeOnTheScreen();
  expect(screen.getByText('+฿120.50')).toBeOnTheScreen();
  expect(screen.getByText('฿420.50')).toBeOnTheScreen();
});

test('the export hands a workbook to another app', async () => {
  const { files } = await openShortcut(shop.owner, 'รายงาน');

  await pressButton('ส่งออกเป็นไฟล์ Excel');

  await waitFor(() => expect(files.openFile).toHaveBeenCalled());
  const [{ url, fileName }] = files.openFile.mock.lastCall;
  expect(fileName).toMatch(/\.xlsx$/);
  expect(await (await fetch(url)).text()).toContain('xl/workbook.xml');
});
