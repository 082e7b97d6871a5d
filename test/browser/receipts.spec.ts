import { buildSale } from '../support/change-builders.ts';
import { getPrintedPage } from '../support/printed-page.ts';
import { expect, test } from './fixtures.ts';

const MARKUP = '<img src=x>复合肥';

async function openReceipt(owner, openApp) {
  const { product } = await owner.seedStock({ name: MARKUP });
  const [sale] = await owner.saveInputs(buildSale(product, 12));
  return openApp(owner, { path: `/receipts/sales/${sale.id}` });
}

/** Renders the last print job as a PDF, and returns the width of each page in whole millimetres. */
async function listPageWidths(app) {
  const page = await app.page.context().newPage();
  await page.setContent(await app.page.locator('#print-frame').getAttribute('srcdoc'));
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  await page.close();
  return [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+)/g)].map(([, points]) =>
    Math.round((points * 25.4) / 72),
  );
}

test('one tap hides the cost and profit beside a receipt', async ({ owner, openApp }) => {
  const app = await openReceipt(owner, openApp);
  await app.expectFigures({ 已收款: '¥960.00', 成本: '¥620.00', 毛利: '¥340.00' });

  await app.tapButton(/隐藏/);

  await expect(app.getText(/620|340/)).toHaveCount(0);
});

test('a receipt prints as text on the paper that the device remembers', async ({
  owner,
  openApp,
}) => {
  const app = await openReceipt(owner, openApp);
  await app.tapButton(/^打印纸/);
  await app.tapButton(/^80 mm/);
  await app.page.addInitScript(() =>
    addEventListener('beforeprint', () => (top.printedUrl = location.href)),
  );
  await app.page.reload();

  await app.tapButton('打印');

  await expect.poll(() => app.page.evaluate(() => top.printedUrl)).toBe('about:srcdoc');
  await expect(getPrintedPage(app)).toContainText(MARKUP);
  expect(await listPageWidths(app)).toEqual([80]);
});
