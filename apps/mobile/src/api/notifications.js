/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { insertCachedItem, updateCachedItems } from './pagedCache';
import {
  createQueryKey,
  invalidatePaths,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './queries';

const INBOX_PATH = '/me/notifications';
const UNREAD_COUNT_PATH = `${INBOX_PATH}/unread-count`;
const PREFERENCES_PATH = `${INBOX_PATH}/preferences`;

/** @returns {Query<Schemas['NotificationRead'][]>} */
export const useNotificationsQuery = () => usePagedQuery(INBOX_PATH);

export const useUnreadNotificationCount = () => useApiQuery(UNREAD_COUNT_PATH).data?.count ?? 0;

/** @param {Schemas['NotificationRead']} notification */
export function cacheNotification(notification) {
  insertCachedItem(createQueryKey(INBOX_PATH), notification);
  invalidatePaths([UNREAD_COUNT_PATH]);
}

/** @returns {Mutation<Schemas['ReadMarkCreate']>} Without `notificationId`, it marks all. */
export function useMarkNotificationsReadMutation() {
  return useApiMutation((body) => client.post(`${INBOX_PATH}/read`, body), [UNREAD_COUNT_PATH], {
    onSuccess: (_, { notificationId }) =>
      updateCachedItems(
        createQueryKey(INBOX_PATH),
        ({ id }) => notificationId === undefined || id === notificationId,
        { readAt: new Date(Date.now()).toISOString() },
      ),
  });
}

/** @returns {Query<Schemas['Preferences']>} */
export const useNotificationPreferencesQuery = () => useApiQuery(PREFERENCES_PATH);

/** @returns {Mutation<Schemas['Preferences'], Schemas['Preferences']>} */
export function useSaveNotificationPreferencesMutation() {
  return useApiMutation((body) => client.put(PREFERENCES_PATH, body), [], {
    // Requests in one scope run in sequence, so the last toggle is the one that is stored.
    scope: { id: PREFERENCES_PATH },
    // Awaited, so that the mutation stays pending until the query has its result.
    onSuccess: () => invalidatePaths([PREFERENCES_PATH]),
  });
}
