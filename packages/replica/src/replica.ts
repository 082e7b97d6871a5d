import type {
  Author,
  ChangeInput,
  ChangeType,
  ProductEvent,
  PushResult,
  Refusal,
} from '@books/ledger';
import { applyPull } from './apply-pull.ts';
import type { Pull } from './apply-pull.ts';
import { applyPushResults } from './apply-push.ts';
import type { Events } from './events.ts';
import { replaceRecords } from './overlay.ts';
import type { ReplicaWrite } from './overlay.ts';
import { saveChanges } from './save-changes.ts';
import type { Device } from './save-changes.ts';
import type { ShopDatabase } from './storage/shop-database.ts';
import { getSyncState, putSyncState } from './sync-state.ts';

const EVENTS_BY_CHANGE_TYPE: Partial<Record<ChangeType, ProductEvent['name']>> = {
  'sale.post': 'sale_posted',
  'purchase.post': 'purchase_posted',
  'repayment.post': 'repayment_posted',
};

export interface ReplicaOptions {
  database: ShopDatabase;
  author: Author;
  device: Device;
  events: Events;
}

/** Every way to write to a device's copy of a shop. Each method is one SQLite transaction. */
export class Replica {
  readonly database: ShopDatabase;
  readonly author: Author;
  readonly device: Device;
  readonly events: Events;

  constructor({ database, author, device, events }: ReplicaOptions) {
    this.database = database;
    this.author = author;
    this.device = device;
    this.events = events;
  }

  /**
   * Saves all of `inputs`, or none and returns the refusal. `settings` commit with them, so that a
   * saved bill cannot also survive as a draft. Rejects when the device cannot write.
   */
  async saveChanges(
    inputs: readonly ChangeInput[],
    settings: Record<string, unknown> = {},
  ): Promise<Refusal | undefined> {
    const refusal = await this.runWrite(async (write) => {
      const localRefusal = await saveChanges(write, this.device, inputs);
      if (localRefusal) return localRefusal;
      for (const [key, value] of Object.entries(settings)) write.batch.putSetting(key, value);
      return undefined;
    });
    if (refusal) return refusal;
    for (const name of inputs.flatMap(({ type }) => EVENTS_BY_CHANGE_TYPE[type] ?? [])) {
      void this.events.recordEvent(name);
    }
    return undefined;
  }

  retryFailedChange(changeId: string): Promise<void> {
    return this.runWrite(async ({ database, batch }) => {
      const entry = await database.find('outbox', changeId);
      if (entry?.status === 'failed')
        batch.put('outbox', { ...entry, status: 'waiting', refusal: undefined });
    });
  }

  discardFailedChange(changeId: string): Promise<void> {
    return this.runWrite(async ({ database, batch }) => {
      const entry = await database.find('outbox', changeId);
      if (entry?.status === 'failed') batch.delete('outbox', changeId);
    });
  }

  applyPushResults(results: PushResult[]): Promise<void> {
    return this.runWrite((write) => applyPushResults(write, results));
  }

  applyPull(pull: Pull): Promise<void> {
    return this.runWrite((write) => applyPull(write, pull));
  }

  /** Erases the shop's records after the member is removed. The outbox stays. */
  eraseRecords(): Promise<void> {
    return this.runWrite(async (write) => {
      const state = await getSyncState(write.database);
      if (state.cursor === '') return;
      await replaceRecords(write, [], []);
      putSyncState(write.batch, { ...state, cursor: '', download: undefined });
    });
  }

  private runWrite<Result>(action: (write: ReplicaWrite) => Promise<Result>): Promise<Result> {
    const { database, author } = this;
    return database.write((batch) => action({ database, batch, author }));
  }
}
