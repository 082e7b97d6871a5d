import { buildProduct } from '../support/change-builders.ts';
import { DESKTOP_VIEWPORT } from '../support/chromium.ts';
import { createFakeCamera } from '../support/fake-camera.ts';
import { typeKeySequence } from '../support/keyboard-scanner.ts';
import { expect, test } from './fixtures.ts';

test('the camera decodes a UPC-A and opens the product that has it as an EAN-13', async ({
  owner,
  openApp,
}, { outputDir }) => {
  await owner.seedStock({ barcode: '0012345678905' });
  const app = await openApp(owner, {
    path: '/products',
    ...(await createFakeCamera(outputDir, 'UPCA', '012345678905')),
  });

  await app.tapButton('扫码');

  await app.expectFigures({ 库存: '20袋' });
});

test('an unknown trace code starts a product that any other bottle then finds', async ({
  owner,
  openApp,
}, { outputDir }) => {
  const camera = await createFakeCamera(
    outputDir,
    'DataMatrix',
    'http://example.com/ny?c=12308841005260627001000011857410',
  );
  const app = await openApp(owner, { path: '/products', ...camera });

  await app.tapButton('扫码');
  await app.fillFields({ 商品名称: '草甘膦', 整件售价: 25 });
  await app.tapButton('保存');
  await app.expectFigures({ 台账类别: '农药', 登记证号: 'PD20230884' });
  await app.tapButton('返回');
  await expect(app.getButton(/草甘膦/)).toBeVisible();
  await typeKeySequence(app.page, '12308841005999999999999999999999');

  await expect(app.getControl('heading', '草甘膦')).toBeVisible();
});

test('an unknown seed label can be linked to an existing product', async ({ owner, openApp }, {
  outputDir,
}) => {
  await owner.saveInputs(buildProduct({ name: '玉米种' }));
  const camera = await createFakeCamera(
    outputDir,
    'QRCode',
    '品种名称：郑单958\n生产经营者：甲种业\n0001',
  );
  const app = await openApp(owner, { path: '/products', ...camera });

  await app.tapButton('扫码');
  await expect(app.getField('商品名称')).toHaveValue('郑单958');
  await app.tapButton('关联到已有商品');
  await app.tapButton(/玉米种/);

  await expect
    .poll(async () => (await owner.pullBooks()).products)
    .toMatchObject([{ name: '玉米种', traceKey: '郑单958|甲种业' }]);
});

test('denying the camera hides scanning and leaves search', async ({ owner, openApp }) => {
  await owner.saveInputs(buildProduct(), buildProduct({ name: '尿素' }));
  const args = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'];
  const app = await openApp(owner, { path: '/products', args });

  await app.tapButton('扫码');
  await app.getControl('searchbox', /条码/).fill('ns');

  await expect(app.getButton('扫码')).toBeHidden();
  await expect(app.getButton(/库存 0/)).toHaveText([/尿素/]);
});

test('a keyboard-type scanner’s code goes to the barcode, whichever field has the focus', async ({
  owner,
  openApp,
}) => {
  const app = await openApp(owner, { path: '/products/edit', viewport: DESKTOP_VIEWPORT });
  const humanKeyIntervalMs = 150;

  await app.getField('规格').focus();
  await typeKeySequence(app.page, '15-15-15', humanKeyIntervalMs);
  await app.fillFields({ 整件售价: 80 });
  await typeKeySequence(app.page, '6901234567892');

  await expect(app.getField('条码')).toHaveValue('6901234567892');
  await expect(app.getField('整件售价')).toHaveValue('80');
  await expect(app.getField('规格')).toHaveValue('15-15-15');
});

test('in a stock-take, scanning the next product keeps the count just typed', async ({
  owner,
  openApp,
}) => {
  await owner.saveInputs(
    buildProduct({ barcode: '69012341' }),
    buildProduct({ name: '尿素', barcode: '69012358' }),
  );
  const app = await openApp(owner, { path: '/stock-take', viewport: DESKTOP_VIEWPORT });
  await expect(app.getButton(/尿素/)).toBeVisible();

  await typeKeySequence(app.page, '69012341');
  await app.fillFields({ 实有数量: 7 });
  await typeKeySequence(app.page, '69012358');

  await expect(app.getControl('heading', '尿素')).toBeVisible();
  await expect(app.getField('实有数量')).toBeEmpty();
  await app.tapButton('关闭');
  await expect(app.getButton(/复合肥.*实盘 7袋/)).toBeVisible();
});
