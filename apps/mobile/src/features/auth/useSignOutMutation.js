import { useMutation } from '@tanstack/react-query';

import { endSession } from './session';
import { useAdapters } from '../../adapters/context';
import { revokeSession } from '../../api/accounts';

/** Signs out on the phone even if the server can't be reached to revoke the token. */
export function useSignOutMutation() {
  const adapters = useAdapters();
  return useMutation({ mutationFn: revokeSession, onSettled: () => endSession(adapters) });
}
