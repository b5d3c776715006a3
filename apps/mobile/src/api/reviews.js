/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { useApiMutation, usePagedQuery } from './queries';

/** @returns {Query<Schemas['ReviewRead'][]>} */
export const useReviewsQuery = (storeId) => usePagedQuery(`/stores/${storeId}/reviews`);

/** @returns {Mutation<Schemas['ReviewCreate'], Schemas['ReviewRead']>} */
export function useCreateReviewMutation({ id, store }) {
  return useApiMutation(
    (body) => client.post(`/bookings/${id}/review`, body),
    [`/bookings/${id}`, `/stores/${store.id}/reviews`, '/discovery'],
  );
}

/** @returns {Mutation<Schemas['ReplyWrite'], Schemas['ReviewRead']>} */
export function useSaveReplyMutation(storeId, reviewId) {
  const path = `/stores/${storeId}/reviews`;
  return useApiMutation((body) => client.put(`${path}/${reviewId}/reply`, body), [path]);
}
