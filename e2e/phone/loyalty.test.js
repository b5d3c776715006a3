import { screen, waitFor } from '@testing-library/react-native';

import { createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import {
  createReward,
  createVisit,
  redeemReward,
  saveLoyaltySettings,
} from '../support/walletFactories';
import { pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, server, setTime } from './support/app';

let shop;
let customer;

beforeEach(async () => {
  shop = await createShop(server);
  customer = await createUser(server);
  await saveLoyaltySettings(shop, { earnPoints: 1, earnBaht: 10, goldThresholdBaht: 2000 });
});

function openStoreAccount(tab) {
  launchApp({ user: customer, path: `/wallets/${shop.store.id}?tab=${tab}` });
}

test('a completed 500-baht booking earns 50 points', async () => {
  openStoreAccount('membership');
  await screen.findByText('ยังไม่มีประวัติแต้ม');

  await createVisit(customer, shop, { paidSatang: 50_000 });

  expect(await screen.findByLabelText('คุณมี 50 แต้ม')).toBeOnTheScreen();
  expect(await screen.findByText('แต้มจากการใช้บริการ')).toBeOnTheScreen();
  expect(screen.getByText('+50')).toBeOnTheScreen();
});

test('300 baht after a lifetime spend of 1,800 makes the level Gold', async () => {
  await createVisit(customer, shop, { start: parseTime('10:00'), paidSatang: 180_000 });
  openStoreAccount('membership');
  await screen.findByText('ใช้บริการอีก ฿200 เพื่อเลื่อนเป็นโกลด์');

  await createVisit(customer, shop, { paidSatang: 30_000 });

  expect(await screen.findByText('สมาชิกโกลด์')).toBeOnTheScreen();
});

describe('a customer with 80 points', () => {
  beforeEach(() => createVisit(customer, shop, { paidSatang: 80_000 }));

  test('cannot redeem a 100-point reward', async () => {
    await createReward(shop, { costPoints: 100 });

    openStoreAccount('rewards');

    expect(await screen.findByRole('button', { name: 'แต้มไม่พอ ส่วนลด ฿50' })).toBeDisabled();
    expect(screen.getByText('100 แต้ม · ขาดอีก 20')).toBeOnTheScreen();
  });

  test('cannot redeem a reward that is out of stock', async () => {
    await createReward(shop, { costPoints: 50, stock: 0 });

    openStoreAccount('rewards');

    expect(await screen.findByRole('button', { name: 'หมดแล้ว ส่วนลด ฿50' })).toBeDisabled();
  });

  test('exchanges 50 points for a voucher with a QR code', async () => {
    await createReward(shop, { costPoints: 50 });
    openStoreAccount('rewards');

    await pressButton('แลก ส่วนลด ฿50');
    await pressButton('ใช้ 50 แต้ม');
    await screen.findByRole('img', { name: 'QR ของคูปอง' });
    await pressButton('ปิด');

    expect(await screen.findByLabelText('คุณมี 30 แต้ม')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'คูปองของฉัน' })).toHaveTextContent(/1 ใบ/);
  });

  test('returns to the rewards when the store fulfills the new voucher', async () => {
    await createReward(shop, { title: 'เซรั่ม', kind: 'item', costPoints: 50 });
    openStoreAccount('rewards');
    await pressButton('แลก เซรั่ม');
    await pressButton('ใช้ 50 แต้ม');
    await screen.findByRole('img', { name: 'QR ของคูปอง' });
    const [{ code }] = (await customer.get(`/me/stores/${shop.store.id}/vouchers`)).items;

    await shop.owner.post(`/stores/${shop.store.id}/vouchers/${code}/fulfill`);

    await waitFor(() => expect(screen.queryByText('แลกสำเร็จแล้ว')).not.toBeOnTheScreen());
  });

  test('sees a voucher as expired after 90 days', async () => {
    await redeemReward(customer, shop, await createReward(shop, { costPoints: 50 }));
    await setTime(parseTime('09:00', '2027-04-15'));
    launchApp({
      user: await server.signIn(customer.login),
      path: `/wallets/${shop.store.id}/vouchers`,
    });

    await pressTab('ใช้แล้ว/หมดอายุ');

    expect(await screen.findByText('หมดอายุเมื่อ 15 เม.ย.')).toBeOnTheScreen();
  });

  test('gets the discount of the voucher chosen in the booking summary', async () => {
    await redeemReward(customer, shop, await createReward(shop, { costPoints: 50 }));
    const params = `branchId=${shop.branch.id}&serviceId=${shop.service.id}`;
    launchApp({ user: customer, path: `/shops/${shop.store.id}/book/time?${params}` });
    await pressRadio('16:00');
    await pressButton('ถัดไป');

    await pressButton('ใช้คูปองส่วนลด');
    await pressRadio('ส่วนลด ฿50');
    await pressButton('ยืนยันการจอง');

    await screen.findByRole('status', { name: 'ยืนยันแล้ว' });
    expect(screen.getByText('-฿50')).toBeOnTheScreen();
    expect(screen.getByText('฿450')).toBeOnTheScreen();
  });
});
