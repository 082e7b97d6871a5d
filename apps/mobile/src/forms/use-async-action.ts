import { useState } from 'react';
import { useSingleFlight } from './use-single-flight';

/** Runs one action at a time, and tracks its progress and its failure as `describeError` words it. */
export function useAsyncAction(describeError: (cause: unknown) => string) {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();
  const runAction = useSingleFlight(async (action: () => Promise<unknown>) => {
    setIsBusy(true);
    setError(undefined);
    try {
      await action();
    } catch (cause) {
      setError(describeError(cause));
    }
    setIsBusy(false);
  });
  return { runAction, isBusy, error, setError };
}
