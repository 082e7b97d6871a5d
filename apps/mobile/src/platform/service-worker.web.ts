// A service worker serves one whole release. The next one waits until no tab is in use: a tab
// holds a shared lock while it is, and activating the update takes that lock exclusively.

import { MINUTE_MS } from '@books/ledger';
import { noop } from 'es-toolkit';

const IN_USE_LOCK = 'in-use';
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

let releaseLock: (() => void) | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

/** Holds off updates for `idleTimeoutMs`, or until the next call if that is undefined. */
export function markTabInUse(idleTimeoutMs: number | undefined): void {
  if (!releaseLock) {
    const released = new Promise<void>((resolve) => (releaseLock = resolve));
    void navigator.locks.request(IN_USE_LOCK, { mode: 'shared' }, () => released);
  }
  clearTimeout(idleTimer);
  if (idleTimeoutMs !== undefined) idleTimer = setTimeout(markTabIdle, idleTimeoutMs);
}

function markTabIdle(): void {
  releaseLock?.();
  releaseLock = undefined;
}

/** Polls, because browsers look for an update only on navigation. Returns a function that stops. */
export function watchForUpdates(): () => void {
  const { serviceWorker } = navigator;
  let isControlled = serviceWorker.controller !== null;
  function handleControllerChange(): void {
    // The first install takes control of the release that is already running.
    // Activation can lag by minutes while the old worker is busy, so the tab may be in use again.
    if (isControlled) void navigator.locks.request(IN_USE_LOCK, () => location.reload());
    isControlled = true;
  }
  // A check that fails while offline is repeated at the next interval.
  const runCheck = () => void checkForUpdate().catch(noop);

  serviceWorker.addEventListener('controllerchange', handleControllerChange);
  const timer = setInterval(runCheck, UPDATE_INTERVAL_MS);
  runCheck();
  return () => {
    clearInterval(timer);
    serviceWorker.removeEventListener('controllerchange', handleControllerChange);
  };
}

async function checkForUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  await navigator.locks.request(IN_USE_LOCK, { ifAvailable: true }, (lock) => {
    if (lock) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  });
  await registration.update();
}
