import { DAY_MS, LIMITS } from '@books/ledger';
import { readLedgerPages } from '@books/replica/queries/legal-ledgers';
import { expect } from 'vitest';
import { test } from './pesticide-shop.ts';

async function readLedger(shop, side, range = { from: 0, to: LIMITS.timestamp }) {
  const pages = await Array.fromAsync(
    readLedgerPages(shop.database, { side, productKinds: ['pesticide'], range }),
  );
  return pages.flat().map((row) => [row.qty / 1000, (row.buyer ?? row.supplier).name, ...row.lots]);
}

test("the sales ledger shows a return with the sale's buyer and lot, and leaves out a void", async ({
  shop,
}) => {
  await shop.buyLot('A1', 2);
  await shop.buyLot('B2', 9);
  const sale = await shop.sellPacks(shop.pesticide, 3);
  await shop.recordBuyer(sale);
  await shop.returnPacks(sale, 1);
  await shop.voidDocument('sale', await shop.sellToCustomer(shop.pesticide, 4));

  expect(await readLedger(shop, 'sales')).toEqual([
    [3, '客户乙', 'A1', 'B2'],
    [-1, '客户乙', 'B2'],
  ]);
});

test('the purchase ledger shows a return to the supplier, and leaves out a void', async ({
  shop,
}) => {
  const purchase = await shop.buyLot('A1', 5);
  await shop.saveChange('purchaseReturn.post', {
    purchaseId: purchase.id,
    lines: [{ line: 0, qty: 2000, amount: 0 }],
    refund: 0,
    method: 'cash',
  });
  await shop.voidDocument('purchase', await shop.buyLot('B2', 9));

  expect(await readLedger(shop, 'purchases')).toEqual([
    [5, '供应商甲', 'A1'],
    [-2, '供应商甲', 'A1'],
  ]);
});

test('a ledger holds only its kinds, from the start of its range up to the end', async ({
  shop,
}) => {
  const range = { from: Date.now() - 2 * DAY_MS, to: Date.now() - DAY_MS };
  for (const [index, at] of [range.from - 1, range.from, range.to].entries()) {
    await shop.sellPacks(shop.pesticide, index + 1, { at, customerId: shop.customer.id });
  }
  await shop.sellPacks(shop.restricted, 9, { at: range.from });

  expect(await readLedger(shop, 'sales', range)).toEqual([[2, '客户甲']]);
});
