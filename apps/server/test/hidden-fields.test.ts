import { COLLECTION_NAMES, COLLECTIONS, getFields } from '@books/ledger';
import { uniq } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestServer } from '../../../test/support/test-server.ts';
import { PACK_COST, seedEveryCollection } from './sample-shop.ts';

const STAFF_PERMISSIONS = {
  none: {},
  allButViewing: {
    editPrice: true,
    purchase: true,
    manageProducts: true,
    manageCustomers: true,
    voidSale: true,
    promotions: true,
  },
  costOnly: { viewCost: true },
  profitOnly: { viewProfit: true },
  profitAndCost: { viewProfit: true, viewCost: true },
};

const NO_ONE = [];
const OWNER = ['owner'];
const COST = ['profitAndCost', ...OWNER];
const PROFIT = ['profitOnly', ...COST];
const EVERYONE = ['none', 'allButViewing', 'costOnly', ...PROFIT];

/** Who receives each restricted field, in at least one record. */
const FIELD_READERS = {
  'sales.cost': PROFIT,
  'sales.profit': PROFIT,
  'sales.lines.cost': PROFIT,
  'saleReturns.cost': PROFIT,
  'saleReturns.lines.cost': PROFIT,
  'adjustments.cost': PROFIT,
  'adjustments.lines.cost': PROFIT,
  'expenses.amount': PROFIT,
  'stockLines.cost': PROFIT,

  'products.stockValue': COST,
  'products.lastCost': COST,
  'suppliers.balance': COST,
  'purchases.lines.packCost': COST,
  'purchases.lines.amount': COST,
  'purchases.freight': COST,
  'purchases.total': COST,
  'purchases.paid': COST,
  'purchaseReturns.lines.amount': COST,
  'purchaseReturns.lines.cost': COST,
  'purchaseReturns.total': COST,
  'purchaseReturns.cost': COST,
  'purchaseReturns.refund': COST,
  'supplierPayments.amount': COST,
  'supplierAdjustments.amount': COST,
  'adjustments.lines.packCost': COST,
  'batches.costIn': COST,
  'batches.costLeft': COST,
  'batches.unitCost': COST,
  'stockLines.statedCost': COST,
  'stockLines.takings.cost': COST,
  'stockLines.previousLastCost': COST,
  'stockMoves.cost': COST,

  'stockLines.amount': EVERYONE,
  'buyerRecords.idNumber': OWNER,

  'shops.fieldTimes': NO_ONE,
  'members.fieldTimes': NO_ONE,
  'products.fieldTimes': NO_ONE,
  'products.revisions': NO_ONE,
  'customers.fieldTimes': NO_ONE,
  'suppliers.fieldTimes': NO_ONE,
  'promotions.fieldTimes': NO_ONE,
  'promotions.revisions': NO_ONE,
};

/** Who receives a field of the records that match a filter. For `id`, that is the record itself. */
const RECORD_READERS = [
  ['activities.id', {}, OWNER],
  ['heldChanges.id', {}, OWNER],
  ['entries.id', { collection: 'sales' }, EVERYONE],
  ['entries.id', { collection: 'saleReturns' }, EVERYONE],
  ['entries.id', { collection: 'repayments' }, EVERYONE],
  ['entries.id', { collection: 'customerAdjustments' }, EVERYONE],
  ['entries.id', { collection: 'expenses' }, PROFIT],
  ['entries.id', { collection: 'purchases' }, COST],
  ['entries.id', { collection: 'purchaseReturns' }, COST],
  ['entries.id', { collection: 'supplierPayments' }, COST],
  ['entries.id', { collection: 'supplierAdjustments' }, COST],
  ['adjustments.cost', { kind: 'opening' }, COST],
  ['adjustments.lines.cost', { kind: 'opening' }, COST],
  ['stockLines.amount', { kind: 'sale' }, EVERYONE],
  ...['opening', 'purchase', 'purchaseReturn', 'transferOut', 'transferIn'].flatMap((kind) => [
    ['stockLines.amount', { kind }, COST],
    ['stockLines.cost', { kind }, COST],
  ]),
];

const booksByReader = {};
let server;

beforeAll(async () => {
  server = await TestServer.start();
  const owner = await server.createOwner();
  await seedEveryCollection(owner);
  for (const [name, perms] of Object.entries(STAFF_PERMISSIONS)) {
    booksByReader[name] = await (await server.createStaff(owner, perms)).pullBooks();
  }
  booksByReader.owner = await owner.pullBooks();
});
afterAll(() => server.dispose());

function listRestrictedPaths(prefix, fields) {
  return Object.entries(fields).flatMap(([name, { access, itemFields = {} }]) =>
    access ? `${prefix}.${name}` : listRestrictedPaths(`${prefix}.${name}`, itemFields),
  );
}

const listReaders = (isReceived) =>
  Object.keys(booksByReader).filter((name) => isReceived(booksByReader[name]));

function listFieldReaders(path, filter = {}) {
  const [collection, ...fieldNames] = path.split('.');
  const matchesFilter = (record) =>
    Object.entries(filter).every(([name, value]) => record[name] === value);
  return listReaders((books) => {
    let values = books[collection].filter(matchesFilter);
    for (const name of fieldNames) values = values.flatMap((value) => value[name] ?? []);
    return values.length > 0;
  });
}

test('FIELD_READERS covers every restricted field', () => {
  const declaredPaths = COLLECTION_NAMES.flatMap((name) =>
    listRestrictedPaths(name, getFields(name)),
  );

  expect(Object.keys(FIELD_READERS).sort()).toEqual(declaredPaths.sort());
});

test('RECORD_READERS covers every collection whose access depends on the record', () => {
  const declared = COLLECTION_NAMES.filter(
    (name) => COLLECTIONS[name].getRowAccess ?? COLLECTIONS[name].getMoneyAccess,
  );

  expect(uniq(RECORD_READERS.map(([path]) => path.split('.')[0])).sort()).toEqual(declared.sort());
});

test.each(Object.entries(FIELD_READERS))('%s reaches %j', (path, expectedReaders) => {
  expect(listFieldReaders(path)).toEqual(expectedReaders);
});

test.each(RECORD_READERS)('%s where %j reaches %j', (path, filter, expectedReaders) => {
  expect(listFieldReaders(path, filter)).toEqual(expectedReaders);
});

test('no other field carries the purchase price or the purchase total', () => {
  const pricePattern = new RegExp(`":-?(${PACK_COST}|${10 * PACK_COST})[,}]`);

  expect(listReaders((books) => pricePattern.test(JSON.stringify(books)))).toEqual(COST);
});
