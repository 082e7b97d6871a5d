import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { Client } from 'pg';
import type { ClientConfig } from 'pg';
import type { ShopStore } from '../sync/shop-store.ts';

export const COMMIT_CHANNEL = 'shop_commit';

const RECONNECT_DELAY_MS = 500;

/** Relays commit notifications from every server process, and reconnects when PostgreSQL drops. */
export function startCommitListener(config: ClientConfig): Pick<ShopStore, 'subscribe' | 'close'> {
  const commits = new EventEmitter().setMaxListeners(0);
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new Client({ ...config, keepAlive: true }).on('error', noop);
    client.on('notification', ({ payload = '' }) => commits.emit(payload));
    try {
      await client.connect();
      await client.query(`listen ${COMMIT_CHANNEL}`);
      // Notifications sent while disconnected are lost, so every subscriber checks again.
      for (const shopId of commits.eventNames()) commits.emit(shopId);
      await once(client, 'end', { signal });
    } finally {
      await client.end();
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected().catch(noop);
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(noop);
    }
  }

  const listening = listenUntilClosed();
  return {
    subscribe(shopId, listener) {
      commits.on(shopId, listener);
      return () => commits.off(shopId, listener);
    },
    close() {
      controller.abort();
      return listening;
    },
  };
}
