import { screen } from '@testing-library/react-native';

import { BRANCH_POSITION, createShop, createUser } from '../support/factories';
import { fillField, pressButton, pressRadio, pressTab } from './support/actions';
import { launchApp, quitApp, resetApp, server } from './support/app';
import { device, resetDevice } from './support/device';

async function openFirstRun(owner) {
  launchApp({ user: owner });
  await pressTab('บัญชี');
  await pressButton(/เปิดร้าน/);
}

async function submitStore() {
  await fillField('ชื่อร้าน', 'ร้านทำผมป้าแจ๋ว');
  await pressButton('ประเภทร้าน เลือก');
  await pressRadio('ทำผม');
  await pressButton('ถัดไป');
  await screen.findByLabelText('ชื่อสาขา');
}

async function submitBranch() {
  await fillField('เบอร์โทรสาขา', '021234567');
  await fillField('ที่อยู่', '55 ถนนสุขุมวิท');
  device.position = { latitude: BRANCH_POSITION.lat, longitude: BRANCH_POSITION.lng };
  await pressButton('ค้นหาตำแหน่งร้าน');
  await pressButton('ใช้ตำแหน่งปัจจุบัน');
  await screen.findByText(/หมุดอยู่แถว/);
  await pressButton('ถัดไป');
  await screen.findByLabelText('ชื่อบริการ');
}

async function completeFirstRun() {
  await submitStore();
  await submitBranch();
  await fillField('ชื่อบริการ', 'ตัดผม');
  await fillField('ราคา', '500');
  await fillField('ระยะเวลา', '60');
  await pressButton('ถัดไป');
  await fillField('ชื่อผู้ให้บริการ', 'ช่างฝน');
  await pressButton('เปิดรับจอง');
  await screen.findByText('ร้านพร้อมรับจองแล้ว');
}

async function listStoreNames(owner) {
  return (await owner.get('/me/operated-stores')).map(({ store }) => store.name);
}

test('a customer nearby sees a newly created store with its distance', async () => {
  await openFirstRun(await createUser(server, 'แจ๋ว'));
  await completeFirstRun();
  await quitApp();
  await resetApp();
  resetDevice();

  launchApp({ user: await createUser(server) });

  const card = await screen.findByRole('button', { name: 'ร้านทำผมป้าแจ๋ว' });
  expect(await screen.findByText(/650 ม\./)).toBeOnTheScreen();
  expect(card).toHaveTextContent(/฿500/);
});

test('the first run ends in operator mode', async () => {
  await openFirstRun(await createUser(server));
  await completeFirstRun();

  await pressButton('เข้าโหมดร้าน');

  expect(await screen.findByRole('tab', { name: 'ร้าน' })).toBeOnTheScreen();
});

test('going back and submitting again creates no second store or branch', async () => {
  const owner = await createUser(server);
  await openFirstRun(owner);
  await submitStore();
  await submitBranch();
  await pressButton('ย้อนกลับ');
  await screen.findByLabelText('ชื่อสาขา');
  await pressButton('ย้อนกลับ');

  await fillField('ชื่อร้าน', 'แจ๋วซาลอน');
  await pressButton('ถัดไป');
  await fillField('ชื่อสาขา', 'สาขาทองหล่อ');
  await pressButton('ถัดไป');

  await screen.findByLabelText('ชื่อบริการ');
  const { id } = await owner.get('/me/unfinished-store');
  expect(await listStoreNames(owner)).toEqual(['แจ๋วซาลอน']);
  expect((await owner.get(`/stores/${id}/setup`)).branches).toMatchObject([{ name: 'สาขาทองหล่อ' }]);
});

test('a restart midway keeps what was typed', async () => {
  await openFirstRun(await createUser(server));
  await submitStore();
  await fillField('ที่อยู่', '55 ถนนสุขุมวิท');
  await quitApp();

  await openFirstRun();
  await pressButton('ถัดไป');

  expect(await screen.findByLabelText('ที่อยู่')).toHaveDisplayValue('55 ถนนสุขุมวิท');
});

test('the checklist resumes the step that was left', async () => {
  await openFirstRun(await createUser(server));
  await submitStore();
  await fillField('ที่อยู่', '55 ถนนสุขุมวิท');
  await pressButton('ไว้ทำต่อภายหลัง');

  await pressButton('เพิ่มสาขา');

  expect(await screen.findByLabelText('ที่อยู่')).toHaveDisplayValue('55 ถนนสุขุมวิท');
});

test("an owner's second store leaves the first unchanged", async () => {
  const { owner } = await createShop(server);
  await openFirstRun(owner);

  await submitStore();

  expect((await listStoreNames(owner)).sort()).toEqual(['ร้านทำผมป้าแจ๋ว', 'ใบเตย แฮร์สตูดิโอ']);
});
