/** Launches the whole app against the test file's server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SchematicMap } from '@tamnat/dev/standIns/SchematicMap';
import { consoleCrashReporter } from '@tamnat/dev/standIns/crashReporter';
import { createFakePushService } from '@tamnat/dev/standIns/pushService';
import { App } from '@tamnat/mobile/src/App';
import { queryClient } from '@tamnat/mobile/src/api/queryClient';
import { endSession } from '@tamnat/mobile/src/features/auth/session';
// Loaded now, so that compiling it does not count against a test's timeout.
import '@tamnat/mobile/src/navigation/OperatorNavigator';
import { setOperatorMode } from '@tamnat/mobile/src/state/operatorSelection';
import { setUser } from '@tamnat/mobile/src/state/session';
import { cleanupAsync, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { networkLink } from './networkLink';
import { setDeviceTime } from '../../support/clock';
import { TestServer } from '../../support/server';

export const server = new TestServer();

// A finite gcTime starts timers that would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });

let storedToken = null;

async function uploadFile({ url, headers, file, onProgress }) {
  const body = new FormData();
  body.append('file', await (await fetch(file.uri)).blob());
  body.append('fileName', file.name);
  const response = await fetch(url, { method: 'POST', headers, body });
  onProgress(1);
  return { status: response.status, body: await response.text() };
}

function createAdapters() {
  return {
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async (token) => (storedToken = token),
      deleteToken: async () => (storedToken = null),
    },
    lineSignIn: { isAutomatic: false, getCredentials: jest.fn() },
    crashReporter: consoleCrashReporter,
    files: {
      uploadFile,
      openFile: jest.fn(),
      saveImage: jest.fn(),
      shareLink: jest.fn(),
      clearCache: jest.fn(),
    },
    pushService: createFakePushService(),
    localReminders: { replaceReminders: jest.fn() },
    openSettings: jest.fn(),
    MapView: SchematicMap,
    QrScanner: () => null,
  };
}

/**
 * @param {object} [options]
 * @param {object} [options.user] An API client whose session is already stored on the phone.
 * @param {boolean} [options.isOperatorMode]
 * @param {string} [options.path] A link that launches the app, such as "/shops/1".
 * @param {object} [options.adapters] Replaces some of the default adapters.
 * @returns The adapters.
 */
export function launchApp({ user, isOperatorMode, path, adapters: overrides } = {}) {
  if (user) {
    storedToken = user.token;
    setUser(user.user);
    setOperatorMode(Boolean(isOperatorMode));
  }
  getLinkingURL.mockReturnValue(path ? `tamnat:/${path}` : null);
  const adapters = { ...createAdapters(), ...overrides };
  render(
    <App apiUrl={networkLink.url} miniAppUrl="https://mini-app.example.com" adapters={adapters} />,
  );
  return adapters;
}

/** Erases the app's memory and storage. */
export const resetApp = () => endSession(createAdapters());

/** Ends the app's process: its memory is lost, and its storage is kept for the next launch. */
export async function quitApp() {
  await cleanupAsync();
  const token = storedToken;
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await resetApp();
  storedToken = token;
  await AsyncStorage.multiSet(entries);
}

/** Sets the phone's clock and the server's, which runs the jobs that are due. */
export async function setTime(time) {
  setDeviceTime(time.getTime());
  await server.setClock(time);
}
