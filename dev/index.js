import { App } from '@tamnat/mobile/src/App';
import { deviceAdapters } from '@tamnat/mobile/src/adapters/device';
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';

import { getApiUrl } from './apiUrl';
import { SchematicMap } from './standIns/SchematicMap';
import { consoleCrashReporter } from './standIns/crashReporter';

// Expo's hostUri is set in Expo Go, but not in a debug build.
const bundlerUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL).origin;

const adapters = {
  ...deviceAdapters,
  crashReporter: consoleCrashReporter,
  // Google Maps needs a development build that was made with a key.
  MapView: process.env.EXPO_PUBLIC_USE_GOOGLE_MAPS ? deviceAdapters.MapView : SchematicMap,
};

registerRootComponent(() => (
  <App apiUrl={getApiUrl(bundlerUrl)} miniAppUrl={bundlerUrl} adapters={adapters} />
));
