import { screen } from '@testing-library/react-native';

import { createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { fillField, pressButton } from './support/actions';
import { server, setTime } from './support/app';
import { openShortcut, selectDateRange } from './support/storeTab';

let shop;

beforeEach(async () => {
  shop = await createShop(server);
});

/** By default it runs from 16 to 17 January. */
function createPromotion(fields) {
  return shop.owner.post(`/stores/${shop.store.id}/promotions`, {
    title: 'ลด 20%',
    startsAt: parseTime('00:00', '2027-01-16'),
    endsAt: parseTime('00:00', '2027-01-18'),
    ...fields,
  });
}

async function createFollower() {
  const follower = await createUser(server);
  await follower.put(`/me/favourites/${shop.store.id}`);
  return follower;
}

async function composePromotion(title) {
  await openShortcut(shop.owner, 'โปรโมชัน');
  await pressButton('สร้างโปรโมชัน');
  await fillField('ชื่อโปรโมชัน', title);
}

test('the composer previews the promotion and its audience', async () => {
  await createFollower();

  await composePromotion('สระฟรี');

  expect(await screen.findByText('สระฟรี')).toBeOnTheScreen();
  expect(screen.getByText('ถึง 21 ม.ค.')).toBeOnTheScreen();
  expect(await screen.findByText('ผู้ติดตาม 1 คน')).toBeOnTheScreen();
});

test('a published promotion reaches a follower', async () => {
  const follower = await createFollower();
  await composePromotion('สระฟรี');

  await pressButton('เผยแพร่โปรโมชัน');
  await screen.findByText('กำลังแสดง');
  await setTime(parseTime('09:01'));

  expect((await follower.get('/me/notifications')).items).toMatchObject([{ title: 'สระฟรี' }]);
});

test('the chosen dates cover whole days in Bangkok', async () => {
  await composePromotion('สระฟรี');

  await pressButton(/^ช่วงวันที่/);
  await selectDateRange('พุธ 20 ม.ค. 2570', 'ศุกร์ 22 ม.ค. 2570');
  await pressButton('เผยแพร่โปรโมชัน');

  expect(await screen.findByText('รอวันเริ่ม')).toBeOnTheScreen();
  expect((await shop.owner.get(`/stores/${shop.store.id}/promotions`)).items).toMatchObject([
    { startsAt: '2027-01-19T17:00:00Z', endsAt: '2027-01-22T17:00:00Z' },
  ]);
});

test('a running promotion is listed before a scheduled one that ends later', async () => {
  await createPromotion();
  await createPromotion({ startsAt: parseTime('00:00'), endsAt: parseTime('00:00', '2027-01-16') });

  await openShortcut(shop.owner, 'โปรโมชัน');

  const statuses = await screen.findAllByText(/^(กำลังแสดง|รอวันเริ่ม)$/);
  expect(statuses.map((text) => text.props.children)).toEqual(['กำลังแสดง', 'รอวันเริ่ม']);
});

test('editing the title keeps the dates', async () => {
  await createPromotion();
  await openShortcut(shop.owner, 'โปรโมชัน');
  await pressButton('แก้ไข ลด 20%');

  await fillField('ชื่อโปรโมชัน', 'ลด 30%');
  await pressButton('บันทึก');

  expect(await screen.findByRole('button', { name: 'แก้ไข ลด 30%' })).toBeOnTheScreen();
  expect(screen.getByText('16 ม.ค. – 17 ม.ค.')).toBeOnTheScreen();
});

test('a promotion cannot be saved with a past last date', async () => {
  await createPromotion();
  await setTime(parseTime('00:00', '2027-01-18'));
  await openShortcut(shop.owner, 'โปรโมชัน');
  await screen.findByText('สิ้นสุดแล้ว');
  await pressButton('แก้ไข ลด 20%');

  await pressButton('บันทึก');

  expect(await screen.findByText('วันสุดท้ายผ่านไปแล้ว กรุณาเลือกวันใหม่')).toBeOnTheScreen();
});

test('a deleted promotion leaves the list', async () => {
  await createPromotion();
  await openShortcut(shop.owner, 'โปรโมชัน');

  await pressButton('ลบ ลด 20%');
  await pressButton('ลบโปรโมชัน');

  expect(await screen.findByText('ยังไม่มีโปรโมชัน')).toBeOnTheScreen();
});
