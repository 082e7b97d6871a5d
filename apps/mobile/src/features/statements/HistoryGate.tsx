import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSyncStore } from '@/shop';
import { EmptyState } from '@/ui';

/** Withholds a statement while history is downloading, because it would silently lack documents. */
export function HistoryGate({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  const percent = useSyncStore((state) => state.download?.percent);
  if (percent === undefined) return children;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t`Older records are still downloading (${percent}%)`}
      message={t`A statement needs all of them. Stay online, and it appears here by itself.`}
    />
  );
}
