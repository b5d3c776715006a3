import { expect } from '@playwright/test';

import { captureScreen, failRequests, stallRequests, tapButton, waitForText } from './capture';
import { buildTexts, createChat, sendMessages } from '../support/chat';
import { createUser } from '../support/factories';

const INBOX_PATH = '/Operator/OperatorTabs/Inbox';
const LONG_STORE_NAME = 'บ้านสุขใจ คลินิกกายภาพบำบัดและเวชศาสตร์ฟื้นฟู';
const UNBROKEN_TEXTS = [
  'สอบถามหน่อยนะคะว่าถ้าอยากทำสีผมโทนน้ำตาลหม่นแบบญี่ปุ่นต้องกัดผมก่อนไหม',
  '5'.repeat(70),
];

async function openSeededThread({ page, openApp, seed }) {
  await openApp(`/chats/${seed.store.id}`, 'customer');
  await waitForText(page, 'ราคาทำสี.pdf');
}

async function sendText(page, text) {
  await page.getByLabel('พิมพ์ข้อความ').fill(text);
  await tapButton(page, 'ส่งข้อความ');
}

async function attachFile(page, name, sizeBytes) {
  await tapButton(page, 'แนบรูปหรือไฟล์');
  const chooserEvent = page.waitForEvent('filechooser');
  await tapButton(page, 'เลือกไฟล์');
  const chooser = await chooserEvent;
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes) });
}

captureScreen('chats', async ({ page, openApp }) => {
  await openApp('/chats', 'customer');
  await waitForText(page, 'ขอบคุณค่ะ');
});

captureScreen('chats-empty', async ({ page, openApp, server }) => {
  await openApp('/chats', (await createUser(server)).login);
  await waitForText(page, 'ยังไม่มีแชท');
});

captureScreen('chats-loading', async ({ page, openApp }) => {
  await stallRequests(page, '**/me/conversations');
  await openApp('/chats', 'customer');
  await waitForText(page, 'แชท');
});

captureScreen('chats-error', async ({ page, openApp }) => {
  await failRequests(page, '**/me/conversations');
  await openApp('/chats', 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('chat-inbox', async ({ page, openApp }) => {
  await openApp(INBOX_PATH, 'owner');
  await waitForText(page, 'คุณนิด');
});

captureScreen('chat-inbox-empty', async ({ page, openApp, server }) => {
  await openApp(INBOX_PATH, (await createChat(server)).owner.login, { pushStatus: 'undetermined' });
  await waitForText(page, 'ยังไม่มีแชทจากลูกค้า');
});

captureScreen('chat-thread', ({ page, openApp, seed }) =>
  openSeededThread({ page, openApp, seed }),
);

captureScreen('chat-thread-operator', async ({ page, openApp }) => {
  await openApp(INBOX_PATH, 'owner');
  await tapButton(page, 'คุณมะลิ');
  await page.getByLabel('พิมพ์ข้อความ').fill('ถ้าสะดวก วันอังคารช่างฝนว่างช่วงบ่ายสองโมง จองในแอปได้เลยค่ะ');
});

captureScreen('chat-thread-empty', async ({ page, openApp, server, seed }) => {
  await openApp(`/chats/${seed.store.id}`, (await createUser(server)).login);
  await waitForText(page, 'ยังไม่มีข้อความ');
});

captureScreen('chat-thread-loading', async ({ page, openApp, seed }) => {
  await stallRequests(page, '**/messages?*');
  await openApp(`/chats/${seed.store.id}`, 'customer');
  await waitForText(page, seed.store.name);
});

captureScreen('chat-thread-error', async ({ page, openApp, seed }) => {
  await failRequests(page, '**/messages?*');
  await openApp(`/chats/${seed.store.id}`, 'customer');
  await waitForText(page, 'โหลดข้อมูลไม่สำเร็จ');
});

captureScreen('chat-thread-offline', async ({ page, openApp, seed }) => {
  await openSeededThread({ page, openApp, seed });
  await page.context().setOffline(true);
  await sendText(page, 'ขอบคุณค่ะ');
  await waitForText(page, 'จะส่งเมื่อมีอินเทอร์เน็ต');
});

captureScreen('chat-thread-unbroken-text', async ({ page, openApp, server }) => {
  const chat = await createChat(server, { store: { name: LONG_STORE_NAME } });
  await sendMessages(server, chat.customer, chat.thread, UNBROKEN_TEXTS);
  await sendMessages(server, chat.owner, chat.thread, ['ที่นี่ น้ำผึ้ง ปั๊ม ญี่ปุ่น กตัญญู']);
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(`/chats/${chat.store.id}`, chat.customer.login);
  await expect(page.getByText(UNBROKEN_TEXTS[0])).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(UNBROKEN_TEXTS[1])).toBeInViewport({ ratio: 1 });
});

captureScreen('chat-thread-older-messages', async ({ page, openApp, server }) => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, buildTexts(60));
  await openApp(`/chats/${chat.store.id}`, chat.customer.login);
  await expect(async () => {
    await page.getByRole('log').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('ข้อความที่ 1', { exact: true })).toBeInViewport({ timeout: 250 });
  }).toPass();
});

captureScreen('chat-thread-text-too-long', async ({ page, openApp, seed }) => {
  await openSeededThread({ page, openApp, seed });
  await page.getByLabel('พิมพ์ข้อความ').fill('ขอสอบถามเพิ่มเติม '.repeat(115));
});

captureScreen('chat-thread-closed-store', async ({ page, openApp, server }) => {
  const chat = await createChat(server);
  await sendMessages(server, chat.customer, chat.thread, ['ร้านยังเปิดอยู่ไหมคะ']);
  await chat.owner.post(`/stores/${chat.store.id}/closure`);
  await openApp(`/chats/${chat.store.id}`, chat.customer.login);
  await waitForText(page, 'เลิกให้บริการ');
});

captureScreen('chat-attach-sheet', async ({ page, openApp, seed }) => {
  await openSeededThread({ page, openApp, seed });
  await tapButton(page, 'แนบรูปหรือไฟล์');
  await waitForText(page, 'ถ่ายรูป');
});

captureScreen('chat-attach-progress', async ({ page, openApp, seed }) => {
  await stallRequests(page, /\/media\?purpose/);
  await openSeededThread({ page, openApp, seed });
  await attachFile(page, 'ประวัติการทำสีผม.pdf', 1_500_000);
  await waitForText(page, 'กำลังส่ง');
});

captureScreen('chat-attach-failed', async ({ page, openApp, seed }) => {
  await failRequests(page, /\/media\?purpose/);
  await openSeededThread({ page, openApp, seed });
  await attachFile(page, 'รวมแบบทรงผมและสีผมที่อยากได้ ฉบับล่าสุด.pdf', 22_000_000);
  await waitForText(page, 'ไม่เกิน 20 MB');
  await attachFile(page, 'ประวัติการทำสีผม.pdf', 1_500_000);
  await waitForText(page, 'ส่งอีกครั้ง');
});

captureScreen('chat-photo-viewer', async ({ page, openApp, seed }) => {
  await openSeededThread({ page, openApp, seed });
  await tapButton(page, 'ดูรูปภาพ');
});
