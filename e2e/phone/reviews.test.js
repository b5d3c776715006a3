import { screen } from '@testing-library/react-native';

import { createShop, createUser } from '../support/factories';
import { createVisit } from '../support/walletFactories';
import { fillField, pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, server } from './support/app';

async function openReviewForm() {
  const shop = await createShop(server);
  const customer = await createUser(server);
  await createVisit(customer, shop, { paidSatang: 50_000 });
  launchApp({ user: customer, path: '/bookings' });
  await pressTab('ที่ผ่านมา');
  await pressButton('ตัดผม');
  await pressButton('เขียนรีวิว');
}

test('a shop without reviews is called new', async () => {
  const shop = await createShop(server);

  launchApp({ path: `/shops/${shop.store.id}` });

  expect(await screen.findByText('ร้านใหม่')).toBeOnTheScreen();
});

test('a review of a completed booking appears on the shop', async () => {
  await openReviewForm();

  await pressRadio('4 ดาว');
  await fillField('เล่าให้คนอื่นฟัง (ไม่บังคับ)', 'ตัดสวยมาก');
  await pressButton('ส่งรีวิว');
  await pressButton('ใบเตย แฮร์สตูดิโอ · สาขาทองหล่อ');
  await pressTab('รีวิว');

  expect(await screen.findByText('ตัดสวยมาก')).toBeOnTheScreen();
  expect(screen.getByLabelText('4.0 ดาว จาก 1 รีวิว')).toBeOnTheScreen();
});

test('a review needs stars', async () => {
  await openReviewForm();

  await pressButton('ส่งรีวิว');

  expect(await screen.findByText('กรุณาแตะดาวเพื่อให้คะแนน')).toBeOnTheScreen();
});

test('leaving an unsent review asks first', async () => {
  await openReviewForm();
  await pressRadio('4 ดาว');

  await pressButton('ย้อนกลับ');

  expect(await screen.findByText('ออกโดยไม่บันทึก?')).toBeOnTheScreen();
});
