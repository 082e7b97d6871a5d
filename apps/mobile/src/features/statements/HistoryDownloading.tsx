import { useLingui } from '@lingui/react/macro';
import { useSyncStore } from '@/shop';
import { EmptyState } from '@/ui';

/** Replaces a statement while history is downloading, because it would silently lack documents. */
export function HistoryDownloading() {
  const { t } = useLingui();
  const percent = useSyncStore((state) => state.download?.percent ?? 100);
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t`Older records are still downloading (${percent}%)`}
      message={t`A statement needs all of them. Stay online, and it appears here by itself.`}
    />
  );
}
