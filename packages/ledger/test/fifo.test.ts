import { getStockLineId, HOUR_MS, MINUTE_MS } from '@books/ledger';
import { beforeEach, describe, expect, test } from 'vitest';
import { LedgerShop } from '../../../test/support/ledger-shop.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

let shop, product, onCredit;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct();
  onCredit = { customerId: (await shop.addCustomer()).id, paid: 0 };
});

const getProduct = () => shop.getRecord('products', product);
const getSale = (sale) => shop.getRecord('sales', sale);

describe('rounding', () => {
  test('a whole bag costs what was paid for it', async () => {
    product = await shop.addProduct({ perPack: 40 });
    await shop.buyPacks(product, 1, toFen(135));

    expect((await shop.sellPacks(product, 1)).cost).toBe(toFen(135));
    expect(getProduct().stockValue).toBe(0);
  });

  test('a unit that costs less than a fen still carries cost', async () => {
    product = await shop.addProduct({ perPack: 1000 });
    await shop.buyPacks(product, 1, toFen(4));

    expect((await shop.sellLoose(product, 500)).cost).toBe(toFen(2));
    expect((await shop.sellLoose(product, 500)).cost).toBe(toFen(2));
  });

  test('a line amount is rounded half up', async () => {
    product = await shop.addProduct({ perPack: 25 });

    expect((await shop.sellLoose(product, 2.5, toFen(3.33))).total).toBe(toFen(8.33));
  });
});

