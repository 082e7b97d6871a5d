import { delay } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BATCH_TIMEOUT_MS, resolveInBatch } from '../src/shop/query-batch.ts';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Returns the time at which each of the queries settles for its caller. */
async function getSettleTimes(queries) {
  const times = queries.map((query) => resolveInBatch(query).then(Date.now, Date.now));
  await vi.runAllTimersAsync();
  return Promise.all(times);
}

test('a query that runs alone gives its result at once', async () => {
  expect(await resolveInBatch(Promise.resolve('result'))).toBe('result');
});

test('queries that overlap settle together', async () => {
  expect(await getSettleTimes([delay(10), delay(30)])).toEqual([30, 30]);
});

test('a slow query delays another only until the timeout', async () => {
  expect(await getSettleTimes([delay(10), delay(900)])).toEqual([10 + BATCH_TIMEOUT_MS, 900]);
});

test('a failed query rejects, and does not delay later ones', async () => {
  await expect(resolveInBatch(Promise.reject(new Error('disk')))).rejects.toThrow('disk');

  expect(await getSettleTimes([delay(10)])).toEqual([10]);
});
