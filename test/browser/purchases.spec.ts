import { addDays, DEFAULT_UTC_OFFSET_MINUTES, getShopDate } from '@books/ledger';
import { buildProduct, buildPurchase, buildSale } from '../support/change-builders.ts';
import { typeKeySequence } from '../support/keyboard-scanner.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

async function settleAndSave(app, option) {
  await app.tapButton('下一步');
  await app.tapOption(option);
  await app.tapButton('保存');
}

test('a back-dated purchase by the tonne, with freight and a lot, is partly paid', async ({
  owner,
  openApp,
}) => {
  await owner.saveInputs(buildProduct({ perPack: 50, shelfLifeMonths: 24 }));
  const app = await openApp(owner, { path: '/purchases' });

  await app.tapButton('进货');
  await app.tapButton('选择供应商');
  await app.tapButton('添加供应商');
  await app.fillFields({ 供应商名称: '供应商乙' });
  await app.tapButton('保存');
  await app.tapButton('选择商品');
  await app.tapButton(/复合肥/);
  await app.fillFields({ 数量: 20, 运费: 50 });
  await app.tapButton('按吨价算');
  await app.fillFields({ 每吨价: 2850 });
  await app.tapButton('用这个进价');
  await app.tapButton('批号效期');
  await app.fillFields({ 批号: 'A1', 生产日期: '2025-03-31' });
  await app.tapButton('完成');
  await app.tapControl('checkbox', '昨天');
  await app.tapControl('checkbox', '选几点');
  await app.tapOption('09:00');
  await app.expectFigures({ 合计: '¥2,900.00' });
  await app.tapButton('下一步');
  await app.tapOption('付一部分');
  await app.fillFields({ 本次付款: 900 });
  await app.tapOption('微信');
  await app.tapButton('保存');

  const yesterday = addDays(getShopDate(Date.now(), DEFAULT_UTC_OFFSET_MINUTES), -1);
  await expect(app.getFigure('时间')).toContainText(`${yesterday} 09:00`);
  await app.expectFigures({ '本次付款 · 微信': '¥900.00', 本单欠款: '¥2,000.00' });
  await expect(app.getButton(/复合肥/)).toContainText(/20袋 × ¥142.50.*¥145.00.*A1.*2027-03-31/s);
  await app.tapButton('返回');
  await expect(app.getButton(/供应商乙/)).toContainText('¥2,900.00');
});

test('a purchase is not saved until its fields are valid and its payment is chosen', async ({
  owner,
  openApp,
}) => {
  const { supplier } = await owner.seedStock();
  const app = await openApp(owner, { path: `/purchases/new?supplierId=${supplier.id}` });

  await app.tapButton('下一步');
  await expect(app.getText(/至少/)).toBeVisible();
  await app.tapButton('选择商品');
  await app.tapButton(/复合肥/);
  await app.fillFields({ 数量: 1.5 });
  await expect(app.getText(/整数/)).toBeVisible();
  await app.fillFields({ 数量: 2 });
  await app.tapButton('下一步');
  await app.tapButton('保存');
  await expect(app.getText('请选一项')).toBeVisible();
  await app.tapOption('付一部分');
  await app.fillFields({ 本次付款: 121 });
  await app.tapButton('保存');
  await expect(app.getControl('alert')).toContainText('¥120.00');
});

test('scanned packs at the last cost survive a restart, until they are saved', async ({
  owner,
  openApp,
}) => {
  const { supplier } = await owner.seedStock({ barcode: '2000000000015' });
  const [otherProduct] = await owner.saveInputs(buildProduct({ name: '尿素' }));
  const app = await openApp(owner, {
    path: `/purchases/new?supplierId=${supplier.id}&productId=${otherProduct.id}`,
  });

  await expect(app.getButton(/供应商甲/)).toBeVisible();
  for (const expectedPacks of ['1', '2']) {
    await typeKeySequence(app.page, '2000000000015');
    await expect(app.getFigure('复合肥').getByLabel('数量')).toHaveValue(expectedPacks);
  }
  await app.tapButton('移除尿素');
  await app.expectFigures({ 合计: '¥120.00' });
  // The picker's query is queued behind the draft's write.
  await app.tapButton(/供应商甲/);
  await app.tapButton(/供应商甲/);
  await app.openPath('/purchases/new');
  await expect(app.getField('进价')).toHaveValue('60');
  await settleAndSave(app, '先欠着');
  await expect(app.getButton(/复合肥/)).toContainText('2袋 × ¥60.00');

  await app.openPath('/purchases/new');
  await app.expectFigures({ 合计: '¥0.00' });
});

test('starting over empties the purchase form', async ({ owner, openApp }) => {
  await owner.seedStock();
  const app = await openApp(owner, { path: '/purchases/new' });
  await app.tapButton('选择商品');
  await app.tapButton(/复合肥/);
  await app.fillFields({ 数量: 2, 运费: 5 });

  await app.tapButton('重填');
  await app.tapButton('重填');

  await app.expectFigures({ 合计: '¥0.00' });
  await expect(app.getField('数量')).toHaveCount(0);
});

