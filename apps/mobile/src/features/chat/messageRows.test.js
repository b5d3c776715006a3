import { buildMessageRows } from './messageRows';

const buildMessage = (id, fields) => ({
  id,
  requestId: `request-${id}`,
  senderId: 'user-1',
  sentAt: '2027-01-15T09:00:00+07:00',
  readAt: null,
  ...fields,
});

const buildRows = (messages, outboxMessages = []) =>
  buildMessageRows({ messages, outboxMessages, userId: 'user-1' });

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
