import { buildInput, buildProduct } from '../support/change-builders.ts';
import { DESKTOP_VIEWPORT } from '../support/chromium.ts';
import { createFakeCamera } from '../support/fake-camera.ts';
import { typeKeySequence } from '../support/keyboard-scanner.ts';
import { getRelativeDate } from '../support/stock-builders.ts';
import { getGoodsRow, tapGoods, TILL_OPTIONS, waitForSyncedDocument } from '../support/till.ts';
import { toFen, toQty } from '../support/units.ts';
import { expect, test } from './fixtures.ts';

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

test('the arrow keys keep the highlighted product in view', async ({ owner, openApp }) => {
  const names = Array.from({ length: 20 }, (_, index) => `商品${index + 10}`);
  await owner.saveInputs(...names.map((name) => buildProduct({ name })));
  const app = await openApp(owner, { ...TILL_OPTIONS, viewport: DESKTOP_VIEWPORT });
  await expect(getGoodsRow(app, names[0])).toBeVisible();

  for (const name of names) {
    await app.page.keyboard.press('ArrowDown');
    await expect(getGoodsRow(app, name)).toBeInViewport({ ratio: 1 });
  }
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
