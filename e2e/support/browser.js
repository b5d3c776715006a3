/** Playwright fixtures: the dev entry's web export, and a seeded server, at 13:52 on the test date. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import sirv from 'sirv';

import { setDeviceTime } from './clock';
import { TestServer, parseTime } from './server';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');
const START_TIME = parseTime('13:52');
// Unlike request interception, these also cover sockets, and leave the HTTP cache on.
const LOOPBACK_ONLY_ARGS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];

/** Serves a web export, and its Brotli files, for as long as `provide(url)` runs. */
export async function serveExport(directory, provide) {
  const handler = sirv(directory, { single: true, brotli: true, etag: true });
  const site = createServer(handler).listen(0, '127.0.0.1');
  await once(site, 'listening');
  await provide(`http://127.0.0.1:${site.address().port}`);
  site.close();
}

export const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...launchOptions, args: LOOPBACK_ONLY_ARGS }),
    { scope: 'worker' },
  ],

  workerServer: [
    async ({}, provide) => {
      const server = new TestServer();
      await server.start();
      await server.resetData({ time: START_TIME, isSeeded: true });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  siteUrl: [({}, provide) => serveExport(EXPORT_DIRECTORY, provide), { scope: 'worker' }],

  async server({ workerServer }, provide) {
    await workerServer.resetData({ time: START_TIME, isSeeded: true });
    await provide(workerServer);
  },

  /** The seed's main store as `StoreSetup`, with its first `branch` and the test logins' API clients. */
  async seed({ server }, provide) {
    const owner = await server.signIn('owner');
    const [{ store }] = await owner.get('/me/operated-stores');
    const setup = await owner.get(`/stores/${store.id}/setup`);
    await provide({
      ...setup,
      branch: setup.branches[0],
      owner,
      customer: await server.signIn('customer'),
    });
  },

  /**
   * `openApp(path, login, devOptions)` opens the app inside LINE as `login`, or without one outside
   * LINE. dev/index.web.js reads `devOptions`.
   */
  async openApp({ page, server, siteUrl }, provide) {
    await page.addInitScript(setDeviceTime, START_TIME.getTime());
    await provide(async (appPath, login, devOptions) => {
      await page.addInitScript((options) => (window.devOptions = options), {
        apiUrl: server.url,
        login,
        ...devOptions,
      });
      await page.goto(siteUrl + appPath);
    });
  },
});
