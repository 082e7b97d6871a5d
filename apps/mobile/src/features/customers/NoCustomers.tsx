import type { CustomerGroup } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { EmptyState } from '@/ui';

interface NoCustomersProps {
  isFiltered: boolean;
  group?: CustomerGroup;
}

export function NoCustomers({ isFiltered, group = 'active' }: NoCustomersProps) {
  const { t } = useLingui();
  const canAdd = useShop().canMakeChange('customer.save');
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t`No customer matches`}
        message={t`Try the initials, the village or the phone’s last digits.`}
      />
    );
  }
  const texts = {
    active: {
      title: t`No customers yet`,
      message: canAdd
        ? t`Add the farmers who buy on credit, to keep track of what they owe.`
        : t`Ask the owner to add the farmers who buy on credit.`,
    },
    owing: {
      title: t`Nobody owes anything`,
      message: t`A customer appears here after a sale on credit.`,
    },
    inCredit: {
      title: t`Nobody has prepaid`,
      message: t`Open a customer to take a prepayment.`,
    },
    archived: {
      title: t`No archived customers`,
      message: t`Archive a customer who no longer comes. Their ledger is kept.`,
    },
  };
  return <EmptyState icon="account-multiple-outline" {...texts[group]} />;
}
