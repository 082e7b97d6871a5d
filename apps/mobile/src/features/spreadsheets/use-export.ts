import { t } from '@lingui/core/macro';
import { useAsyncAction } from '@/forms';

/** Runs an export or a print, and tracks its progress and its translated error. */
export function useExport() {
  const { runAction, isBusy, error } = useAsyncAction(
    () => t`The file could not be made. Free some space and try again.`,
  );
  return { runExport: runAction, isBusy, error };
}
