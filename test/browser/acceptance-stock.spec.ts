import {
  buildProduct,
  buildPurchase,
  buildSale,
  buildSupplier,
} from '../support/change-builders.ts';
import {
  addLooseQuantity,
  addPacks,
  getGoodsRow,
  openLine,
  tapGoods,
  TILL_OPTIONS,
} from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

/** Checks a product screen's batch rows, each given as its quantity left and cost. */
async function expectBatches(app, expectedRows) {
  const section = app.getControl('heading', /批次/).locator('../..');
  const listRows = async () => (await section.textContent()).match(/\d+袋¥[\d.]+/g);
  await expect.poll(listRows).toEqual(expectedRows);
}

test('2. FIFO profit: 12 bags at ¥80 cost ¥620 and leave 8 of batch B', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);

  await addPacks(app, '复合肥', 12);
  await app.tapButton('收款');

  await app.tapButton('单据详情');
  await app.expectFigures({ 合计: '¥960.00', 成本: '¥620.00', 毛利: '¥340.00' });
  await app.tapButton(/^复合肥/);
  await expectBatches(app, ['8袋¥60.00']);
});

test('3. Loose sale: 5 kg from two 25 kg bags leaves 1 bag 20 kg', async ({ owner, openApp }) => {
  const [product, supplier] = await owner.saveInputs(
    buildProduct({ perPack: 25 }),
    buildSupplier(),
  );
  await owner.saveInputs(buildPurchase(product, 2, toFen(50), { supplierId: supplier.id }));
  const app = await openApp(owner, TILL_OPTIONS);

  await addLooseQuantity(app, 5);
  await app.tapButton('收款');
  await app.tapButton('完成');

  await app.tapTab('商品');
  await expect(app.getButton(/^复合肥/)).toContainText('库存 1袋 20kg');
});

test('4. Loose sale blocked: the loose unit is not offered when it is off', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock({ looseAllowed: false });
  const app = await openApp(owner, TILL_OPTIONS);

  await expect(getGoodsRow(app, '复合肥')).toBeVisible();
  await expect(app.getButton(/^拆零/)).toHaveCount(0);

  await tapGoods(app, '复合肥');
  await openLine(app, '复合肥');
  await expect(app.getField('数量')).toBeVisible();
  await expect(app.getControl('radio', 'kg')).toHaveCount(0);
});

test('7. Void sale: both batches are restored and the profit leaves Home', async ({
  owner,
  openApp,
}) => {
  await owner.saveInputs(buildSale((await owner.seedStock()).product, 12));
  const app = await openApp(owner);
  await app.expectFigures({ 毛利: '¥340.00' });

  await app.tapTab('流水');
  await app.tapButton(/^散客/);
  await app.tapButton('作废');
  await app.tapButton('确认作废');

  await app.tapButton(/^复合肥/);
  await expectBatches(app, ['10袋¥50.00', '10袋¥60.00']);
  await app.openPath('/');
  await app.expectFigures({ 销售额: '¥0.00', 毛利: '¥0.00' });
});
