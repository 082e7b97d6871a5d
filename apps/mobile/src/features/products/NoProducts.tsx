import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '@/ui';

export function NoProducts({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useLingui();
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t`No product matches`}
      message={t`Try the name, its pinyin or its initials.`}
    />
  ) : (
    <EmptyState
      icon="sprout-outline"
      title={t`No products yet`}
      message={t`Add what you sell, and it appears here with its stock and price.`}
    />
  );
}
