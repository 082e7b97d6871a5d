import { buildInput, buildProduct } from '../support/change-builders.ts';
import {
  chooseCustomer,
  editLine,
  expectBillTotal,
  getGoodsRow,
  tapGoods,
  TILL_OPTIONS,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('taps faster than the screen save the latest bill, once', async ({ owner, openApp }) => {
  await owner.saveInputs(buildProduct(), buildProduct({ name: '尿素', packPrice: toFen(100) }));
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await expectBillTotal(app, '¥80.00');
  const addButton = await app.getButton('增加尿素').elementHandle();
  const saveButton = await app.getButton('收款').elementHandle();

  await app.page.evaluate(
    (buttons) => buttons.forEach((button) => button.click()),
    [addButton, saveButton, saveButton],
  );

  await waitForSyncedDocument(app, owner);
  expect((await owner.pullBooks()).sales).toMatchObject([{ total: toFen(180), paid: toFen(180) }]);
});

test('a refused save keeps the bill on screen with the reason', async ({ owner, openApp }) => {
  const [product] = await owner.saveInputs(buildProduct({ perPack: 25 }));
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await owner.saveInputs(buildProduct({ id: product.id, perPack: 50, spec: '50kg' }));
  await expect(getGoodsRow(app, '复合肥')).toContainText('50kg');

  await app.tapButton('收款');
  await expect(app.getControl('alert')).toContainText('每件含量');
  await expectBillTotal(app, '¥80.00');

  await editLine(app, '复合肥', { 数量: 1 });
  await app.tapButton('收款');
  expect((await waitForSyncedDocument(app, owner)).lines).toMatchObject([{ qty: toQty(50) }]);
});

test('an open bill outlasts a deleted customer and product and a revoked editPrice', async ({
  owner,
  server,
  openApp,
}) => {
  const { product, customer } = await owner.seedStock();
  const [film] = await owner.saveInputs(buildProduct({ name: '地膜' }));
  const staff = await server.createStaff(owner, { editPrice: true });
  const app = await openApp(staff, TILL_OPTIONS);
  await tapGoods(app, '地膜');
  await tapGoods(app, '复合肥');
  await editLine(app, '复合肥', { 单价: 70 });
  await chooseCustomer(app, '客户甲');
  await owner.saveInputs(
    buildInput('member.save', { userId: staff.userId, perms: { editPrice: false } }),
    buildInput('customer.remove', { id: customer.id }),
    buildInput('product.remove', { id: film.id }),
  );
  await expectBillTotal(app, '¥70.00');

  await app.tapButton('赊账');
  await expect(app.getControl('alert')).toContainText('客户已被删除');
  await chooseCustomer(app, '改为散客');
  await editLine(app, '复合肥', {});
  await app.tapButton('收款');
  await app.tapButton('去掉它，保存');

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    lines: [{ productId: product.id }],
    paid: toFen(80),
  });
});
