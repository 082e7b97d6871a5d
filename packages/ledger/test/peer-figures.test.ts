// Figures that the test suites of Odoo, ERPNext, Tryton and Beancount assert, or that follow from
// their assertions. The comment above each test names its source.

import { DAY_MS } from '@books/ledger';
import { beforeEach, expect, test } from 'vitest';
import { LedgerShop, START_TIME } from '../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  // A price of 0 lets a walk-in return goods without a refund.
  product = await shop.addProduct({ packPrice: 0 });
});

const backdateToDay = (day) => ({ at: START_TIME - (10 - day) * DAY_MS });

const getCosts = (...sales) => sales.map((sale) => shop.getRecord('sales', sale).cost);

function expectStock(units, yuan) {
  expect(shop.getRecord('products', product)).toMatchObject({
    stock: toQty(units),
    stockValue: toFen(yuan),
  });
}

// odoo/odoo addons/stock_account/tests/test_stockvaluation.py
// test_fifo_perpetual_2
test('interleaved purchases and sales', async () => {
  await shop.buyPacks(product, 68, toFen(15));
  await shop.buyPacks(product, 140, toFen(15.5));
  const sale1 = await shop.sellPacks(product, 94);
  await shop.buyPacks(product, 40, toFen(16));
  await shop.buyPacks(product, 78, toFen(16.5));
  const sale2 = await shop.sellPacks(product, 116);
  const sale3 = await shop.sellPacks(product, 62);
  const sale4 = await shop.sellPacks(product, 10);

  expect(getCosts(sale1, sale2, sale3, sale4)).toEqual([1423, 1799, 1004, 165].map(toFen));
  expectStock(44, 726);
});

// odoo/odoo addons/stock_account/tests/test_stockvaluation.py
// test_fifo_negative_1
test('a sale before any purchase is settled by two purchases', async () => {
  const sale = await shop.sellPacks(product, 50);
  await shop.buyPacks(product, 40, toFen(15));
  await shop.buyPacks(product, 20, toFen(25));

  expect(getCosts(sale)).toEqual([850].map(toFen));
  expectStock(10, 250);
});

// odoo/odoo addons/stock_account/tests/test_stockvaluation.py
// test_fifo_negative_3
test('a sale after stock ran out is costed at last cost', async () => {
  await shop.buyPacks(product, 10, toFen(10));
  const sale1 = await shop.sellPacks(product, 10);
  const sale2 = await shop.sellPacks(product, 21);

  expect(getCosts(sale1, sale2)).toEqual([100, 210].map(toFen));
  expectStock(-21, -210);
});

// odoo/odoo addons/stock_account/tests/test_stockvaluationlayer.py
// TestStockValuationFIFO.test_return_delivery_1
test('a full return comes back at its original cost', async () => {
  await shop.buyPacks(product, 10, toFen(10));
  const sale = await shop.sellPacks(product, 10);
  await shop.buyPacks(product, 10, toFen(20));
  await shop.returnSale(sale, 10);

  expectStock(20, 300);
});

// odoo/odoo addons/stock_account/tests/test_stockvaluationlayer.py
// TestStockValuationFIFO.test_return_receipt_1
test('a supplier return reduces the oldest batch', async () => {
  const purchase = await shop.buyPacks(product, 10, toFen(10));
  await shop.buyPacks(product, 10, toFen(20));
  await shop.returnPurchase(purchase, 2, 0);

  expectStock(18, 280);
});

// odoo/odoo addons/stock_account/tests/test_stockvaluationlayer.py
// TestStockValuationFIFO.test_return_delivery_2
test('returned free goods cost nothing', async () => {
  await shop.buyPacks(product, 1, toFen(10));
  await shop.buyPacks(product, 1, toFen(0));
  await shop.sellPacks(product, 1);
  const sale = await shop.sellPacks(product, 1);
  await shop.returnSale(sale, 1);

  expect(getCosts(sale)).toEqual([0].map(toFen));
  expectStock(1, 0);
});

