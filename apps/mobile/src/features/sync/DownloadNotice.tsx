import { useLingui } from '@lingui/react/macro';
import { useSyncStore } from '@/shop';
import { Notice } from '@/ui';

export function useIsHistoryComplete(): boolean {
  return useSyncStore((state) => state.download === undefined);
}

/** Warns that what a screen reads from history is still incomplete. */
export function DownloadNotice() {
  const { t } = useLingui();
  const isComplete = useIsHistoryComplete();
  return (
    <Notice
      tone="debt"
      message={
        !isComplete &&
        t`Older records are still downloading to this device. Wait for them before you rely on this.`
      }
    />
  );
}
