import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_UTC_OFFSET_MINUTES, getDayStart, MINUTE_MS } from '@books/ledger';
import { test as base, expect } from '@playwright/test';
import { BrowserApp } from '../support/browser-app.ts';
import { WEB_DIRECTORY } from '../support/chromium.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import { TestServer } from '../support/test-server.ts';

export const test = base.extend({
  /** Waits out the last minute of the shop's day, because "today" must not change during a test. */
  midnightGuard: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const remainingMs = getDayStart(getRelativeDate(1), DEFAULT_UTC_OFFSET_MINUTES) - Date.now();
      if (remainingMs < MINUTE_MS) await sleep(remainingMs);
      await use();
    },
    { auto: true, timeout: 2 * MINUTE_MS },
  ],

  /** The real server and web build, on a database of this worker's own. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await TestServer.start({ webDirectory: WEB_DIRECTORY });
      await use(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  /** An ApiUser who owns a new, empty shop. */
  owner: async ({ server }, use) => use(await server.createOwner()),

  /** `openApp(user, options)` opens the app on a new device. Any console problem fails the test. */
  async openApp({ server }, use) {
    const apps = [];
    await use(async (user, options) => {
      apps.push(await BrowserApp.open(server.url, user, options));
      return apps.at(-1);
    });
    const problems = apps.flatMap((app) => app.problems);
    await Promise.all(apps.map((app) => app.close()));
    server.clockOffset = 0;
    expect(problems).toEqual([]);
  },
});

export { expect };
