import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createBooking, createShop, createUser } from '../support/factories';
import { pressButton, signOut } from './support/actions';
import { launchApp, server } from './support/app';

const createLineSignIn = ({ login }) => ({
  isAutomatic: false,
  getCredentials: async () => ({ idToken: login, accessToken: login }),
});

async function createBookingLink() {
  const customer = await createUser(server);
  const booking = await createBooking(customer, await createShop(server));
  return {
    user: customer,
    path: `/bookings/${booking.id}`,
    adapters: { lineSignIn: createLineSignIn(customer) },
  };
}

function openLink(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url });
}

test('a link to a booking survives sign-in', async () => {
  const { path, adapters } = await createBookingLink();
  launchApp({ path, adapters });

  await pressButton('ล็อกอินด้วย LINE');

  expect(await screen.findByRole('status', { name: 'ยืนยันแล้ว' })).toBeOnTheScreen();
});

test('a link to a booking survives a revoked session', async () => {
  const link = await createBookingLink();
  await link.user.delete('/auth/session');
  launchApp(link);

  await pressButton('ล็อกอินด้วย LINE');

  expect(await screen.findByRole('status', { name: 'ยืนยันแล้ว' })).toBeOnTheScreen();
});

test('signing out discards the link that launched the app', async () => {
  launchApp(await createBookingLink());
  await pressButton('ย้อนกลับ');
  await signOut();

  await pressButton('ล็อกอินด้วย LINE');

  expect(await screen.findByText('สวัสดี คุณมะลิ')).toBeOnTheScreen();
});

test("going back from a link to a shop's reviews opens the shop", async () => {
  const shop = await createShop(server);
  launchApp({ path: `/shops/${shop.store.id}/reviews` });

  await pressButton('ย้อนกลับ');

  expect(await screen.findByRole('button', { name: 'จอง ตัดผม' })).toBeOnTheScreen();
});

test('a link opens its shop while the app is running', async () => {
  const shop = await createShop(server);
  launchApp({ user: await createUser(server) });
  await screen.findByText('สวัสดี คุณมะลิ');

  openLink(`tamnat://shops/${shop.store.id}`);

  expect(await screen.findByRole('button', { name: 'จอง ตัดผม' })).toBeOnTheScreen();
});

test('a link to an operator screen launches the app on that screen', async () => {
  const shop = await createShop(server);

  launchApp({ user: shop.owner, path: '/Operator/ShopLink' });

  expect(await screen.findByRole('heading', { name: 'ลิงก์ร้าน' })).toBeOnTheScreen();
});

test('a link opens its operator screen while the app is running', async () => {
  const shop = await createShop(server);
  launchApp({ user: shop.owner });
  await screen.findByText('สวัสดี คุณใบเตย');

  openLink('tamnat://Operator/ShopLink');

  expect(await screen.findByRole('heading', { name: 'ลิงก์ร้าน' })).toBeOnTheScreen();
});

test.each(['/no/such/page', '/shops/%E0%B8'])('the unknown link %s opens Home', async (path) => {
  launchApp({ user: await createUser(server), path });

  expect(await screen.findByText('สวัสดี คุณมะลิ')).toBeOnTheScreen();
});
