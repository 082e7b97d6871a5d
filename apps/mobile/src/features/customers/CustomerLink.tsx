import type { Customer } from '@books/replica/queries/customers';
import { router } from 'expo-router';
import { CustomerRow, WalkInRow } from './CustomerRow';

/** A document's customer, as a row that opens their ledger. */
export function CustomerLink({ customer }: { customer: Customer | undefined }) {
  if (!customer) return <WalkInRow />;
  return (
    <CustomerRow customer={customer} onPress={() => router.push(`/customers/${customer.id}`)} />
  );
}
