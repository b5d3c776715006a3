import { useOutboxStore } from '@tamnat/mobile/src/state/outbox';
import { screen, waitFor } from '@testing-library/react-native';

import { buildTexts, createChat, sendMessages } from '../support/chat';
import { parseTime } from '../support/server';
import { pressButton } from './support/actions';
import { launchApp, quitApp, server, setTime } from './support/app';
import { listStoredTexts, openThread, sendText } from './support/chat';
import { setOnline } from './support/device';
import { networkLink } from './support/networkLink';

const RATE_LIMIT_MESSAGE = 'ส่งได้ไม่เกิน 60 ข้อความต่อนาที กรุณารอสักครู่';

async function openRateLimitedThread() {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, buildTexts(60));
  await openThread(chat);
  return chat;
}

/** Leaves the refused text "เกินกำหนด" in the thread, and then lets the rate limit expire. */
async function openThreadWithRefusal() {
  const chat = await openRateLimitedThread();
  await sendText('เกินกำหนด');
  await screen.findByText(RATE_LIMIT_MESSAGE);
  await setTime(parseTime('09:02'));
  return chat;
}

test('texts written offline arrive in order when the connection returns', async () => {
  const chat = await createChat(server);
  await openThread(chat);
  setOnline(false);
  await sendText('หนึ่ง');
  await sendText('สอง');
  await sendText('สาม');
  await screen.findByText('จะส่งเมื่อมีอินเทอร์เน็ต');

  setOnline(true);

  await screen.findByText('ส่งแล้ว');
  await waitFor(async () => expect(await listStoredTexts(chat)).toEqual(['หนึ่ง', 'สอง', 'สาม']));
});

test('the outbox is sent after a restart, without opening the thread', async () => {
  const chat = await createChat(server);
  await openThread(chat);
  setOnline(false);
  await sendText('หนึ่ง');
  await sendText('สอง');
  await quitApp();
  setOnline(true);

  launchApp();

  await waitFor(async () => expect(await listStoredTexts(chat)).toEqual(['หนึ่ง', 'สอง']));
});

test('a waiting text is still in its thread after an offline restart', async () => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['สวัสดี']);
  launchApp({ user: chat.customer, path: '/chats' });
  await pressButton(/คุณ: สวัสดี/);
  setOnline(false);
  await sendText('หนึ่ง');
  await quitApp();
  launchApp({ path: '/chats' });

  await pressButton(/มีข้อความรอส่ง/);

  expect(await screen.findByText('หนึ่ง')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'ใบเตย แฮร์สตูดิโอ' })).toBeOnTheScreen();
});

test('a text whose acknowledgement is lost is stored and shown once', async () => {
  const chat = await createChat(server);
  await openThread(chat);
  // A corked socket still passes requests on, and withholds the responses.
  networkLink.sockets.forEach((socket) => socket.cork());
  await sendText('หนึ่ง');
  await waitFor(async () => expect(await listStoredTexts(chat)).toEqual(['หนึ่ง']));
  await screen.findByText('กำลังส่ง');

  setOnline(false);
  setOnline(true);

  await waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
  expect(await listStoredTexts(chat)).toEqual(['หนึ่ง']);
  expect(screen.getAllByText('หนึ่ง')).toHaveLength(1);
});

test('a text is sent when the server becomes reachable, though the phone never went offline', async () => {
  const chat = await createChat(server);
  await openThread(chat);
  networkLink.setReachable(false);
  await sendText('หนึ่ง');
  await screen.findByText('กำลังส่ง');

  networkLink.setReachable(true);

  expect(await screen.findByText('ส่งแล้ว')).toBeOnTheScreen();
});

test('a refused message does not block the next one', async () => {
  const chat = await openThreadWithRefusal();

  await sendText('ถัดไป');

  await waitFor(async () => expect((await listStoredTexts(chat)).slice(60)).toEqual(['ถัดไป']));
  expect(screen.getByText(RATE_LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('a refused message can be retried', async () => {
  const chat = await openThreadWithRefusal();

  await pressButton('ส่งอีกครั้ง');

  await waitFor(async () => expect((await listStoredTexts(chat)).slice(60)).toEqual(['เกินกำหนด']));
});

test('a refused message can be removed', async () => {
  await openThreadWithRefusal();

  await pressButton('ลบข้อความ');

  await waitFor(() => expect(screen.queryByText('เกินกำหนด')).not.toBeOnTheScreen());
});

test('a refusal is reported when its thread is no longer open', async () => {
  await openRateLimitedThread();
  setOnline(false);
  await sendText('เกินกำหนด');
  await pressButton('ย้อนกลับ');

  setOnline(true);

  expect(await screen.findByText(`ส่งข้อความไม่สำเร็จ ${RATE_LIMIT_MESSAGE}`)).toBeOnTheScreen();
});
