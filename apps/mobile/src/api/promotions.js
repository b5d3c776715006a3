/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

const getListPath = (storeId) => `/stores/${storeId}/promotions`;

/** @returns {Query<Schemas['PromotionRead'][]>} */
export const usePromotionsQuery = (storeId) => usePagedQuery(getListPath(storeId));

/** @returns {Query<Schemas['CountRead']>} */
export const useFollowerCountQuery = (storeId) => useApiQuery(`/stores/${storeId}/follower-count`);

/**
 * Creates a promotion if `promotionId` is undefined.
 * @returns {Mutation<Schemas['PromotionWrite'], Schemas['PromotionRead']>}
 */
export function useSavePromotionMutation(storeId, promotionId) {
  const path = getListPath(storeId);
  return useApiMutation(
    (body) => (promotionId ? client.put(`${path}/${promotionId}`, body) : client.post(path, body)),
    [path, '/discovery'],
  );
}

/** @returns {Mutation<void>} */
export function useDeletePromotionMutation({ id, storeId }) {
  const path = getListPath(storeId);
  return useApiMutation(() => client.delete(`${path}/${id}`), [path, '/discovery']);
}
