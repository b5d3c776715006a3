import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './actions';
import { launchApp } from './app';
import { waitForSocket } from './push';
import { listMessages } from '../../support/chat';

/** Launches the customer's app on the thread of `chat`, and returns the adapters. */
export async function openThread(chat, options) {
  const adapters = launchApp({ user: chat.customer, path: `/chats/${chat.store.id}`, ...options });
  await screen.findByRole('button', { name: 'โทรหาร้าน' });
  await waitForSocket();
  return adapters;
}

export async function sendText(text) {
  await fillField('พิมพ์ข้อความ', text);
  await pressButton('ส่งข้อความ');
}

export async function listStoredTexts({ owner, thread }) {
  return (await listMessages(owner, thread)).map((message) => message.text);
}
