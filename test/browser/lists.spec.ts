import { range } from 'es-toolkit';
import { buildProduct } from '../support/change-builders.ts';
import { expect, test } from './fixtures.ts';

const PRODUCT_COUNT = 50;

test('a long list draws what is in view, and the rest as it scrolls', async ({
  owner,
  openApp,
}) => {
  const numbers = range(10, 10 + PRODUCT_COUNT);
  await owner.saveInputs(
    ...numbers.map((number) => buildProduct({ name: `商品${number}`, category: `分类${number}` })),
  );
  const app = await openApp(owner, { path: '/products' });
  const drawnRows = app.page.getByText(/^商品\d+$/).and(app.page.locator('button *'));

  async function scrollUntilVisible(control, deltaX, deltaY) {
    await expect(async () => {
      await app.page.mouse.wheel(deltaX, deltaY);
      await expect(control).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  }

  await test.step('a covered list draws no more rows', async () => {
    await app.tapButton(/商品10/);
    await expect(app.getButton('修改商品')).toBeVisible();
    expect(await drawnRows.count()).toBeLessThan(10);
    await app.tapButton('返回');
  });

  await test.step('scrolling reaches the last row', async () => {
    await app.getButton(/商品10/).hover();
    await scrollUntilVisible(app.getButton(/商品59/), 0, 1000);
  });

  await test.step('the list keeps its position while it is covered', async () => {
    await app.tapButton(/商品59/);
    await app.tapButton('返回');
    await expect(app.getButton(/商品59/)).toBeInViewport();
  });

  await test.step('scrolling reaches the last chip', async () => {
    await app.getControl('checkbox', '全部').hover();
    await scrollUntilVisible(app.getControl('checkbox', '分类59'), 1000, 0);
  });
});
