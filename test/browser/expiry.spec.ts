import { buildProduct } from '../support/change-builders.ts';
import { buildAdjustment, getRelativeDate } from '../support/stock-builders.ts';
import { toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

/** Adds 复合肥 with 5 bags in each of two lots: A1, and then B2. */
async function seedLots(owner, daysLeftByLot) {
  const [product] = await owner.saveInputs(buildProduct());
  await owner.saveInputs(
    buildAdjustment('opening', product, 5, {
      lot: 'A1',
      expiresOn: getRelativeDate(daysLeftByLot.A1),
    }),
    buildAdjustment('opening', product, 10, {
      lot: 'B2',
      expiresOn: getRelativeDate(daysLeftByLot.B2),
    }),
  );
}

async function getStockByLot(owner) {
  const { batches } = await owner.pullBooks();
  return Object.fromEntries(batches.map((batch) => [batch.lot, batch.qtyLeft]));
}

test('the expiry list writes off the expired batch rather than the oldest', async ({
  owner,
  openApp,
}) => {
  await seedLots(owner, { A1: 30, B2: -1 });
  const app = await openApp(owner, { path: '/expiry' });
  const rows = app.getButton(/复合肥/);
  await expect(rows).toHaveText([/已过期.*B2/, /还剩.*A1/]);

  await app.tapButton('报损');
  await app.tapButton('确认报损');

  await expect(rows).toHaveText([/5袋.*A1/]);
});

test('a sale from an expired batch asks first, and can take another lot', async ({
  owner,
  openApp,
}) => {
  await seedLots(owner, { A1: -1, B2: 300 });
  const app = await openApp(owner, { path: '/sales/new' });

  await app.tapButton(/复合肥/);
  await app.tapButton(/^收款/);
  await expect(app.getControl('heading', '要卖过期的货？')).toBeVisible();
  await app.tapButton('取消');
  await app.tapButton('换一批');
  await app.tapButton(/批号 B2/);
  await expect(app.getText('复合肥先出这一批：批号 B2')).toBeVisible();
  await app.tapButton(/^收款/);

  await expect.poll(() => getStockByLot(owner)).toEqual({ A1: toQty(5), B2: toQty(4) });
});

test('an expired batch is written off without leaving the bill', async ({ owner, openApp }) => {
  await seedLots(owner, { A1: -1, B2: 300 });
  const app = await openApp(owner, { path: '/sales/new' });

  await app.tapButton(/复合肥/);
  await app.tapButton('报损这批');
  await app.tapButton('确认报损');
  await expect(app.getText(/要出的这批货/)).toBeHidden();
  await app.tapButton(/^收款/);

  await expect.poll(() => getStockByLot(owner)).toEqual({ A1: 0, B2: toQty(4) });
});
