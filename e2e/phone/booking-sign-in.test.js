import { lineSignIn } from '@tamnat/mobile/src/adapters/device/lineSignIn';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { fillField, pressButton } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

/** Makes the browser follow the link labelled `label` on the stand-in LINE page. */
function answerLinePage(label) {
  openAuthSessionAsync.mockImplementation(async (pageUrl) => {
    const page = await (await fetch(pageUrl)).text();
    const [, href] = page.match(new RegExp(`href="([^"]+)">${label}`));
    const callback = await fetch(server.url + href.replaceAll('&amp;', '&'), {
      redirect: 'manual',
    });
    return { type: 'success', url: callback.headers.get('Location') };
  });
}

async function completeProfile(phone = '0812345678') {
  await fillField('ชื่อหรือชื่อเล่น', 'มะลิ');
  await fillField('เบอร์มือถือ', phone);
  await pressButton('เริ่มใช้งาน');
}

async function signInAsNewLineUser() {
  answerLinePage('New user');
  await pressButton('ล็อกอินด้วย LINE');
}

async function requestEmailCode() {
  await pressButton('ใช้อีเมล');
  await fillField('อีเมล', 'mali@example.com');
  await pressButton('ส่งรหัส');
  await screen.findByText('กรอกรหัสจากอีเมล');
  return (await server.api.get('/dev/email-code?email=mali@example.com')).code;
}

test('a new LINE user reaches an empty Home when no store exists', async () => {
  launchApp({ adapters: { lineSignIn } });

  await signInAsNewLineUser();
  await completeProfile();

  expect(await screen.findByText('ยังไม่มีร้านใกล้คุณ')).toBeOnTheScreen();
});

test('an e-mail code signs a new user in', async () => {
  launchApp();

  await fillField('รหัส 6 หลัก', await requestEmailCode());
  await pressButton('ยืนยันรหัส');
  await completeProfile();

  expect(await screen.findByText('สวัสดี คุณมะลิ')).toBeOnTheScreen();
});

test('a wrong e-mail code is explained', async () => {
  launchApp();
  const code = await requestEmailCode();

  await fillField(
    'รหัส 6 หลัก',
    code.replace(/\d/g, (digit) => 9 - digit),
  );
  await pressButton('ยืนยันรหัส');

  expect(await screen.findByText(/รหัสไม่ถูกต้อง/)).toBeOnTheScreen();
});

test('a new e-mail code can be requested after a minute', async () => {
  launchApp();
  await requestEmailCode();
  await setTime(parseTime('09:05'));

  await pressButton('ขอรหัสใหม่');

  expect(await screen.findByText('ส่งรหัสใหม่แล้ว')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^ขอรหัสใหม่ได้ใน/ })).toBeDisabled();
});

test('a landline is refused as a mobile number, with the reason', async () => {
  launchApp({ user: await server.signIn('new-user') });

  await completeProfile('02-123-4567');

  expect(await screen.findByText(/เบอร์มือถือ 10 หลัก ที่ขึ้นต้นด้วย/)).toBeOnTheScreen();
});

test('a guest who books continues at the same step after signing in', async () => {
  await createShop(server);
  launchApp({ adapters: { lineSignIn } });
  await pressButton('ดูร้านก่อน');
  await pressButton(/650 ม\./);
  await pressButton('จอง ตัดผม');

  await signInAsNewLineUser();
  await completeProfile();

  expect(await screen.findByRole('button', { name: 'ช่างฝน' })).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  launchApp({ user: await createUser(server) });
  await screen.findByText('สวัสดี คุณมะลิ');

  await quitApp();
  launchApp();

  expect(await screen.findByText('สวัสดี คุณมะลิ')).toBeOnTheScreen();
});

test('a session that is revoked elsewhere returns to sign-in', async () => {
  const customer = await createUser(server);
  launchApp({ user: customer });
  await screen.findByText('ยังไม่มีร้านใกล้คุณ');

  await customer.delete('/auth/session');

  expect(await screen.findByRole('button', { name: 'ล็อกอินด้วย LINE' })).toBeOnTheScreen();
});
