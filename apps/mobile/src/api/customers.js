/** @import { Mutation, Query, Schemas } from './queries' */
import { keepPreviousData } from '@tanstack/react-query';

import { client } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

const getListPath = (storeId) => `/stores/${storeId}/customers`;

const getCustomerPath = (storeId, customerId) => `${getListPath(storeId)}/${customerId}`;

/**
 * @param {string} query Part of a name or phone number; empty for every customer.
 * @returns {Query<Schemas['CustomerRead'][]>}
 */
export function useCustomersQuery(storeId, query) {
  return usePagedQuery(getListPath(storeId), {
    params: { query },
    placeholderData: keepPreviousData,
  });
}

/** @returns {Query<Schemas['CustomerDetail']>} */
export const useCustomerQuery = (storeId, customerId) =>
  useApiQuery(getCustomerPath(storeId, customerId));

/** @returns {Query<Schemas['BookingEntry'][]>} */
export const useCustomerBookingsQuery = (storeId, customerId) =>
  usePagedQuery(`${getCustomerPath(storeId, customerId)}/bookings`);

/** @returns {Query<Schemas['WalletEntryRead'][]>} */
export const useCustomerWalletEntriesQuery = (storeId, customerId) =>
  usePagedQuery(`${getCustomerPath(storeId, customerId)}/wallet-entries`);

/** @returns {Query<Schemas['PointsEntryRead'][]>} */
export const useCustomerPointsEntriesQuery = (storeId, customerId) =>
  usePagedQuery(`${getCustomerPath(storeId, customerId)}/points-entries`);

function useCustomerMutation(storeId, customerId, method, resource) {
  const url = `${getCustomerPath(storeId, customerId)}/${resource}`;
  return useApiMutation((data) => client.request({ method, url, data }), [`/stores/${storeId}`]);
}

/** @returns {Mutation<Schemas['NoteWrite']>} */
export const useSaveCustomerNoteMutation = (storeId, customerId) =>
  useCustomerMutation(storeId, customerId, 'put', 'note');

/** @returns {Mutation<Schemas['BalanceAdjustment']>} */
export const useAdjustBalanceMutation = (storeId, customerId) =>
  useCustomerMutation(storeId, customerId, 'post', 'balance-adjustments');

/** @returns {Mutation<Schemas['PointsAdjustment']>} */
export const useAdjustPointsMutation = (storeId, customerId) =>
  useCustomerMutation(storeId, customerId, 'post', 'points-adjustments');

/** @returns {Mutation<Schemas['PayoutCreate']>} */
export const useRecordPayoutMutation = (storeId, customerId) =>
  useCustomerMutation(storeId, customerId, 'post', 'payouts');
