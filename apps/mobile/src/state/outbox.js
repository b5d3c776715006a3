/**
 * @typedef {object} OutboxMessage It has either `text` or `localFile`.
 * @property {string} requestId Makes a repeated send harmless.
 * @property {string} storeId
 * @property {string} customerId
 * @property {string} [text]
 * @property {import('../lib/filePickers').LocalFile} [localFile]
 * @property {string} [fileKey] Set once `localFile` is uploaded.
 * @property {string} [errorCode] Why it failed. It is then skipped until the user retries it.
 */
import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from './persistedStores';

/** Chat messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = createPersistedStore('outbox', { messages: [] });

function updateMessages(getNewMessages) {
  useOutboxStore.setState(({ messages }) => ({ messages: getNewMessages(messages) }));
}

const omitMessage = (messages, requestId) =>
  messages.filter((message) => message.requestId !== requestId);

export function addOutboxMessage(fields) {
  updateMessages((messages) => [...messages, { ...fields, requestId: randomUUID() }]);
}

export function updateOutboxMessage(requestId, changes) {
  updateMessages((messages) =>
    messages.map((message) =>
      message.requestId === requestId ? { ...message, ...changes } : message,
    ),
  );
}

export function removeOutboxMessage(requestId) {
  updateMessages((messages) => omitMessage(messages, requestId));
}

/** Moves a failed message to the end. Its file is uploaded again, since an unused upload expires. */
export function retryOutboxMessage({ errorCode, fileKey, ...message }) {
  updateMessages((messages) => [...omitMessage(messages, message.requestId), message]);
}

export const hasOutboxMessage = (requestId) =>
  useOutboxStore.getState().messages.some((message) => message.requestId === requestId);