// odoo/odoo addons/stock_landed_costs/tests/test_stockvaluationlayer.py
// test_rounding_1
test('a cost that does not divide is spread to the fen', async () => {
  product = await shop.addProduct({ perPack: 3 });
  await shop.buyPacks(product, 1, toFen(100));
  const sale1 = await shop.sellLoose(product, 1);
  const sale2 = await shop.sellLoose(product, 1);
  const sale3 = await shop.sellLoose(product, 1);

  expect(getCosts(sale1, sale2, sale3)).toEqual([33.33, 33.34, 33.33].map(toFen));
  expectStock(0, 0);
});

// frappe/erpnext erpnext/stock/doctype/stock_ledger_entry/test_stock_ledger_entry.py
// test_dependent_gl_entry_reposting
test('a back-dated purchase changes the cost of a later sale', async () => {
  await shop.buyPacks(product, 5, toFen(10), backdateToDay(2));
  const sale = await shop.sellPacks(product, 5, 0, backdateToDay(4));
  await shop.buyPacks(product, 5, toFen(20), backdateToDay(1));

  expect(getCosts(sale)).toEqual([100].map(toFen));
  expectStock(5, 50);
});

// frappe/erpnext erpnext/stock/doctype/stock_ledger_entry/test_stock_ledger_entry.py
// test_sales_return_valuation_reposting
test('a partial return restores its share of cost', async () => {
  await shop.buyPacks(product, 5, toFen(100));
  const sale = await shop.sellPacks(product, 5);
  await shop.returnSale(sale, 2);

  expect(getCosts(sale)).toEqual([500].map(toFen));
  expectStock(2, 200);
});

// frappe/erpnext erpnext/stock/tests/test_valuation.py
// TestFIFOValuation.test_adding_negative_stock_keeps_rate
test('a partly settled shortfall keeps its estimated rate', async () => {
  await shop.buyPacks(product, 1, toFen(100));
  await shop.sellPacks(product, 6);
  await shop.buyPacks(product, 1, toFen(10));

  expectStock(-4, -400);
});

// frappe/erpnext erpnext/stock/doctype/stock_ledger_entry/test_stock_ledger_entry.py
// test_mixed_valuation_batches_fifo
test('a loss spans two batches', async () => {
  await shop.buyPacks(product, 10, toFen(10));
  await shop.buyPacks(product, 10, toFen(20));
  await shop.buyPacks(product, 5, toFen(15));
  await shop.adjustStock('loss', product, 15);

  expectStock(10, 175);
});

// tryton/tryton modules/product_cost_fifo/tests/scenario_product_cost_fifo.rst
// scenario
test('consecutive sales cross a batch boundary', async () => {
  await shop.buyPacks(product, 4, toFen(10));
  await shop.buyPacks(product, 2, toFen(25));
  const sale1 = await shop.sellPacks(product, 3);
  const sale2 = await shop.sellPacks(product, 1);
  const sale3 = await shop.sellPacks(product, 1);

  expect(getCosts(sale1, sale2, sale3)).toEqual([30, 10, 25].map(toFen));
  expectStock(1, 25);
});

// beancount/beancount beancount/parser/booking_full_test.py
// TestBookAmbiguousFIFO.test_ambiguous__FIFO__test_match_against_partial_first_lot
test('a sale takes from the batch with the earliest date', async () => {
  await shop.buyPacks(product, 5, toFen(111.11), backdateToDay(2));
  await shop.buyPacks(product, 4, toFen(100), backdateToDay(1));
  await shop.buyPacks(product, 6, toFen(122.22), backdateToDay(3));
  const sale = await shop.sellPacks(product, 2, 0, backdateToDay(4));

  expect(getCosts(sale)).toEqual([200].map(toFen));
  expectStock(13, 1488.87);
});

// beancount/beancount beancount/parser/booking_full_test.py
// TestBookAmbiguousFIFO.test_ambiguous__FIFO__test_complete_match_against_first_three_lots
test('a sale of everything costs the sum of all batches', async () => {
  await shop.buyPacks(product, 5, toFen(111.11), backdateToDay(2));
  await shop.buyPacks(product, 4, toFen(100), backdateToDay(1));
  await shop.buyPacks(product, 6, toFen(122.22), backdateToDay(3));
  const sale = await shop.sellPacks(product, 15, 0, backdateToDay(4));

  expect(getCosts(sale)).toEqual([1688.87].map(toFen));
  expectStock(0, 0);
});
