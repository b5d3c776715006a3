/**
 * These queries refetch when their screen regains focus, since other screens change the customer.
 * @import { Mutation, Query, Schemas } from './queries'
 */
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

import { client } from './client';
import { invalidatePaths, useApiMutation, useApiQuery, usePagedQuery } from './queries';

const getListPath = (storeId) => `/stores/${storeId}/customers`;

const getCustomerPath = (storeId, customerId) => `${getListPath(storeId)}/${customerId}`;

/**
 * @param {string} query Part of a name or phone number; empty for every customer.
 * @returns {Query<Schemas['CustomerRead'][]>}
 */
export function useCustomersQuery(storeId, query, { hasBalance = false } = {}) {
  return usePagedQuery(getListPath(storeId), {
    params: { query, hasBalance },
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/** @returns {Query<Schemas['CustomerDetail']>} */
export function useCustomerQuery(storeId, customerId) {
  return useApiQuery(getCustomerPath(storeId, customerId), { subscribed: useIsFocused() });
}

/**
 * @param {'bookings' | 'wallet-entries' | 'points-entries'} resource
 * @returns {Query<Schemas['BookingEntry' | 'WalletEntryRead' | 'PointsEntryRead'][]>}
 */
export function useCustomerHistoryQuery(storeId, customerId, resource) {
  const path = `${getCustomerPath(storeId, customerId)}/${resource}`;
  return usePagedQuery(path, { subscribed: useIsFocused() });
}

/** Refetches a customer together with their histories. */
export const invalidateCustomer = (storeId, customerId) =>
  invalidatePaths([getCustomerPath(storeId, customerId)]);

function useCustomerMutation(storeId, customerId, method, resource) {
  const url = `${getCustomerPath(storeId, customerId)}/${resource}`;
  return useApiMutation((data) => client.request({ method, url, data }), [getListPath(storeId)]);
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
