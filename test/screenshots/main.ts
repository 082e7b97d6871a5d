// Regenerates the README's pictures from the demo shop.

import path from 'node:path';
import { BrowserApp } from '../support/browser-app.ts';
import { DESKTOP_VIEWPORT, WEB_DIRECTORY } from '../support/chromium.ts';
import { createCompleteShop, resolvePath } from '../support/screen-list.ts';
import { openSyncedApp, showScreen, waitUntilIdle } from '../support/screen-navigation.ts';
import { TestServer } from '../support/test-server.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
const PHONE_OPTIONS = { viewport: { width: 375, height: 780 }, deviceScaleFactor: 2 };
const GOODS_ROW_PATTERN = /库存 \d/;

async function saveScreenshot(app, name) {
  await waitUntilIdle(app);
  await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Opens a bill with `packCounts[n]` packs of the nth product on the till. */
async function fillBill(app, books, packCounts) {
  await showScreen(app, resolvePath('/sales/new?customerId=:customer', books));
  for (const [index, clickCount] of packCounts.entries())
    await app
      .getButton(GOODS_ROW_PATTERN)
      .nth(index)
      .click({ clickCount, position: { x: 8, y: 8 } });
}

async function capturePhoneScreens(app, books) {
  await showScreen(app, '/');
  await saveScreenshot(app, 'home');
  await fillBill(app, books, [3, 1]);
  await saveScreenshot(app, 'bill');
  await app.tapButton('赊账');
  await app.page.waitForURL(/\/receipts\//);
  await saveScreenshot(app, 'receipt');
  await showScreen(app, resolvePath('/customers/:customer', books));
  await saveScreenshot(app, 'customer');
}

async function captureDesktopScreen(app, books) {
  await fillBill(app, books, [4, 2, 1]);
  await saveScreenshot(app, 'desktop');
}

const server = await TestServer.start({ webDirectory: WEB_DIRECTORY });
try {
  const { owner, books } = await createCompleteShop(server);
  const openApp = (user, options) => BrowserApp.open(server.url, user, options);
  for (const [captureScreens, options] of [
    [capturePhoneScreens, PHONE_OPTIONS],
    [captureDesktopScreen, { viewport: DESKTOP_VIEWPORT }],
  ]) {
    const app = await openSyncedApp(openApp, owner, options);
    await captureScreens(app, books).finally(app.close);
  }
} finally {
  await server.dispose();
}
