import { useRef } from 'react';

/** Wraps `action` so that a second tap is ignored while the first is still running. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const isRunning = useRef(false);
  return async (...args: Args): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    await action(...args).finally(() => (isRunning.current = false));
  };
}
