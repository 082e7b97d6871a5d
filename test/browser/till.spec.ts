import { DEFAULT_UTC_OFFSET_MINUTES, getShopDate } from '@books/ledger';
import {
  buildCustomer,
  buildInput,
  buildProduct,
  buildRepayment,
  buildSale,
} from '../support/change-builders.ts';
import { DESKTOP_VIEWPORT } from '../support/chromium.ts';
import { createFakeCamera } from '../support/fake-camera.ts';
import { typeKeySequence } from '../support/keyboard-scanner.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import {
  addLooseQuantity,
  addPacks,
  buildPromotion,
  chooseCustomer,
  editLine,
  expectBillTotal,
  getGoodsRow,
  openBill,
  openLine,
  tapGoods,
  TILL_OPTIONS,
  waitForSyncedDocument,
} from '../support/till.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

test('every part of a half-entered bill survives a restart and is saved', async ({
  owner,
  openApp,
}) => {
  const { customer } = await owner.seedStock();
  const app = await openApp(owner, TILL_OPTIONS);

  await test.step('enter packs, loose goods, a gift and a discount', async () => {
    await addLooseQuantity(app, '２.５');
    await tapGoods(app, '复合肥');
    await editLine(app, '复合肥', { 数量: 3, 单价: 78 });
    await chooseCustomer(app, '客户甲');
    await openBill(app);
    await app.tapButton('送赠品');
    await app.tapButton(/^复合肥/);
    await app.tapButton('优惠');
    await app.fillFields({ 优惠金额: 4 });
    await app.tapButton('完成');
  });

  await test.step('enter a note, a date and a split part payment', async () => {
    await app.tapButton('备注等');
    await app.fillFields({ 备注: '送到地头', 取货人: '客户乙' });
    await app.tapControl('checkbox', '昨天');
    await app.tapButton('完成');
    await app.tapOption('支付宝');
    await app.tapControl('checkbox', '组合付款');
    await app.tapControl('checkbox', '找零');
    await app.fillFields({ 实付: 200, 其中现金: 83, 收到现金: 100 });
  });

  await test.step('leave, see that the bill is stored, and restart', async () => {
    await app.tapButton('关闭');
    await app.tapButton('返回');
    await app.tapButton('开单');
    await openBill(app);
    await app.expectFigures({ 应找零: '¥17.00' });
    await app.openPath('/sales/new');
  });

  await app.tapButton('收 ¥200.00，赊 ¥40.00');
  const sale = await waitForSyncedDocument(app, owner);
  expect(getShopDate(sale.at, DEFAULT_UTC_OFFSET_MINUTES)).toBe(getRelativeDate(-1));
  expect(sale).toMatchObject({
    customerId: customer.id,
    lines: [
      { unit: 'loose', qty: toQty(2.5), amount: toFen(10) },
      { unit: 'pack', qty: toQty(75), price: toFen(78) },
      { unit: 'pack', price: 0, cost: toFen(50) },
    ],
    discount: toFen(4),
    paid: toFen(200),
    channel: 'alipay',
    secondPayment: { method: 'cash', amount: toFen(83) },
    note: '送到地头',
    collectedBy: '客户乙',
  });
});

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

test('a parked bill waits while the next customer is served', async ({ owner, openApp }) => {
  await owner.seedStock({ packPrice: toFen(80.5) });
  const app = await openApp(owner, TILL_OPTIONS);
  await addPacks(app, '复合肥', 4);
  await chooseCustomer(app, '客户甲');
  await app.tapButton('挂单');

  await tapGoods(app, '复合肥');
  await app.tapControl('checkbox', '抹零');
  await app.tapOption('微信');
  await app.tapButton('收款');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    total: toFen(80),
    channel: 'wechat',
  });

  await app.openPath('/sales/new');
  await expectBillTotal(app, '¥0.00');
  await app.tapButton('取单 (1)');
  await app.tapButton(/客户甲 复合肥 4袋/);
  await expectBillTotal(app, '¥322.00');
});

test('staff without editPrice get promotion prices and only the allowed round-off', async ({
  server,
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(
    { type: 'shop.save', data: { id: owner.shopId, roundOffLimit: toFen(1) } },
    buildPromotion(product, toFen(70.5), getRelativeDate(1)),
  );
  const app = await openApp(await server.createStaff(owner, {}), TILL_OPTIONS);
  await expect(getGoodsRow(app, '复合肥')).toContainText('促销¥70.50/袋');
  await tapGoods(app, '复合肥');
  await openLine(app, '复合肥');
  await app.expectFigures({ 单价: '¥70.50/袋' });
  await expect(app.getField('单价')).toHaveCount(0);
  await app.tapButton('完成');

  await openBill(app);
  await app.tapButton('优惠');
  await app.fillFields({ 优惠金额: 1.5 });
  await app.tapButton('完成');
  await expect(app.getControl('alert')).toContainText('超过');
  await app.tapButton('抹零到 ¥70.00');
  await app.tapButton('收款');

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    discount: toFen(0.5),
    total: toFen(70),
  });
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

test('a customer’s bill shows their last price, and asks past their credit limit', async ({
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  const [{ id: customerId }] = await owner.saveInputs(
    buildCustomer({ name: '客户乙', creditLimit: toFen(100) }),
  );
  await owner.saveInputs(
    buildSale(product, 1, toFen(78), { customerId }),
    buildRepayment(customerId, toFen(50)),
  );
  const app = await openApp(owner, { path: `/sales/new?customerId=${customerId}` });

  await addPacks(app, '复合肥', 2);
  await openLine(app, '复合肥');
  await app.tapButton('上次 ¥78.00');
  await app.tapButton('完成');
  await expect(app.getText('预存不够，用完后还欠 ¥106.00')).toBeVisible();
  await app.tapButton('用预存');
  await expect(app.getText('客户乙将欠 ¥106.00，额度是 ¥100.00。')).toBeVisible();
  await app.tapButton('仍然赊账');

  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    customerId,
    total: toFen(156),
    paid: 0,
  });
});

