import { MAX_CLOCK_SKEW_MS } from '@books/ledger';
import type { Change } from '@books/ledger';

/** Moves each `createdAt` that is too far ahead of `now` back to the server's time, in order. */
export function adjustFutureStamps(
  changes: readonly Change[],
  now: number,
  previousAdjustedAt: number,
): { changes: Change[]; lastAdjustedAt: number } {
  let lastAdjustedAt = previousAdjustedAt;
  let latestStamp = previousAdjustedAt;
  const adjusted = changes.map((change) => {
    const isAhead = change.createdAt > now + MAX_CLOCK_SKEW_MS;
    if (isAhead) lastAdjustedAt = Math.max(now, latestStamp + 1);
    const createdAt = isAhead ? lastAdjustedAt : change.createdAt;
    latestStamp = Math.max(latestStamp, createdAt);
    return { ...change, createdAt };
  });
  return { changes: adjusted, lastAdjustedAt };
}
