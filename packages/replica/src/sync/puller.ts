import { MINUTE_MS } from '@books/ledger';
import type { PullResponse } from '@books/ledger';
import { noop, sumBy } from 'es-toolkit';
import { ApiError } from '../api/transport.ts';
import { hasRecords } from '../apply-pull.ts';
import type { Pull } from '../apply-pull.ts';
import type { Replica } from '../replica.ts';
import { getSyncState, hasEssentials } from '../sync-state.ts';
import type { SyncState } from '../sync-state.ts';
import { PageSizer } from './page-sizer.ts';
import type { PullQuery, ShopApi } from './shop-api.ts';

/** The buffer grows with the overlay, so that a large one is rebuilt only a few times. */
const BUFFERED_RECORDS_PER_CHANGE = 10;
/** Storing more records than this blocks the database for long enough to be noticed. */
const LARGE_PULL_RECORD_COUNT = 2000;
/** A device that last synced longer ago than this is catching up, and shows outdated figures. */
const UP_TO_DATE_MS = 5 * MINUTE_MS;

export interface DownloadOptions {
  /** Fetches a download's next page while the current one is being stored. */
  isPrefetchEnabled?: boolean;
  /** Awaited before storing `recordCount` records that can wait, because a write blocks every read. */
  waitUntilIdle?: (recordCount: number, signal?: AbortSignal) => Promise<void>;
}

interface PullerOptions extends DownloadOptions {
  maxBufferedRecords: number;
  onRecordsStored: () => void;
}

/** Fetches pages. Only the shop's head is a consistent state, so pages before it are stored together. */
export class Puller {
  private readonly replica: Replica;
  private readonly api: ShopApi;
  private readonly options: PullerOptions;
  private readonly pageSizer = new PageSizer();
  private buffered: Pull | undefined;
  private prefetched: { since: string; page: PullResponse } | undefined;
  private hasErasedRecords = false;

  constructor(replica: Replica, api: ShopApi, options: PullerOptions) {
    this.replica = replica;
    this.api = api;
    this.options = options;
  }

  async pullPage(waitSeconds: number, signal?: AbortSignal): Promise<boolean> {
    try {
      const hasMore = await this.pullNextPage(waitSeconds, signal);
      this.hasErasedRecords = false;
      return hasMore;
    } catch (error) {
      const isRemoved = error instanceof ApiError && error.code === 'member_removed';
      if (isRemoved && !this.hasErasedRecords) {
        this.buffered = undefined;
        await this.replica.eraseRecords();
        this.hasErasedRecords = true;
      }
      throw error;
    }
  }

  private async pullNextPage(waitSeconds: number, signal?: AbortSignal): Promise<boolean> {
    const state = await getSyncState(this.replica.database);
    await this.updateTillNumber(state, signal);
    const previous = this.buffered ?? (await this.createEmptyPull(state));
    const page = await this.getNextPage(state, waitSeconds, signal);
    const pull = appendPage(previous, page);

    const isAtHead = !page.more || page.download?.phase === 'history';
    // A device without essentials shows no records, and keeps each page in case it is restarted.
    if (!isAtHead && hasEssentials(state) && !this.isBufferFull(pull)) {
      this.buffered = pull;
      return true;
    }
    this.buffered = undefined;
    const prefetching = this.prefetchPage(page, signal);
    await this.storePull(state, pull, page, signal).finally(() => prefetching);
    return page.more;
  }

  private async storePull(
    state: SyncState,
    pull: Pull,
    lastPage: PullResponse,
    signal?: AbortSignal,
  ): Promise<void> {
    if (isDeferrable(state, pull, lastPage))
      await this.options.waitUntilIdle?.(countRecords(pull), signal);
    await this.replica.applyPull(lastPage.more ? { ...pull, expectedIds: [] } : pull);
    if (pull.pages.some((page) => hasRecords(page.records))) this.options.onRecordsStored();
  }

