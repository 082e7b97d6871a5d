import { LIMITS } from '@books/ledger';
import type { ProductEvent } from '@books/ledger';
import { noop } from 'es-toolkit';
import type { ApiClient } from './api/api-client.ts';
import type { Device } from './save-changes.ts';
import type { ShopDatabase } from './storage/shop-database.ts';

/** Product monitoring. Neither method ever rejects: an event that cannot be kept is dropped. */
export interface Events {
  recordEvent(name: ProductEvent['name']): Promise<void>;
  sendEvents(): Promise<void>;
}

/** Appends events to a bounded local log, and sends the log when the device syncs. */
export function createEventLog(database: ShopDatabase, api: ApiClient, device: Device): Events {
  const appendEvent = (name: ProductEvent['name']) =>
    database.write(async (batch) => {
      if ((await database.count('events')) >= LIMITS.eventsPerRequest) return;
      batch.put('events', { id: device.createId(), name, at: device.getTime() });
    });

  async function sendLog(): Promise<void> {
    const events = await database.write(async (batch) => {
      const logged = await database.list('events');
      if (logged.length > 0) batch.clear('events');
      return logged.map(({ name, at }) => ({ name, at }));
    });
    if (events.length > 0) await api.request({ path: '/events', body: { events } });
  }

  return {
    recordEvent: (name) => appendEvent(name).catch(noop),
    sendEvents: () => sendLog().catch(noop),
  };
}
