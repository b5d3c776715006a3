import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { endSession, restoreSession, signInWithLine } from './session';
import { useAdapters } from '../../adapters/context';
import { configureClient } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { closeSocket } from '../../realtime/socket';
import { useSessionStore } from '../../state/session';
import { showErrorToast } from '../../state/toast';

async function signInAutomatically(adapters) {
  if (adapters.lineSignIn.isAutomatic && useSessionStore.getState().user === null) {
    await signInWithLine(adapters).catch(showErrorToast);
  }
}

/** Returns true once the stored session, if there is one, is in use. It needs no network. */
export function useSessionRestoration(apiUrl) {
  const adapters = useAdapters();
  const { showBoundary } = useErrorBoundary();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    async function handleUnauthenticated() {
      // A pending sign-out or account deletion revokes the token on purpose.
      const hasPendingMutation = queryClient.isMutating() > 0;
      await endSession(adapters, { keepsLink: true });
      if (!hasPendingMutation) {
        await signInAutomatically(adapters);
      }
    }

    async function initializeSession() {
      configureClient({ apiUrl, onUnauthenticated: handleUnauthenticated });
      await restoreSession(adapters);
      await signInAutomatically(adapters);
      setIsRestored(true);
    }

    initializeSession().catch(showBoundary);
    return closeSocket;
  }, [adapters, apiUrl, showBoundary]);

  return isRestored;
}
