import { buildProduct, buildSale } from '../support/change-builders.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import {
  addPacks,
  buildPromotion,
  chooseCustomer,
  expectBillTotal,
  getGoodsRow,
  openBill,
  tapGoods,
  TILL_OPTIONS,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('5. Credit sale: ¥300 with ¥100 paid adds ¥200 and a ledger row', async ({
  owner,
  openApp,
}) => {
  await owner.seedStock({ packPrice: toFen(100) });
  const app = await openApp(owner, TILL_OPTIONS);

  await addPacks(app, '复合肥', 3);
  await chooseCustomer(app, '客户甲');
  await openBill(app);
  await app.fillFields({ 实付: 100 });
  await app.tapButton('收 ¥100.00，赊 ¥200.00');
  await app.tapButton('完成');

  await app.tapTab('客户');
  await app.tapButton('客户甲 ¥200.00 欠款');
  await expect(app.getButton(/\+¥200.00 .*日 余额 ¥200.00 复合肥/)).toBeVisible();
});

test('6. Repayment: ¥150 against ¥200 leaves a running balance of ¥50', async ({
  owner,
  openApp,
}) => {
  const { product, customer } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 2, toFen(100), { customerId: customer.id, paid: 0 }));
  const app = await openApp(owner, { path: '/customers' });

  await app.tapButton(/^客户甲/);
  await app.tapButton('收还款');
  await app.fillFields({ 金额: 150 });
  await app.tapButton('保存');
  await app.tapButton('完成');

  await expect(app.getButton(/^还款 -¥150.00 .*日 余额 ¥50.00/)).toBeVisible();
  await expect(app.getButton(/^销售单 \+¥200.00 .*日 余额 ¥200.00/)).toBeVisible();
  await app.expectFigures({ 欠款: '¥50.00' });
});

test('8. Promotion dates: a ¥70 promotion that ended yesterday leaves ¥80', async ({
  owner,
  openApp,
}) => {
  const [ended, running] = await owner.saveInputs(buildProduct(), buildProduct({ name: '尿素' }));
  await owner.saveInputs(
    buildPromotion(ended, toFen(70), getRelativeDate(-1)),
    buildPromotion(running, toFen(70), getRelativeDate(1)),
  );
  const app = await openApp(owner, TILL_OPTIONS);
  await expect(getGoodsRow(app, '尿素')).toContainText('¥70.00');

  await tapGoods(app, '复合肥');

  await expectBillTotal(app, '¥80.00');
});

test('12. Walk-in payment: less than the total cannot be saved', async ({ owner, openApp }) => {
  await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await openBill(app);
  await expect(app.getField('实付')).toHaveValue('80');

  await app.fillFields({ 实付: 79.99 });
  await app.tapButton('收款');

  await expect(app.getControl('alert')).toHaveText([/散客须付清/, /散客须付清/]);
  await app.fillFields({ 实付: 80 });
  await app.tapButton('收款');
  await waitForSyncedDocument(app, owner);
  expect((await owner.pullBooks()).sales).toMatchObject([{ paid: toFen(80) }]);
});
