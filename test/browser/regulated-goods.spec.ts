import {
  buildCustomer,
  buildInput,
  buildProduct,
  buildPurchase,
  buildSale,
  buildSupplier,
} from '../support/change-builders.ts';
import { getPrintedPage } from '../support/printed-page.ts';
import { downloadFile, readSheets } from '../support/workbooks.ts';
import { expect, test } from './fixtures.ts';

const ID_NUMBER = '11010519491231002X';

async function seedLot(owner, kind) {
  const [product, customer, supplier] = await owner.saveInputs(
    buildProduct({
      name: '毒死蜱',
      kind,
      spec: '500ml',
      packUnit: '瓶',
      manufacturer: '厂家甲',
      manufacturerContact: '0371-8000000',
      registrationNumber: 'PD20230884',
    }),
    buildCustomer({ phone: '13800000001', village: '东村' }),
    buildSupplier({ phone: '13900000001' }),
  );
  const lines = [{ productId: product.id, packs: 10, packCost: 5000, lot: 'A2603' }];
  await owner.saveInputs(buildPurchase(product, 10, 5000, { supplierId: supplier.id, lines }));
  return { product, customer };
}

test('a restricted sale takes a checked ID number, which stays off the receipt', async ({
  owner,
  openApp,
}) => {
  await seedLot(owner, 'restrictedPesticide');
  const app = await openApp(owner, { path: '/sales/new' });
  await app.tapButton(/毒死蜱/);
  await app.tapButton(/登记购买人/);
  await app.fillFields({ 购买人姓名: '客户乙', 身份证号: '110105194912310021' });
  await app.tapButton('小麦');
  await app.tapButton('杀虫');
  await app.tapButton('完成');
  await expect(app.getText(/身份证号不对/)).toBeVisible();
  await app.fillFields({ 身份证号: ID_NUMBER.toLowerCase() });
  await app.tapButton('完成');
  await app.tapButton('收款');

  await expect(app.page).toHaveURL(/receipts/);
  await expect
    .poll(async () => (await owner.pullBooks()).buyerRecords)
    .toMatchObject([{ name: '客户乙', idNumber: ID_NUMBER, crop: '小麦', purpose: '杀虫' }]);
  await expect(app.getText(ID_NUMBER)).toHaveCount(0);
});

test('a missing buyer is added later, corrected and voided', async ({ owner, openApp }) => {
  const { product } = await seedLot(owner, 'pesticide');
  await owner.saveInputs(buildSale(product, 2));
  const listPostedNames = async () =>
    (await owner.pullBooks()).buyerRecords
      .filter(({ status }) => status === 'posted')
      .map(({ name }) => name);
  const app = await openApp(owner, { path: '/legal-ledgers' });
  await app.tapButton('1 单购买人待补登');
  await app.tapButton(/毒死蜱/);
  await app.fillFields({ 购买人姓名: '客户乙' });
  await app.tapButton('保存');
  await expect(app.getText('购买人都已登记')).toBeVisible();
  await app.tapButton('返回');

  await app.tapButton(/毒死蜱.*客户乙/);
  await app.tapButton(/购买人：客户乙/);
  await app.expectFigures({ 购买人姓名: '客户乙' });
  await app.tapButton('更正');
  await app.fillFields({ 购买人姓名: '客户丙' });
  await app.tapButton('保存');
  await app.expectFigures({ 购买人姓名: '客户丙' });
  await expect.poll(listPostedNames).toEqual(['客户丙']);

  await app.tapButton('作废');
  await app.tapButton('确认作废');
  await expect.poll(listPostedNames).toEqual([]);
});

test("the ledgers print and export, with ID numbers on the owner's device only", async ({
  server,
  owner,
  openApp,
}) => {
  const { product } = await seedLot(owner, 'restrictedPesticide');
  const [sale] = await owner.saveInputs(buildSale(product, 3));
  await owner.saveInputs(
    buildInput('buyerRecord.post', {
      saleId: sale.id,
      name: '客户乙',
      idNumber: ID_NUMBER,
      crop: '小麦',
      purpose: '杀虫',
    }),
  );
  const app = await openApp(owner, { path: '/legal-ledgers' });
  const staffApp = await openApp(await server.createStaff(owner), { path: '/legal-ledgers' });

  for (const device of [app, staffApp]) {
    await device.tapOption('限用农药');
    await device.tapButton('打印');
  }
  await expect(getPrintedPage(app)).toContainText(ID_NUMBER);
  await expect(getPrintedPage(staffApp)).toContainText(/不能代替.*客户乙.*已登记.*小麦/s);

  await app.tapOption('进货台账');
  const sheets = readSheets(await downloadFile(app, '导出 Excel'), { titleLineCount: 3 });
  expect(sheets['限用农药进货台账']).toMatchObject([
    {
      商品名称: '毒死蜱',
      '许可（登记）证号': 'PD20230884',
      数量: 10,
      批号: 'A2603',
      供应商联系方式: '13900000001',
    },
  ]);
});

test('a recall lists who bought a lot, with their phone numbers', async ({ owner, openApp }) => {
  const { product, customer } = await seedLot(owner, 'pesticide');
  await owner.saveInputs(buildSale(product, 3, 8000, { customerId: customer.id }));
  const app = await openApp(owner, { path: '/recall' });

  await app.getControl('searchbox', '批号或商品名').fill('a26');
  await app.tapButton(/毒死蜱.*A2603/);

  await expect(app.getButton(/客户甲.*13800000001.*3瓶/)).toBeVisible();
  await app.expectFigures({ 店里还剩: '7瓶' });
});
