import { Q } from '@nozbe/watermelondb';
import type { OutboxEntry, OutboxStatus } from './storage/schema.ts';
import type { ShopDatabase } from './storage/shop-database.ts';

export async function listOutbox(
  database: ShopDatabase,
  ...statuses: OutboxStatus[]
): Promise<OutboxEntry[]> {
  // Sorting in SQL would make SQLite walk the `sequence` index through 90 days of applied entries.
  const entries = await database.list('outbox', Q.where('status', Q.oneOf(statuses)));
  return entries.sort((left, right) => left.sequence - right.sequence);
}

export async function countOutbox(
  database: ShopDatabase,
): Promise<{ waitingCount: number; failedCount: number }> {
  return {
    waitingCount: await database.count('outbox', Q.where('status', 'waiting')),
    failedCount: await database.count('outbox', Q.where('status', 'failed')),
  };
}

export function isOverlaid({ status }: OutboxEntry): boolean {
  return status === 'waiting' || status === 'accepted';
}
