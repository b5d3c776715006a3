import Client from '@bugsnag/core/client';
import { onlineManager } from '@tanstack/react-query';

import { startBugsnag } from './bugsnag';

/** Reports `error` through Bugsnag's own client, and returns the events that it would send. */
async function captureEvents(error, apiKey = 'a'.repeat(32)) {
  const events = [];
  let client;
  const bugsnag = {
    start(options) {
      client = new Client(options);
      client._setDelivery(() => ({
        sendEvent(payload, callback) {
          events.push(...JSON.parse(JSON.stringify(payload.events)));
          callback();
        },
      }));
    },
    notify: (reportedError) =>
      new Promise((resolve) => client.notify(reportedError, undefined, resolve)),
  };
  const crashReporter = startBugsnag(bugsnag, { apiKey });
  crashReporter.setUserId('user-1');
  await crashReporter.reportError(error);
  return events;
}

beforeEach(() => onlineManager.setOnline(true));

test('a report identifies the user by id alone', async () => {
  const [event] = await captureEvents(new TypeError('failed'));

  expect(event.user).toEqual({ id: 'user-1' });
});

test("a report omits the error's message, which may quote chat text", async () => {
  const [event] = await captureEvents(new TypeError('อยากได้สีนี้'));

  expect(JSON.stringify(event)).not.toContain('อยากได้สีนี้');
});

test('a report is dropped while offline', async () => {
  onlineManager.setOnline(false);

  expect(await captureEvents(new TypeError('failed'))).toEqual([]);
});

test("a report omits the error's cause, which may hold chat text", async () => {
  const [event] = await captureEvents(new Error('failed', { cause: { text: 'อยากได้สีนี้' } }));

  expect(event.metaData).toEqual({});
});

test('without an API key nothing is reported', async () => {
  expect(await captureEvents(new TypeError('failed'), '')).toEqual([]);
});
