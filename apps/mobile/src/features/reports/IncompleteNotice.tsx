import { useLingui } from '@lingui/react/macro';
import { Notice } from '@/ui';
import { useIsHistoryComplete } from '../sync/DownloadNotice';

/** Returns a warning for as long as the device lacks part of the shop's history. */
export function useIncompleteMessage(): string | undefined {
  const { t } = useLingui();
  return useIsHistoryComplete()
    ? undefined
    : t`These totals are incomplete until all history has downloaded.`;
}

export function IncompleteNotice() {
  return <Notice tone="debt" message={useIncompleteMessage()} />;
}
