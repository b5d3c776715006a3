/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { useApiMutation, useApiQuery } from './queries';

const getTeamPath = (storeId) => `/stores/${storeId}/team`;

/** @returns {Query<Schemas['TeamRead']>} */
export const useTeamQuery = (storeId) => useApiQuery(getTeamPath(storeId));

/** @returns {Mutation<void, Schemas['InvitationRead']>} */
export function useCreateInvitationMutation(storeId) {
  return useApiMutation(
    () => client.post(`/stores/${storeId}/invitations`),
    [getTeamPath(storeId)],
  );
}

/** @returns {Mutation<string>} */
export function useDeleteInvitationMutation(storeId) {
  return useApiMutation(
    (invitationId) => client.delete(`/stores/${storeId}/invitations/${invitationId}`),
    [getTeamPath(storeId)],
  );
}

/** @returns {Mutation<string>} */
export function useRevokeStaffRoleMutation(storeId) {
  const path = getTeamPath(storeId);
  return useApiMutation((userId) => client.delete(`${path}/${userId}`), [path]);
}

/** @returns {Mutation<Schemas['InvitationAcceptance'], Schemas['OperatedStore']>} */
export function useAcceptInvitationMutation() {
  return useApiMutation(
    (body) => client.post('/me/operated-stores', body),
    ['/me/operated-stores'],
  );
}
