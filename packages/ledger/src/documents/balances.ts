import type { Books } from '../books/books.ts';
import type { Stored } from '../records/collections.ts';

/** Adds `amount` to a customer's debt. A merged customer passes it on to its merge target. */
export function addCustomerDebt(books: Books, customerId: string, amount: number): void {
  const customer = books.get('customers', customerId);
  if (customer.mergedIntoId === undefined) {
    books.put('customers', { ...customer, balance: customer.balance + amount });
    return;
  }
  books.put('customers', { ...customer, mergedBalance: (customer.mergedBalance ?? 0) + amount });
  addCustomerDebt(books, customer.mergedIntoId, amount);
}

export function addSupplierDebt(books: Books, supplierId: string, amount: number): void {
  const supplier = books.get('suppliers', supplierId);
  books.put('suppliers', { ...supplier, balance: supplier.balance + amount });
}

/** Follows merges to the customer that holds the balance. */
export function getMergeRoot(books: Books, customerId: string): Stored<'customers'> {
  const customer = books.get('customers', customerId);
  return customer.mergedIntoId ? getMergeRoot(books, customer.mergedIntoId) : customer;
}
