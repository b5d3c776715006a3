import { createFakePushService } from '@tamnat/dev/standIns/pushService';
import { screen, waitFor } from '@testing-library/react-native';

import { createBooking, createUser } from '../support/factories';
import { callBooking, checkInBooking, createBookedShop } from '../support/frontDesk';
import { parseTime } from '../support/server';
import { pressButton, pressRadio } from './support/actions';
import { launchApp, server } from './support/app';

async function openBooking({ customer, booking }, adapters) {
  const launchedAdapters = launchApp({ user: customer, path: `/bookings/${booking.id}`, adapters });
  await screen.findByRole('status');
  return launchedAdapters;
}

/** Checks in while the screen is open, so that the screen is known to receive socket events. */
async function openWaitingBooking(bookedShop, adapters) {
  await openBooking(bookedShop, adapters);
  await checkInBooking(bookedShop.shop, bookedShop.booking);
  await screen.findByRole('status', { name: 'กำลังรอคิว' });
}

async function openCancelledBooking() {
  const { customer, booking } = await createBookedShop(server);
  await customer.post(`/bookings/${booking.id}/cancel`);
  await openBooking({ customer, booking });
}

test('Call turns the chip of a waiting booking to Called', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  await openWaitingBooking({ shop, customer, booking });

  await callBooking(shop, booking);

  expect(await screen.findByRole('status', { name: 'ถึงคิวแล้ว' })).toBeOnTheScreen();
});

test('Call displays a push on the phone of the customer', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  const pushService = createFakePushService({ status: 'granted' });
  await openWaitingBooking({ shop, customer, booking }, { pushService });

  await callBooking(shop, booking);

  await waitFor(() =>
    expect(pushService.displayedAlerts.at(-1)?.title).toBe('ถึงคิวของคุณแล้ว เชิญคิวที่ 1'),
  );
});

test('the position advances when the entry ahead is cancelled', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  const otherCustomer = await createUser(server, 'แพร');
  const earlierBooking = await createBooking(otherCustomer, shop, { start: parseTime('13:00') });
  await checkInBooking(shop, earlierBooking);
  await openWaitingBooking({ shop, customer, booking });
  await screen.findByText('1 คิว');

  await otherCustomer.post(`/bookings/${earlierBooking.id}/cancel`);

  expect(await screen.findByText('คิวถัดไป')).toBeOnTheScreen();
});

test('a customer cancels after a confirmation', async () => {
  await openBooking(await createBookedShop(server));

  await pressButton('ยกเลิกการจอง');
  await pressButton('ยืนยันการยกเลิก');

  expect(await screen.findByRole('status', { name: 'ยกเลิกแล้ว' })).toBeOnTheScreen();
});

test('a cancellation by the shop appears with its reason', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  await openBooking({ customer, booking });

  await shop.owner.post(`/bookings/${booking.id}/cancel-by-store`, { reason: 'ไฟดับ' });

  expect(await screen.findByText('ไฟดับ')).toBeOnTheScreen();
});

test('a customer reschedules to a time that overlaps the current one', async () => {
  await openBooking(await createBookedShop(server));

  await pressButton('เลื่อนนัด');
  await pressRadio('14:30');
  await pressButton('ยืนยันเลื่อนนัด');

  expect(await screen.findByText('14:30 น.')).toBeOnTheScreen();
});

test('book again opens the time step with the same service', async () => {
  await openCancelledBooking();

  await pressButton('จองอีกครั้ง');

  expect(await screen.findByRole('radio', { name: '14:00' })).toBeOnTheScreen();
  expect(screen.getByText('ตัดผม')).toBeOnTheScreen();
});

test('closing the steps of book again returns to the booking', async () => {
  await openCancelledBooking();
  await pressButton('จองอีกครั้ง');
  await pressRadio('14:00');
  await pressButton('ถัดไป');
  await screen.findByText('ตรวจสอบการจอง');

  await pressButton('ออกจากการจอง');

  expect(await screen.findByRole('status', { name: 'ยกเลิกแล้ว' })).toBeOnTheScreen();
});

test('add to calendar opens a file with the start of the booking', async () => {
  const { files } = await openBooking(await createBookedShop(server));

  await pressButton('เพิ่มลงปฏิทิน');

  await waitFor(() => expect(files.openFile).toHaveBeenCalled());
  const response = await fetch(files.openFile.mock.lastCall[0].url);
  expect(await response.text()).toContain('DTSTART:20270115T070000Z');
});
