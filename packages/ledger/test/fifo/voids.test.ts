import { beforeEach, describe, expect, test } from 'vitest';
import { LedgerShop } from '../../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';

let shop, product, onCredit;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
  onCredit = { customerId: (await shop.addCustomer()).id, paid: 0 };
});

describe('with 10 packs at ¥50 and then 10 at ¥60', () => {
  let first, second;

  beforeEach(async () => {
    first = await shop.buyPacks(product, 10, toFen(50));
    second = await shop.buyPacks(product, 10, toFen(60));
  });

  test('voiding a sale re-costs the sales after it', async () => {
    const mistake = await shop.sellPacks(product, 12);
    const later = await shop.sellPacks(product, 3);
    await shop.voidDocument('sale', mistake);

    expect(shop.listPacksLeft(first, second)).toEqual([7, 10]);
    expect(shop.getRecord('sales', later).cost).toBe(toFen(150));
  });

  test('a void mirrors the moves of its document', async () => {
    const sale = await shop.sellPacks(product, 12);
    await shop.voidDocument('sale', sale);

    const moves = shop.listRecords('stockMoves').filter((move) => move.refId === sale.id);
    expect(moves.map(({ kind, delta }) => `${kind} ${delta}`)).toEqual([
      'sale -10000',
      'sale -2000',
      'void 10000',
      'void 2000',
    ]);
  });

  test('a purchase that has been sold from cannot be voided', async () => {
    await shop.sellPacks(product, 1);

    await expect(shop.voidDocument('purchase', first)).rejects.toMatchObject({
      code: 'batch_consumed',
    });
  });

  test('a sale that syncs after its batch was voided falls to the next batch', async () => {
    const createdAt = shop.now + 1;
    await shop.voidDocument('purchase', first);

    expect((await shop.sellPacks(product, 1, toFen(80), {}, { createdAt })).cost).toBe(toFen(60));
  });
});

test('a second void of a sale does nothing', async () => {
  await shop.buyPacks(product, 15, toFen(50));
  const sale = await shop.sellPacks(product, 3, toFen(80), onCredit);
  await shop.voidDocument('sale', sale);
  await shop.voidDocument('sale', sale);

  expect(shop.getRecord('products', product).stock).toBe(toQty(15));
  expect(shop.getRecord('customers', { id: onCredit.customerId }).balance).toBe(0);
});

test('correcting a purchase re-costs its sales and the debt to the supplier', async () => {
  const mistake = await shop.buyPacks(product, 200, toFen(1350));
  const sale = await shop.sellPacks(product, 1);
  await shop.buyPacks(product, 200, toFen(135), { replaces: mistake.id });

  expect(shop.getRecord('sales', sale).cost).toBe(toFen(135));
  expect(shop.getRecord('suppliers', shop.supplier).balance).toBe(toFen(27_000));
});
