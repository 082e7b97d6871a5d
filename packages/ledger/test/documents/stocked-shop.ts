import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen } from '../../../../test/support/units.ts';

/** The shop has 20 packs at ¥50. `onCredit` holds the fields of an unpaid sale to `customer`. */
export async function createStockedShop() {
  const shop = new LedgerShop();
  const product = await shop.addProduct();
  const customer = await shop.addCustomer();
  await shop.buyPacks(product, 20, toFen(50));
  return { shop, product, customer, onCredit: { customerId: customer.id, paid: 0 } };
}
