/**
 * @typedef {object} LiffState
 * @property {import('@line/liff').Liff} liff
 * @property {boolean} isInitialized If false, only `liff.isInClient` is guaranteed to work.
 */
import { subscribeToEvent } from '@tamnat/mobile/src/realtime/socket';

import { LiffQrScanner } from './LiffQrScanner';
import { createFiles } from './files';
import { createLineSignIn } from './lineSignIn';
import { createTokenStorage } from './tokenStorage';

// LINE's browser has no notifications, so the app shows alerts itself, and only while it is open.
const pushService = {
  register: async () => 'unsupported',
  getPermissionStatus: async () => 'unsupported',
  onReceive: (listener) => subscribeToEvent('notification:new', listener),
  onAlertPress: () => () => {},
  dismissAlerts: async () => {},
};
const localReminders = { replaceReminders: async () => {} };

/** @param {LiffState} liffState */
export function createBrowserAdapters(liffState) {
  return {
    files: createFiles(liffState),
    lineSignIn: createLineSignIn(liffState),
    localReminders,
    openSettings: null,
    pushService,
    tokenStorage: createTokenStorage(liffState),
    QrScanner: ({ onScan }) => <LiffQrScanner liff={liffState.liff} onScan={onScan} />,
  };
}
