import { getCustomer } from '@books/replica/queries/customers';
import { router } from 'expo-router';
import { useShopQuery } from '@/shop';
import { RowCard } from '@/ui';
import { CustomerRow } from './CustomerRow';

/** The customer of a document, with their present balance. */
export function CustomerLink({ customerId }: { customerId: string }) {
  const customer = useShopQuery(getCustomer, customerId);
  if (!customer) return null;
  return (
    <RowCard>
      <CustomerRow customer={customer} onPress={() => router.push(`/customers/${customer.id}`)} />
    </RowCard>
  );
}
