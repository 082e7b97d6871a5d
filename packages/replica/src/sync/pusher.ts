import { LIMITS } from '@books/ledger';
import type { Change } from '@books/ledger';
import { Mutex, pick } from 'es-toolkit';
import type { Replica } from '../replica.ts';
import type { OutboxEntry } from '../storage/schema.ts';
import { getSyncState } from '../sync-state.ts';
import type { ShopApi } from './shop-api.ts';

/** A character takes at most 3 bytes, which keeps a push below the 1 MB that proxies default to. */
const MAX_PUSH_CHARACTERS = 250_000;
/** About 40 kbit/s: a weak mobile signal must still be able to finish a transfer. */
const MIN_CHARACTERS_PER_MS = 5;
const BASE_TIMEOUT_MS = 15_000;

const WAITING_SQL = `
  select * from outbox where status = 'waiting' and sequence <= ?
  order by sequence limit ${LIMITS.changesPerPush}`;
const RETRYABLE_SQL = `
  select * from outbox
  where status = 'failed' and sequence > ?
    and (refusal ->> 'code' = 'unknown_reference' or retryUntil > ?)
  order by sequence limit ${LIMITS.changesPerPush}`;

/** Sends the outbox in order, one batch at a time. */
export class Pusher {
  private readonly replica: Replica;
  private readonly api: ShopApi;
  private readonly mutex = new Mutex();
  private isRetryPassDue = true;
  /** The last `sequence` that the current pass over the failed entries has sent. */
  private retriedSequence: number | undefined;

  constructor(replica: Replica, api: ShopApi) {
    this.replica = replica;
    this.api = api;
  }

  /** Called when records arrive, which may be what a failed change lacked. */
  scheduleRetryPass(): void {
    this.isRetryPassDue = true;
  }

  async pushBatch(signal?: AbortSignal): Promise<boolean> {
    await this.mutex.acquire();
    return this.pushNextBatch(signal).finally(() => this.mutex.release());
  }

  private async pushNextBatch(signal?: AbortSignal): Promise<boolean> {
    const { database } = this.replica;
    const { provisionalStamps, sequence, lastSyncAt = 0 } = await getSyncState(database);
    if (provisionalStamps) {
      await this.api.verifyClock(signal);
      return true;
    }
    // An entry saved since the state was read could have a provisional stamp.
    const waiting = await database.listBySql('outbox', WAITING_SQL, [sequence]);
    if (waiting.length === 0) return this.retryFailedEntries(lastSyncAt, signal);
    await this.sendEntries(waiting, signal);
    return true;
  }

  private async retryFailedEntries(now: number, signal?: AbortSignal): Promise<boolean> {
    if (this.retriedSequence === undefined) {
      if (!this.isRetryPassDue) return false;
      this.isRetryPassDue = false;
      this.retriedSequence = 0;
    }
    const parameters = [this.retriedSequence, now];
    const entries = await this.replica.database.listBySql('outbox', RETRYABLE_SQL, parameters);
    if (entries.length === 0) {
      this.retriedSequence = undefined;
      return this.isRetryPassDue;
    }
    this.retriedSequence = await this.sendEntries(entries, signal);
    return true;
  }

  /** Sends as many of `entries` as fit one push, and returns the last one's `sequence`. */
  private async sendEntries(entries: OutboxEntry[], signal?: AbortSignal): Promise<number> {
    const changes: Change[] = [];
    let characterCount = 0;
    let lastSequence = 0;
    for (const entry of entries) {
      const change = pick(entry, ['id', 'type', 'createdAt', 'data']) as Change;
      changes.push(change);
      lastSequence = entry.sequence;
      characterCount += JSON.stringify(change).length;
      if (characterCount > MAX_PUSH_CHARACTERS) break;
    }
    const timeoutMs = BASE_TIMEOUT_MS + characterCount / MIN_CHARACTERS_PER_MS;
    const { results } = await this.api.pushChanges(changes, { timeoutMs, signal });
    await this.replica.applyPushResults(results);
    return lastSequence;
  }
}
