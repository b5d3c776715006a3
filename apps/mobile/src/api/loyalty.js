/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { createQueryKey, useApiMutation, useApiQuery, usePagedQuery } from './queries';
import { queryClient } from './queryClient';

/** @returns {Query<Schemas['PointsEntryRead'][]>} */
export function usePointsEntriesQuery(storeId) {
  return usePagedQuery(`/me/stores/${storeId}/points-entries`, { isStoredOffline: true });
}

/** @returns {Query<Schemas['RewardRead'][]>} */
export const useOfferedRewardsQuery = (storeId) => useApiQuery(`/me/stores/${storeId}/rewards`);

/** @returns {Query<Schemas['VoucherRead'][]>} */
export function useVouchersQuery(storeId, { isActive }) {
  const params = { isActive, limit: 100 };
  return usePagedQuery(`/me/stores/${storeId}/vouchers`, { params, isStoredOffline: true });
}

/** @returns {Mutation<Schemas['VoucherCreate'], Schemas['VoucherRead']>} */
export function useRedeemRewardMutation(storeId) {
  return useApiMutation(
    (body) => client.post(`/me/stores/${storeId}/vouchers`, body),
    ['/me/store-accounts', `/me/stores/${storeId}`],
  );
}

/** @returns {Query<Schemas['LoyaltySettings']>} */
export function useLoyaltySettingsQuery(storeId) {
  return useApiQuery(`/stores/${storeId}/loyalty-settings`);
}

/** @returns {Mutation<Schemas['LoyaltySettings'], Schemas['LoyaltySettings']>} */
export function useSaveLoyaltySettingsMutation(storeId) {
  const path = `/stores/${storeId}/loyalty-settings`;
  return useApiMutation((body) => client.put(path, body), [`/stores/${storeId}/customers`], {
    onSuccess: (settings) => queryClient.setQueryData(createQueryKey(path), settings),
  });
}

/** @returns {Query<Schemas['RewardRead'][]>} */
export const useRewardsQuery = (storeId) => useApiQuery(`/stores/${storeId}/rewards`);

/**
 * Creates a reward if `rewardId` is undefined.
 *
 * @returns {Mutation<Schemas['RewardWrite'], Schemas['RewardRead']>}
 */
export function useSaveRewardMutation(storeId, rewardId) {
  const path = `/stores/${storeId}/rewards`;
  return useApiMutation(
    (body) => (rewardId ? client.put(`${path}/${rewardId}`, body) : client.post(path, body)),
    [path],
  );
}

/** @returns {Mutation<string, Schemas['VoucherLookup']>} */
export function useLookUpVoucherMutation(storeId) {
  return useApiMutation((code) => client.get(`/stores/${storeId}/vouchers/${code}`));
}

/** @returns {Mutation<string, Schemas['VoucherLookup']>} */
export function useFulfillVoucherMutation(storeId) {
  return useApiMutation((code) => client.post(`/stores/${storeId}/vouchers/${code}/fulfill`));
}
