import { LIMITS } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import { omit, sortBy, uniqBy } from 'es-toolkit';
import type { ReplicaWrite } from './replica-write.ts';
import type { OutboxEntry, OutboxStatus } from './storage/schema.ts';
import type { ShopDatabase } from './storage/shop-database.ts';

export function listOutbox(
  database: ShopDatabase,
  ...statuses: OutboxStatus[]
): Promise<OutboxEntry[]> {
  return database.listRecords('outbox', Q.where('status', Q.oneOf(statuses)), Q.sortBy('sequence'));
}

export async function countOutbox(
  database: ShopDatabase,
): Promise<{ waitingCount: number; failedCount: number }> {
  const [counts] = await database.selectRows<{ waitingCount: number; failedCount: number }>(
    `select (select count(*) from outbox where status = ?) as waitingCount,
            (select count(*) from outbox where status = ?) as failedCount`,
    ['waiting', 'failed'] satisfies OutboxStatus[],
  );
  return { waitingCount: 0, failedCount: 0, ...counts };
}

/**
 * True while more changes wait than one push takes. Rebuilding the overlay posts all of them again,
 * so doing that after every push would be quadratic. It is deferred until the backlog is gone.
 */
export async function hasBacklog(database: ShopDatabase): Promise<boolean> {
  const sql = `select 1 from outbox where status = 'waiting' limit 1 offset ?`;
  return (await database.selectRows(sql, [LIMITS.changesPerPush])).length > 0;
}

/** Lists the entries that the overlay must hold once `updated` are stored. */
export async function listOverlaidEntries(
  database: ShopDatabase,
  updated: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const stored = await listOutbox(database, 'waiting', 'accepted');
  const entries = uniqBy([...updated, ...stored], (entry) => entry.id);
  return sortBy(entries.filter(isOverlaid), ['sequence']);
}

export function isOverlaid({ status }: OutboxEntry): boolean {
  return status === 'waiting' || status === 'accepted';
}

export function isAcknowledged({ status }: OutboxEntry): boolean {
  return status === 'accepted' || status === 'applied';
}

export function requeueEntry(entry: OutboxEntry): OutboxEntry {
  return { ...entry, status: 'waiting', refusal: undefined, appliedAt: undefined };
}

/** Stores entries whose status has changed. */
export async function putEntries(
  { database, batch, author }: ReplicaWrite,
  entries: OutboxEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const isOwner = (await database.findRecord('members', author.userId))?.role === 'owner';
  for (const entry of entries) batch.putRecord('outbox', isOwner ? entry : redactIdNumber(entry));
}

/** Only the owner may read a buyer's ID number, so staff keep it no longer than sending needs. */
function redactIdNumber(entry: OutboxEntry): OutboxEntry {
  const isDelivered = isAcknowledged(entry) || entry.refusal?.code === 'member_removed';
  if (entry.type !== 'buyerRecord.post' || !isDelivered) return entry;
  return { ...entry, data: omit(entry.data, ['idNumber']) };
}
