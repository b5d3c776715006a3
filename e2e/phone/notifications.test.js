import { selectWorkplace } from '@tamnat/mobile/src/state/operatorSelection';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBooking, createShop, createUser } from '../support/factories';
import { callBooking, checkInBooking, createBookedShop } from '../support/frontDesk';
import { pressButton } from './support/actions';
import { server } from './support/app';
import { networkLink } from './support/networkLink';
import { launchWithPush, waitForAlert } from './support/push';

/** Launches the app by a tap on a system notification of `kind`. */
function launchByAlert(user, kind, { store, branch, service }, booking) {
  const subject = {
    storeId: store.id,
    branchId: branch.id,
    bookingId: booking.id,
    serviceId: service.id,
    staffId: null,
    businessDate: '2027-01-18',
  };
  return launchWithPush({
    user,
    push: { status: 'granted', launchAlert: { data: { kind, subject } } },
  });
}

/** `toBeChecked` does not recognize Android's switch, whose state is its `on` prop. */
function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return on ?? value;
}

test('the bell counts a notification as it arrives', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  await customer.post('/me/notifications/read');
  await launchWithPush({ user: customer });

  await checkInBooking(shop, booking);

  expect(await screen.findByLabelText('การแจ้งเตือน ยังไม่อ่าน 1 รายการ')).toBeOnTheScreen();
});

test('a row that arrives in the open inbox opens its booking, and is then read', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  await customer.post('/me/notifications/read');
  await launchWithPush({ user: customer });
  await pressButton('การแจ้งเตือน');
  await checkInBooking(shop, booking);

  await pressButton(/^ยังไม่อ่าน · /);

  expect(await screen.findByText('รายละเอียดการจอง')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await customer.get('/me/notifications/unread-count')).toEqual({ count: 0 }),
  );
});

test('every notification can be marked as read at once', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  await checkInBooking(shop, booking);
  await callBooking(shop, booking);
  await launchWithPush({ user: customer, path: '/notifications' });

  await pressButton('อ่านทั้งหมด');

  await waitFor(() => expect(screen.queryByText(/ยังไม่อ่าน/)).not.toBeOnTheScreen());
  expect(screen.queryAllByLabelText(/ยังไม่อ่าน/)).toHaveLength(0);
});

test('a tap on a system notification opens its booking', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  const { pushService } = await launchWithPush({ user: customer });
  await checkInBooking(shop, booking);

  pushService.pressAlert(await waitForAlert(pushService));

  expect(await screen.findByText('รายละเอียดการจอง')).toBeOnTheScreen();
});

test('without permission, a notification is a toast that opens its booking', async () => {
  const { shop, customer, booking } = await createBookedShop(server);
  const { pushService } = await launchWithPush({ user: customer, push: { status: 'denied' } });
  await checkInBooking(shop, booking);

  await pressButton('เปิดดู');

  expect(await screen.findByText('รายละเอียดการจอง')).toBeOnTheScreen();
  expect(pushService.displayedAlerts).toEqual([]);
});

test.each([
  ['reminder', 'customer', 'heading', { name: 'รายละเอียดการจอง' }],
  ['waitlist', 'customer', 'radio', { name: /18 ม.ค./, checked: true }],
  ['wallet', 'customer', 'tab', { name: 'กระเป๋าเงิน', selected: true }],
  ['membership', 'customer', 'tab', { name: 'สมาชิก', selected: true }],
  ['promotion', 'customer', 'button', { name: 'จองคิว' }],
  ['review_reply', 'customer', 'heading', { name: /^รีวิว/ }],
  ['store_topup', 'owner', 'tab', { name: 'สลิป', selected: true }],
  ['store_review', 'owner', 'heading', { name: /^รีวิว/ }],
])(
  'a tap on a %s notification launches the app on its subject',
  async (kind, login, expectedRole, expectedState) => {
    const { shop, customer, booking } = await createBookedShop(server);
    const usersByLogin = { customer, owner: shop.owner };

    await launchByAlert(usersByLogin[login], kind, shop, booking);

    expect(await screen.findByRole(expectedRole, expectedState)).toBeOnTheScreen();
  },
);

test("an operator's alert opens the new booking above the queue of its store and branch", async () => {
  const { owner, store, branch, service } = await createShop(server);
  const otherShop = await createShop(server, { store: { name: 'เรือนไม้' } });
  const secondBranch = await owner.post(`/stores/${store.id}/branches`, {
    ...branch,
    name: 'สาขาอารีย์',
  });
  await owner.post(`/branches/${secondBranch.id}/staff`, {
    name: 'ช่างนก',
    serviceIds: [service.id],
  });
  const { code } = await owner.post(`/stores/${store.id}/invitations`);
  await otherShop.owner.post('/me/operated-stores', { code });
  selectWorkplace({ storeId: otherShop.store.id });
  const { pushService } = await launchWithPush({ user: otherShop.owner, isOperatorMode: true });
  await createBooking(await createUser(server), { branch: secondBranch, service });

  pushService.pressAlert(await waitForAlert(pushService));

  expect(await screen.findByText('คุณมะลิ')).toBeOnTheScreen();
  await pressButton('ย้อนกลับ');
  expect(await screen.findByRole('button', { name: 'สาขาอารีย์' })).toBeOnTheScreen();
});

test('two toggles in quick succession are both saved', async () => {
  const customer = await createUser(server);
  await launchWithPush({ user: customer, path: '/notifications' });
  await pressButton('ตั้งค่าการแจ้งเตือน');

  fireEvent(await screen.findByLabelText('สถานะคิว'), 'valueChange', false);
  await waitFor(() => expect(isSwitchOn('สถานะคิว')).toBe(false));
  fireEvent(screen.getByLabelText('โปรโมชัน'), 'valueChange', false);

  await waitFor(async () =>
    expect(await customer.get('/me/notifications/preferences')).toEqual({
      reminders: true,
      queue: false,
      promos: false,
    }),
  );
});

test('a toggle that could not be saved reverts, with the reason', async () => {
  await launchWithPush({ user: await createUser(server), path: '/notifications/settings' });
  const toggle = await screen.findByLabelText('โปรโมชัน');
  networkLink.setReachable(false);

  fireEvent(toggle, 'valueChange', false);

  expect(await screen.findByText(/เชื่อมต่อไม่ได้/)).toBeOnTheScreen();
  expect(isSwitchOn('โปรโมชัน')).toBe(true);
});
