import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@books/ledger';
import { BrowserApp } from '../support/browser-app.ts';
import { WEB_DIRECTORY } from '../support/chromium.ts';
import { TestServer } from '../support/test-server.ts';
import {
  expectBillTotal,
  getGoodsRow,
  tapGoods,
  waitForReceipt,
  waitForSyncedDocument,
} from '../support/till.ts';
import { expect, test as base } from './fixtures.ts';

const BUILD_SCRIPT = path.join(WEB_DIRECTORY, '../../build-service-worker.mts');
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

const test = base.extend({
  /** An app that has cached itself, from a server that the test may stop or deploy to. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async site({}, use, testInfo) {
    const webDirectory = testInfo.outputPath('web');
    cpSync(WEB_DIRECTORY, webDirectory, { recursive: true });
    const server = await TestServer.start({ webDirectory });
    const owner = await server.createOwner();
    await owner.seedStock();
    const options = {
      path: '/sales/new',
      profileDirectory: testInfo.outputPath('profile'),
      hasServiceWorker: true,
    };
    const site = {
      server,
      owner,
      webDirectory,
      openApp: () => BrowserApp.open(server.url, owner, options),
    };
    site.app = await site.openApp();
    await expect(getGoodsRow(site.app, '复合肥')).toBeVisible();
    await site.app.page.evaluate(() => navigator.serviceWorker.ready);

    await use(site);
    await site.app.close();
    await server.dispose();
    expect(site.app.problems).toEqual([]);
  },
});

function deployRelease(webDirectory, releaseName) {
  const indexPath = path.join(webDirectory, 'index.html');
  writeFileSync(
    indexPath,
    readFileSync(indexPath, 'utf8').replace('<body', `<body data-release="${releaseName}"`),
  );
  execFileSync(process.execPath, [BUILD_SCRIPT, webDirectory]);
}

const hasWaitingRelease = (page) =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

/**
 * Returns a function that stops the worker that is active now, and never its successor: stopping
 * that one while it serves the reload leaves the navigation pending forever.
 */
async function createActiveWorkerStopper(page) {
  const devtools = await page.context().newCDPSession(page);
  const { promise, resolve } = Promise.withResolvers();
  devtools.on('ServiceWorker.workerVersionUpdated', ({ versions }) => {
    const activeVersion = versions.find(({ status }) => status === 'activated');
    if (activeVersion) resolve(activeVersion);
  });
  await devtools.send('ServiceWorker.enable');
  const { versionId } = await promise;
  return () => devtools.send('ServiceWorker.stopWorker', { versionId });
}

test('the app restarts and sells with the server stopped', async ({ site }) => {
  await site.app.close();
  await site.server.stopListening();
  site.app = await site.openApp();
  await tapGoods(site.app, '复合肥');
  await site.app.tapButton('收款');
  await waitForReceipt(site.app);

  await site.server.listen();
  expect(await waitForSyncedDocument(site.app, site.owner)).toMatchObject({
    receiptNumber: '1-0001',
  });
});

test('the cache holds every file of the release and no API response', async ({ site }) => {
  const cachedPaths = await site.app.page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname.slice(1));
  });

  // A .br file is served under the name of the file that it compresses.
  const exclude = ['metadata.json', 'service-worker.js', '**/*.br'];
  expect(cachedPaths.sort()).toEqual(
    globSync('**/*.*', { cwd: site.webDirectory, exclude }).sort(),
  );
});

test('the browser accepts the manifest, and its icons exist', async ({ openApp }) => {
  const { page, url } = await openApp();
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const manifest = JSON.parse(data);

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
  for (const { src } of manifest.icons) await expect(await page.request.get(url + src)).toBeOK();
});

test('a tab that stays open updates itself, but not during a sale', async ({ site }) => {
  const { app, webDirectory } = site;
  const { page } = app;
  await page.clock.install();
  await app.openPath('/sales/new');
  await tapGoods(app, '复合肥');
  deployRelease(webDirectory, 'second');
  // A check joins one that is still running, which may have fetched the worker before the deployment.
  await expect
    .poll(() => page.clock.fastForward(UPDATE_INTERVAL_MS).then(() => hasWaitingRelease(page)))
    .toBe(true);

  await page.clock.fastForward(HOUR_MS);
  await expectBillTotal(app, '¥80.00');
  await app.tapButton('收款');
  await waitForReceipt(app);
  expect(await hasWaitingRelease(page)).toBe(true);

  const stopOldWorker = await createActiveWorkerStopper(page);
  await expect(async () => {
    // Chromium retires a busy old worker on a real timer, which the page's clock cannot advance.
    await stopOldWorker();
    await page.clock.fastForward(UPDATE_INTERVAL_MS);
    expect(await page.locator('body').getAttribute('data-release')).toBe('second');
  }).toPass();
});
