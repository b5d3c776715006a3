import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { createShop, createUser } from './factories';

/** Returns a shop, a customer and the `thread` between them, which has no messages yet. */
export async function createChat(server, shopOverrides) {
  const shop = await createShop(server, shopOverrides);
  const customer = await createUser(server);
  return { ...shop, customer, thread: { storeId: shop.store.id, customerId: customer.user.id } };
}

/** Sends each of `contents`, a text or `{ fileKey }`, from another device of `sender`. */
export async function sendMessages(server, sender, thread, contents) {
  const socket = io(server.url, {
    auth: { token: sender.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const content of contents) {
      const fields = typeof content === 'string' ? { text: content } : content;
      const { error } = await socket.emitWithAck('message:send', {
        ...thread,
        ...fields,
        requestId: randomUUID(),
      });
      if (error) {
        throw new Error(`message:send answered ${error.code}: ${error.message}`);
      }
    }
  } finally {
    socket.disconnect();
  }
}

/** Returns "ข้อความที่ 1" to "ข้อความที่ `count`". */
export const buildTexts = (count) =>
  Array.from({ length: count }, (_, index) => `ข้อความที่ ${index + 1}`);

const getThreadPath = ({ storeId, customerId }) => `/conversations/${storeId}/${customerId}`;

/** Returns the server's copy of the thread, oldest first. */
export async function listMessages(reader, thread) {
  return (await reader.get(`${getThreadPath(thread)}/messages?limit=100`)).items.reverse();
}

export async function markThreadRead(reader, thread) {
  const lastMessageId = (await listMessages(reader, thread)).at(-1).id;
  await reader.post(`${getThreadPath(thread)}/read`, { lastMessageId });
}
