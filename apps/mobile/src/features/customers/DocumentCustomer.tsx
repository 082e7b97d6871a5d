import { getCustomer } from '@books/replica/queries/customers';
import { useShopQuery } from '@/shop';
import { RowCard } from '@/ui';
import { CustomerLink } from './CustomerLink';

/** The customer of a document, with their present balance. */
export function DocumentCustomer({ customerId }: { customerId: string }) {
  const customer = useShopQuery(getCustomer, customerId);
  return <RowCard>{customer && <CustomerLink customer={customer} />}</RowCard>;
}
