import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBooking, createShop, createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { pressButton } from './support/actions';
import { server, setTime } from './support/app';
import { launchWithPush } from './support/push';

const REMINDER_TIMES = ['2027-01-19T07:00:00Z', '2027-01-20T06:00:00Z'];

/** Opens a booking for 20 January at 14:00, or `path`. */
async function launchWithBooking({ push, path } = {}) {
  const shop = await createShop(server);
  const customer = await createUser(server);
  const booking = await createBooking(customer, shop, { start: parseTime('14:00', '2027-01-20') });
  const bookingPath = `/bookings/${booking.id}`;
  const adapters = await launchWithPush({ user: customer, path: path ?? bookingPath, push });
  return { ...adapters, customer, bookingPath };
}

/** Books 10:00 to 16:00 on 20 January at a new shop. */
async function createSevenBookings(customer) {
  const shop = await createShop(server);
  for (const hour of [10, 11, 12, 13, 14, 15, 16]) {
    await createBooking(customer, shop, { start: parseTime(`${hour}:00`, '2027-01-20') });
  }
}

const getReminders = (localReminders) => localReminders.replaceReminders.mock.lastCall[0];

const waitForReminderTimes = (localReminders, expectedTimes) =>
  waitFor(() =>
    expect(getReminders(localReminders).map(({ time }) => time)).toEqual(expectedTimes),
  );

test('allowing notifications on a booking schedules both of its reminders', async () => {
  const { localReminders } = await launchWithBooking({ push: { answer: 'granted' } });

  await pressButton('เปิดการแจ้งเตือน');

  const body = 'ใบเตย แฮร์สตูดิโอ · ตัดผม · 20 ม.ค. 14:00 น. · สาขาทองหล่อ';
  await waitFor(() =>
    expect(getReminders(localReminders)).toMatchObject([
      { time: '2027-01-19T07:00:00Z', title: 'อย่าลืมนัดของคุณ', body },
      { time: '2027-01-20T06:00:00Z', title: 'ใกล้ถึงเวลานัดแล้ว', body },
    ]),
  );
});

test("a denial is explained, and leads to the system's settings", async () => {
  const { openSettings } = await launchWithBooking({ push: { answer: 'denied' } });
  await pressButton('เปิดการแจ้งเตือน');

  await pressButton('เปิดการตั้งค่า');

  expect(screen.getByText('เครื่องนี้ปิดการแจ้งเตือนของตามนัดไว้')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("permission given in the system's settings applies on return to the app", async () => {
  const { pushService, localReminders } = await launchWithBooking({ push: { status: 'denied' } });
  focusManager.setFocused(false);
  jest.spyOn(pushService, 'getPermissionStatus').mockResolvedValue('granted');

  focusManager.setFocused(true);

  await waitForReminderTimes(localReminders, REMINDER_TIMES);
});

test('where notifications are unsupported, a booking offers its calendar file', async () => {
  const { files } = await launchWithBooking({ push: { status: 'unsupported' } });

  await pressButton('ตั้งเตือนในปฏิทิน');

  await waitFor(() =>
    expect(files.openFile).toHaveBeenCalledWith(expect.objectContaining({ mime: 'text/calendar' })),
  );
});

test('moving a booking moves its reminders', async () => {
  const { localReminders, customer, bookingPath } = await launchWithBooking();
  await waitForReminderTimes(localReminders, REMINDER_TIMES);

  await customer.post(`${bookingPath}/reschedule`, { start: parseTime('16:00', '2027-01-22') });

  await waitForReminderTimes(localReminders, ['2027-01-21T09:00:00Z', '2027-01-22T08:00:00Z']);
});

test('cancelling a booking cancels its reminders', async () => {
  const { localReminders, customer, bookingPath } = await launchWithBooking();
  await waitForReminderTimes(localReminders, REMINDER_TIMES);

  await customer.post(`${bookingPath}/cancel`);

  await waitForReminderTimes(localReminders, []);
});

test('turning reminders off cancels the scheduled ones', async () => {
  const { localReminders } = await launchWithBooking({ path: '/notifications/settings' });
  await waitForReminderTimes(localReminders, REMINDER_TIMES);

  fireEvent(await screen.findByLabelText('เตือนก่อนถึงนัด'), 'valueChange', false);

  await waitForReminderTimes(localReminders, []);
});

test('bookings beyond the first page also get reminders', async () => {
  const customer = await createUser(server);
  await Promise.all([1, 2, 3].map(() => createSevenBookings(customer)));

  const { localReminders } = await launchWithPush({ user: customer });

  await waitFor(() => expect(getReminders(localReminders)).toHaveLength(42));
});

test("the server's copy of a local reminder goes to the inbox without a second alert", async () => {
  const { pushService } = await launchWithBooking({ path: '/notifications' });

  await setTime(parseTime('14:00', '2027-01-19'));

  expect(await screen.findByText(/อย่าลืมนัดของคุณ/)).toBeOnTheScreen();
  expect(pushService.displayedAlerts).toEqual([]);
});

test("without permission, the server's reminder is a toast", async () => {
  await launchWithBooking({ push: { status: 'denied' } });

  await setTime(parseTime('14:00', '2027-01-19'));

  expect(await screen.findByText(/อย่าลืมนัดของคุณ/)).toBeOnTheScreen();
});
