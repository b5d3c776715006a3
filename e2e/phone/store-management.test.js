import { screen } from '@testing-library/react-native';

import { createBooking, createShop, createUser, creditWallet } from '../support/factories';
import { fillField, pressButton, pressRadio } from './support/actions';
import { server } from './support/app';
import {
  createBranch,
  createSale,
  createStaffOperator,
  openShortcut,
  openStoreTab,
} from './support/storeTab';

test('the Store tab hides sales and owner settings from staff', async () => {
  await openStoreTab(await createStaffOperator(await createShop(server)));

  expect(await screen.findByRole('button', { name: 'ลูกค้า' })).toBeOnTheScreen();
  expect(
    screen.queryAllByText(/^(7 วันล่าสุด|รายงาน|แต้มสมาชิก|การรับเงิน|ทีมงาน|ปิดร้านถาวร)$/),
  ).toHaveLength(0);
});

test('an owner switches to their other store', async () => {
  const { owner } = await createShop(server);
  await owner.post('/stores', { name: 'ไอหมอก สปา', category: 'spa' });
  await openShortcut(owner, 'สลับหรือเพิ่มร้าน');
  await screen.findByRole('radio', { name: 'ใบเตย แฮร์สตูดิโอ', checked: true });

  await pressRadio('ไอหมอก สปา');

  expect(await screen.findByRole('heading', { name: 'ไอหมอก สปา' })).toBeOnTheScreen();
});

test('the shared link opens the shop in the mini-app', async () => {
  const { owner, store } = await createShop(server);
  const { files } = await openShortcut(owner, 'ลิงก์ร้าน');

  await pressButton('แชร์ลิงก์');

  expect(files.shareLink).toHaveBeenCalledWith({
    title: 'จองคิว ใบเตย แฮร์สตูดิโอ',
    url: `https://mini-app.example.com/shops/${store.id}`,
  });
});

test("a branch's link names that branch", async () => {
  const shop = await createShop(server);
  const branch = await createBranch(shop, 'สาขาอารีย์');
  const { files } = await openShortcut(shop.owner, 'ลิงก์ร้าน');
  await pressRadio('สาขาอารีย์');

  await pressButton('แชร์ลิงก์');

  expect(files.shareLink).toHaveBeenCalledWith({
    title: 'จองคิว ใบเตย แฮร์สตูดิโอ สาขาอารีย์',
    url: `https://mini-app.example.com/shops/${shop.store.id}?branchId=${branch.id}`,
  });
});

test('a reply appears under its review', async () => {
  const shop = await createShop(server);
  const customer = await createUser(server);
  const booking = await createSale(shop, customer);
  await customer.post(`/bookings/${booking.id}/review`, { stars: 5 });
  await openShortcut(shop.owner, 'รีวิว');
  await pressButton('ตอบกลับ');

  await fillField('คำตอบของร้าน', 'ขอบคุณมาก');
  await pressButton('ส่งคำตอบ');

  expect(await screen.findByText('ขอบคุณมาก')).toBeOnTheScreen();
});

test('a balance that blocks closing leads to only the customers who hold one', async () => {
  const shop = await createShop(server);
  await creditWallet(shop, await createUser(server), 30_000);
  await createBooking(await createUser(server, 'แพร'), shop);
  await openShortcut(shop.owner, 'ปิดร้านถาวร');

  await pressButton('ลูกค้า 1 คนมีเงินเหลือ ฿300');

  expect(await screen.findByText('คุณมะลิ')).toBeOnTheScreen();
  expect(screen.queryByText('คุณแพร')).not.toBeOnTheScreen();
});

test('a booking that blocks closing leads to the schedule', async () => {
  const shop = await createShop(server);
  await createBooking(await createUser(server), shop);
  await openShortcut(shop.owner, 'ปิดร้านถาวร');
  await screen.findByRole('button', { name: 'จัดการรายการด้านบนก่อน', disabled: true });

  await pressButton('นัดค้างอยู่ 1 นัด');

  expect(await screen.findByRole('tab', { name: 'ตารางนัด' })).toBeSelected();
});

test('closing a store returns its owner to customer mode', async () => {
  const { owner } = await createShop(server);
  await openShortcut(owner, 'ปิดร้านถาวร');

  await pressButton('ปิดร้านนี้');
  await pressButton('ยืนยันการปิดร้าน');

  expect(await screen.findByRole('tab', { name: 'หน้าแรก' })).toBeSelected();
  expect(await owner.get('/me/operated-stores')).toEqual([]);
});
