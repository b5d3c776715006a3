import { LIVE_REFETCH_INTERVAL_MS } from '@tamnat/mobile/src/api/queries';
import { screen } from '@testing-library/react-native';

import { createBooking, createShop, createUser } from '../support/factories';
import {
  checkInBooking,
  createBookedShop,
  createGuestBooking,
  createStaff,
} from '../support/frontDesk';
import { parseTime } from '../support/server';
import { fillField, pressButton, pressRadio } from './support/actions';
import { launchApp, server, setTime } from './support/app';
import { setOnline } from './support/device';
import { createBranch } from './support/storeTab';

const openQueue = ({ owner }) => launchApp({ user: owner, isOperatorMode: true });

async function addWalkIn(name) {
  await pressButton('เพิ่มคิว');
  await fillField('ชื่อลูกค้า', name);
  await pressButton('เพิ่มเข้าคิว');
}

async function openOverdueEntries() {
  const { shop, booking } = await createBookedShop(server);
  await checkInBooking(shop, booking);
  await setTime(parseTime('10:00', '2027-01-16'));
  openQueue(shop);
  await pressButton('ดูคิวค้าง');
}

test('a store without a branch shows the setup checklist', async () => {
  const owner = await createUser(server);
  await owner.post('/stores', { name: 'ร้านใหม่', category: 'barber' });

  openQueue({ owner });

  expect(await screen.findByText('ตั้งค่าร้านให้พร้อมรับจอง')).toBeOnTheScreen();
});

test('a new booking appears in the open queue', async () => {
  const shop = await createShop(server);
  openQueue(shop);
  await screen.findByText('วันนี้ยังไม่มีคิว');

  await createBooking(await createUser(server), shop);

  expect(await screen.findByText('14:00 · ตัดผม · ช่างฝน')).toBeOnTheScreen();
});

test('Check in announces the queue number', async () => {
  const { shop } = await createBookedShop(server);
  openQueue(shop);

  await pressButton('เช็กอิน');

  expect(await screen.findByText('คุณมะลิ ได้คิวที่ 1')).toBeOnTheScreen();
});

test('Call makes a waiting booking called for both sides', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  await checkInBooking(shop, booking);
  openQueue(shop);

  await pressButton('เรียกคิว');

  expect(await screen.findByLabelText('เรียกแล้ว 1 คิว')).toBeOnTheScreen();
  expect((await customer.get(`/bookings/${booking.id}`)).status).toBe('called');
});

test('a customer who is 20 minutes late is not yet a no-show', async () => {
  const { shop } = await createBookedShop(server);
  await setTime(parseTime('14:20'));

  openQueue(shop);

  expect(await screen.findByText('สาย 20 นาที')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'ไม่มาตามนัด' })).not.toBeOnTheScreen();
});

test('a no-show forfeits the deposit that its confirmation states', async () => {
  const { shop, customer, booking } = await createBookedShop(server, {
    depositBaht: 100,
    balanceSatang: 10_000,
  });
  await setTime(parseTime('14:30'));
  openQueue(shop);
  await pressButton('ไม่มาตามนัด');
  await screen.findByText('ลูกค้าจะไม่ได้รับมัดจำ ฿100 คืน');

  await pressButton('ยืนยันว่าไม่มา');

  expect(await screen.findByText('จบแล้ววันนี้')).toBeOnTheScreen();
  expect(await customer.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'no_show',
    forfeitedSatang: 10_000,
  });
});

test('an entry left waiting yesterday offers checkout instead of Call', async () => {
  await openOverdueEntries();

  expect(await screen.findByRole('button', { name: 'เสร็จสิ้นและคิดเงิน' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'เรียกคิว' })).not.toBeOnTheScreen();
});

test('the details of an entry left waiting yesterday do not offer Call', async () => {
  await openOverdueEntries();

  await pressButton(/เมื่อวาน 14:00/);

  await screen.findByText('แชทกับลูกค้า');
  expect(screen.queryByRole('button', { name: 'เรียกคิว' })).not.toBeOnTheScreen();
});

test('a queue left open overnight advances to the next business date', async () => {
  const { shop, booking } = await createBookedShop(server);
  await checkInBooking(shop, booking);
  await createGuestBooking(shop, { start: parseTime('11:00', '2027-01-16') });
  openQueue(shop);
  await screen.findByLabelText('รอคิว 1 คิว');

  await setTime(parseTime('08:00', '2027-01-16'));

  const pollOptions = { timeout: 2 * LIVE_REFETCH_INTERVAL_MS };
  expect(await screen.findByText('11:00 · ตัดผม · ช่างฝน', {}, pollOptions)).toBeOnTheScreen();
  expect(screen.getByText('มี 1 คิวค้างจากวันก่อน')).toBeOnTheScreen();
});

test("choosing another branch shows that branch's queue", async () => {
  const { shop } = await createBookedShop(server);
  // The default branch is the one created first.
  await setTime(parseTime('09:01'));
  const otherBranchShop = { ...shop, branch: await createBranch(shop, 'สาขาอารีย์') };
  await createStaff(otherBranchShop, 'ช่างเอก');
  await createGuestBooking(otherBranchShop, { start: parseTime('11:00') });
  openQueue(shop);

  await pressButton('สาขาทองหล่อ');
  await pressRadio('สาขาอารีย์');

  expect(await screen.findByText('คุณสมใจ')).toBeOnTheScreen();
  expect(screen.queryByText('คุณมะลิ')).not.toBeOnTheScreen();
});

test('a walk-in waits from the current minute', async () => {
  await setTime(parseTime('11:07'));
  openQueue(await createShop(server));

  await addWalkIn('สมใจ');

  expect(await screen.findByText('11:07 · ตัดผม · ช่างฝน')).toBeOnTheScreen();
  expect(screen.getByLabelText('รอคิว 1 คิว')).toBeOnTheScreen();
});

test('a walk-in that does not fit before closing keeps the form', async () => {
  await setTime(parseTime('17:30'));
  openQueue(await createShop(server));

  await addWalkIn('สมใจ');

  expect(await screen.findByText('วันนี้ไม่มีเวลาว่างพอสำหรับบริการนี้แล้ว')).toBeOnTheScreen();
  expect(screen.getByLabelText('ชื่อลูกค้า')).toHaveDisplayValue('สมใจ');
});

test('going offline disables the buttons of the queue', async () => {
  const { shop } = await createBookedShop(server);
  openQueue(shop);
  await screen.findByRole('button', { name: 'เช็กอิน' });

  setOnline(false);

  expect(await screen.findByRole('button', { name: 'เช็กอิน', disabled: true })).toBeOnTheScreen();
});
