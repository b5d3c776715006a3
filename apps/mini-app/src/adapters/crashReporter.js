import Bugsnag from '@bugsnag/browser';
import { startBugsnag } from '@tamnat/mobile/src/adapters/bugsnag';

const disabledCrashReporter = { setUserId() {}, reportError() {} };

export function startCrashReporter(apiKey) {
  if (!apiKey) {
    return disabledCrashReporter;
  }
  return startBugsnag(Bugsnag, {
    apiKey,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
  });
}
