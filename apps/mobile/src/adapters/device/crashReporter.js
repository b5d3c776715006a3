import Bugsnag from '@bugsnag/expo';

import { startBugsnag } from '../bugsnag';

export const startCrashReporter = (apiKey) => startBugsnag(Bugsnag, { apiKey });