  private async getNextPage(
    state: SyncState,
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<PullResponse> {
    const since = this.buffered?.pages.at(-1)?.cursor ?? state.cursor;
    const { prefetched } = this;
    this.prefetched = undefined;
    if (prefetched?.since === since) return prefetched.page;
    // A download's last page can be empty, and the server would hold it like any empty response.
    const wait = state.download ? 0 : waitSeconds;
    // A new device has no use for the ids of every change that its user has ever made.
    const skipApplied = since === '' && state.sequence === 0;
    return this.fetchPage({ since, wait, skipApplied }, signal);
  }

  /** Never rejects: the next step repeats a failed request, and reports its error. */
  private async prefetchPage(
    { cursor: since, download }: PullResponse,
    signal?: AbortSignal,
  ): Promise<void> {
    if (!download || !this.options.isPrefetchEnabled) return;
    const page = await this.fetchPage({ since, wait: 0, skipApplied: false }, signal).catch(noop);
    // A reset or a last page is checked against `expectedIds`, which must be read before the request.
    if (page?.download && !page.reset) this.prefetched = { since, page };
  }

  private async updateTillNumber(
    { tillNumber, tillStatus }: SyncState,
    signal?: AbortSignal,
  ): Promise<void> {
    if (tillStatus === 'allocated') return;
    if (tillNumber !== undefined) await this.api.reserveTillNumber(tillNumber, signal);
    const keptNumber = tillStatus === 'unreserved' ? tillNumber : undefined;
    await this.replica.setTillNumber(keptNumber ?? (await this.api.allocateTillNumber(signal)));
  }

  private async createEmptyPull({ cursor }: SyncState): Promise<Pull> {
    const sql = `select id from outbox where status = 'accepted'`;
    const accepted = await this.replica.database.selectRows<{ id: string }>(sql);
    return { pages: [], isReset: cursor === '', expectedIds: accepted.map(({ id }) => id) };
  }

  private async fetchPage(
    query: Omit<PullQuery, 'limit'>,
    signal?: AbortSignal,
  ): Promise<PullResponse> {
    const { pageSize: limit, timeoutMs } = this.pageSizer;
    const startTime = this.replica.readClock().runTime;
    const getDuration = () => this.replica.readClock().runTime - startTime;
    try {
      const page = await this.api.pullChanges({ ...query, limit }, { timeoutMs, signal });
      this.pageSizer.recordSuccess(getDuration());
      return page;
    } catch (error) {
      const isNetworkError = error instanceof ApiError && error.status === 0;
      if (isNetworkError && !signal?.aborted) this.pageSizer.recordFailure(getDuration());
      throw error;
    }
  }

  private isBufferFull(pull: Pull): boolean {
    const capacity =
      this.options.maxBufferedRecords + BUFFERED_RECORDS_PER_CHANGE * pull.expectedIds.length;
    return countRecords(pull) >= capacity;
  }
}

function countRecords({ pages }: Pull): number {
  const groups = pages.flatMap((page) => Object.values(page.records));
  return sumBy(groups, (group) => group.length);
}

/** True for a page of history, and for a large pull on an up-to-date device, such as a re-costing. */
function isDeferrable(
  state: SyncState,
  pull: Pull,
  { download, serverTime }: PullResponse,
): boolean {
  if (!hasEssentials(state) || pull.isReset) return false;
  if (download) return true;
  const isUpToDate = serverTime - (state.lastSyncAt ?? 0) < UP_TO_DATE_MS;
  return isUpToDate && countRecords(pull) > LARGE_PULL_RECORD_COUNT;
}

function appendPage(pull: Pull, page: PullResponse): Pull {
  if (!page.reset) return { ...pull, pages: [...pull.pages, page] };
  const restored = [...pull.pages, page].some((item) => item.restored);
  return { ...pull, pages: [{ ...page, restored }], isReset: true };
}
