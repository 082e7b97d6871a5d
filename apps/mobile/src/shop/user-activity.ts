import { clamp, delay, noop } from 'es-toolkit';

const MIN_IDLE_MS = 1000;
const MAX_IDLE_MS = 10_000;
/** The longer a write blocks the database, the longer the pause that it waits for. */
const IDLE_MS_PER_RECORD = 0.25;

let activityTime = -Infinity;

export function recordUserActivity(): void {
  activityTime = performance.now();
}

/** Delays a background write of `recordCount` records until the user pauses or `signal` aborts. */
export async function waitUntilUserIsIdle(
  recordCount: number,
  signal?: AbortSignal,
): Promise<void> {
  const idleMs = clamp(recordCount * IDLE_MS_PER_RECORD, MIN_IDLE_MS, MAX_IDLE_MS);
  const getRemainingMs = () => activityTime + idleMs - performance.now();
  while (getRemainingMs() > 0 && !signal?.aborted)
    await delay(getRemainingMs(), { signal }).catch(noop);
}

/** An `onStartShouldSetResponderCapture` handler that leaves the touch to its target. */
export function observeTouch(): false {
  recordUserActivity();
  return false;
}
