import { useLingui } from '@lingui/react/macro';
import { useSyncStore } from '@/shop';
import { Notice } from '@/ui';

/** Returns a warning for as long as the device lacks part of the shop's history. */
export function useIncompleteMessage(): string | undefined {
  const { t } = useLingui();
  const isDownloading = useSyncStore((status) => status.download !== undefined);
  return isDownloading
    ? t`These totals are incomplete until all history has downloaded.`
    : undefined;
}

export function IncompleteNotice() {
  return <Notice tone="debt" message={useIncompleteMessage()} />;
}
