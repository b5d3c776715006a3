import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createShop, createUser } from '../support/factories';
import {
  createReward,
  createVisit,
  redeemReward,
  saveLoyaltySettings,
} from '../support/walletFactories';
import { fillField, pressButton, pressRadio } from './support/actions';
import { server } from './support/app';
import { openShortcut } from './support/storeTab';

const ITEM_REWARD = { title: 'เซรั่มบำรุงผม', kind: 'item', value: 0, stock: 5 };

let shop;

beforeEach(async () => {
  shop = await createShop(server);
  await saveLoyaltySettings(shop);
});

async function createVoucher(reward) {
  const customer = await createUser(server);
  await createVisit(customer, shop, { paidSatang: 100_000 });
  return redeemReward(customer, shop, reward);
}

describe('loyalty settings', () => {
  test('the earning rule is saved as points per baht amount', async () => {
    await openShortcut(shop.owner, 'แต้มสมาชิก');
    await fillField('ลูกค้าได้รับ', '2');
    await fillField('ทุกยอดจ่าย', '25');

    await pressButton('บันทึก');

    await screen.findByText('บันทึกแต้มและระดับสมาชิกแล้ว');
    const settings = await shop.owner.get(`/stores/${shop.store.id}/loyalty-settings`);
    expect(settings).toMatchObject({ earnPoints: 2, earnBaht: 25 });
  });

  test("Platinum's threshold must be above Gold's", async () => {
    await openShortcut(shop.owner, 'แต้มสมาชิก');
    await fillField('เป็นแพลทินัมเมื่อใช้บริการครบ', '2000');

    await pressButton('บันทึก');

    expect(await screen.findByText('ยอดของแพลทินัมต้องมากกว่าโกลด์')).toBeOnTheScreen();
  });
});

describe('reward setup', () => {
  test('a new item is listed with its cost and stock', async () => {
    await openShortcut(shop.owner, 'ของรางวัล');
    await pressButton('เพิ่มของรางวัล');
    await pressButton('ส่วนลดเป็นบาท');
    await pressRadio('สินค้าหรือของแถม');
    await fillField('ชื่อของรางวัล', 'แชมพู');
    await fillField('แต้มที่ใช้แลก', '300');
    await fillField('จำนวนที่เหลือให้แลก', '12');

    await pressButton('บันทึก');

    expect(await screen.findByText('300 แต้ม · เหลือ 12 สิทธิ์')).toBeOnTheScreen();
  });

  test('saving does not restore stock that was redeemed while the form was open', async () => {
    const reward = await createReward(shop, ITEM_REWARD);
    await openShortcut(shop.owner, 'ของรางวัล');
    await pressButton('เซรั่มบำรุงผม');
    await fillField('แต้มที่ใช้แลก', '120');
    await createVoucher(reward);

    await pressButton('บันทึก');

    expect(await screen.findByText('120 แต้ม · เหลือ 4 สิทธิ์')).toBeOnTheScreen();
  });

  test('clearing the stock makes it unlimited', async () => {
    await createReward(shop, ITEM_REWARD);
    await openShortcut(shop.owner, 'ของรางวัล');
    await pressButton('เซรั่มบำรุงผม');
    await fillField('จำนวนที่เหลือให้แลก', '');

    await pressButton('บันทึก');

    await screen.findByText('บันทึกของรางวัลแล้ว');
    expect(await shop.owner.get(`/stores/${shop.store.id}/rewards`)).toMatchObject([
      { stock: null },
    ]);
  });
});

describe('voucher scan', () => {
  async function lookUpCode(code) {
    await openShortcut(shop.owner, 'สแกนคูปอง');
    await fillField('รหัสคูปอง', code);
    await pressButton('ตรวจสอบคูปอง');
  }

  test('handing over a scanned item uses its voucher', async () => {
    const { code } = await createVoucher(await createReward(shop, ITEM_REWARD));
    const QrScanner = ({ onScan }) => <Button title="scan" onPress={() => onScan(code)} />;
    await openShortcut(shop.owner, 'สแกนคูปอง', { adapters: { QrScanner } });
    await pressButton('สแกน QR คูปอง');
    await pressButton(/scan/i);

    await pressButton('มอบของรางวัล');
    await pressButton('ยืนยันการมอบ');

    await screen.findByText('บันทึกการมอบของรางวัลแล้ว');
    const voucher = await shop.owner.get(`/stores/${shop.store.id}/vouchers/${code}`);
    expect(voucher.status).toBe('used');
  });

  test('a code typed in lower case with a hyphen is found', async () => {
    const { code } = await createVoucher(await createReward(shop));

    await lookUpCode(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

    expect(await screen.findByText('คูปองนี้ใช้ได้')).toBeOnTheScreen();
  });

  test('a discount leads to the queue, where it is applied at checkout', async () => {
    const { code } = await createVoucher(await createReward(shop));
    await lookUpCode(code);

    await pressButton('ไปที่คิววันนี้');

    expect(await screen.findByRole('tab', { name: 'คิววันนี้' })).toBeSelected();
  });

  test('a used item cannot be handed over again', async () => {
    const { code } = await createVoucher(await createReward(shop, ITEM_REWARD));
    await shop.owner.post(`/stores/${shop.store.id}/vouchers/${code}/fulfill`);

    await lookUpCode(code);

    expect(await screen.findByText('คูปองนี้ใช้ไม่ได้')).toBeOnTheScreen();
    expect(screen.queryByText('มอบของรางวัล')).not.toBeOnTheScreen();
  });
});
