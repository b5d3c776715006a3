/** @import { Mutation, Query, Schemas } from './queries' */
import { useIsFocused } from '@react-navigation/native';

import { client } from './client';
import { useApiMutation, useApiQuery } from './queries';

/**
 * Refetches when its screen regains focus, since other screens resolve the blockers.
 * @returns {Query<Schemas['Blocker'][]>}
 */
export function useClosureBlockersQuery(storeId) {
  return useApiQuery(`/stores/${storeId}/closure/blockers`, { subscribed: useIsFocused() });
}

/**
 * `onSuccess` runs even if the closure's socket event has already unmounted the store's screens.
 * @returns {Mutation<void>}
 */
export function useCloseStoreMutation(storeId, { onSuccess }) {
  const path = `/stores/${storeId}/closure`;
  return useApiMutation(() => client.post(path), [path, '/me', '/discovery'], { onSuccess });
}
