import { LIMITS } from '@books/ledger';
import type { PullResponse, PushResponse } from '@books/ledger';
import { pick } from 'es-toolkit';
import type { ApiClient } from '../api/api-client.ts';
import { listOutbox } from '../outbox.ts';
import type { Replica } from '../replica.ts';
import type { OutboxEntry } from '../storage/schema.ts';
import { getSyncState, putSyncState } from '../sync-state.ts';

/** A character takes at most 3 bytes, which keeps a push well below the server's size limit. */
const MAX_PUSH_CHARACTERS = 500_000;
/** About 40 kbit/s: a weak mobile signal must still be able to finish a transfer. */
const MIN_CHARACTERS_PER_MS = 5;
const PUSH_BASE_TIMEOUT_MS = 15_000;
const PULL_TIMEOUT_MS = 45_000;
const MAX_BUFFERED_PAGES = 20;

/** The single steps of syncing. It has no timers, so a simulation can interleave the steps. */
export class Synchronizer {
  private readonly replica: Replica;
  private readonly api: ApiClient;
  private bufferedPages: PullResponse[] = [];
  /** True when records have arrived since the last push, which may resolve a failed reference. */
  private hasNewRecords = true;

  constructor(replica: Replica, api: ApiClient) {
    this.replica = replica;
    this.api = api;
  }

  /** Pushes the oldest waiting changes. Returns false if there were none. */
  async pushBatch(signal?: AbortSignal): Promise<boolean> {
    const entries = (await listOutbox(this.replica.database, 'waiting', 'failed')).filter(
      ({ status, refusal }) =>
        status === 'waiting' || (this.hasNewRecords && refusal?.code === 'unknown_reference'),
    );
    const { changes, characterCount } = takePushBatch(entries);
    if (changes.length === 0) return false;

    this.hasNewRecords = false;
    try {
      const timeoutMs = PUSH_BASE_TIMEOUT_MS + characterCount / MIN_CHARACTERS_PER_MS;
      const request = {
        path: `${this.getShopPath()}/changes`,
        body: { changes },
        timeoutMs,
        signal,
      };
      await this.replica.applyPushResults((await this.api.request<PushResponse>(request)).results);
    } catch (error) {
      this.hasNewRecords = true;
      throw error;
    }
    return true;
  }

  /** Pulls one page, waiting up to `waitSeconds` for a change. Returns true if more follow. */
  async pullPage(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const { database, device } = this.replica;
    const state = await getSyncState(database);
    if (state.tillNumber === undefined) await this.fetchTillNumber();
    const acceptedEntries = await listOutbox(database, 'accepted');

    const since = this.bufferedPages.at(-1)?.cursor ?? state.cursor;
    const wait = this.bufferedPages.length > 0 ? 0 : waitSeconds;
    const path = `${this.getShopPath()}/changes?since=${encodeURIComponent(since)}&wait=${wait}`;
    const page = await this.api.request<PullResponse>({ path, timeoutMs: PULL_TIMEOUT_MS, signal });
    this.api.clockOffset = page.serverTime - device.getTime();

    // Only the shop's head is a consistent state, so pages before it wait to be stored together.
    const pages = page.reset ? [page] : [...this.bufferedPages, page];
    const isAtHead = !page.more || page.download?.phase === 'history';
    this.bufferedPages = isAtHead || pages.length >= MAX_BUFFERED_PAGES ? [] : pages;
    if (this.bufferedPages.length > 0) return true;

    await this.replica.applyPull({
      pages,
      isReset: state.cursor === '' || pages.some(({ reset }) => reset),
      expectedIds: page.more ? [] : acceptedEntries.map(({ id }) => id),
      clockOffset: this.api.clockOffset,
    });
    if (pages.some(({ records }) => Object.keys(records).length > 0)) this.hasNewRecords = true;
    return page.more;
  }

  private async fetchTillNumber(): Promise<void> {
    const { database } = this.replica;
    const request = { path: `${this.getShopPath()}/tills`, body: {} };
    const { tillNumber } = await this.api.request<{ tillNumber: number }>(request);
    await database.write(async (batch) =>
      putSyncState(batch, { ...(await getSyncState(database)), tillNumber }),
    );
  }

  private getShopPath(): string {
    return `/shops/${this.replica.author.shopId}`;
  }
}

function takePushBatch(entries: OutboxEntry[]) {
  const changes = [];
  let characterCount = 0;
  for (const entry of entries.slice(0, LIMITS.changesPerPush)) {
    const change = pick(entry, ['id', 'type', 'createdAt', 'data']);
    changes.push(change);
    characterCount += JSON.stringify(change).length;
    if (characterCount > MAX_PUSH_CHARACTERS) break;
  }
  return { changes, characterCount };
}
