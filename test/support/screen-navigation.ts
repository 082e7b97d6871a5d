// Opens screens inside a running BrowserApp, which is much cheaper than loading the app anew.

import { expect } from '@playwright/test';

const IDLE_FRAME_COUNT = 4;

/** Runs in the page. Local reads show no spinner, so the requests to SQLite's worker are tracked. */
function trackWorkerRequests() {
  const pendingIds = (window.pendingWorkerRequestIds = new Set());
  const removeAnsweredId = ({ data }) => pendingIds.delete(data.id);
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message, ...options) {
    this.addEventListener('message', removeAnsweredId);
    if (message.id !== undefined) pendingIds.add(message.id);
    postMessage.call(this, message, ...options);
  };
}

/** Runs in the page. Resolves after `frameCount` frames without a pending query or a DOM change. */
async function waitForIdleFrames(frameCount) {
  let idleCount = 0;
  const observer = new MutationObserver(() => (idleCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  while (idleCount < frameCount) {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve));
    idleCount = window.pendingWorkerRequestIds.size > 0 ? 0 : idleCount + 1;
  }
  observer.disconnect();
  await document.fonts.ready;
}

/** Runs in the page. The router follows the address as it does after the browser's Forward button. */
function pushHistoryEntry(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

export const waitUntilIdle = (app) => app.page.evaluate(waitForIdleFrames, IDLE_FRAME_COUNT);

/** Opens the app as `user`, and waits until the whole shop is on the device. */
export async function openSyncedApp(openApp, user, options) {
  const app = await openApp(user, { ...options, path: '/settings/sync' });
  await app.page.evaluate(trackWorkerRequests);
  await expect(app.getText(/^(已全部同步|Everything is synced)$/)).toBeVisible({ timeout: 60_000 });
  return app;
}

/** Shows `path`, then taps each of `buttonNames` in turn. */
export async function showScreen(app, path, buttonNames = []) {
  await app.page.evaluate(pushHistoryEntry, path);
  await waitUntilIdle(app);
  for (const name of buttonNames) {
    await app.tapButton(name);
    await waitUntilIdle(app);
  }
}

export async function closeSheets(app) {
  const sheets = app.page.locator('[aria-modal=true]');
  for (let count = await sheets.count(); count > 0; count--) {
    await app.page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(count - 1);
  }
}
