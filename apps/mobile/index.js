import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deviceAdapters } from './src/adapters/device';
import { startCrashReporter } from './src/adapters/device/crashReporter';

const adapters = {
  ...deviceAdapters,
  crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
};

registerRootComponent(() => (
  <App
    apiUrl={process.env.EXPO_PUBLIC_API_URL}
    miniAppUrl={process.env.EXPO_PUBLIC_MINI_APP_URL}
    adapters={adapters}
  />
));
