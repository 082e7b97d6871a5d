import { DAY_MS, LIMITS } from '@books/ledger';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildRepayment } from '../../../test/support/change-builders.ts';
import { LedgerShop } from '../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

let shop, product, customer, onCredit;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
  customer = await shop.addCustomer();
  onCredit = { customerId: customer.id, paid: 0 };
  await shop.buyPacks(product, 20, toFen(50));
});

const getBalance = (record = customer) => shop.getRecord('customers', record).balance;
const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe('sales', () => {
  test('the unpaid part is added to the balance', async () => {
    await shop.sellPacks(product, 3, toFen(100), { customerId: customer.id, paid: toFen(100) });

    expect(getBalance()).toBe(toFen(200));
  });

  test.each([
    ['walk_in_unpaid', { paid: toFen(79.99) }],
    ['paid_exceeds_total', { paid: toFen(80.01) }],
    ['paid_exceeds_total', { secondPayment: { method: 'bank', amount: toFen(81) } }],
    ['discount_exceeds_total', { discount: toFen(81), paid: 0 }],
    ['unknown_reference', { customerId: crypto.randomUUID() }],
  ])('an ¥80 sale is refused with %s for %j', (code, fields) =>
    expectRefusal(shop.sellPacks(product, 1, toFen(80), fields), code),
  );

  test('a pack line holds whole packs', () =>
    expectRefusal(shop.sellPacks(product, 1.5), 'partial_pack'));

  test('a total past the limit is refused', () =>
    expectRefusal(shop.sellPacks(product, 2, LIMITS.money, onCredit), 'amount_too_large'));

  test('a line entered against another pack size is refused', async () => {
    const lines = [{ productId: product.id, qty: toQty(25), unit: 'pack', price: 0, perPack: 25 }];

    await expectRefusal(shop.sellPacks(product, 1, 0, { lines }), 'pack_size_changed');
  });

  test('a split payment yields one money entry for each method', async () => {
    const secondPayment = { method: 'mobile', channel: 'wechat', amount: toFen(30) };
    await shop.sellPacks(product, 1, toFen(80), { secondPayment });

    const entries = shop.listRecords('entries').filter((entry) => entry.account === 'money');
    expect(entries).toMatchObject([{ method: 'cash', amount: toFen(50) }, secondPayment]);
  });

  test('an id cannot be reused by another kind of document', async () => {
    const { id } = await shop.sellPacks(product, 1);

    await expectRefusal(shop.postInput(buildRepayment(customer.id, 1, { id })), 'duplicate_id');
  });

  test('`at` is never later than `createdAt`', async () => {
    const sale = await shop.sellPacks(product, 1, toFen(80), { at: shop.now + DAY_MS });

    expect(sale.at).toBe(sale.createdAt);
  });
});

describe('returns', () => {
  test('a line returned in parts credits exactly what was charged', async () => {
    const sale = await shop.sellPacks(product, 3, toFen(40), { ...onCredit, discount: toFen(20) });
    for (let count = 0; count < 3; count++) await shop.returnSale(sale, 1);

    expect(getBalance()).toBe(0);
  });

  test('more than is left of the line is refused', async () => {
    const sale = await shop.sellPacks(product, 3, toFen(80), onCredit);
    await shop.returnSale(sale, 2);

    await expectRefusal(shop.returnSale(sale, 2), 'return_exceeds_original');
  });

  test("a walk-in's return must be refunded in full", async () => {
    const sale = await shop.sellPacks(product, 1);

    await expectRefusal(
      shop.returnSale(sale, 1, { refund: toFen(79.99) }),
      'walk_in_refund_mismatch',
    );
  });

  test('a return stands after its sale when the clock is behind', async () => {
    const sale = await shop.sellPacks(product, 1, toFen(80), onCredit);

    expect((await shop.returnSale(sale, 1, {}, { createdAt: sale.at - DAY_MS })).at).toBe(
      sale.at + 1,
    );
  });

  test('a sale with a posted return cannot be voided', async () => {
    const sale = await shop.sellPacks(product, 2, toFen(80), onCredit);
    await shop.returnSale(sale, 1);

    await expectRefusal(shop.voidDocument('sale', sale), 'document_has_returns');
  });

  test('a void sale takes no return', async () => {
    const sale = await shop.sellPacks(product, 2, toFen(80), onCredit);
    await shop.voidDocument('sale', sale);

    await expectRefusal(shop.returnSale(sale, 1), 'document_void');
  });

  test('goods without a sale come back at the typed price and at last cost', async () => {
    const lines = [{ productId: product.id, qty: toQty(2), amount: toFen(150) }];
    const data = await shop.postChange('saleReturn.post', {
      customerId: customer.id,
      lines,
      refund: 0,
      method: 'cash',
    });

    expect(shop.getRecord('saleReturns', data)).toMatchObject({
      total: toFen(150),
      cost: toFen(100),
    });
  });
});

