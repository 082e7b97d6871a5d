import { useLingui } from '@lingui/react/macro';
import { EmptyState } from '@/ui';

export function NoCustomers({ isFiltered }: { isFiltered: boolean }) {
  const { t } = useLingui();
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t`No customer matches`}
      message={t`Try the initials, the village or the phone’s last digits.`}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t`No customers yet`}
      message={t`Add the farmers who buy on credit, to keep track of what they owe.`}
    />
  );
}
