import { buildRepayment } from '../support/change-builders.ts';
import { seedDebtor } from '../support/seed-debtor.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('staff forgive odd yuan only within the shop’s limit', async ({ server, owner, openApp }) => {
  const customer = await seedDebtor(owner, 208.5);
  await owner.saveInputs({ type: 'shop.save', data: { roundOffLimit: toFen(5) } });
  const app = await openApp(await server.createStaff(owner), { path: `/customers/${customer.id}` });

  await app.tapButton('收还款');
  await expect(app.getButton(/抹零/)).toHaveText(['抹零 ¥0.50']);
  await app.fillFields({ 金额: 200, 减免: 8.5 });
  await app.tapButton('保存');
  await expect(app.page.getByRole('alert')).toHaveText(/店员/);

  await app.fillFields({ 金额: 208, 减免: '' });
  await app.tapButton('抹零 ¥0.50');
  await app.tapButton('保存');
  await app.expectFigures({ 实收: '¥208.00', 减免: '¥0.50', 累计欠款: '¥0.00' });
});

test('a confirmed overpayment and a prepayment can be paid back', async ({ owner, openApp }) => {
  const customer = await seedDebtor(owner, 200);
  const app = await openApp(owner, { path: `/customers/${customer.id}` });

  await app.tapButton('收还款');
  await app.fillFields({ 金额: 250 });
  await app.tapButton('保存');
  await app.tapButton('取消');
  await app.tapButton('保存');
  await app.tapButton('记为预存');
  await app.expectFigures({ 预存余额: '¥50.00' });
  await app.tapButton('完成');

  await app.tapButton('收预存');
  await app.fillFields({ 金额: 1000 });
  await app.tapOption('微信');
  await app.tapButton('保存');
  await expect(app.getText('预存收据')).toBeVisible();
  await app.tapButton('完成');

  await app.tapButton('退预存');
  await app.tapButton('保存');
  await expect(app.getButton(/退还预存.*\+¥1,050.00.*余额 ¥0.00/)).toBeVisible();
});

test('a correction moves a repayment to another customer and date', async ({ owner, openApp }) => {
  const customer = await seedDebtor(owner, 200);
  await owner.saveInputs(buildRepayment(customer.id, toFen(150)));
  const app = await openApp(owner, { path: `/customers/${customer.id}` });

  await app.tapButton(/还款.*-¥150.00/);
  await app.tapButton('更正');
  await app.tapButton(/客户甲.*¥200.00/);
  await app.getControl('searchbox').fill('客户乙');
  await app.tapButton('添加客户');
  await expect(app.getField('姓名')).toHaveValue('客户乙');
  await app.tapButton('保存');
  await app.expectFigures({ 保存后预存: '¥150.00' });
  await app.page.getByLabel('日期', { exact: true }).fill('2025-03-01');
  await app.tapButton('保存');
  await app.tapButton('记为预存');

  await app.expectFigures({ 客户: '客户乙', 实收: '¥150.00' });
  await expect(app.getFigure('时间')).toContainText('2025-03-01');
  await app.tapButton('完成');
  await expect(app.getButton(/还款.*已更正/)).toBeVisible();
  await app.expectFigures({ 欠款: '¥200.00' });
});
