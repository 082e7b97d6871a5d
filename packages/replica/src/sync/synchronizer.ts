import type { ApiClient } from '../api/api-client.ts';
import { hasBacklog } from '../outbox.ts';
import type { Replica } from '../replica.ts';
import { Puller } from './puller.ts';
import type { DownloadOptions } from './puller.ts';
import { Pusher } from './pusher.ts';
import { ShopApi } from './shop-api.ts';

/** Bounds the memory that pulled pages take before they are stored. */
const MAX_BUFFERED_RECORDS = 40_000;

interface SynchronizerOptions extends DownloadOptions {
  maxBufferedRecords?: number;
}

/** The single steps of syncing. It has no timers, so a simulation can interleave the steps. */
export class Synchronizer {
  private readonly replica: Replica;
  private readonly pusher: Pusher;
  private readonly puller: Puller;

  constructor(
    replica: Replica,
    client: ApiClient,
    { maxBufferedRecords = MAX_BUFFERED_RECORDS, ...downloadOptions }: SynchronizerOptions = {},
  ) {
    const api = new ShopApi(replica, client);
    this.replica = replica;
    this.pusher = new Pusher(replica, api);
    this.puller = new Puller(replica, api, {
      ...downloadOptions,
      maxBufferedRecords,
      onRecordsStored: () => this.pusher.scheduleRetryPass(),
    });
  }

  /** Pushes the oldest waiting changes. Returns false if there was nothing to do. */
  pushBatch(signal?: AbortSignal): Promise<boolean> {
    return this.pusher.pushBatch(signal);
  }

  /**
   * Pulls one page, waiting up to `waitSeconds` for a change. Returns true if more follow.
   * A backlog is pushed first, because every pull rebuilds the overlay.
   */
  async pullPage(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    if (!(await hasBacklog(this.replica.database)))
      return this.puller.pullPage(waitSeconds, signal);
    await this.pushBatch(signal);
    return true;
  }
}
