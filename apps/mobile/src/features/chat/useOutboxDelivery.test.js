import { startSocketServer } from '@tamnat/dev/standIns/socketServer';
import { renderHook } from '@testing-library/react-native';

import { useOutboxDelivery } from './useOutboxDelivery';
import { AdaptersContext } from '../../adapters/context';
import { closeSocket, openSocket, subscribeToEvent } from '../../realtime/socket';
import { addOutboxMessage } from '../../state/outbox';

let server;
let serverSocket;

const receiveMessage = () => new Promise((resolve) => serverSocket.once('message:send', resolve));

const AdaptersProvider = ({ children }) => <AdaptersContext value={{}}>{children}</AdaptersContext>;

beforeEach(async () => {
  server = await startSocketServer();
  server.io.on('connection', (socket) => (serverSocket = socket));
  openSocket({ url: server.url, token: 'token-1' });
  await new Promise((resolve) => subscribeToEvent('connect', resolve));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(async () => {
  jest.useRealTimers();
  closeSocket();
  await server.io.close();
});

test('a message that times out is repeated with the same requestId, before the next one', async () => {
  addOutboxMessage({ text: 'หนึ่ง' });
  addOutboxMessage({ text: 'สอง' });
  renderHook(() => useOutboxDelivery(jest.fn()), { wrapper: AdaptersProvider });
  const { requestId } = await receiveMessage();
  const secondAttempt = receiveMessage();

  await jest.advanceTimersByTimeAsync(12_000);

  expect(await secondAttempt).toEqual({ requestId, text: 'หนึ่ง' });
});
