import { create } from 'zustand';

import { createLineSession } from '../../api/accounts';
import { resolveApiUrl, setClientToken } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { closeSocket, openSocket } from '../../realtime/socket';
import { setUser, useSessionStore } from '../../state/session';
import { hideToast } from '../../state/toast';
import { clearUserData, loadUserData } from '../../state/userData';

export const useLastSignOut = create(() => ({ count: 0, keepsLink: false }));

function activateSession(adapters, { token, user }) {
  setClientToken(token);
  openSocket({ url: resolveApiUrl('/'), token });
  adapters.crashReporter.setUserId(user.id);
  setUser(user);
}

export async function startSession(adapters, session) {
  await adapters.tokenStorage.setToken(session.token);
  activateSession(adapters, session);
}

export async function signInWithLine(adapters) {
  const credentials = await adapters.lineSignIn.getCredentials();
  if (credentials) {
    await startSession(adapters, await createLineSession(credentials));
  }
}

/**
 * Clears the session and the user's data from the phone, without revoking the token on the server.
 * With `keepsLink`, the next sign-in continues at the link that opened the app, instead of Home.
 */
export async function endSession(adapters, { keepsLink = false } = {}) {
  closeSocket();
  setClientToken(undefined);
  adapters.crashReporter.setUserId(undefined);
  hideToast();
  queryClient.clear();
  useLastSignOut.setState(({ count }) => ({ count: count + 1, keepsLink }));
  await Promise.all([
    clearUserData(),
    adapters.tokenStorage.deleteToken(),
    adapters.files.clearCache(),
    adapters.localReminders.replaceReminders([]),
    adapters.pushService.dismissAlerts(),
  ]);
}

export async function restoreSession(adapters) {
  const [token] = await Promise.all([adapters.tokenStorage.getToken(), loadUserData()]);
  const { user } = useSessionStore.getState();
  if (token && user) {
    activateSession(adapters, { token, user });
  } else if (token || user) {
    // The iOS keychain persists after an uninstall, so a token can exist without its user.
    await endSession(adapters);
  }
}
