import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { Client } from 'pg';
import type { ClientConfig } from 'pg';
import type { Commit, ShopStore } from '../sync/shop-store.ts';

export const COMMIT_CHANNEL = 'shop_commit';

const RECONNECT_DELAY_MS = 500;

export interface CommitListener extends Pick<ShopStore, 'subscribe' | 'close'> {
  /** Returns the NOTIFY payload that tells the other processes of a commit. */
  createPayload(shopId: string): string;
  /** Tells this process's own subscribers. */
  publishCommit(shopId: string, commit?: Commit): void;
}

/** Relays commit notifications from every server process, and reconnects when PostgreSQL drops. */
export function startCommitListener(config: ClientConfig): CommitListener {
  const originId = randomUUID();
  const commits = new EventEmitter().setMaxListeners(0);
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilDisconnected(): Promise<void> {
    const client = new Client({ ...config, keepAlive: true }).on('error', noop);
    client.on('notification', ({ payload = '' }) => {
      const [shopId = '', senderId] = payload.split(' ');
      if (senderId !== originId) commits.emit(shopId);
    });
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
    createPayload: (shopId) => `${shopId} ${originId}`,
    publishCommit: (shopId, commit) => commits.emit(shopId, commit),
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
