import { screen } from '@testing-library/react-native';

import { createBooking, createShop, createUser } from '../support/factories';
import { fillField, pressButton, signOut } from './support/actions';
import { launchApp, server } from './support/app';

test('an edited name and phone show on the account', async () => {
  launchApp({ user: await createUser(server), path: '/account' });
  await pressButton('แก้ไข');

  await fillField('ชื่อหรือชื่อเล่น', 'มะลิวัลย์');
  await fillField('เบอร์มือถือ', '+66 61 234 5678');
  await pressButton('บันทึก');

  expect(await screen.findByRole('button', { name: 'มะลิวัลย์' })).toHaveTextContent(/061-234-5678/);
});

test('signing out revokes the token', async () => {
  const customer = await createUser(server);
  launchApp({ user: customer });

  await signOut();

  await screen.findByText('ดูร้านก่อน');
  await expect(customer.get('/me')).rejects.toThrow('401');
});

test('an active booking blocks deletion', async () => {
  const customer = await createUser(server);
  await createBooking(customer, await createShop(server));

  launchApp({ user: customer, path: '/account/delete' });

  expect(await screen.findByText('มีนัดค้างอยู่ 1 รายการ')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'จัดการรายการด้านบนก่อน' })).toBeDisabled();
});

test('deleting the account returns to sign-in', async () => {
  const customer = await createUser(server);
  const { lineSignIn } = launchApp({ user: customer, path: '/account/delete' });
  lineSignIn.getCredentials.mockResolvedValue({ idToken: customer.login, accessToken: 'token' });

  await pressButton('ลบบัญชีถาวร');
  await pressButton('ยืนยันลบบัญชี');

  expect(await screen.findByText('ลบบัญชีแล้ว')).toBeOnTheScreen();
  expect(await screen.findByText('ดูร้านก่อน')).toBeOnTheScreen();
});

test('confirming with another LINE account deletes nothing', async () => {
  const { lineSignIn } = launchApp({ user: await createUser(server), path: '/account/delete' });
  lineSignIn.getCredentials.mockResolvedValue({ idToken: 'someone-else', accessToken: 'token' });

  await pressButton('ลบบัญชีถาวร');
  await pressButton('ยืนยันลบบัญชี');

  expect(await screen.findByText(/บัญชี LINE เดียวกับที่ใช้เข้าสู่ระบบ/)).toBeOnTheScreen();
});
