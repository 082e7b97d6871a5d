import { noop } from 'es-toolkit';
import { StorageUnavailableError } from './types';

/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 2000;

let holdsLock = false;

/** SQLite's files are in the origin-private file system, which only one tab can have open. */
export async function acquireStorageAccess(): Promise<void> {
  if (holdsLock) return;
  if (!window.isSecureContext) throw new StorageUnavailableError('insecure_context');
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        // The lock is held until this promise settles, that is, until the tab closes.
        return new Promise(noop);
      })
      .catch(() => reject(new StorageUnavailableError('open_in_another_tab')));
  });
  holdsLock = true;
  // Otherwise the browser may evict unsent changes when the disk runs low.
  void navigator.storage.persist();
}
