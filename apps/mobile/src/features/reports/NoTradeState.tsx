import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '@/ui';

export function NoTradeState() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="calendar-search-outline"
      title={t`Nothing in this period`}
      message={t`Choose other dates at the top.`}
    />
  );
}
