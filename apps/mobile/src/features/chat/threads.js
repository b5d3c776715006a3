/** @import { Thread } from '../../api/chat' */
import { useShallow } from 'zustand/react/shallow';

import { formatCustomerName } from '../../lib/text';
import { useDraft } from '../../state/drafts';
import { useOutboxStore } from '../../state/outbox';

/** @returns {Thread} */
export const parseThreadParams = ({ storeId, customerId }, userId) => ({
  storeId,
  customerId: customerId ?? userId,
});

export const getThreadKey = ({ storeId, customerId }) => `${storeId}/${customerId}`;

export const isSameThread = (left, right) => getThreadKey(left) === getThreadKey(right);

/** An operator who writes to their own store does so as a customer. */
export const getOwnSide = ({ customerId }, userId) =>
  customerId === userId ? 'customer' : 'store';

/** Names the other side of a `ConversationRead` or a `ConversationHeader`. */
export const getPeerName = ({ store, customerName }, ownSide) =>
  ownSide === 'customer' ? store.name : formatCustomerName(customerName);

export const useThreadDraft = (thread) => useDraft(`chat/${getThreadKey(thread)}`, '');

export function useThreadOutbox(thread) {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => isSameThread(message, thread))),
  );
}
