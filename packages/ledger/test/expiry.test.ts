import { getStockLineId, isBatchExpired, listDrawnBatches } from '@books/ledger';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectRefusal } from '../../../test/support/expect-refusal.ts';
import { LedgerShop } from '../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
});

test.each([
  ['2026-02-28', true],
  ['2026-03-01', false],
  [undefined, false],
])('on 2026-03-01, a batch with expiresOn=%s is expired: %s', (expiresOn, expected) => {
  expect(isBatchExpired({ expiresOn }, '2026-03-01')).toBe(expected);
});

test.each([
  { packs: 10, namedIndex: undefined },
  { packs: 11, namedIndex: undefined },
  { packs: 10, namedIndex: 2 },
  { packs: 11, namedIndex: 2 },
  { packs: 40, namedIndex: 1 },
])(
  'the preview for $packs packs, naming batch $namedIndex, agrees with the sale',
  async ({ packs, namedIndex }) => {
    const batches = [];
    for (const yuan of [50, 60, 70])
      batches.push(structuredClone(shop.getBatch(await shop.buyPacks(product, 10, toFen(yuan)))));
    const line = {
      productId: product.id,
      qty: toQty(packs),
      unit: 'pack',
      price: 0,
      batchId: batches[namedIndex]?.id,
    };

    const preview = listDrawnBatches(batches, line.qty, line.batchId);
    const sale = await shop.postChange('sale.post', { lines: [line], paid: 0, method: 'cash' });

    const { takings } = shop.getRecord('stockLines', { id: getStockLineId(sale.id, 0) });
    expect(preview.map((batch) => batch.id)).toEqual(takings.map((taking) => taking.batchId));
  },
);

describe('a lot that expires before it was produced', () => {
  const lot = { producedOn: '2026-02-02', expiresOn: '2026-02-01' };

  test('is refused on a purchase', () => {
    const lines = [{ productId: product.id, packs: 1, packCost: 0, ...lot }];

    return expectRefusal(shop.buyPacks(product, 1, 0, { lines }), 'expiry_before_production');
  });

  test('is refused as opening stock', () =>
    expectRefusal(shop.adjustStock('opening', product, 1, lot), 'expiry_before_production'));
});
