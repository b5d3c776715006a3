import { startSocketServer } from '@tamnat/dev/standIns/socketServer';
import { focusManager } from '@tanstack/react-query';
import { configure, renderHook, waitFor } from '@testing-library/react-native';

import {
  closeSocket,
  emitWithAck,
  isSocketConnected,
  openSocket,
  subscribeToEvent,
} from './socket';
import { useQueryInvalidation } from './useQueryInvalidation';
import { createQueryKey } from '../api/queries';
import { queryClient } from '../api/queryClient';

const CACHED_PATHS = [
  '/bookings/booking-1',
  '/bookings/booking-2',
  '/branches/branch-1/queue',
  '/branches/branch-2/queue',
  '/me/bookings',
  '/me/stores/store-1/wallet-entries',
  '/me/stores/store-2/wallet-entries',
];

let server;
let serverSocket;

const listInvalidatedPaths = () =>
  CACHED_PATHS.filter((path) => queryClient.getQueryState(createQueryKey(path)).isInvalidated);

const waitForEvent = (event) => new Promise((resolve) => subscribeToEvent(event, resolve));

function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  server = await startSocketServer();
  server.io.on('connection', (socket) => (serverSocket = socket));
  openSocket({ url: server.url, token: 'token-1' });
  await waitForEvent('connect');
  CACHED_PATHS.forEach((path) => queryClient.setQueryData(createQueryKey(path), {}));
  renderHook(() => useQueryInvalidation('user-1'));
});

afterEach(async () => {
  closeSocket();
  queryClient.clear();
  await server.io.close();
});

test('the handshake carries the token', () => {
  expect(serverSocket.handshake.auth).toEqual({ token: 'token-1' });
});

test("another customer's queue update refetches only that booking and its branch", async () => {
  serverSocket.emit('queue:update', {
    bookingId: 'booking-1',
    branchId: 'branch-1',
    customerId: 'user-2',
  });

  await waitFor(() =>
    expect(listInvalidatedPaths()).toEqual(['/bookings/booking-1', '/branches/branch-1/queue']),
  );
});

test("a wallet update refetches only that store's wallet", async () => {
  serverSocket.emit('wallet:update', { storeId: 'store-1' });

  await waitFor(() =>
    expect(listInvalidatedPaths()).toEqual(['/me/stores/store-1/wallet-entries']),
  );
});

test('a dropped connection is reopened, and then everything is refetched', async () => {
  serverSocket.conn.close();

  await waitFor(() => expect(listInvalidatedPaths()).toEqual(CACHED_PATHS));
});

test('returning to the foreground reconnects without waiting for the backoff', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  serverSocket.disconnect();
  await waitForEvent('refused');
  // Discards the pending reconnection timer.
  jest.useRealTimers();

  returnToForeground();

  await waitFor(() => expect(isSocketConnected()).toBe(true));
});

test('returning to the foreground keeps a live connection', () => {
  returnToForeground();

  expect(isSocketConnected()).toBe(true);
});

test("an acknowledged error rejects with the server's code", async () => {
  serverSocket.on('message:send', (_payload, acknowledge) =>
    acknowledge({ error: { code: 'store_closed' } }),
  );

  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({ code: 'store_closed' });
});

test('a connection that drops before the acknowledgement is a network error', async () => {
  serverSocket.on('message:send', () => serverSocket.conn.close());

  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});
