import { useState } from 'react';
import { describeRequestError } from '@/i18n/request-error-messages';
import { useSingleFlight } from './use-single-flight';

/** Runs an action that needs the server, and tracks its progress and its translated error. */
export function useRequest() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();
  const runRequest = useSingleFlight(async (action: () => Promise<unknown>) => {
    setIsBusy(true);
    setError(undefined);
    await action().catch((cause: unknown) => setError(describeRequestError(cause)));
    setIsBusy(false);
  });
  return { runRequest, isBusy, error };
}
