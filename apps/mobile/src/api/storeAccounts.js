/** @import { Query, Schemas } from './queries' */
import { findOfflineItem, useApiQuery, usePagedQuery } from './queries';

/** @returns {Query<Schemas['StoreAccount'][]>} */
export const useStoreAccountsQuery = () =>
  usePagedQuery('/me/store-accounts', { isStoredOffline: true });

/** @returns {Query<Schemas['StoreAccount']>} */
export function useStoreAccountQuery(storeId) {
  return useApiQuery(`/me/stores/${storeId}/account`, {
    isStoredOffline: true,
    findFallbackCopy: () =>
      findOfflineItem('/me/store-accounts', {}, (account) => account.storeId === storeId),
  });
}
