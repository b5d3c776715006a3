/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { LIVE_REFETCH_INTERVAL_MS, useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @returns {Query<Schemas['TopupQuote']>} */
export function useTopupQuoteQuery(storeId, amountBaht) {
  return useApiQuery(`/me/stores/${storeId}/topup-quote`, { params: { amountBaht } });
}

/** @returns {Mutation<Schemas['TopupCreate'], Schemas['WalletEntryRead']>} */
export function useSubmitTopupMutation(storeId, options) {
  return useApiMutation(
    (body) => client.post(`/me/stores/${storeId}/topups`, body),
    ['/me/store-accounts', `/me/stores/${storeId}/wallet-entries`],
    options,
  );
}

/** @returns {Query<Schemas['PendingTopup'][] | Schemas['WalletEntryRead'][]>} */
export function useTopupsQuery(storeId, { isPending }) {
  return usePagedQuery(`/stores/${storeId}/topups/${isPending ? 'pending' : 'reviewed'}`, {
    refetchInterval: isPending && LIVE_REFETCH_INTERVAL_MS,
  });
}

/** @returns {Query<Schemas['CountRead']>} */
export function usePendingTopupCountQuery(storeId) {
  return useApiQuery(`/stores/${storeId}/topups/pending-count`, {
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** @returns {Query<Schemas['WalletEntryRead']>} */
export function useTopupQuery(storeId, topupId) {
  return useApiQuery(`/stores/${storeId}/topups/${topupId}`);
}

/**
 * @param {'approve' | 'reject'} decision
 * @returns {Mutation<Schemas['TopupRejection'] | void, Schemas['WalletEntryRead']>}
 */
export function useReviewTopupMutation(storeId, topupId, decision) {
  const path = `/stores/${storeId}/topups`;
  return useApiMutation((body) => client.post(`${path}/${topupId}/${decision}`, body), [path]);
}
