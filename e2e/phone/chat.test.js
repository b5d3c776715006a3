import { client } from '@tamnat/mobile/src/api/client';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildTexts,
  createChat,
  listMessages,
  markThreadRead,
  sendMessages,
} from '../support/chat';
import { createUser } from '../support/factories';
import { parseTime } from '../support/server';
import { fillField, pressButton, pressTab } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';
import { listStoredTexts, openThread, sendText } from './support/chat';
import { launchWithPush, waitForAlert, waitForQueries } from './support/push';

async function openInbox({ owner }) {
  await launchWithPush({ user: owner, isOperatorMode: true });
  await pressTab('แชท');
}

const getChatTab = () => within(screen.getByRole('tab', { name: 'แชท' }));

async function loadOlderMessages() {
  fireEvent(screen.getByLabelText('ข้อความในแชท'), 'endReached');
  await waitFor(() => expect(screen.getByLabelText('ข้อความในแชท').props.data).toHaveLength(45));
}

afterEach(() => focusManager.setFocused(undefined));

test("a customer's first message from the shop reaches the store", async () => {
  const chat = await createChat(server);
  launchApp({ user: chat.customer, path: `/shops/${chat.store.id}` });
  await pressButton('แชท');

  await sendText('  มีที่จอดรถไหม ');

  expect(await screen.findByText('ส่งแล้ว')).toBeOnTheScreen();
  expect(await listStoredTexts(chat)).toEqual(['มีที่จอดรถไหม']);
});

test("the store's reply appears in the open thread, without an alert", async () => {
  const chat = await createChat(server);
  const { pushService } = await launchWithPush({
    user: chat.customer,
    path: `/chats/${chat.store.id}`,
  });
  await sendMessages(server, chat.customer, chat.thread, ['มีที่จอดรถไหม']);

  await sendMessages(server, chat.owner, chat.thread, ['มีค่ะ']);

  expect(await screen.findByText('มีค่ะ')).toBeOnTheScreen();
  expect(screen.getByText('ใบเตย · 09:00')).toBeOnTheScreen();
  expect(pushService.displayedAlerts).toEqual([]);
});

test('a message is ticked as read when the store reads it', async () => {
  const chat = await createChat(server);
  await openThread(chat);
  await sendText('มีที่จอดรถไหม');
  await screen.findByText('ส่งแล้ว');

  await markThreadRead(chat.owner, chat.thread);

  expect(await screen.findByText('อ่านแล้ว')).toBeOnTheScreen();
});

test("a new conversation appears in the operator's Inbox with its unread count", async () => {
  const chat = await createChat(server);
  await openInbox(chat);
  await screen.findByText('ยังไม่มีแชทจากลูกค้า');

  await sendMessages(server, chat.customer, chat.thread, ['สวัสดี', 'มีที่จอดรถไหม']);

  expect(
    await screen.findByLabelText('คุณมะลิ · ยังไม่อ่าน 2 ข้อความ · มีที่จอดรถไหม · 09:00'),
  ).toBeOnTheScreen();
  expect(await getChatTab().findByText('2')).toBeOnTheScreen();
});

test("an operator's answer from the Inbox reaches the customer, whose message is then read", async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['มีที่จอดรถไหม']);
  await openInbox(chat);
  await pressButton(/คุณมะลิ/);

  await sendText('มีค่ะ');

  await waitFor(async () =>
    expect(await listMessages(chat.customer, chat.thread)).toMatchObject([
      { side: 'customer', readAt: '2027-01-15T02:00:00Z' },
      { side: 'store', text: 'มีค่ะ', readAt: null },
    ]),
  );
});

test('reading a thread clears its count on the row and the tab', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['มีที่จอดรถไหม']);
  await sendMessages(server, chat.owner, chat.thread, ['มีค่ะ']);
  await launchWithPush({ user: chat.customer });
  await pressTab('แชท');
  await getChatTab().findByText('1');

  await pressButton(/ยังไม่อ่าน 1 ข้อความ/);
  await screen.findByText('ใบเตย · 09:00');
  await pressButton('ย้อนกลับ');

  expect(await screen.findByLabelText('ใบเตย แฮร์สตูดิโอ · มีค่ะ · 09:00')).toBeOnTheScreen();
  await waitFor(() => expect(getChatTab().queryByText('1')).not.toBeOnTheScreen());
});

