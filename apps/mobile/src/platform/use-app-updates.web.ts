import { HOUR_MS, MINUTE_MS } from '@books/ledger';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { markTabInUse, watchForUpdates } from './service-worker.web';

const INPUT_EVENTS = ['pointerdown', 'keydown', 'wheel'];

/** Browsers offer service workers and locks only in a secure context. */
const IS_ENABLED = !__DEV__ && window.isSecureContext;

/** Caches the app for offline use, and reloads into a new release when that disturbs no one. */
export function useAppUpdates(): void {
  const route = useSegments().join('/');
  useEffect(() => (IS_ENABLED ? watchInput(getIdleTimeout(route)) : undefined), [route]);
  useEffect(() => (IS_ENABLED ? watchForUpdates() : undefined), []);
}

/** Returns undefined for a screen that may hold typed text, which a reload would lose. */
function getIdleTimeout(route: string): number | undefined {
  // A bill is stored as it is typed, and a PC can stay on this screen for weeks.
  if (route.endsWith('sales/new')) return 4 * HOUR_MS;
  return /\(tabs\)|receipts|sign-in/.test(route) ? 5 * MINUTE_MS : undefined;
}

function watchInput(idleTimeoutMs: number | undefined): () => void {
  const controller = new AbortController();
  const handleInput = () => markTabInUse(idleTimeoutMs);
  for (const name of INPUT_EVENTS) {
    window.addEventListener(name, handleInput, { capture: true, signal: controller.signal });
  }
  handleInput();
  return () => controller.abort();
}
