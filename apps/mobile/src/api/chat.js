/**
 * A store and a customer identify a thread, even before its first message. An inbox is the
 * conversations of `inboxStoreId`, or without it those that the user has as a customer.
 *
 * @import { Mutation, Query, Schemas } from './queries'
 * @typedef {{ storeId: string, customerId: string }} Thread
 */
import { client } from './client';
import { insertCachedItem, refetchFirstPage, updateCachedItems } from './pagedCache';
import {
  LIVE_REFETCH_INTERVAL_MS,
  createQueryKey,
  findOfflineItem,
  invalidatePaths,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './queries';
import { useIsSignedIn } from '../state/session';

const OWN_INBOX_PATH = '/me/conversations';
const MESSAGE_PARAMS = { limit: 40 };

const getInboxPath = (inboxStoreId) =>
  inboxStoreId ? `/stores/${inboxStoreId}/conversations` : OWN_INBOX_PATH;

const getUnreadCountPath = (inboxStoreId) => `${getInboxPath(inboxStoreId)}/unread-count`;

const getThreadPath = ({ storeId, customerId }, resource) =>
  `/conversations/${storeId}/${customerId}/${resource}`;

const getMessagesKey = (thread) =>
  createQueryKey(getThreadPath(thread, 'messages'), MESSAGE_PARAMS);

/** A poll requests every loaded page, so it stops once the user has scrolled past the first. */
const getRefetchInterval = (query) =>
  query.state.data?.pages.length === 1 && LIVE_REFETCH_INTERVAL_MS;

const isConversationOf = (thread) => (conversation) =>
  conversation.store.id === thread.storeId && conversation.customerId === thread.customerId;

/** @returns {Query<Schemas['ConversationRead'][]>} */
export function useConversationsQuery(inboxStoreId) {
  return usePagedQuery(getInboxPath(inboxStoreId), {
    isStoredOffline: !inboxStoreId,
    refetchInterval: getRefetchInterval,
  });
}

export function useUnreadMessageCount(inboxStoreId) {
  const query = useApiQuery(getUnreadCountPath(inboxStoreId), {
    enabled: useIsSignedIn(),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  return query.data?.count ?? 0;
}

/** @returns {Query<Schemas['ConversationHeader']>} Its placeholder has no `contactPhone`. */
export function useConversationHeaderQuery(thread) {
  return useApiQuery(getThreadPath(thread, 'header'), {
    placeholderData: () => findOfflineItem(OWN_INBOX_PATH, {}, isConversationOf(thread))?.data,
  });
}

/** @returns {Query<Schemas['MessageRead'][]>} Newest first. */
export function useMessagesQuery(thread) {
  return usePagedQuery(getThreadPath(thread, 'messages'), {
    params: MESSAGE_PARAMS,
    refetchInterval: getRefetchInterval,
  });
}

/** @returns {Mutation<Schemas['ReadReceiptCreate']>} */
export function useMarkMessagesReadMutation(thread) {
  return useApiMutation((body) => client.post(getThreadPath(thread, 'read'), body));
}

/** @param {Schemas['MessageRead']} message */
export const cacheMessage = (message) => insertCachedItem(getMessagesKey(message), message);

export function refetchInbox(inboxStoreId) {
  refetchFirstPage(getInboxPath(inboxStoreId));
  invalidatePaths([getUnreadCountPath(inboxStoreId)]);
}

/** Applies the payload of `message:read` to its thread. */
export function cacheReadReceipt({ readerSide, lastMessageId, readAt, ...thread }) {
  const isCovered = ({ id, side }) => side !== readerSide && id <= lastMessageId;
  updateCachedItems(getMessagesKey(thread), isCovered, { readAt });
}

export function clearUnreadCount(inboxStoreId, thread) {
  const queryKey = createQueryKey(getInboxPath(inboxStoreId));
  updateCachedItems(queryKey, isConversationOf(thread), { unreadCount: 0 });
}
