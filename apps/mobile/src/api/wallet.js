/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { createQueryKey, useApiMutation, useApiQuery, usePagedQuery } from './queries';
import { queryClient } from './queryClient';

/** @returns {Query<Schemas['WalletEntryRead'][]>} */
export function useWalletEntriesQuery(storeId) {
  return usePagedQuery(`/me/stores/${storeId}/wallet-entries`, { isStoredOffline: true });
}

/** @returns {Query<Schemas['PaymentSettings']>} */
export function usePaymentSettingsQuery(storeId) {
  return useApiQuery(`/stores/${storeId}/payment-settings`);
}

/** @returns {Mutation<Schemas['PaymentSettings'], Schemas['PaymentSettings']>} */
export function useSavePaymentSettingsMutation(storeId) {
  const path = `/stores/${storeId}/payment-settings`;
  return useApiMutation((body) => client.put(path, body), [`/stores/${storeId}/setup`], {
    onSuccess: (settings) => queryClient.setQueryData(createQueryKey(path), settings),
  });
}
