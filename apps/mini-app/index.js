import { startCrashReporter } from './src/adapters/crashReporter';
import { createMapView } from './src/adapters/mapView';
import { subsetFontSources } from './src/fonts';
import { liff } from './src/liff';
import { startMiniApp } from './src/startMiniApp';

const liffId = process.env.EXPO_PUBLIC_LIFF_ID;

startMiniApp({
  liff,
  liffId,
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  miniAppUrl: `https://miniapp.line.me/${liffId}`,
  fontSources: subsetFontSources,
  createServiceAdapters: () => ({
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    MapView: createMapView({
      apiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
      mapId: process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID,
    }),
  }),
});
