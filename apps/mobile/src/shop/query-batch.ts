import { delay } from 'es-toolkit';

/** The longest time that a result waits for slower queries. */
const BATCH_TIMEOUT_MS = 100;

const runningQueries = new Set<Promise<unknown>>();

/**
 * Resolves to the result of `query` once the queries that run beside it have ended too. A screen
 * then renders and lays out once with all of its data, instead of once for each query.
 */
export async function resolveInBatch<Result>(query: Promise<Result>): Promise<Result> {
  runningQueries.add(query);
  const result = await query.finally(() => runningQueries.delete(query));
  await Promise.race([Promise.allSettled(runningQueries), delay(BATCH_TIMEOUT_MS)]);
  return result;
}
