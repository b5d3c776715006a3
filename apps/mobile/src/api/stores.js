/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { createQueryKey, invalidatePaths, useApiMutation, useApiQuery } from './queries';
import { queryClient } from './queryClient';

const UNFINISHED_STORE_PATH = '/me/unfinished-store';

const getSetupPath = (storeId) => `/stores/${storeId}/setup`;

/** @returns {Query<Schemas['OperatedStore'][]>} */
export const useOperatedStoresQuery = () => useApiQuery('/me/operated-stores');

/** @returns {Query<Schemas['StoreSetup']>} */
export const useStoreSetupQuery = (storeId, options) => useApiQuery(getSetupPath(storeId), options);

/**
 * Never served from the cache: a stale result would make a new store overwrite a finished one.
 *
 * @returns {Query<Schemas['StoreRead'] | null>}
 */
export const useUnfinishedStoreQuery = () => useApiQuery(UNFINISHED_STORE_PATH, { gcTime: 0 });

/**
 * Creates a store, or updates the unfinished store with `storeId`.
 *
 * @returns {Mutation<Schemas['StoreWrite'], Schemas['StoreRead']>}
 */
export function useSaveUnfinishedStoreMutation(storeId) {
  return useApiMutation(
    (body) => (storeId ? client.put(`/stores/${storeId}`, body) : client.post('/stores', body)),
    [UNFINISHED_STORE_PATH, '/me/operated-stores'],
    {
      onSuccess: (store) => queryClient.setQueryData(createQueryKey(UNFINISHED_STORE_PATH), store),
    },
  );
}

function useSetupMutation(storeId, mutationFn, onSuccess) {
  const stalePaths = [getSetupPath(storeId), '/me/operated-stores', '/branches', '/discovery'];
  return useApiMutation(mutationFn, stalePaths, { onSuccess });
}

/** Caches a saved change at once, so that a form opened before the refetch can't undo it. */
function updateCachedSetup(storeId, getChanges) {
  const queryKey = createQueryKey(getSetupPath(storeId));
  queryClient.setQueryData(queryKey, (setup) => ({ ...setup, ...getChanges(setup) }));
}

function cacheSetupRow(storeId, listName, savedRow) {
  updateCachedSetup(storeId, (setup) => {
    const rows = setup[listName].map((row) => (row.id === savedRow.id ? savedRow : row));
    return { [listName]: rows.includes(savedRow) ? rows : [...rows, savedRow] };
  });
}

/** @returns {Mutation<Schemas['StoreWrite'], Schemas['StoreRead']>} */
export function useUpdateStoreMutation(storeId) {
  return useSetupMutation(
    storeId,
    (body) => client.put(`/stores/${storeId}`, body),
    (store) => updateCachedSetup(storeId, () => ({ store })),
  );
}

/** @returns {Mutation<Schemas['BranchWrite'], Schemas['BranchRead']>} Creates one without `branchId`. */
export function useSaveBranchMutation(storeId, branchId) {
  return useSetupMutation(
    storeId,
    (body) =>
      branchId
        ? client.put(`/branches/${branchId}`, body)
        : client.post(`/stores/${storeId}/branches`, body),
    (branch) => cacheSetupRow(storeId, 'branches', branch),
  );
}

/** @returns {Mutation<Schemas['ClosedDatesUpdate'], Schemas['BranchRead']>} */
export function useUpdateClosedDatesMutation({ id, storeId }) {
  return useSetupMutation(
    storeId,
    (body) => client.patch(`/branches/${id}/closed-dates`, body),
    (branch) => cacheSetupRow(storeId, 'branches', branch),
  );
}

/** @returns {Mutation<Schemas['ServiceWrite'], Schemas['ServiceSetup']>} Creates one without `serviceId`. */
export function useSaveServiceMutation(storeId, serviceId) {
  const path = `/stores/${storeId}/services`;
  return useSetupMutation(
    storeId,
    (body) => (serviceId ? client.put(`${path}/${serviceId}`, body) : client.post(path, body)),
    (service) => {
      cacheSetupRow(storeId, 'services', service);
      // The response does not include the staff whose `serviceIds` changed.
      return invalidatePaths([getSetupPath(storeId)]);
    },
  );
}

/** @returns {Mutation<Schemas['StaffWrite'] & { branchId: string }, Schemas['StaffRead']>} Creates one without `staffId`. */
export function useSaveStaffMutation(storeId, staffId) {
  return useSetupMutation(
    storeId,
    ({ branchId, ...body }) => {
      const path = `/branches/${branchId}/staff`;
      return staffId ? client.put(`${path}/${staffId}`, body) : client.post(path, body);
    },
    (staff) => cacheSetupRow(storeId, 'staff', staff),
  );
}

/** Whether the branch has upcoming bookings that its hours or staff no longer allow. */
export async function hasConflicts(branchId) {
  const { items } = await client.get(`/branches/${branchId}/conflicts`, { params: { limit: 1 } });
  return items.length > 0;
}
