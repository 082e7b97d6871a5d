import type { Customer } from '@books/replica/queries/customers';
import { t } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';
import { Badge, ListRow, Money, Monogram, Text } from '@/ui';

/** Village and phone tail tell apart farmers who share a name. */
export function describeCustomer({ village, phone }: Customer): string {
  const phoneTail = phone?.replace(/\D/g, '').slice(-4);
  return joinDetails(village, phoneTail && t`*${phoneTail}`);
}

export function getBalanceLabel(balance: number): string {
  if (balance === 0) return t`Settled`;
  return balance > 0 ? t`Owes` : t`In credit`;
}

export function CustomerRow({ customer, onPress }: { customer: Customer; onPress?: () => void }) {
  const { name, balance } = customer;
  const tone = balance > 0 ? 'debt' : 'accent';
  return (
    <ListRow
      title={name}
      subtitle={describeCustomer(customer)}
      leading={<Monogram name={name} isRound />}
      badges={customer.archived && <Badge tone="muted" label={t`Archived`} />}
      onPress={onPress}
    >
      {balance !== 0 && <Money fen={Math.abs(balance)} variant="heading" tone={tone} />}
      <Text variant="detail" tone="muted">
        {getBalanceLabel(balance)}
      </Text>
    </ListRow>
  );
}

export function WalkInRow() {
  return (
    <ListRow
      title={t`Walk-in`}
      leading={<Monogram icon="account-outline" tone="muted" isRound />}
    />
  );
}