test('a purchase that was sold from cannot be voided, and its correction recosts the sale', async ({
  owner,
  openApp,
}) => {
  const { product, purchases } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 2));
  const app = await openApp(owner, { path: '/purchases' });

  await app.tapButton(/¥500.00/);
  await app.tapButton('作废');
  await app.tapButton('确认作废');
  await app.tapButton('去更正');
  await expect(app.getField('数量')).toHaveValue(String(purchases[0].lines[0].packs));
  await app.fillFields({ 进价: 45 });
  await app.tapButton('下一步');
  await app.tapButton('保存');

  await expect(app.getButton(/复合肥/)).toContainText('10袋 × ¥45.00');
  await expect.poll(async () => (await owner.pullBooks()).sales[0].cost).toBe(toFen(90));
  const correction = (await owner.pullBooks()).purchases.find(({ replaces }) => replaces);
  await expect(app.page).toHaveURL(new RegExp(correction.id));
  await app.tapButton('返回');
  await expect(app.getButton(/已更正/)).toContainText('¥500.00');
});

test('voiding an untouched purchase takes it off the supplier’s balance', async ({
  owner,
  openApp,
}) => {
  const { purchases } = await owner.seedStock();
  const app = await openApp(owner, { path: `/purchases/${purchases[1].id}` });

  await app.tapButton('作废');
  await app.tapButton('确认作废');

  await expect(app.getButton(/供应商甲/)).toContainText('¥500.00');
});

test('a buyer without viewCost enters a cost and sees no stored one', async ({
  server,
  owner,
  openApp,
}) => {
  const { product, supplier } = await owner.seedStock();
  const buyer = await server.createStaff(owner, { purchase: true });
  const app = await openApp(buyer, {
    path: `/purchases/new?supplierId=${supplier.id}&productId=${product.id}`,
  });

  await expect(app.getField('进价')).toHaveValue('');
  await app.fillFields({ 数量: 3, 进价: 70 });
  await settleAndSave(app, '已付清');

  await expect(app.getButton(/复合肥/)).toContainText('3袋');
  await expect(app.getText(/¥/)).toHaveCount(0);
  await app.tapButton(/供应商甲/);
  await expect(app.getButton(/复合肥/)).toHaveCount(3);
  await expect(app.getText(/¥/)).toHaveCount(0);
  await expect
    .poll(async () => (await owner.pullBooks()).purchases.map(({ paid }) => paid))
    .toContain(toFen(210));
});

test('revoking viewCost removes the costs from an open purchase', async ({
  server,
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  const buyer = await server.createStaff(owner, {
    purchase: true,
    viewProfit: true,
    viewCost: true,
  });
  const app = await openApp(buyer, { path: `/products/${product.id}` });
  await expect(app.getButton(/进货单/)).toHaveCount(2);
  await app.tapButton('进货');
  await app.fillFields({ 数量: 3 });
  await expect(app.getField('进价')).toHaveValue('60');

  await owner.saveInputs({
    type: 'member.save',
    data: { userId: buyer.userId, perms: { viewCost: false } },
  });

  await expect(app.getField('进价')).toHaveValue('');
});

test('part of a purchase goes back, and the return is corrected and voided', async ({
  owner,
  openApp,
}) => {
  const { product, supplier } = await owner.seedStock();
  const [purchase] = await owner.saveInputs(
    buildPurchase(product, 4, toFen(100), { supplierId: supplier.id }),
  );
  const app = await openApp(owner, { path: `/purchases/${purchase.id}` });

  await app.tapButton('退货给供应商');
  await app.fillFields({ 数量: 5 });
  await app.tapButton('下一步');
  await expect(app.getFigure('复合肥').getByRole('alert')).toBeVisible();
  await app.fillFields({ 数量: 1, '数量（零头）': 5 });
  await settleAndSave(app, '抵货款');
  await expect(app.getButton(/供应商甲/)).toContainText('¥1,380.00');

  await app.tapButton('更正');
  await app.fillFields({ 数量: 4, '数量（零头）': '', 退货单价: 90 });
  await settleAndSave(app, '抵货款');
  await app.expectFigures({ 与成本的差额: '-¥40.00', 冲抵货款: '¥360.00' });

  await app.tapButton('作废');
  await app.tapButton('确认作废');
  await expect(app.getButton(/供应商甲/)).toContainText('¥1,500.00');
});

test('goods without a purchase on record go back at a typed price', async ({ owner, openApp }) => {
  const { supplier } = await owner.seedStock();
  const app = await openApp(owner, { path: `/suppliers/${supplier.id}` });

  await app.tapButton('更多');
  await app.tapButton('退货给供应商');
  await app.tapControl('checkbox', '按商品');
  await app.tapButton(/复合肥/);
  await expect(app.getButton(/复合肥 10袋/)).toHaveCount(2);
  await app.tapButton('没有原单，直接退货');
  await app.fillFields({ 数量: 2, 退货单价: 55 });
  await settleAndSave(app, '全额退钱');

  await app.expectFigures({ '收到退款 · 现金': '¥110.00', 与成本的差额: '+¥10.00' });
});