describe('with 10 packs at ¥50 and then 10 at ¥60', () => {
  let first, second;
  const getPacksLeft = () =>
    [first, second].map((purchase) => shop.getBatch(purchase).qtyLeft / 1000);

  beforeEach(async () => {
    first = await shop.buyPacks(product, 10, toFen(50));
    second = await shop.buyPacks(product, 10, toFen(60));
  });

  test('a sale spanning two batches costs each part at its own price', async () => {
    expect(await shop.sellPacks(product, 12, toFen(80))).toMatchObject({
      cost: toFen(620),
      profit: toFen(340),
    });
    expect(getPacksLeft()).toEqual([0, 8]);
  });

  test('voiding a sale re-costs the sales after it', async () => {
    const mistake = await shop.sellPacks(product, 12);
    const later = await shop.sellPacks(product, 3);
    await shop.voidDocument('sale', mistake);

    expect(getPacksLeft()).toEqual([7, 10]);
    expect(getSale(later).cost).toBe(toFen(150));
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

  test('the earlier sale gets the older batch although it arrives later', async () => {
    const createdAt = shop.now + HOUR_MS;
    const later = await shop.sellPacks(
      product,
      8,
      toFen(80),
      {},
      { createdAt: createdAt + 5 * MINUTE_MS },
    );
    const earlier = await shop.sellPacks(product, 8, toFen(80), {}, { createdAt });

    expect([earlier.cost, getSale(later).cost]).toEqual([toFen(400), toFen(460)]);
  });

  test('a return reverses the takings last first', async () => {
    const sale = await shop.sellPacks(product, 12, toFen(80), onCredit);

    expect(await shop.returnSale(sale, 3)).toMatchObject({ total: toFen(240), cost: toFen(170) });
    expect(getPacksLeft()).toEqual([1, 10]);
  });

  test('a sale keeps its figures after a return', async () => {
    const sale = await shop.sellPacks(product, 12, toFen(80), onCredit);
    await shop.returnSale(sale, 3);

    expect(getSale(sale)).toMatchObject({ total: toFen(960), cost: toFen(620) });
  });

  test('a line that names a batch takes from it first', async () => {
    const loss = await shop.adjustStock('loss', product, 11, {
      batchId: getStockLineId(second.id, 0),
    });

    expect(loss.cost).toBe(toFen(650));
  });

  test('a named batch stays named when its purchase is corrected', async () => {
    const loss = await shop.adjustStock('loss', product, 1, {
      batchId: getStockLineId(second.id, 0),
    });
    await shop.buyPacks(product, 10, toFen(65), { replaces: second.id });

    expect(shop.getRecord('adjustments', loss).cost).toBe(toFen(65));
  });

  test("a supplier return takes from its own purchase's batch", async () => {
    expect((await shop.returnPurchase(second, 2, toFen(110))).cost).toBe(toFen(120));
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

  test('a counted gain is valued at last cost', async () => {
    expect((await shop.adjustStock('count', product, 22)).cost).toBe(-toFen(120));
  });

  test('a transfer carries its FIFO cost to the target, also after a correction', async () => {
    const target = await shop.addProduct({ perPack: 40 });
    const transfer = {
      sourceProductId: product.id,
      sourceQty: toQty(20),
      targetProductId: target.id,
      targetQty: toQty(800),
    };
    await shop.postChange('transfer.post', transfer);
    await shop.buyPacks(product, 10, toFen(55), { replaces: first.id });

    expect(shop.getRecord('products', target)).toMatchObject({
      stock: toQty(800),
      stockValue: toFen(1150),
    });
  });
});

describe('shortfalls', () => {
  test('a shortfall is estimated at last cost', async () => {
    await shop.buyPacks(product, 10, toFen(50));

    expect(await shop.sellPacks(product, 12)).toMatchObject({ cost: toFen(600), estimated: true });
  });

  test('the next purchase replaces the estimate', async () => {
    await shop.buyPacks(product, 10, toFen(50));
    const sale = await shop.sellPacks(product, 12);
    await shop.buyPacks(product, 10, toFen(60));

    expect(getSale(sale)).toMatchObject({ cost: toFen(620), estimated: false });
    expect(getProduct()).toMatchObject({ stock: toQty(8), stockValue: toFen(480) });
  });

  test('what stays short keeps the rest of its estimate', async () => {
    await shop.buyPacks(product, 1, toFen(50));
    const sale = await shop.sellPacks(product, 11);
    await shop.buyPacks(product, 2, toFen(60));

    expect(getSale(sale)).toMatchObject({ cost: toFen(570), estimated: true });
    expect(getProduct()).toMatchObject({ stock: -toQty(8), stockValue: -toFen(400) });
  });

  test('free goods do not set the last cost', async () => {
    await shop.buyPacks(product, 1, toFen(50));
    await shop.buyPacks(product, 1, 0);

    expect((await shop.sellPacks(product, 3)).cost).toBe(toFen(100));
  });

  test('opening stock settles earlier sales and leaves the quantity counted', async () => {
    const sale = await shop.sellPacks(product, 5);
    await shop.adjustStock('opening', product, 95, { packCost: toFen(50) });

    expect(getProduct().stock).toBe(toQty(95));
    expect(getSale(sale).cost).toBe(toFen(250));
  });
});

describe('counts', () => {
  beforeEach(() => shop.buyPacks(product, 10, toFen(50)));

  test('a sale made before a count and synced after it is deducted once', async () => {
    const createdAt = shop.now + 1;
    const count = await shop.adjustStock('count', product, 8);
    await shop.sellPacks(product, 2, toFen(80), {}, { createdAt });

    expect(getProduct().stock).toBe(toQty(8));
    expect(shop.getRecord('adjustments', count).cost).toBe(0);
  });

  test('a sale between counting a product and saving the stock-take is no loss or gain', async () => {
    const countedAt = shop.now + 1;
    const count = await shop.adjustStock('count', product, 10, { countedAt });
    await shop.sellPacks(product, 2, toFen(80), {}, { createdAt: countedAt + 1 });

    expect(getProduct().stock).toBe(toQty(8));
    expect(shop.getRecord('adjustments', count).cost).toBe(0);
  });

  test('voiding a sale made before a count removes the gain', async () => {
    const mistake = await shop.sellPacks(product, 2);
    const count = await shop.adjustStock('count', product, 10);
    await shop.voidDocument('sale', mistake);

    expect(getProduct().stock).toBe(toQty(10));
    expect(shop.getRecord('adjustments', count).cost).toBe(0);
  });
});

test('a free batch is consumed in its turn', async () => {
  await shop.buyPacks(product, 1, 0);
  await shop.buyPacks(product, 1, toFen(50));

  expect((await shop.sellPacks(product, 1)).cost).toBe(0);
  expect((await shop.sellPacks(product, 1)).cost).toBe(toFen(50));
});

test('correcting a purchase re-costs its sales and the debt to the supplier', async () => {
  const mistake = await shop.buyPacks(product, 200, toFen(1350));
  const sale = await shop.sellPacks(product, 1);
  await shop.buyPacks(product, 200, toFen(135), { replaces: mistake.id });

  expect(getSale(sale).cost).toBe(toFen(135));
  expect(shop.getRecord('suppliers', shop.supplier).balance).toBe(toFen(27_000));
});

test('a second void of a sale does nothing', async () => {
  await shop.buyPacks(product, 15, toFen(50));
  const sale = await shop.sellPacks(product, 3, toFen(80), onCredit);
  await shop.voidDocument('sale', sale);
  await shop.voidDocument('sale', sale);

  expect(getProduct().stock).toBe(toQty(15));
  expect(shop.getRecord('customers', { id: onCredit.customerId }).balance).toBe(0);
});

test('freight is spread into the batches by value', async () => {
  const lines = [toFen(100), toFen(200)].map((packCost) => ({
    productId: product.id,
    packs: 1,
    packCost,
  }));
  const purchase = await shop.buyPacks(product, 1, 0, { lines, freight: toFen(10) });

  expect([0, 1].map((line) => shop.getBatch(purchase, line).costIn)).toEqual([
    toFen(103.33),
    toFen(206.67),
  ]);
});
