const MAX_PAGE_SIZE = 2000;
const MIN_PAGE_SIZE = 25;
const MIN_TIMEOUT_MS = 45_000;
const MAX_TIMEOUT_MS = 180_000;

/** Fits pulls to the link, so that a page that is too large to finish is not requested forever. */
export class PageSizer {
  pageSize = MAX_PAGE_SIZE;
  timeoutMs = MIN_TIMEOUT_MS;

  recordFailure(durationMs: number): void {
    // The page size does not bound `applied`, so the smallest page can still need more time.
    if (this.pageSize === MIN_PAGE_SIZE && durationMs > this.timeoutMs / 2) {
      this.timeoutMs = Math.min(this.timeoutMs * 2, MAX_TIMEOUT_MS);
    }
    this.pageSize = Math.max(Math.floor(this.pageSize / 4), MIN_PAGE_SIZE);
  }

  recordSuccess(durationMs: number): void {
    this.timeoutMs = MIN_TIMEOUT_MS;
    if (durationMs < MIN_TIMEOUT_MS / 4) this.pageSize = Math.min(this.pageSize * 2, MAX_PAGE_SIZE);
  }
}
