/**
 * @import { Schemas } from '../../api/queries'
 * @import { OutboxMessage } from '../../state/outbox'
 *
 * @typedef {object} MessageRow
 * @property {string} key The same before and after the server acknowledges the message.
 * @property {Schemas['MessageRead'] | OutboxMessage} message
 * @property {boolean} isPending
 * @property {boolean} isFirstOfDay
 * @property {boolean} isLastOfGroup Only this message of a group shows its time and status.
 */
import { toDate } from '../../lib/dates';

const MAX_GROUP_GAP_MS = 5 * 60_000;

function isSameGroup(message, nextMessage) {
  return (
    message.senderId === nextMessage.senderId &&
    Boolean(message.readAt) === Boolean(nextMessage.readAt) &&
    Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt) <= MAX_GROUP_GAP_MS
  );
}

function buildSentRows(messages) {
  const dates = messages.map((message) => toDate(message.sentAt));
  return messages.map((message, index) => ({
    key: `${message.senderId}/${message.requestId}`,
    message,
    isPending: false,
    isFirstOfDay: dates[index] !== dates[index + 1],
    isLastOfGroup: dates[index] !== dates[index - 1] || !isSameGroup(message, messages[index - 1]),
  }));
}

function buildPendingRows(outboxMessages, userId) {
  const lastWaitingMessage = outboxMessages.findLast((message) => !message.errorCode);
  return outboxMessages.map((message) => ({
    key: `${userId}/${message.requestId}`,
    message,
    isPending: true,
    isFirstOfDay: false,
    isLastOfGroup: message === lastWaitingMessage,
  }));
}

/**
 * `messages` are newest first and `outboxMessages` oldest first, as they are stored.
 *
 * @returns {MessageRow[]} Newest first.
 */
export function buildMessageRows({ messages, outboxMessages, userId }) {
  const sentRows = buildSentRows(messages);
  const sentKeys = new Set(sentRows.map((row) => row.key));
  // A message whose acknowledgement was lost is in both lists until it is sent again.
  const pendingRows = buildPendingRows(outboxMessages, userId).filter(
    (row) => !sentKeys.has(row.key),
  );
  return [...pendingRows.reverse(), ...sentRows];
}
