// Faults of the browser and its disk, for a BrowserApp.

import { sortBy } from 'es-toolkit';

/** Sends SIGKILL to every process of the browser that `app` launched. */
export async function killBrowser(app) {
  const context = app.page.context();
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // The main process goes last, because the others would exit by themselves without it.
  const processes = sortBy(
    processInfo.filter(({ id }) => id > 0),
    [({ type }) => type === 'browser'],
  );
  for (const { id } of processes) process.kill(id, 'SIGKILL');
  await closed;
}

const getSqliteWorker = (app) => app.page.workers()[0];

/**
 * Freezes SQLite in the next transaction that changes many pages: after it has overwritten them in
 * the database file, and before it commits by truncating the journal. `frozen` resolves then.
 */
export async function freezeBeforeCommit(app) {
  const frozen = app.page.waitForEvent('console', (message) => message.text() === 'frozen');
  await getSqliteWorker(app).evaluate(() => {
    const LARGE_JOURNAL_BYTES = 16 * 16_384;
    const { truncate } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.truncate = function (size) {
      if (this.getSize() < LARGE_JOURNAL_BYTES) return truncate.call(this, size);
      console.log('frozen');
      for (;;);
    };
  });
  return { frozen };
}

/** Makes every write that would grow a file throw. Returns a function that frees the disk. */
export async function fillDisk(app) {
  const worker = getSqliteWorker(app);
  const originalWrite = await worker.evaluateHandle(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (bytes, { at }) {
      if (at + bytes.byteLength <= this.getSize()) return write.call(this, bytes, { at });
      throw new DOMException('No space available for this operation', 'QuotaExceededError');
    };
    return write;
  });
  return () =>
    worker.evaluate((write) => {
      FileSystemSyncAccessHandle.prototype.write = write;
    }, originalWrite);
}

/** Makes one write throw, after the next large commit has overwritten some of the database's pages. */
export function failNextCommit(app) {
  return getSqliteWorker(app).evaluate(() => {
    const MIN_DATABASE_BYTES = 64 * 16_384;
    const { write } = FileSystemSyncAccessHandle.prototype;
    let remainingPageCount = 12;
    FileSystemSyncAccessHandle.prototype.write = function (...parameters) {
      if (this.getSize() > MIN_DATABASE_BYTES && remainingPageCount-- === 0) {
        throw new DOMException('Failed to write the content', 'InvalidStateError');
      }
      return write.apply(this, parameters);
    };
  });
}
