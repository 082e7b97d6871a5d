import { buildProduct, buildSale } from '../support/change-builders.ts';
import { toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('products are copied from a paper book with their opening stock', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, { path: '/products' });
  await app.tapButton('添加商品');

  await test.step('save one and add another', async () => {
    await app.fillFields({
      商品名称: '尿素',
      整件售价: 120,
      每件含量: 40,
      期初库存: 10,
      '期初库存（零头）': 20,
      期初进价: 100,
      条码: '012345678905',
    });
    await app.tapButton(/保存并/);
    await expect(app.getField('商品名称')).toBeEmpty();
    await expect(app.getField('商品名称')).toBeFocused();
  });

  await test.step('loose sale of a pesticide by weight gets a caution', async () => {
    await app.tapControl('checkbox', '农药');
    await app.tapControl('switch', '可以拆零卖');
    await expect(app.getText(/不得分装/)).toBeVisible();
    await app.tapControl('switch', '可以拆零卖');
  });

  await test.step('a barcode in use is refused', async () => {
    await app.fillFields({
      商品名称: '草甘膦',
      整件售价: 25,
      登记证号: 'PD20230884',
      条码: '0012345678905',
    });
    await app.tapButton('保存');
    await expect(app.getText('“尿素”已经用了这个条码')).toBeVisible();
    await app.fillFields({ 条码: '' });
    await app.tapButton('保存');
  });

  await expect(app.getButton(/尿素.*10袋 20kg.*¥120.00/)).toBeVisible();
  await expect(app.getButton(/草甘膦/)).toBeVisible();
  await app.expectFigures({ 库存金额: '¥1,050.00' });
});

test('the list filters products, and removing one deletes or archives it', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock();
  await owner.saveInputs(buildProduct({ name: '锄头', category: '农具', lowStock: toQty(2) }));
  const app = await openApp(owner, { path: '/products?filter=lowStock' });
  const rows = app.getButton(/库存 \d/);

  await test.step('filter by low stock and by category', async () => {
    await expect(rows).toHaveText([/锄头/]);
    await app.tapControl('checkbox', '全部');
    await app.tapControl('checkbox', '肥料');
    await expect(rows).toHaveText([/复合肥/]);
    await app.tapControl('checkbox', '全部');
  });

  await test.step('delete the unused product and archive the used one', async () => {
    for (const [row, action] of [
      [/锄头/, '删除商品'],
      [/复合肥/, '归档商品'],
    ]) {
      await app.tapButton(row);
      await app.tapButton(action);
      await app.tapButton(action);
    }
    await expect(app.getText('还没有商品')).toBeVisible();
    await app.tapControl('checkbox', '已归档');
    await expect(rows).toHaveText([/复合肥/]);
  });

  await test.step('restore the archived product', async () => {
    await app.tapButton(/复合肥/);
    await app.tapButton('恢复商品');
    await app.tapButton('返回');
    await app.tapControl('checkbox', '全部');
    await expect(rows).toHaveText([/复合肥库存 20袋/]);
  });
});

test('staff without viewCost see a product’s quantities and profit, but no money paid', async ({
  server,
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 12));
  const staff = await server.createStaff(owner, { viewProfit: true });

  const app = await openApp(staff, { path: `/products/${product.id}` });

  await app.expectFigures({ 库存: '8袋', 销量: '12袋', 累计毛利: '¥340.00' });
  await expect(app.getText(/^供应商甲$/)).toBeVisible();
  await expect(app.getText(/¥(50|60|480|0)\.00/)).toHaveCount(0);
});

test('a promotion sets the listed price until it is switched off', async ({ owner, openApp }) => {
  await owner.seedStock();
  const app = await openApp(owner, { path: '/promotions' });

  await app.tapButton('新建促销');
  await app.fillFields({ 促销名称: '春耕特价' });
  await app.tapButton('保存');
  await expect(app.getText('请至少选一种商品')).toBeVisible();
  await app.tapButton('选择商品');
  await app.tapButton(/复合肥/);
  await app.fillFields({ 每袋促销价: 70 });
  await app.tapButton('保存');
  await expect(app.getButton(/春耕特价.*进行中/)).toBeVisible();
  await app.tapButton('返回');
  await app.tapTab('商品');
  await expect(app.getButton(/复合肥.*促销.*¥70.00/)).toBeVisible();

  await app.tapTab('更多');
  await app.tapButton('促销');
  await app.tapControl('switch', '启用');
  await expect(app.getButton(/春耕特价.*已暂停/)).toBeVisible();
  await app.tapButton('返回');
  await app.tapTab('商品');
  await expect(app.getButton(/复合肥.*¥80.00/)).toBeVisible();
});
