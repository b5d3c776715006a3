import { createMapView } from '@tamnat/mini-app/src/adapters/mapView';
import { subsetFontSources } from '@tamnat/mini-app/src/fonts';
import { startMiniApp } from '@tamnat/mini-app/src/startMiniApp';

import { getApiUrl } from './apiUrl';
import { SchematicMap } from './standIns/SchematicMap';
import { consoleCrashReporter } from './standIns/crashReporter';
import { createStandInLiff } from './standIns/liff';
import { createFakePushService } from './standIns/pushService';

// Browser tests set these before the page loads.
const {
  apiUrl = getApiUrl(location.origin),
  googleMapSettings,
  pushStatus,
  ...liffOptions
} = window.devOptions ?? {};

startMiniApp({
  liff: createStandInLiff({ apiUrl, ...liffOptions }),
  liffId: 'stand-in',
  apiUrl,
  miniAppUrl: location.origin,
  fontSources: process.env.EXPO_PUBLIC_USE_FONT_SUBSETS ? subsetFontSources : undefined,
  createServiceAdapters: () => ({
    crashReporter: consoleCrashReporter,
    MapView: googleMapSettings ? createMapView(googleMapSettings) : SchematicMap,
    ...(pushStatus && { pushService: createFakePushService({ status: pushStatus }) }),
  }),
});
