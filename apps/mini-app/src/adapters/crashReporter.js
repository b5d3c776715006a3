import Bugsnag from '@bugsnag/browser';
import { startBugsnag } from '@tamnat/mobile/src/adapters/bugsnag';

export function startCrashReporter(apiKey) {
  return startBugsnag(Bugsnag, {
    apiKey,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
}
