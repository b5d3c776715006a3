/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import { useApiMutation, useApiQuery } from './queries';
import { updateUser } from '../state/session';

// Short, because signing out waits for it on a connection that carries no data.
const REVOCATION_TIMEOUT_MS = 3000;

/** @returns {Mutation<Schemas['EmailCodeCreate']>} */
export const useSendEmailCodeMutation = () =>
  useApiMutation((body) => client.post('/auth/email/codes', body));

/** @returns {Promise<Schemas['SessionRead']>} */
export const createEmailSession = (credentials) => client.post('/auth/email/sessions', credentials);

/** @returns {Promise<Schemas['LineAuthorizationRead']>} */
export const startLineAuthorization = (body) => client.post('/auth/line/authorizations', body);

/** @returns {Promise<Schemas['SessionRead']>} */
export const createLineSession = (credentials) => client.post('/auth/line/sessions', credentials);

export const revokeSession = () =>
  client.delete('/auth/session', { timeout: REVOCATION_TIMEOUT_MS });

/** @returns {Query<Schemas['UserRead']>} */
export const useProfileQuery = () => useApiQuery('/me');

/** @returns {Mutation<Schemas['ProfileWrite'], Schemas['UserRead']>} */
export function useUpdateProfileMutation() {
  return useApiMutation((body) => client.put('/me', body), [], { onSuccess: updateUser });
}

export const DELETION_BLOCKERS_PATH = '/me/deletion/blockers';

/** @returns {Query<Schemas['Blocker'][]>} */
export const useDeletionBlockersQuery = () => useApiQuery(DELETION_BLOCKERS_PATH);

/** @param {Schemas['DeletionRequest']} body */
export const deleteAccount = (body) => client.post('/me/deletion', body);
