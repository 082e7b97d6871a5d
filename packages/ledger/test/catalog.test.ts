import { DAY_MS, getBestOffer } from '@books/ledger';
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
const removeProduct = () => shop.postChange('product.remove', { id: product.id });
const getProduct = () => shop.getRecord('products', product);

describe('saving', () => {
  test('each field keeps the value of its latest change', async () => {
    await saveProduct({ name: '尿素' }, { createdAt: shop.now + 2 });
    await saveProduct({ name: '磷肥', spec: '25kg' }, { createdAt: shop.now + 1 });

    expect(getProduct()).toMatchObject({ name: '尿素', spec: '25kg' });
  });

  test('a rare character counts once towards a length limit', async () => {
    await saveProduct({ packUnit: '𠮷'.repeat(10) });

    await expect(saveProduct({ packUnit: '𠮷'.repeat(11) })).rejects.toMatchObject({
      code: 'invalid_change',
    });
  });

  test('null clears an optional field', async () => {
    await saveProduct({ barcode: '6901234567892' });
    await saveProduct({ barcode: null });

    expect(getProduct()).not.toHaveProperty('barcode');
  });

  test('a partial save of an unknown product is an unknown reference', () =>
    expect(shop.postChange('product.save', { packPrice: 1 })).rejects.toMatchObject({
      code: 'unknown_reference',
    }));

  test('perPack is locked once the product has moved', async () => {
    await shop.buyPacks(product, 1, toFen(50));

    await expect(saveProduct({ perPack: 40 })).rejects.toMatchObject({ code: 'pack_size_locked' });
  });
});

describe('removing', () => {
  test('a product without documents is deleted', async () => {
    await removeProduct();

    expect(shop.listRecords('products')).toEqual([]);
  });

  test('a product with documents is archived', async () => {
    await shop.buyPacks(product, 1, toFen(50));
    await removeProduct();

    expect(shop.listRecords('products')).toMatchObject([{ archived: true }]);
  });

  test('a sale of a deleted product brings it back archived', async () => {
    await removeProduct();
    await shop.sellPacks(product, 1);

    expect(shop.listRecords('products')).toMatchObject([{ archived: true }]);
  });

  test('the owner cannot be removed', () =>
    expect(shop.postChange('member.remove', { userId: shop.ownerId })).rejects.toMatchObject({
      code: 'owner_immutable',
    }));
});

describe('a sale by staff without editPrice', () => {
  const sellAsStaff = (price, fields) => shop.sellPacks(product, 1, price, fields, shop.addStaff());
  const addPromotion = (end) =>
    shop.postChange('promotion.save', {
      name: '春耕',
      start: '2026-02-01',
      end,
      items: [{ productId: product.id, packPrice: toFen(70), loosePrice: 0 }],
    });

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

  test('may use a promotion that was switched off meanwhile', async () => {
    const { id } = await addPromotion('2026-03-01');
    await shop.postChange('promotion.save', { id, active: false });

    expect((await sellAsStaff(toFen(70))).total).toBe(toFen(70));
  });

  test('may not use a promotion that ended the day before', async () => {
    await addPromotion('2026-02-28');

    await expect(sellAsStaff(toFen(70))).rejects.toMatchObject({ code: 'price_not_allowed' });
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

describe('getBestOffer', () => {
  const buildPromotion = (id, packPrice) => ({
    id,
    start: '2026-03-01',
    end: '2026-03-10',
    active: true,
    items: [{ productId: product.id, packPrice, loosePrice: 0 }],
  });

  test.each([
    ['2026-02-28', 80],
    ['2026-03-01', 65],
    ['2026-03-10', 65],
    ['2026-03-11', 80],
  ])('on %s the lowest price is ¥%d', (date, yuan) => {
    const promotions = [buildPromotion('a', toFen(70)), buildPromotion('b', toFen(65))];

    expect(getBestOffer(product, 'pack', promotions, date).price).toBe(toFen(yuan));
  });

  test('a promotion without a loose price leaves the loose price alone', () => {
    expect(getBestOffer(product, 'loose', [buildPromotion('a', toFen(70))], '2026-03-05')).toEqual({
      price: toFen(4),
    });
  });
});
