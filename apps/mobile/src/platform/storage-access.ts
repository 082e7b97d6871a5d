/** A phone's app storage is private and permanent, so there is nothing to acquire. */
export function acquireStorageAccess(): Promise<void> {
  return Promise.resolve();
}
