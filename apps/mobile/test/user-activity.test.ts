import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { recordUserActivity, waitUntilUserIsIdle } from '../src/shop/user-activity.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Returns how many milliseconds a write of `recordCount` records waits after a touch. */
async function measureWait(recordCount, signal) {
  recordUserActivity();
  const startTime = performance.now();
  const endTime = waitUntilUserIsIdle(recordCount, signal).then(() => performance.now());
  await vi.runAllTimersAsync();
  return (await endTime) - startTime;
}

test.each([
  [2000, 1000],
  [20_000, 5000],
  [100_000, 10_000],
])('a write of %i records waits for %i idle milliseconds', async (recordCount, expectedMs) => {
  expect(await measureWait(recordCount)).toBe(expectedMs);
});

test('another touch restarts the wait', async () => {
  setTimeout(recordUserActivity, 600);

  expect(await measureWait(2000)).toBe(1600);
});

test('aborting the signal ends the wait', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 300);

  expect(await measureWait(2000, controller.signal)).toBe(300);
});
