import { DAY_MS } from '@books/ledger';
import { beforeEach, describe, expect, test } from 'vitest';
import { LedgerShop } from '../../../test/support/ledger-shop.ts';
import { toFen } from '../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct({ perPack: 25 });
});

const saveProduct = (fields, options) =>
  shop.postChange('product.save', { id: product.id, ...fields }, options);

describe('a sale by staff without editPrice', () => {
  const sellAsStaff = (price, fields) => shop.sellPacks(product, 1, price, fields, shop.addStaff());

  test('may use a price that was replaced 29 days ago', async () => {
    await saveProduct({ packPrice: toFen(90) });
    shop.now += 29 * DAY_MS;

    expect((await sellAsStaff(toFen(80))).total).toBe(toFen(80));
  });

  test('may not use a price that was replaced 31 days ago', async () => {
    await saveProduct({ packPrice: toFen(90) });
    shop.now += 31 * DAY_MS;

    await expect(sellAsStaff(toFen(80))).rejects.toMatchObject({ code: 'price_not_allowed' });
  });

  test("may round off up to the shop's limit and no more", async () => {
    await shop.postChange('shop.save', { roundOffLimit: toFen(2) });

    expect((await sellAsStaff(toFen(80), { discount: toFen(2) })).total).toBe(toFen(78));
    await expect(sellAsStaff(toFen(80), { discount: toFen(2.01) })).rejects.toMatchObject({
      code: 'discount_not_allowed',
    });
  });
});

describe('a loose sale', () => {
  beforeEach(() => saveProduct({ looseAllowed: false }));

  test('is accepted shortly after loose sale was switched off', async () => {
    expect((await shop.sellLoose(product, 5)).total).toBe(toFen(20));
  });

  test('by staff is not free for having had no price while loose sale was off', async () => {
    await saveProduct({ loosePrice: 0 });
    await saveProduct({ looseAllowed: true, loosePrice: toFen(4) });

    await expect(shop.sellLoose(product, 5, 0, shop.addStaff())).rejects.toMatchObject({
      code: 'price_not_allowed',
    });
  });

  test('is refused when loose sale has been off for over 30 days', async () => {
    shop.now += 31 * DAY_MS;

    await expect(shop.sellLoose(product, 5)).rejects.toMatchObject({
      code: 'loose_sale_not_allowed',
    });
  });
});
