import { subscribeToEvent } from '@tamnat/mobile/src/realtime/socket';

import { createFiles } from './files';

const TOKEN_KEY = 'tamnat.token';

const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

// LINE's browser has no notifications, so the app shows alerts itself, and only while it is open.
const pushService = {
  register: async () => 'unsupported',
  getPermissionStatus: async () => 'unsupported',
  onReceive: (listener) => subscribeToEvent('notification:new', listener),
  onAlertPress: () => () => {},
};
const localReminders = { replaceReminders: async () => {} };

function createLineSignIn(liff) {
  return {
    isAutomatic: liff.isInClient(),
    async getCredentials() {
      if (!liff.isLoggedIn()) {
        liff.login({ redirectUri: location.href });
        return null;
      }
      return { idToken: liff.getIDToken(), accessToken: liff.getAccessToken() };
    },
  };
}

/** `liff` has been initialized. */
export function createBrowserAdapters(liff) {
  return {
    files: createFiles(liff),
    lineSignIn: createLineSignIn(liff),
    localReminders,
    openSettings: null,
    pushService,
    tokenStorage,
  };
}
