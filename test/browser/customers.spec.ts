import { buildCustomer } from '../support/change-builders.ts';
import { seedDebtor } from '../support/seed-debtor.ts';
import { expect, test } from './fixtures.ts';

test('the owner copies debts and prepayments out of a paper book', async ({ owner, openApp }) => {
  const app = await openApp(owner, { path: '/customers' });
  await app.tapButton('添加客户');
  await app.fillFields({ 姓名: '客户甲', 村: '东村', 期初金额: 1200, 赊账额度: 1000 });
  await app.page.getByLabel('旧账日期').fill('2024-05-01');
  await app.tapButton('保存并继续添加');

  await test.step('the next form keeps the village and warns of a namesake', async () => {
    await expect(app.getField('姓名')).toHaveValue('');
    await expect(app.getField('姓名')).toBeFocused();
    await app.fillFields({ 姓名: '客户甲' });
    await expect(app.getText('已有这位客户：客户甲 · 东村')).toBeVisible();
  });

  await app.fillFields({ 姓名: '客户乙', 期初金额: 300 });
  await app.tapOption('预存');
  await app.tapButton('保存');
  await app.expectFigures({ '1 户共欠': '¥1,200.00', 预存合计: '¥300.00' });
  await app.tapOption('有欠款');
  await expect(app.getButton(/客户乙/)).toBeHidden();
  await app.tapButton(/客户甲/);
  await expect(app.getButton(/期初旧账 \+¥1,200.00 2024年5月1日/)).toBeVisible();
  await expect(app.getText('已超额度 ¥1,000.00')).toBeVisible();
});

test('a customer is deleted if unused, and otherwise archived and restorable', async ({
  owner,
  openApp,
}) => {
  await seedDebtor(owner, 200);
  await owner.saveInputs(buildCustomer({ name: '客户乙' }));
  const app = await openApp(owner, { path: '/customers' });

  for (const [name, action] of [
    [/客户乙/, '删除'],
    [/客户甲/, '归档'],
  ]) {
    await app.tapButton(name);
    await app.tapButton('更多');
    await app.tapButton(action);
    await expect(app.getText(`${action}这位客户？`)).toBeVisible();
    await app.tapButton(action);
  }
  await expect(app.getText('还没有客户')).toBeVisible();

  await app.tapOption('已归档');
  await expect(app.getButton(/客户[甲乙]/)).toHaveText([/客户甲.*¥200.00/]);
  await app.tapButton(/客户甲/);
  await app.tapButton('更多');
  await app.tapButton('恢复');
  await app.tapButton('返回');
  await app.tapOption('全部');
  await expect(app.getButton(/客户甲/)).toBeVisible();
});

test('a merge joins two ledgers, and its void parts them', async ({ owner, openApp }) => {
  const kept = await seedDebtor(owner, 200);
  await seedDebtor(owner, 50, { name: '老甲' });
  const app = await openApp(owner, { path: `/customers/${kept.id}` });

  await app.tapButton('更多');
  await app.tapButton('合并重复客户');
  await app.tapButton('选择客户');
  await app.tapButton(/老甲/);
  await app.tapButton('合并');
  await expect(app.getButton(/\+¥50.00 .*日 余额 ¥250.00 复合肥 1袋/)).toBeVisible();
  await app.tapOption('购买记录');
  await expect(app.getButton(/赊.*复合肥 1袋/)).toHaveCount(2);

  await app.tapButton('更多');
  await app.tapButton('已并入：老甲');
  await app.tapButton('作废');
  await app.tapButton('确认作废');
  await expect(app.getButton(/客户甲.*¥200.00/)).toBeVisible();
});

test('a surcharge and a write-off move the balance, and can be corrected', async ({
  owner,
  openApp,
}) => {
  const customer = await seedDebtor(owner, 200);
  const app = await openApp(owner, { path: `/customers/${customer.id}` });

  await app.tapButton('更多');
  await app.tapButton('加收费用');
  await app.fillFields({ 金额: 20, 备注: '运费' });
  await app.tapButton('保存');
  await expect(app.getButton(/加收费用 \+¥20.00.*运费/)).toBeVisible();

  await app.tapButton('更多');
  await app.tapButton('减免欠款');
  await app.fillFields({ 金额: 221 });
  await app.tapButton('保存');
  await expect(app.getText('最多 ¥220.00')).toBeVisible();
  await app.fillFields({ 金额: 100 });
  await app.tapButton('保存');

  await app.tapButton(/减免欠款.*-¥100.00/);
  await app.tapButton('更正');
  await app.fillFields({ 金额: 10 });
  await app.expectFigures({ 保存后还欠: '¥210.00' });
  await app.tapButton('保存');
  await expect(app.getButton('查看更正前的单据')).toBeVisible();
  await app.tapButton('返回');
  await app.expectFigures({ 欠款: '¥210.00' });
});
