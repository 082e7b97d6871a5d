import { buildInput, buildSale } from '../support/change-builders.ts';
import { chooseCustomer, waitForSyncedDocument } from '../support/till.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

/** Sells 12 bags at ¥80 on credit to 客户甲. */
async function seedCreditSale(owner) {
  const { product, customer } = await owner.seedStock();
  const [sale] = await owner.saveInputs(
    buildSale(product, 12, toFen(80), { customerId: customer.id, paid: 0 }),
  );
  return sale;
}

async function saveReturn(app, owner) {
  await app.tapButton('保存');
  return waitForSyncedDocument(app, owner, 'saleReturns');
}

test('a walk-in returns part of a sale and is refunded', async ({ owner, openApp }) => {
  const { product } = await owner.seedStock();
  const [sale] = await owner.saveInputs(buildSale(product, 12));
  const app = await openApp(owner, { path: `/sales/${sale.id}` });
  await app.tapButton('退货');

  await test.step('no quantity, or too much, is refused', async () => {
    await app.tapButton('保存');
    await expect(app.getControl('alert')).toHaveText('请填写退回的商品和数量。');
    await app.fillFields({ 退货数量: 13 });
    await app.tapButton('保存');
    await expect(app.getControl('alert')).toContainText('超过');
  });

  await app.fillFields({ 退货数量: 3 });
  expect(await saveReturn(app, owner)).toMatchObject({
    total: toFen(240),
    cost: toFen(170),
    refund: toFen(240),
  });

  await test.step('the sale and the journal show the return', async () => {
    await app.tapButton('完成');
    await expect(app.getButton(/^复合肥 3袋 .* -¥240.00/)).toBeVisible();
    await app.tapButton('返回');
    await app.tapTab('流水');
    await expect(app.getButton(/^散客 退货 .* -¥240.00/)).toBeVisible();
    await expect(app.getText('1 单 · ¥720.00')).toBeVisible();
  });
});

test('a return found by customer and product lowers the debt', async ({ owner, openApp }) => {
  const sale = await seedCreditSale(owner);
  const app = await openApp(owner, { path: `/sale-returns/new?customerId=${sale.customerId}` });

  await app.tapButton('选择商品');
  await app.tapButton(/^复合肥/);
  await app.tapButton(/^复合肥 客户甲/);
  await app.tapButton('全退 12袋');

  expect(await saveReturn(app, owner)).toMatchObject({
    saleId: sale.id,
    total: toFen(960),
    refund: 0,
  });
  expect((await owner.pullBooks()).customers).toMatchObject([{ balance: 0 }]);
});

test('goods from before the app go back at a typed price', async ({ owner, openApp }) => {
  const { customer } = await owner.seedStock();
  const app = await openApp(owner, { path: '/sales' });

  await app.tapButton('退货');
  await chooseCustomer(app, '客户甲');
  await app.tapButton('没有原单，直接退货');
  await app.tapButton('选择商品');
  await app.tapButton(/^复合肥/);
  await app.fillFields({ 退货数量: 2, 单价: 72, 退给客户: 145 });
  await app.tapButton('保存');
  await expect(app.getControl('alert')).toContainText('超过');
  await app.fillFields({ 退给客户: 100 });

  expect(await saveReturn(app, owner)).toMatchObject({
    customerId: customer.id,
    total: toFen(144),
    refund: toFen(100),
  });
});

test('a return is corrected and then voided', async ({ owner, openApp }) => {
  const sale = await seedCreditSale(owner);
  const lines = [{ line: 0, qty: toQty(250) }];
  const [mistake] = await owner.saveInputs(
    buildInput('saleReturn.post', { saleId: sale.id, lines, refund: 0, method: 'cash' }),
  );
  const app = await openApp(owner, { path: `/sale-returns/${mistake.id}` });

  await app.tapButton('更正');
  await expect(app.getField('退货数量')).toHaveValue('10');
  await app.fillFields({ 退货数量: 11 });
  const correction = await saveReturn(app, owner);
  await app.openPath(`/sale-returns/${correction.id}`);
  await expect(app.getButton(/^客户甲 ¥80.00/)).toBeVisible();

  await app.tapButton('作废');
  await app.tapButton('确认作废');
  await expect(app.getButton(/^客户甲 ¥960.00/)).toBeVisible();
});
