import { DAY_MS } from '@books/ledger';
import { buildCustomer, buildProduct, buildSale } from './change-builders.ts';
import { toFen } from './units.ts';

/** Has an ApiUser add a customer who bought one bag on credit for `yuan`, `ageInDays` ago. */
export async function seedDebtor(owner, yuan, { ageInDays = 0, ...customerFields } = {}) {
  const [product, customer] = await owner.saveInputs(buildProduct(), buildCustomer(customerFields));
  const fields = { customerId: customer.id, paid: 0, at: Date.now() - ageInDays * DAY_MS };
  await owner.saveInputs(buildSale(product, 1, toFen(yuan), fields));
  return customer;
}
