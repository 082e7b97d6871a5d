import { getBestOffer } from '@books/ledger';
import { beforeEach, describe, expect, test } from 'vitest';
import { LedgerShop } from '../../../test/support/ledger-shop.ts';
import { toFen } from '../../../test/support/units.ts';

let shop, product;

beforeEach(async () => {
  shop = new LedgerShop();
  product = await shop.addProduct({ perPack: 25 });
});

const buildItems = (yuan) => [{ productId: product.id, packPrice: toFen(yuan), loosePrice: 0 }];
const savePromotion = (fields) => shop.postChange('promotion.save', fields);
const addPromotion = (fields) =>
  savePromotion({
    name: '春耕',
    start: '2026-02-01',
    end: '2026-03-01',
    items: buildItems(70),
    ...fields,
  });

describe('a promotion from 1 February to 1 March', () => {
  test.each([
    { end: '2026-01-31' },
    { start: '2026-03-02' },
    { start: '2026-02-20', end: '2026-02-19' },
  ])('refuses the edit %j', async (edits) => {
    const { id } = await addPromotion();

    await expect(savePromotion({ id, ...edits })).rejects.toMatchObject({
      code: 'invalid_date_range',
    });
  });

  test('may end on the day that it starts', async () => {
    const { id } = await addPromotion();
    await savePromotion({ id, end: '2026-02-01' });

    expect(shop.getRecord('promotions', { id }).end).toBe('2026-02-01');
  });
});

describe('a sale on 1 March by staff without editPrice', () => {
  const sellAsStaff = (yuan) => shop.sellPacks(product, 1, toFen(yuan), {}, shop.addStaff());

  test('may use a promotion that was switched off meanwhile', async () => {
    const { id } = await addPromotion();
    await savePromotion({ id, active: false });

    expect((await sellAsStaff(70)).total).toBe(toFen(70));
  });

  test.each([{ active: false }, { end: '2026-02-28' }])(
    "may use a new price that was saved without seeing another device's edit %j",
    async (unseenEdits) => {
      const { id } = await addPromotion();
      await savePromotion({ id, ...unseenEdits });
      await savePromotion({ id, items: buildItems(65) });

      expect((await sellAsStaff(65)).total).toBe(toFen(65));
    },
  );

  test.each([
    ['ended the day before', { end: '2026-02-28' }],
    ['was never active', { active: false }],
  ])('may not use a promotion that %s', async (_description, fields) => {
    await addPromotion(fields);

    await expect(sellAsStaff(70)).rejects.toMatchObject({ code: 'price_not_allowed' });
  });

  test('may not combine the price of one promotion with the dates of another', async () => {
    await addPromotion({ end: '2026-02-28' });
    await addPromotion({ items: buildItems(75) });

    await expect(sellAsStaff(70)).rejects.toMatchObject({ code: 'price_not_allowed' });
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
