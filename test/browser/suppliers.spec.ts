import { buildSupplier } from '../support/change-builders.ts';
import { expect, test } from './fixtures.ts';

test('suppliers are copied from the paper book with their opening balances', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, { path: '/suppliers' });

  await app.tapButton('添加供应商');
  await app.fillFields({ 供应商名称: '供应商甲', 期初旧账: 3000 });
  await app.tapButton('保存并继续添加');
  await expect(app.getField('供应商名称')).toHaveValue('');
  await app.fillFields({ 供应商名称: '供应商乙', 期初旧账: 800 });
  await app.tapOption('预付款');
  await app.tapButton('保存');

  await app.expectFigures({ 欠供应商: '¥3,000.00' });
  await expect(app.getButton(/供应商乙/)).toContainText('¥800.00预付款');
});

test('a payment, a rebate, a refund and a correction move the running balance', async ({
  owner,
  openApp,
}) => {
  const { supplier } = await owner.seedStock();
  const app = await openApp(owner, { path: `/suppliers/${supplier.id}` });
  async function saveAmount(yuan) {
    await app.fillFields({ 金额: yuan });
    await app.tapButton('保存');
  }

  await app.tapButton('付货款');
  await app.tapButton('全部付清');
  await expect(app.getField('金额')).toHaveValue('1100');
  await saveAmount(1500);
  await app.expectFigures({ 预付款: '¥400.00' });

  await app.tapButton('更多');
  await app.tapButton(/返利/);
  await saveAmount(30);
  await app.tapButton('更多');
  await app.tapButton(/供应商退款/);
  await saveAmount(200);
  await app.expectFigures({ 预付款: '¥230.00' });

  await app.tapButton(/¥1,500.00/);
  await app.tapButton('更正');
  await saveAmount(1000);
  await app.expectFigures({ 金额: '¥1,000.00' });
  await app.tapButton('返回');
  await app.expectFigures({ 欠货款: '¥270.00' });
  await expect(app.getButton(/-¥30.00/)).toContainText('¥70.00');
});

test('an unused supplier is deleted, and one with documents is archived and restored', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock();
  await owner.saveInputs(buildSupplier({ name: '供应商乙' }));
  const app = await openApp(owner, { path: '/suppliers' });

  for (const [name, action] of [
    [/供应商乙/, '删除'],
    [/供应商甲/, '归档'],
  ]) {
    await app.tapButton(name);
    await app.tapButton('更多');
    await app.tapButton(action);
    await app.tapButton(action);
  }
  await expect(app.getText('还没有供应商')).toBeVisible();
  await app.tapControl('checkbox', '已归档');
  await expect(app.getButton(/供应商[甲乙]/)).toHaveText([/供应商甲/]);

  await app.tapButton(/供应商甲/);
  await app.tapButton('恢复');
  await app.tapButton('返回');
  await expect(app.getText('已归档')).toHaveCount(0);
  await expect(app.getButton(/供应商甲/)).toContainText('¥1,100.00');
});
