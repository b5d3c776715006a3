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

export const test = baseTest.extend({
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

  siteUrl: [
    async ({}, provide) => {
      const site = createServer(sirv(EXPORT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
      await once(site, 'listening');
      await provide(`http://127.0.0.1:${site.address().port}`);
      site.close();
    },
    { scope: 'worker' },
  ],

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

  /** `openApp(path, login)` opens the app inside LINE as `login`, or without one outside LINE. */
  async openApp({ page, server, siteUrl }, provide) {
    await page.addInitScript(setDeviceTime, START_TIME.getTime());
    await provide(async (appPath, login) => {
      await page.addInitScript((options) => (window.devOptions = options), {
        apiUrl: server.url,
        login,
      });
      await page.goto(siteUrl + appPath);
    });
  },
});
