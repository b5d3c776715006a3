import { App } from '@tamnat/mobile/src/App';
import { deviceAdapters } from '@tamnat/mobile/src/adapters/device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';
import { SchematicMap } from './standIns/SchematicMap';
import { consoleCrashReporter } from './standIns/crashReporter';

const bundlerUrl = `http://${Constants.expoConfig.hostUri}`;

const adapters = {
  ...deviceAdapters,
  crashReporter: consoleCrashReporter,
  // Google Maps needs a development build that was made with a key.
  MapView: process.env.EXPO_PUBLIC_USE_GOOGLE_MAPS ? deviceAdapters.MapView : SchematicMap,
};

registerRootComponent(() => (
  <App apiUrl={getApiUrl(bundlerUrl)} miniAppUrl={bundlerUrl} adapters={adapters} />
));
