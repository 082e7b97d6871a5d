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
