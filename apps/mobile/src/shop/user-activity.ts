import { delay } from 'es-toolkit';

const IDLE_DELAY_MS = 1000;

let idleTime = 0;

export function recordUserActivity(): void {
  idleTime = performance.now() + IDLE_DELAY_MS;
}

/** Lets background work give way to the user. */
export async function waitUntilUserIsIdle(): Promise<void> {
  while (performance.now() < idleTime) await delay(idleTime - performance.now());
}

/** An `onStartShouldSetResponderCapture` handler that leaves the touch to its target. */
export function observeTouch(): false {
  recordUserActivity();
  return false;
}
