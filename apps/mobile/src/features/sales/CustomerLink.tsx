import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ListRow, Monogram } from '@/ui';
import { CustomerRow } from '../customers/CustomerRow';

/** A document's customer, as a row that opens their ledger. */
export function CustomerLink({ customer }: { customer: Customer | undefined }) {
  const { t } = useLingui();
  return customer ? (
    <CustomerRow customer={customer} onPress={() => router.push(`/customers/${customer.id}`)} />
  ) : (
    <ListRow
      title={t`Walk-in`}
      leading={<Monogram icon="account-outline" tone="muted" isRound />}
    />
  );
}
