import { describeRequestError } from '@/i18n/request-error-messages';
import { useAsyncAction } from './use-async-action';

/** Runs an action that needs the server, and tracks its progress and its translated error. */
export function useRequest() {
  const { runAction: runRequest, isBusy, error } = useAsyncAction(describeRequestError);
  return { runRequest, isBusy, error };
}
