import { createBrowserAdapters } from '@tamnat/mini-app/src/adapters';
import { App } from '@tamnat/mobile/src/App';
import { registerRootComponent } from 'expo';

import { getApiUrl } from './apiUrl';
import { SchematicMap } from './standIns/SchematicMap';
import { consoleCrashReporter } from './standIns/crashReporter';
import { initializeMockLiff } from './standIns/liff';

// Browser tests set these before the page loads.
const { apiUrl = getApiUrl(location.origin), login } = window.devOptions ?? {};

async function startMiniApp() {
  const adapters = {
    ...createBrowserAdapters(await initializeMockLiff(login)),
    crashReporter: consoleCrashReporter,
    MapView: SchematicMap,
    QrScanner: () => null,
  };
  registerRootComponent(() => (
    <App apiUrl={apiUrl} miniAppUrl={location.origin} adapters={adapters} />
  ));
}

startMiniApp();
