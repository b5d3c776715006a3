/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { useApiMutation, useApiQuery } from './queries';

/** @returns {Query<Schemas['TimeOffRead'][]>} */
export const useTimeOffQuery = (branchId) => useApiQuery(`/branches/${branchId}/time-off`);

/** @returns {Mutation<Schemas['TimeOffCreate'] & { staffId: string }, Schemas['TimeOffRead']>} */
export function useCreateTimeOffMutation(branchId) {
  return useApiMutation(
    ({ staffId, ...body }) => client.post(`/branches/${branchId}/staff/${staffId}/time-off`, body),
    [`/branches/${branchId}`],
  );
}

/** @returns {Mutation<Schemas['TimeOffRead']>} */
export function useDeleteTimeOffMutation(branchId) {
  return useApiMutation(
    ({ id, staffId }) => client.delete(`/branches/${branchId}/staff/${staffId}/time-off/${id}`),
    [`/branches/${branchId}`],
  );
}
