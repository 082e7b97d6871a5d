import { useSyncExternalStore } from 'react';
import { useShop } from './shop-context';

const CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the shop's date, and renders again when it changes on a screen left open overnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, useShop().getToday);
}