test('a product and a customer are added without leaving the bill', async ({ owner, openApp }) => {
  const app = await openApp(owner, TILL_OPTIONS);
  await app.getControl('searchbox').fill('地膜');
  await app.tapButton('添加商品');
  await app.fillFields({ 整件售价: 65 });
  await app.tapButton('保存');
  await expect(app.getText('库存不足，差 1袋，仍可开单')).toBeVisible();

  await app.tapButton(/^选择客户/);
  await app.tapButton('添加客户');
  await app.fillFields({ 姓名: '客户丙' });
  await app.tapButton('保存');
  await app.tapButton('赊账');

  await waitForSyncedDocument(app, owner);
  expect(await owner.pullBooks()).toMatchObject({
    products: [{ name: '地膜', stock: toQty(-1) }],
    customers: [{ name: '客户丙', balance: toFen(65) }],
  });
});

test('a pesticide sale avoids an expired lot and records its buyer', async ({ owner, openApp }) => {
  const { supplier } = await owner.seedStock();
  const [product] = await owner.saveInputs(buildProduct({ name: '草甘膦', kind: 'pesticide' }));
  const buildLot = (lot, yuan, dayOffset) => ({
    productId: product.id,
    packs: 5,
    packCost: toFen(yuan),
    lot,
    expiresOn: getRelativeDate(dayOffset),
  });
  const lines = [buildLot('A01', 10, -10), buildLot('B02', 12, 300)];
  await owner.saveInputs(buildInput('purchase.post', { supplierId: supplier.id, paid: 0, lines }));
  const app = await openApp(owner, TILL_OPTIONS);

  await tapGoods(app, '草甘膦');
  await app.tapButton('换一批');
  await app.tapButton(/B02/);
  await app.tapButton(/^登记购买人/);
  await app.fillFields({ 购买人姓名: '客户丁' });
  await app.tapButton('完成');
  await app.tapButton('收款');

  const sale = await waitForSyncedDocument(app, owner);
  expect(sale.cost).toBe(toFen(12));
  expect((await owner.pullBooks()).buyerRecords).toMatchObject([
    { saleId: sale.id, name: '客户丁' },
  ]);
});

test('correcting a sale leaves the half-entered bill alone', async ({ owner, openApp }) => {
  const { product, customer } = await owner.seedStock();
  const [mistake] = await owner.saveInputs(
    buildSale(product, 20, toFen(75), { customerId: customer.id, paid: 0 }),
  );
  const app = await openApp(owner, TILL_OPTIONS);
  await tapGoods(app, '复合肥');
  await app.tapButton('返回');

  await app.tapTab('流水');
  await app.getControl('searchbox').fill('khj');
  await app.tapButton(/客户甲/);
  await app.tapButton('更正');
  await editLine(app, '复合肥', { 数量: 2 });
  await app.tapButton('赊账');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    replaces: mistake.id,
    total: toFen(150),
    paid: 0,
  });

  await app.tapButton('完成');
  await app.tapTab('首页');
  await app.tapButton('开单');
  await expectBillTotal(app, '¥80.00');
});

test('on a PC, sales are made with the keyboard alone', async ({ owner, openApp }) => {
  const { customer } = await owner.seedStock();
  await owner.saveInputs(buildProduct({ name: '复合肥二号', packPrice: toFen(100) }));
  const app = await openApp(owner, { ...TILL_OPTIONS, viewport: DESKTOP_VIEWPORT });
  const { keyboard } = app.page;

  async function enterText(field, text) {
    await expect(field).toBeFocused();
    await keyboard.type(text);
    await keyboard.press('Enter');
  }

  const goodsSearch = app.getControl('searchbox', /^品名/);
  await enterText(goodsSearch, '3*fhf');
  await keyboard.press('F2');
  await enterText(app.getControl('searchbox', /村/), 'khj');
  await expect(app.getButton('赊账')).toBeVisible();
  await keyboard.press('F8');
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    customerId: customer.id,
    total: toFen(240),
    paid: 0,
  });

  await expect(app.getButton(/F9/)).toBeVisible();
  await keyboard.press('F9');
  await expect(goodsSearch).toBeFocused();
  await keyboard.type('fhf');
  await expect(getGoodsRow(app, '复合肥二号')).toBeVisible();
  for (const key of ['ArrowDown', 'Enter', 'F4', 'F9']) await keyboard.press(key);
  expect(await waitForSyncedDocument(app, owner)).toMatchObject({
    paid: toFen(100),
    channel: 'wechat',
  });
});

test('the camera and a keyboard-type scanner each add a pack', async ({ owner, openApp }, {
  outputDir,
}) => {
  const barcode = '012345678905';
  await owner.seedStock({ barcode });
  const camera = await createFakeCamera(outputDir, 'UPCA', barcode);
  const app = await openApp(owner, { ...TILL_OPTIONS, ...camera, viewport: DESKTOP_VIEWPORT });

  await app.tapButton('扫码');
  await app.expectFigures({ 合计: '¥80.00' });
  await typeKeySequence(app.page, barcode);
  await app.page.keyboard.press('F9');

  expect((await waitForSyncedDocument(app, owner)).lines).toMatchObject([{ qty: toQty(50) }]);
});
