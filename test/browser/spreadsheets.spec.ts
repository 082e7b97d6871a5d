import { buildSale } from '../support/change-builders.ts';
import { buildWorkbook, downloadFile, readSheets } from '../support/workbooks.ts';
import { expect, test } from './fixtures.ts';

async function pickFile(app, content, buttonName = '选择文件') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: '账本.xls',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(content),
  });
}

test('debts are previewed with their problems, imported, and not doubled by the fixed file', async ({
  owner,
  openApp,
}) => {
  const content =
    '欠款表\n姓名,村,电话,欠款\n客户甲,东村,,"¥1,200.50"\n客户甲,西村,,80元\n客户乙,东村,1.38E+10,5\n合计,,,1285.5';
  const listBalances = async () =>
    (await owner.pullBooks()).customers
      .map(({ balance }) => balance)
      .sort((first, second) => first - second);
  const app = await openApp(owner, { path: '/spreadsheets' });
  await app.tapButton(/导入客户/);
  await pickFile(app, content);
  await app.expectFigures({ 表中欠款合计: '¥1,280.50', 其中新增: '2' });
  await app.tapOption('问题 1');
  await expect(app.getText('第 5 行 · 电话 · 1.38E+10')).toBeVisible();
  await app.tapButton('导入 2 条');
  await app.tapButton('导入其余的');
  await expect(app.getControl('progressbar', '导入完成')).toHaveAttribute('aria-valuenow', '2');
  await app.tapButton('完成');

  await app.tapButton(/导入客户/);
  await pickFile(app, content.replace('1.38E+10', '13800000002'));
  await app.tapButton('导入 1 条');

  await expect.poll(listBalances).toEqual([500, 8000, 120050]);
});

test('an unused column can be chosen as the opening stock', async ({ owner, openApp }) => {
  const rows = [
    ['名称', '单位', '零售价', '采购价', '仓库1'],
    ['尿素', '袋', 80, 50, 10],
  ];
  const app = await openApp(owner, { path: '/spreadsheets/products' });
  await pickFile(app, '%PDF-1.4\n1 0 obj');
  await expect(app.getText(/文件已损坏/)).toBeVisible();
  await pickFile(app, buildWorkbook({ Sheet1: rows }));

  await app.tapButton(/仓库1.*不导入/);
  await app.tapOption('库存');
  await app.expectFigures({ '表中库存金额（按进价）': '¥500.00' });
  await app.tapButton('导入 1 条');

  await expect
    .poll(async () => (await owner.pullBooks()).products)
    .toMatchObject([{ stock: 10_000, stockValue: 50_000 }]);
});

test('the whole shop and a template are exported without a connection', async ({
  owner,
  openApp,
}) => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 12));
  const app = await openApp(owner, { path: '/spreadsheets' });
  await expect(app.getButton('导出全店账本')).toBeEnabled();
  await app.page.context().setOffline(true);

  const sheets = readSheets(await downloadFile(app, '导出全店账本'));
  await app.tapButton(/导入商品/);
  const template = readSheets(await downloadFile(app, /下载模板/));

  expect(sheets['商品']).toMatchObject([{ 名称: '复合肥', 库存: 8, 进价: 60 }]);
  expect(sheets['销售明细']).toMatchObject([{ 优惠后金额: 960, 成本: 620 }]);
  expect(template).toEqual({ 商品: [] });
});