test("a customer's message alerts the operator, and the alert opens its thread", async () => {
  const chat = await createChat(server);
  const { pushService } = await launchWithPush({ user: chat.owner });
  await sendMessages(server, chat.customer, chat.thread, ['มีที่จอดรถไหม']);
  const alert = await waitForAlert(pushService);

  pushService.pressAlert(alert);

  expect(alert).toMatchObject({ title: 'คุณมะลิ · ใบเตย แฮร์สตูดิโอ', body: 'มีที่จอดรถไหม' });
  expect(await screen.findByRole('heading', { name: 'คุณมะลิ' })).toBeOnTheScreen();
});

test('a thread that is open in the background alerts, and leaves the message unread', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['มีที่จอดรถไหม']);
  const { pushService } = await launchWithPush({
    user: chat.customer,
    path: `/chats/${chat.store.id}`,
  });
  focusManager.setFocused(false);

  await sendMessages(server, chat.owner, chat.thread, ['มีค่ะ']);

  await screen.findByText('มีค่ะ');
  expect(await waitForAlert(pushService)).toMatchObject({ title: 'ใบเตย แฮร์สตูดิโอ', body: 'มีค่ะ' });
  expect(await chat.customer.get('/me/conversations/unread-count')).toEqual({ count: 1 });
});

test('each day starts with a separator', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['หนึ่ง', 'สอง']);
  await setTime(parseTime('00:10', '2027-01-18'));
  await sendMessages(server, chat.customer, chat.thread, ['สาม']);

  await openThread(chat);

  expect(await screen.findByText('ศุกร์ 15 ม.ค. 2570')).toBeOnTheScreen();
  expect(screen.getByText('วันนี้')).toBeOnTheScreen();
});

test('scrolling to the top loads older messages', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, buildTexts(45));
  await openThread(chat);

  await loadOlderMessages();

  expect(screen.getByLabelText('ข้อความในแชท').props.data.at(-1).message.text).toBe('ข้อความที่ 1');
});

test('a new message refetches no page of its thread', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, buildTexts(45));
  await openThread(chat);
  await loadOlderMessages();
  const getSpy = jest.spyOn(client, 'get').mockClear();

  await sendMessages(server, chat.owner, chat.thread, ['รับทราบค่ะ']);

  await screen.findByText('รับทราบค่ะ');
  expect(getSpy.mock.calls.filter(([path]) => path.endsWith('/messages'))).toEqual([]);
});

test('a new message moves its conversation to the top of a long Inbox with one request', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['สวัสดี']);
  await setTime(parseTime('09:30'));
  await Promise.all(
    buildTexts(20).map(async (text) => {
      const sender = await createUser(server, 'แพร');
      await sendMessages(server, sender, { ...chat.thread, customerId: sender.user.id }, [text]);
    }),
  );
  await openInbox(chat);
  fireEvent((await screen.findAllByText('คุณแพร'))[0], 'endReached');
  await waitForQueries();
  await setTime(parseTime('10:00'));
  const getSpy = jest.spyOn(client, 'get').mockClear();

  await sendMessages(server, chat.customer, chat.thread, ['ยังอยู่ไหม']);

  await screen.findByText('ยังอยู่ไหม');
  expect(screen.getAllByText(/^คุณ/)[0]).toHaveTextContent('คุณมะลิ');
  expect(getSpy.mock.calls.filter(([path]) => path.endsWith('/conversations'))).toHaveLength(1);
});

test('a draft survives a restart', async () => {
  const chat = await createChat(server);
  await openThread(chat);
  await fillField('พิมพ์ข้อความ', 'ขอถามเรื่อง');
  await quitApp();

  launchApp({ path: `/chats/${chat.store.id}` });

  expect(await screen.findByDisplayValue('ขอถามเรื่อง')).toBeOnTheScreen();
});

test('a text over 2,000 characters shows the limit, and cannot be sent', async () => {
  await openThread(await createChat(server));

  await fillField('พิมพ์ข้อความ', 'ก'.repeat(2003));

  expect(await screen.findByText('ส่งได้ครั้งละ 2,000 ตัวอักษร เกินมา 3 ตัว')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'ส่งข้อความ' })).toBeDisabled();
});

test('the call button dials the store', async () => {
  await openThread(await createChat(server));

  await pressButton('โทรหาร้าน');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+6621234567');
});
