import { onlineManager } from '@tanstack/react-query';

const DISABLED_CRASH_REPORTER = { setUserId() {}, reportError() {} };

/** Starts the phone's or the browser's Bugsnag client, and returns the `crashReporter` adapter. */
export function startBugsnag(bugsnag, options) {
  // Without a key, bugsnag.start throws, and the app would not open.
  if (!options.apiKey) {
    return DISABLED_CRASH_REPORTER;
  }
  let userId;

  /** Leaves the error's class and stack, and the user's id. Messages can quote users' text. */
  function sanitizeEvent(event) {
    for (const error of event.errors) {
      error.errorMessage = '';
    }
    event.setUser(userId);
    event.context = undefined;
    event.request = {};
    event.device.id = undefined;
    // Metadata holds the value of a cause or a rejection that is not an Error.
    Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
    // Returning false discards the report, which Bugsnag would otherwise queue on disk.
    return onlineManager.isOnline();
  }

  bugsnag.start({
    ...options,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: sanitizeEvent,
  });

  return {
    setUserId(newUserId) {
      userId = newUserId;
    },
    reportError: (error) => bugsnag.notify(error),
  };
}
