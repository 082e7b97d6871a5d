import { getCustomer } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { useShopQuery } from '@/shop';

/**
 * Returns the balance that `customer` would have without a document that is being corrected. That
 * document added `change` to the balance of `documentCustomerId`, who may be someone else.
 */
export function useBalanceWithout(
  customer: Customer,
  documentCustomerId: string | undefined,
  change: number,
): number {
  const documentCustomer = useShopQuery(getCustomer, documentCustomerId);
  return documentCustomer?.id === customer.id ? customer.balance - change : customer.balance;
}
