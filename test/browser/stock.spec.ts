import { buildInput, buildProduct, buildSale } from '../support/change-builders.ts';
import { buildAdjustment } from '../support/stock-builders.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('a loss is recorded, opened from its movement and corrected', async ({ owner, openApp }) => {
  const { product } = await owner.seedStock();
  const app = await openApp(owner, { path: `/products/${product.id}` });

  await app.tapButton('报损 / 盘点');
  await app.fillFields({ 报损数量: 2 });
  await app.tapControl('checkbox', '破损');
  await app.tapButton('保存');
  await app.tapButton(/报损.*-2袋.*结存 18袋/);
  await app.expectFigures({ 损耗金额: '¥100.00', 原因: '破损' });

  await app.tapButton('更正');
  await app.fillFields({ 报损数量: 1, '报损数量（零头）': 5 });
  await app.tapButton('保存');
  await app.expectFigures({ 损耗金额: '¥60.00', 原因: '破损' });
  await app.tapButton('返回');
  await app.expectFigures({ 库存: '18袋 20kg' });
});

test('correcting the cost of opening stock re-costs what was sold from it', async ({
  owner,
  openApp,
}) => {
  const [product] = await owner.saveInputs(buildProduct());
  await owner.saveInputs(
    buildAdjustment('opening', product, 10, { packCost: toFen(500) }),
    buildSale(product, 1),
  );
  const app = await openApp(owner, { path: `/products/${product.id}` });

  await app.tapButton(/期初库存/);
  await app.tapButton('更正');
  await app.fillFields({ 期初进价: 50 });
  await app.tapButton('保存');
  await app.expectFigures({ 库存金额: '¥500.00' });
  await app.tapButton('返回');

  await app.expectFigures({ 库存: '9袋', 累计毛利: '¥30.00' });
});

test('a stock-take survives a restart and allows for a sale made meanwhile', async ({
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(buildProduct({ name: '尿素' }));
  const app = await openApp(owner, { path: '/stock-take' });

  await app.tapButton(/复合肥/);
  await app.fillFields({ 实有数量: 19 });
  await app.tapButton('下一个');
  await expect(app.getControl('heading', '尿素')).toBeVisible();
  await app.fillFields({ 实有数量: 4 });
  await app.tapButton('完成');
  await expect(app.getControl('checkbox', '已盘 2')).toBeVisible();
  await owner.saveInputs(buildSale(product, 3));
  // The sale is written after the counts, so they are stored once it shows.
  await expect(app.getButton(/复合肥.*盘后 -3袋/)).toBeVisible();

  await app.openPath('/stock-take');
  await expect(app.getButton(/尿素.*实盘 4袋/)).toBeVisible();
  await expect(app.getButton(/复合肥.*盘后 -3袋/)).toBeVisible();
  await app.tapButton('完成盘点');
  await app.tapButton('保存');

  await expect(app.getButton(/复合肥.*实盘 19袋.*少 1袋/)).toBeVisible();
  await app.expectFigures({ 损耗金额: '¥50.00' });
});

test('a product whose count is left empty stays uncounted', async ({ owner, openApp }) => {
  await owner.seedStock();
  await owner.saveInputs(buildProduct({ name: '尿素' }));
  const app = await openApp(owner, { path: '/stock-take' });
  await expect(app.getButton(/账面/)).toHaveCount(2);

  await app.tapButton('开始盘点');
  await app.tapButton('和账面一样');
  await app.tapButton('完成');

  await expect(app.getButton(/复合肥|尿素/)).toHaveText([/账实相符/, /账面/]);
});

test('correcting one line of a long count keeps the lines that are not shown', async ({
  owner,
  openApp,
}) => {
  const products = await owner.saveInputs(
    ...Array.from({ length: 12 }, (_, index) => buildProduct({ name: `商品${index}` })),
  );
  const lines = products.map(({ id }) => ({ productId: id, qty: toQty(5) }));
  const [count] = await owner.saveInputs(
    buildInput('adjustment.post', { kind: 'count', reason: '年终', lines }),
  );
  const app = await openApp(owner, { path: `/adjustments/${count.id}` });

  await app.tapButton('更正');
  await app.getControl('searchbox', '商品名称').fill('商品11');
  await app.fillFields({ 实有数量: 8 });
  await app.tapButton('保存');

  await expect(app.getButton(/商品11.*实盘 8袋/)).toBeVisible();
  await expect(app.getButton(/实盘 5袋/)).toHaveCount(11);
});

test('a wrong pack size is fixed by moving the stock, at cost, to a corrected product', async ({
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  const app = await openApp(owner, { path: `/products/${product.id}` });

  await app.tapButton('更正每件含量');
  await app.fillFields({ 正确的含量: 40 });
  await app.tapButton('保存');
  await app.expectFigures({ 每件含量: '40kg/袋', 库存: '20袋', 库存金额: '¥1,100.00' });

  await app.tapButton(/转入/);
  await expect(app.getButton(/已归档.*25kg.*-20袋/)).toBeVisible();
  await app.tapButton('更正');
  await app.fillFields({ 转入: 19 });
  await app.tapButton('保存');
  await expect(app.getButton(/40kg.*\+19袋/)).toBeVisible();
});

test('a loss is started from the list of counts and losses', async ({ owner, openApp }) => {
  await owner.seedStock();
  const app = await openApp(owner, { path: '/adjustments' });

  await app.tapButton('报损');
  await app.tapButton(/复合肥/);
  await app.fillFields({ 报损数量: 2, 原因: '破损' });
  await app.tapButton('保存');

  await expect(app.getButton(/复合肥.*破损.*-2袋/)).toBeVisible();
});
