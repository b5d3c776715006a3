import liff from '@line/liff';
import { App } from '@tamnat/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createBrowserAdapters } from './src/adapters';
import { startCrashReporter } from './src/crashReporter';

async function startMiniApp() {
  // Until init has finished, the page's URL holds an access token.
  await liff.init({ liffId: process.env.EXPO_PUBLIC_LIFF_ID });
  const adapters = {
    ...createBrowserAdapters(liff),
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  };
  registerRootComponent(() => (
    <App
      apiUrl={process.env.EXPO_PUBLIC_API_URL}
      miniAppUrl={`https://miniapp.line.me/${liff.id}`}
      adapters={adapters}
    />
  ));
}

startMiniApp();
