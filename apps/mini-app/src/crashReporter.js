import Bugsnag from '@bugsnag/browser';
import { startBugsnag } from '@tamnat/mobile/src/adapters/bugsnag';

export const startCrashReporter = (apiKey) =>
  startBugsnag(Bugsnag, { apiKey, collectUserIp: false, generateAnonymousId: false });
