import { createPermissions, getDocumentPermissions } from '@books/ledger';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectRefusal } from '../../../../test/support/expect-refusal.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';
import { createStockedShop } from './stocked-shop.ts';

let shop, product, onCredit;

beforeEach(async () => {
  ({ shop, product, onCredit } = await createStockedShop());
});

test('a correction takes the time of the document that it replaces', async () => {
  const mistake = await shop.sellPacks(product, 5);

  expect((await shop.sellPacks(product, 2, toFen(80), { replaces: mistake.id })).at).toBe(
    mistake.at,
  );
});

test('a refused correction leaves the books untouched', async () => {
  const sale = await shop.sellPacks(product, 5, toFen(80), onCredit);
  const before = structuredClone(shop.tables);

  await expectRefusal(
    shop.sellPacks(product, 2, toFen(80), { replaces: sale.id, paid: 0 }),
    'walk_in_unpaid',
  );
  expect(shop.tables).toEqual(before);
});

test('a document can be replaced only once', async () => {
  const { id: replaces } = await shop.sellPacks(product, 5);
  await shop.sellPacks(product, 2, toFen(80), { replaces });

  await expectRefusal(
    shop.sellPacks(product, 3, toFen(80), { replaces }),
    'document_already_corrected',
  );
});

describe('opening stock', () => {
  let opening;
  const correctOpening = (perms) =>
    shop.postChange(
      'adjustment.post',
      {
        kind: 'opening',
        reason: '',
        replaces: opening.id,
        lines: [{ productId: product.id, qty: toQty(25) }],
      },
      shop.addStaff({ manageProducts: true, viewProfit: true, ...perms }),
    );

  beforeEach(async () => {
    opening = await shop.adjustStock('opening', product, 30, { packCost: toFen(50) });
  });

  test('is not corrected by staff without viewCost', () =>
    expectRefusal(correctOpening({ viewCost: false }), 'permission_denied'));

  test('is corrected by staff with viewCost', async () => {
    await correctOpening({ viewCost: true });

    expect(shop.getRecord('products', product).stock).toBe(toQty(25));
  });

  test('offers a void but no correction to staff without viewCost', () => {
    const member = { role: 'staff', perms: createPermissions({ manageProducts: true }) };

    expect(getDocumentPermissions(member, 'adjustments', opening)).toEqual({
      canVoid: true,
      canCorrect: false,
    });
  });
});
