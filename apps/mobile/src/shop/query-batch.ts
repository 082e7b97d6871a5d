/** The longest time that a result waits for slower queries. */
export const BATCH_TIMEOUT_MS = 100;

let runningCount = 0;
const waitingResolvers: (() => void)[] = [];

/**
 * Settles like `query`, but only once the queries that run beside it have ended too. A screen then
 * renders and lays out once with all of its data, instead of once for each query.
 */
export function resolveInBatch<Result>(query: Promise<Result>): Promise<Result> {
  runningCount++;
  return query.finally(() => {
    runningCount--;
    return waitForBatchEnd();
  });
}

function waitForBatchEnd(): Promise<void> {
  return new Promise((resolve) => {
    waitingResolvers.push(resolve);
    if (runningCount > 0) setTimeout(resolve, BATCH_TIMEOUT_MS);
    else for (const resolveWaiting of waitingResolvers.splice(0)) resolveWaiting();
  });
}
