import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { MessageList } from './components/MessageList';
import { buildMessageRows } from './messageRows';

const buildMessage = (id, fields) => ({
  id,
  requestId: `request-${id}`,
  senderId: 'user-1',
  side: 'customer',
  text: `ข้อความที่ ${id}`,
  sentAt: '2027-01-15T09:00:00+07:00',
  readAt: null,
  ...fields,
});

const buildRows = (messages, outboxMessages = []) =>
  buildMessageRows({ messages, outboxMessages, userId: 'user-1' });

afterEach(() => jest.useRealTimers());

test('consecutive messages of one sender form one group', () => {
  const rows = buildRows([buildMessage(2), buildMessage(1)]);

  expect(rows.map((row) => row.isLastOfGroup)).toEqual([true, false]);
});

test.each([
  ['another sender', { senderId: 'user-2' }],
  ['another read status', { readAt: '2027-01-15T09:00:00+07:00' }],
  ['a gap of over 5 minutes', { sentAt: '2027-01-15T08:54:00+07:00' }],
])('%s ends a group', (_difference, fields) => {
  const rows = buildRows([buildMessage(2), buildMessage(1, fields)]);

  expect(rows.map((row) => row.isLastOfGroup)).toEqual([true, true]);
});

test('a day starts at midnight in Bangkok', () => {
  const rows = buildRows([
    buildMessage(3, { sentAt: '2027-01-15T17:01:00Z' }),
    buildMessage(2, { sentAt: '2027-01-15T17:00:00Z' }),
    buildMessage(1, { sentAt: '2027-01-15T16:59:00Z' }),
  ]);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
});

test('an outbox message that the server already has is listed once', () => {
  const rows = buildRows(
    [buildMessage(1)],
    [{ requestId: 'request-1' }, { requestId: 'request-2' }],
  );

  expect(rows.map((row) => row.key)).toEqual(['user-1/request-2', 'user-1/request-1']);
});

test('a thread of 2,000 messages renders only a window of the newest', async () => {
  jest.useFakeTimers();
  const messages = Array.from({ length: 2000 }, (_, index) => buildMessage(2000 - index));
  render(
    <MessageList
      query={{ data: messages }}
      rows={buildRows(messages)}
      ownSide="store"
      userId="user-2"
    />,
  );

  fireEvent.scroll(screen.getByLabelText('ข้อความในแชท'), {
    nativeEvent: {
      contentOffset: { y: 0 },
      contentSize: { width: 390, height: 100_000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByText('ข้อความที่ 2000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^ข้อความที่/).length).toBeLessThan(200);
});
