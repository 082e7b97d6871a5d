import { buildInput } from '../support/change-builders.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('an expense is recorded, corrected and voided', async ({ owner, openApp }) => {
  await owner.saveInputs(
    buildInput('expense.post', { category: '房租', amount: toFen(1500), method: 'bank' }),
  );
  const app = await openApp(owner, { path: '/expenses' });

  await app.tapButton('记一笔支出');
  await app.fillFields({ 金额: 200 });
  await app.tapOption('油费');
  await app.tapButton('保存');
  await app.expectFigures({ 支出合计: '¥1,700.00' });
  await app.tapControl('checkbox', '油费 ¥200.00');
  await expect(app.getButton(/房租/)).toHaveCount(0);

  await app.tapButton(/油费/);
  await app.tapButton('更正');
  await app.fillFields({ 金额: 180 });
  await app.tapButton('保存');
  await app.expectFigures({ 油费: '¥180.00' });

  await app.tapButton('作废');
  await app.tapButton('确认作废');
  await app.tapButton('返回');
  await app.expectFigures({ 支出合计: '¥1,500.00' });
});
