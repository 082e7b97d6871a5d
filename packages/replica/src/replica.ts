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
import type { ClockReading } from './clock/readings.ts';
import { correctClock } from './clock/stamps.ts';
import type { Events } from './events.ts';
import { listOutbox, requeueEntry } from './outbox.ts';
import { replaceRecords } from './overlay.ts';
import type { ReplicaWrite } from './replica-write.ts';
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
  getMonotonicTime?: () => number;
}

/** Every way to write to a device's copy of a shop. Each method is one SQLite transaction. */
export class Replica {
  readonly database: ShopDatabase;
  readonly author: Author;
  readonly device: Device;
  readonly events: Events;
  readonly readClock: () => ClockReading;

  constructor({
    database,
    author,
    device,
    events,
    getMonotonicTime = () => performance.now(),
  }: ReplicaOptions) {
    this.database = database;
    this.author = author;
    this.device = device;
    this.events = events;
    const runId = device.createId();
    const startTime = getMonotonicTime();
    this.readClock = () => ({
      deviceTime: device.getTime(),
      runId,
      runTime: Math.floor(getMonotonicTime() - startTime),
    });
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
      const entry = await database.findRecord('outbox', changeId);
      if (entry?.status === 'failed') batch.putRecord('outbox', requeueEntry(entry));
    });
  }

  discardFailedChange(changeId: string): Promise<void> {
    return this.runWrite(async ({ database, batch }) => {
      const entry = await database.findRecord('outbox', changeId);
      if (entry?.status === 'failed') batch.deleteRecord('outbox', changeId);
    });
  }

  applyPushResults(results: PushResult[]): Promise<void> {
    return this.runWrite((write) => applyPushResults(write, results));
  }

  applyPull(pull: Pull): Promise<void> {
    return this.runWrite((write) => applyPull(write, pull));
  }

  correctClock(clockOffset: number): Promise<void> {
    return this.runWrite((write) => correctClock(write, clockOffset));
  }

  setTillNumber(tillNumber: number): Promise<void> {
    return this.runWrite(async ({ database, batch }) =>
      putSyncState(batch, {
        ...(await getSyncState(database)),
        tillNumber,
        tillStatus: 'allocated',
      }),
    );
  }

  /**
   * Erases the shop's records after the member is removed. The outbox stays and is sent again,
   * because a device that may not pull cannot learn whether a restore has lost its changes.
   */
  eraseRecords(): Promise<void> {
    return this.runWrite(async (write) => {
      const { database, batch } = write;
      for (const entry of await listOutbox(database, 'accepted', 'applied', 'failed')) {
        batch.putRecord('outbox', requeueEntry(entry));
      }
      await replaceRecords(write, [], []);
      putSyncState(batch, { ...(await getSyncState(database)), cursor: '', download: undefined });
    });
  }

  private runWrite<Result>(action: (write: ReplicaWrite) => Promise<Result>): Promise<Result> {
    const { database, author } = this;
    return database.runWrite((batch) =>
      action({ database, batch, author, clockReading: this.readClock() }),
    );
  }
}
