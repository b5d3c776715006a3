import { App } from '@tamnat/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createBrowserAdapters } from './adapters';
import { SaveImageDialog } from './adapters/SaveImageDialog';
import { initializeLiff } from './initializeLiff';

const removeSplash = () => document.getElementById('splash')?.remove();

/**
 * `createServiceAdapters` returns the adapters that need a key: `crashReporter` and `MapView`.
 * `appProps` go to `App`.
 */
export async function startMiniApp({ liff, liffId, createServiceAdapters, ...appProps }) {
  // The URL holds an access token until then, so routing and crash reporting start afterwards.
  const initError = await initializeLiff(liff, liffId);
  const adapters = {
    ...createBrowserAdapters({ liff, isInitialized: initError === null }),
    ...createServiceAdapters(),
  };
  if (initError) {
    adapters.crashReporter.reportError(initError);
  }
  registerRootComponent(() => (
    <>
      <App {...appProps} adapters={adapters} hideSplash={removeSplash} />
      <SaveImageDialog />
    </>
  ));
}
