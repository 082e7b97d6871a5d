import { DAY_MS, LIMITS } from '@books/ledger';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildCustomer,
  buildInput,
  buildProduct,
  buildPurchase,
  buildSale,
  buildSupplier,
} from '../../../test/support/change-builders.ts';
import { getRelativeDate } from '../../../test/support/stock-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import {
  countSalesMissingBuyer,
  getSaleBuyerView,
  listSalesMissingBuyer,
} from '../src/queries/buyers.ts';
import { getHomeOverview } from '../src/queries/home-overview.ts';
import { readLedgerPages } from '../src/queries/legal-ledgers.ts';
import { getRecall, searchLots } from '../src/queries/recall.ts';

const IDENTITY = { idNumber: '11010519491231002X', crop: '小麦', purpose: '杀虫' };

let server, owner, device, pesticide, restricted, customer, supplier;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
  device = await TestDevice.openSynced(owner);
  [pesticide, restricted, customer, supplier] = await device.saveInputs(
    buildProduct({ name: '草甘膦', kind: 'pesticide' }),
    buildProduct({ name: '毒死蜱', kind: 'restrictedPesticide' }),
    buildCustomer({ phone: '13800000001' }),
    buildSupplier(),
  );
});

const saveInput = async (input) => (await device.saveInputs(input))[0];
const sellPacks = (product, packs, fields) => saveInput(buildSale(product, packs, 8000, fields));
const sellToCustomer = (product, packs) => sellPacks(product, packs, { customerId: customer.id });
const recordBuyer = (sale, fields) =>
  saveInput(buildInput('buyerRecord.post', { saleId: sale.id, name: '客户乙', ...fields }));
const voidDocument = (type, { id }) => saveInput(buildInput(`${type}.void`, { id }));
const returnPacks = (sale, packs) =>
  saveInput(
    buildInput('saleReturn.post', {
      saleId: sale.id,
      lines: [{ line: 0, qty: packs * 1000 }],
      refund: packs * 8000,
      method: 'cash',
    }),
  );
const buyLot = (lot, packs) =>
  saveInput(
    buildPurchase(pesticide, packs, 0, {
      supplierId: supplier.id,
      lines: [{ productId: pesticide.id, packs, packCost: 5000, lot }],
    }),
  );

describe('sales that lack buyer details', () => {
  const listMissingIds = async () =>
    (await listSalesMissingBuyer(device.database, { limit: 10 })).map(({ sale }) => sale.id);

  test('a pesticide sale needs a customer or a name', async () => {
    await sellToCustomer(pesticide, 1);
    await recordBuyer(await sellPacks(pesticide, 1));
    const anonymousSale = await sellPacks(pesticide, 1);

    expect(await listMissingIds()).toEqual([anonymousSale.id]);
  });

  test('a restricted sale is listed until its records together have ID number, crop and purpose', async () => {
    const sale = await sellToCustomer(restricted, 1);
    await recordBuyer(sale, { idNumber: IDENTITY.idNumber, crop: '小麦' });
    expect(await listMissingIds()).toEqual([sale.id]);

    await recordBuyer(sale, { purpose: '杀虫' });

    expect(await listMissingIds()).toEqual([]);
  });

  test('a void buyer record does not count, and a void sale needs none', async () => {
    await voidDocument('buyerRecord', await recordBuyer(await sellPacks(pesticide, 1)));
    await voidDocument('sale', await sellPacks(pesticide, 1));

    expect(await countSalesMissingBuyer(device.database)).toBe(1);
  });

  test.each([
    [0, 1],
    [29, 1],
    [30, 0],
  ])('%d days after a sale without a buyer, Home counts %d', async (dayCount, expected) => {
    await sellPacks(pesticide, 1);

    const overview = await getHomeOverview(device.database, getRelativeDate(dayCount), 480);
    expect(overview.missingBuyerCount).toBe(expected);
  });

  test('a correction by staff keeps the ID number that their device never receives', async () => {
    const sale = await sellPacks(restricted, 1);
    await recordBuyer(sale, IDENTITY);
    await device.syncAll();
    const staffDevice = await TestDevice.openSynced(
      await server.createStaff(owner, { voidSale: true }),
    );

    const [correction] = await staffDevice.saveInputs(
      buildSale(restricted, 2, 8000, { replaces: sale.id }),
    );
    await staffDevice.syncAll();
    await device.syncAll();

    expect((await getSaleBuyerView(staffDevice.database, correction.id)).buyer).toMatchObject({
      hasIdNumber: true,
      idNumber: undefined,
    });
    expect((await getSaleBuyerView(device.database, correction.id)).buyer).toMatchObject(IDENTITY);
  });

  test('details added to a correction carry over to the next one', async () => {
    const correction = await sellPacks(restricted, 2, {
      replaces: (await sellPacks(restricted, 1)).id,
    });
    await recordBuyer(correction, IDENTITY);

    await sellPacks(restricted, 3, { replaces: correction.id });

    expect(await listMissingIds()).toEqual([]);
  });
});

