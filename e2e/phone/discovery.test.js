import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { fillField, pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, server, setTime } from './support/app';
import { device } from './support/device';
import { waitForSocket } from './support/push';

const SALON_NAME = 'ใบเตย แฮร์สตูดิโอ';
const NAIL_SHOP_NAME = 'ร้านทำเล็บน้องฝน';

const listShopNames = () =>
  screen
    .queryAllByText(new RegExp(`^(${SALON_NAME}|${NAIL_SHOP_NAME})$`))
    .map((text) => text.props.children);

let customer;

beforeEach(async () => {
  await createShop(server);
  await createShop(server, {
    store: { name: NAIL_SHOP_NAME, category: 'nail_salon' },
    branch: { name: 'สาขาสีลม', lat: 13.73, lng: 100.524 },
    service: { name: 'ทาสีเจล', priceBaht: 350 },
  });
  customer = await createUser(server);
});

test('shops are listed nearest first', async () => {
  launchApp({ user: customer });

  await screen.findByText(/650 ม\./);

  expect(listShopNames()).toEqual([SALON_NAME, NAIL_SHOP_NAME]);
});

test('returning to the foreground sorts shops from the new position', async () => {
  launchApp({ user: customer });
  await screen.findByText(/650 ม\./);
  focusManager.setFocused(false);
  device.position = { latitude: 13.73, longitude: 100.525 };
  await setTime(parseTime('09:30'));

  focusManager.setFocused(true);

  await waitFor(() => expect(listShopNames()).toEqual([NAIL_SHOP_NAME, SALON_NAME]));
});

test('returning to the foreground does not repeat a denied permission request', async () => {
  const requestPermission = jest.spyOn(Location, 'requestForegroundPermissionsAsync');
  device.position = null;
  launchApp({ user: customer });
  await screen.findByText('พิมพ์ชื่อพื้นที่');
  focusManager.setFocused(false);
  await setTime(parseTime('09:30'));

  focusManager.setFocused(true);

  await waitForSocket();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a search finds part of a Thai name', async () => {
  launchApp({ user: customer });

  await fillField('ร้านหรือบริการ', 'เล็บ');

  await waitFor(() => expect(listShopNames()).toEqual([NAIL_SHOP_NAME]));
});

test('a category hides other shops', async () => {
  launchApp({ user: customer });

  await pressRadio('ทำผม');

  await waitFor(() => expect(listShopNames()).toEqual([SALON_NAME]));
});

test('with location denied, a typed area sorts shops by distance from it', async () => {
  device.position = null;
  launchApp({ user: customer });

  await pressButton('พิมพ์ชื่อพื้นที่');
  await fillField('พิมพ์เขต อำเภอ หรือจังหวัด', 'สีลม');
  await pressButton('บางรัก');

  await screen.findByText(/สาขาสีลม · \d/);
  expect(listShopNames()).toEqual([NAIL_SHOP_NAME, SALON_NAME]);
});

test("a marker on the map shows its shop's card", async () => {
  launchApp({ user: customer });
  await screen.findByText(/650 ม\./);

  await pressButton('แผนที่');
  await pressButton(NAIL_SHOP_NAME);

  expect(listShopNames()).toEqual([NAIL_SHOP_NAME]);
});

test('a comparison shows the services of both shops', async () => {
  launchApp({ user: customer });
  await screen.findByText(/650 ม\./);

  await pressButton('เปรียบเทียบร้าน');
  await pressButton(SALON_NAME, 'checkbox');
  await pressButton(NAIL_SHOP_NAME, 'checkbox');
  await pressButton('เปรียบเทียบ 2 ร้าน');

  expect(await screen.findByText('60 นาที · ฿500')).toBeOnTheScreen();
  expect(screen.getByText('60 นาที · ฿350')).toBeOnTheScreen();
});

test('a shop that is marked as a favourite appears in the favourites list', async () => {
  launchApp({ user: customer });
  await screen.findByText(/650 ม\./);

  await pressButton(`ร้านโปรด ${NAIL_SHOP_NAME}`, 'checkbox');
  await pressTab('บัญชี');
  await pressButton('ร้านโปรด');

  await waitFor(() => expect(listShopNames()).toEqual([NAIL_SHOP_NAME]));
});

test("a guest's favourite is saved after signing in", async () => {
  const { lineSignIn } = launchApp();
  lineSignIn.getCredentials.mockResolvedValue({ idToken: customer.login, accessToken: 'token' });
  await pressButton('ดูร้านก่อน');
  await screen.findByText(/650 ม\./);

  await pressButton(`ร้านโปรด ${SALON_NAME}`, 'checkbox');
  await pressButton('ล็อกอินด้วย LINE');

  await waitFor(async () => expect(await customer.get('/me/favourites')).toHaveLength(1));
});