describe('corrections', () => {
  test('a correction takes the time of the document that it replaces', async () => {
    const mistake = await shop.sellPacks(product, 5);

    expect((await shop.sellPacks(product, 2, toFen(80), { replaces: mistake.id })).at).toBe(
      mistake.at,
    );
  });

  test('a refused correction leaves the books untouched', async () => {
    const sale = await shop.sellPacks(product, 5, toFen(80), onCredit);
    const before = structuredClone(shop.tables);

    await expectRefusal(
      shop.sellPacks(product, 2, toFen(80), { replaces: sale.id, paid: 0 }),
      'walk_in_unpaid',
    );
    expect(shop.tables).toEqual(before);
  });

  test('a document can be replaced only once', async () => {
    const { id: replaces } = await shop.sellPacks(product, 5);
    await shop.sellPacks(product, 2, toFen(80), { replaces });

    await expectRefusal(
      shop.sellPacks(product, 3, toFen(80), { replaces }),
      'document_already_corrected',
    );
  });
});

describe('balances', () => {
  test('an overpayment leaves store credit', async () => {
    await shop.sellPacks(product, 1, toFen(80), onCredit);
    await shop.postInput(buildRepayment(customer.id, toFen(100)));

    expect(getBalance()).toBe(-toFen(20));
  });

  test('a forgiven remainder lowers the debt with the repayment', async () => {
    await shop.sellPacks(product, 1, toFen(83), onCredit);
    await shop.postInput(buildRepayment(customer.id, toFen(80), { forgiven: toFen(3) }));

    expect(getBalance()).toBe(0);
  });

  test("a merged customer's earlier and later debts go to the target", async () => {
    const target = await shop.addCustomer();
    await shop.sellPacks(product, 1, toFen(80), onCredit);
    await shop.postChange('customerMerge.post', { sourceId: customer.id, targetId: target.id });
    await shop.sellPacks(product, 1, toFen(70), onCredit);

    expect([getBalance(), getBalance(target)]).toEqual([0, toFen(150)]);
  });

  test('voiding a merge separates the debts again', async () => {
    const target = await shop.addCustomer();
    const merge = await shop.postChange('customerMerge.post', {
      sourceId: customer.id,
      targetId: target.id,
    });
    await shop.sellPacks(product, 1, toFen(80), onCredit);
    await shop.sellPacks(product, 1, toFen(70), { customerId: target.id, paid: 0 });
    await shop.voidDocument('customerMerge', merge);

    expect([getBalance(), getBalance(target)]).toEqual([toFen(80), toFen(70)]);
  });

  test('two customers cannot be merged into each other', async () => {
    const target = await shop.addCustomer();
    await shop.postChange('customerMerge.post', { sourceId: customer.id, targetId: target.id });

    await expectRefusal(
      shop.postChange('customerMerge.post', { sourceId: target.id, targetId: customer.id }),
      'customer_already_merged',
    );
  });
});