describe('legal ledgers', () => {
  async function readLedger(side, range = { from: 0, to: LIMITS.timestamp }) {
    const pages = await Array.fromAsync(
      readLedgerPages(device.database, { side, productKinds: ['pesticide'], range }),
    );
    return pages
      .flat()
      .map((row) => [row.qty / 1000, (row.buyer ?? row.supplier).name, ...row.lots]);
  }

  test("the sales ledger shows a return with the sale's buyer and lot, and leaves out a void", async () => {
    await buyLot('A1', 2);
    await buyLot('B2', 9);
    const sale = await sellPacks(pesticide, 3);
    await recordBuyer(sale);
    await returnPacks(sale, 1);
    await voidDocument('sale', await sellToCustomer(pesticide, 4));

    expect(await readLedger('sales')).toEqual([
      [3, '客户乙', 'A1', 'B2'],
      [-1, '客户乙', 'B2'],
    ]);
  });

  test('the purchase ledger shows a return to the supplier, and leaves out a void', async () => {
    const purchase = await buyLot('A1', 5);
    await saveInput(
      buildInput('purchaseReturn.post', {
        purchaseId: purchase.id,
        lines: [{ line: 0, qty: 2000, amount: 0 }],
        refund: 0,
        method: 'cash',
      }),
    );
    await voidDocument('purchase', await buyLot('B2', 9));

    expect(await readLedger('purchases')).toEqual([
      [5, '供应商甲', 'A1'],
      [-2, '供应商甲', 'A1'],
    ]);
  });

  test('a ledger holds only its kinds, from the start of its range up to the end', async () => {
    const range = { from: Date.now() - 2 * DAY_MS, to: Date.now() - DAY_MS };
    for (const [index, at] of [range.from - 1, range.from, range.to].entries()) {
      await sellPacks(pesticide, index + 1, { at, customerId: customer.id });
    }
    await sellPacks(restricted, 9, { at: range.from });

    expect(await readLedger('sales', range)).toEqual([[2, '客户甲']]);
  });
});

describe('a recall', () => {
  async function listBuyers(search) {
    const [{ batch }] = await searchLots(device.database, { search, limit: 1 });
    const { rows } = await getRecall(device.database, batch.id);
    return rows.map(({ buyer, qty }) => [buyer.name, buyer.phone, qty / 1000]);
  }

  test('covers every delivery of the lot and no other lot', async () => {
    for (const lot of ['A1', 'B2', 'a1']) await buyLot(lot, 2);
    await sellToCustomer(pesticide, 3);
    await sellToCustomer(pesticide, 2);
    await recordBuyer(await sellPacks(pesticide, 1), { phone: '139' });

    expect(await listBuyers('A1')).toEqual([
      ['客户乙', '139', 1],
      ['客户甲', '13800000001', 3],
    ]);
  });

  test('is net of returns and voids', async () => {
    await buyLot('A1', 10);
    await returnPacks(await sellToCustomer(pesticide, 3), 1);
    await returnPacks(await sellPacks(pesticide, 2), 2);
    await voidDocument('sale', await sellPacks(pesticide, 1));

    expect(await listBuyers('A1')).toEqual([['客户甲', '13800000001', 2]]);
  });

  test('includes a sale that was recorded before its purchase', async () => {
    await sellToCustomer(pesticide, 2);
    await buyLot('A1', 10);

    expect(await listBuyers('A1')).toEqual([['客户甲', '13800000001', 2]]);
  });

  test('follows stock that was transferred to another product', async () => {
    await buyLot('A1', 1);
    await saveInput(
      buildInput('transfer.post', {
        sourceProductId: pesticide.id,
        sourceQty: 1000,
        targetProductId: restricted.id,
        targetQty: 20_000,
      }),
    );
    await sellToCustomer(restricted, 4);

    expect(await listBuyers('A1')).toEqual([['客户甲', '13800000001', 4]]);
  });

  test('names the customer that a buyer was merged into', async () => {
    await buyLot('A1', 5);
    const duplicate = await saveInput(buildCustomer({ name: '客户丙' }));
    await sellPacks(pesticide, 1, { customerId: duplicate.id });
    await saveInput(
      buildInput('customerMerge.post', { sourceId: duplicate.id, targetId: customer.id }),
    );

    expect(await listBuyers('A1')).toEqual([['客户甲', '13800000001', 1]]);
  });
});
