/** The one socket of the signed-in user. Listeners outlive its connections and sessions. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { AppError } from '../lib/errors';

const ACK_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

const subscriptions = new Set();
let socket = null;
let socketUrl;
let reconnectionTimer;

function dispatchEvent(event, payload) {
  for (const subscription of [...subscriptions]) {
    if (subscription.event === event) {
      subscription.listener(payload);
    }
  }
}

/** Socket.IO reconnects with backoff by itself, except after the server refuses or closes it. */
function handleConnectionLoss() {
  if (!socket.active) {
    clearTimeout(reconnectionTimer);
    reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    dispatchEvent('refused');
  }
}

export function openSocket({ url, token }) {
  closeSocket();
  socketUrl = url;
  socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    forceNew: true,
  });
  socket.onAny(dispatchEvent);
  socket.on('connect', () => dispatchEvent('connect'));
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
}

export function closeSocket() {
  clearTimeout(reconnectionTimer);
  socket?.off().offAny().disconnect();
  socket = null;
}

/** Replaces a connection that may be dead, without waiting for its timeout or backoff. */
function reconnectSocket() {
  if (socket) {
    openSocket({ url: socketUrl, token: socket.auth.token });
  }
}

export const isSocketConnected = () => socket?.connected === true;

onlineManager.subscribe((isOnline) => isOnline && reconnectSocket());
// The system closes a suspended app's connections, and pauses its backoff timer.
focusManager.subscribe((isFocused) => isFocused && !isSocketConnected() && reconnectSocket());

/**
 * @param {string} event A server event, "connect" (also on each reconnection) or "refused".
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToEvent(event, listener) {
  const subscription = { event, listener };
  subscriptions.add(subscription);
  return () => subscriptions.delete(subscription);
}

/** Drops the event while disconnected. */
export function emitEvent(event, payload) {
  if (isSocketConnected()) {
    socket.emit(event, payload);
  }
}

/** Resolves with the acknowledgement's data, and rejects with an `AppError`. */
export async function emitWithAck(event, payload) {
  const networkError = new AppError({
    code: 'network_unavailable',
    message: `${event} was not acknowledged`,
  });
  if (!isSocketConnected()) {
    throw networkError;
  }
  const { data, error } = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(networkError));
  if (error) {
    throw new AppError(error);
  }
  return data;
}
