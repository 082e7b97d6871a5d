import { LIMITS } from '@books/ledger';
import type { ProductEvent } from '@books/ledger';
import { debounce, noop } from 'es-toolkit';
import type { ApiClient } from './api/api-client.ts';
import type { Device } from './save-changes.ts';
import type { ShopDatabase } from './storage/shop-database.ts';

/** A device that is online sends an event sooner than this, and so never stores it. */
const STORE_DELAY_MS = 2000;

/** Product monitoring. Neither method ever rejects: an event that cannot be kept is dropped. */
export interface Events {
  recordEvent(name: ProductEvent['name']): Promise<void>;
  sendEvents(): Promise<void>;
}

/**
 * Keeps events in a bounded log, and sends the log when the device syncs. Events wait in memory
 * first, because a commit right after a sale would delay its receipt.
 */
export function createEventLog(
  database: ShopDatabase,
  api: ApiClient,
  device: Device,
): Events & { flushEvents(): void } {
  const unstored: ProductEvent[] = [];

  const storeEvents = () =>
    database.runWrite(async (batch) => {
      const freeCount = LIMITS.eventsPerRequest - (await database.countRecords('events'));
      for (const event of unstored.splice(0).slice(0, freeCount))
        batch.putRecord('events', { id: device.createId(), ...event });
    });
  const storeEventsSoon = debounce(() => void storeEvents().catch(noop), STORE_DELAY_MS);

  async function sendLog(): Promise<void> {
    const stored = await database.runWrite(async (batch) => {
      const logged = await database.listRecords('events');
      if (logged.length > 0) batch.clearTable('events');
      return logged.map(({ name, at }) => ({ name, at }));
    });
    storeEventsSoon.cancel();
    const events = [...stored, ...unstored.splice(0)].slice(0, LIMITS.eventsPerRequest);
    if (events.length > 0) await api.sendRequest({ path: '/events', body: { events } });
  }

  return {
    async recordEvent(name) {
      unstored.push({ name, at: device.getTime() });
      storeEventsSoon();
    },
    sendEvents: () => sendLog().catch(noop),
    flushEvents: storeEventsSoon.flush,
  };
}
