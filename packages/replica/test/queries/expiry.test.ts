import { findExpiredGoods, listExpiringBatches } from '@books/replica/queries/expiry';
import { describe, expect } from 'vitest';
import { buildSale } from '../../../../test/support/change-builders.ts';
import { buildAdjustment } from '../../../../test/support/stock-builders.ts';
import { toQty } from '../../../../test/support/units.ts';
import { test } from './stock-fixtures.ts';

describe('expiring batches', () => {
  test('are those expired or within 90 days of it, earliest first', async ({
    device,
    database,
    product,
  }) => {
    const dates = ['2026-05-31', '2026-05-30', '2026-02-28', '2026-03-01'];
    await device.saveInputs(
      ...dates.map((expiresOn, index) =>
        buildAdjustment('opening', product, 21 + index, { expiresOn }),
      ),
    );

    expect(await listExpiringBatches(database, '2026-03-01')).toMatchObject([
      { expiresOn: '2026-02-28', isExpired: true, product: { name: '复合肥' } },
      { expiresOn: '2026-03-01', isExpired: false },
      { expiresOn: '2026-05-30', isExpired: false },
    ]);
  });

  test('leave out what is sold out', async ({ device, database, product }) => {
    await device.saveInputs(
      buildAdjustment('opening', product, 21, { expiresOn: '2026-02-28' }),
      buildSale(product, 21),
    );
    expect(await listExpiringBatches(database, '2026-03-01')).toEqual([]);
  });
});

test.for([
  [[20], undefined],
  [[20, 0.5], { name: '复合肥', expiresOn: '2026-02-28' }],
])(
  'with 20 good packs before an expired one, lines of %j find %j',
  async ([quantities, expected], { device, database, product }) => {
    await device.saveInputs(buildAdjustment('opening', product, 21, { expiresOn: '2026-02-28' }));
    const lines = quantities.map((quantity) => ({ productId: product.id, qty: toQty(quantity) }));
    expect(await findExpiredGoods(database, lines, '2026-03-01')).toEqual(expected);
  },
);
