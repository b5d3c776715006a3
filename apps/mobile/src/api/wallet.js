/** @import { Query, Schemas } from './queries' */
import { usePagedQuery } from './queries';

/** @returns {Query<Schemas['WalletEntryRead'][]>} */
export function useWalletEntriesQuery(storeId) {
  return usePagedQuery(`/me/stores/${storeId}/wallet-entries`, { isStoredOffline: true });
}
