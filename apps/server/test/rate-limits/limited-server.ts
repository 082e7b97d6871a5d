import { DAY_MS } from '@books/ledger';
import { countBy, range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import { createTestDatabase, TestServer } from '../../../../test/support/test-server.ts';

/** Registers the hooks of a test file, and returns a function that starts one test's server. */
export function createServerStarter() {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
  });
  afterAll(() => database.drop());
  // Each test starts after every window of the previous test has ended.
  beforeEach(() => advanceClock(2 * DAY_MS));

  return async (env, options) => {
    const server = await TestServer.start({ database, env, ...options });
    onTestFinished(() => server.stopListening());
    return server;
  };
}

export function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}

/** Sends `count` requests at once, and counts the responses by status. */
export async function countStatuses(count, sendRequest) {
  return countBy(await Promise.all(range(count).map(sendRequest)), ({ statusCode }) => statusCode);
}
