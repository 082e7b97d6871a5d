import { DAY_MS, isHeldOnRefusal } from '@books/ledger';
import { uniqBy } from 'es-toolkit';
import type { Pull } from './apply-pull.ts';
import { isAcknowledged, listOutbox, requeueEntry } from './outbox.ts';
import type { OutboxEntry } from './storage/schema.ts';
import type { ShopDatabase } from './storage/shop-database.ts';

/** How long the shop's other devices are given to refill a restored server. */
const REFILL_PERIOD_MS = 30 * DAY_MS;

/** Returns the entries that `pull` changes: those it names as applied, and those to send again. */
export async function reconcileOutbox(
  database: ShopDatabase,
  pull: Pull,
  previousCursor: string,
  serverTime: number,
): Promise<OutboxEntry[]> {
  const appliedIds = new Set(pull.pages.flatMap((page) => page.applied));
  const applied = (await database.listByIds('outbox', [...appliedIds]))
    .filter((entry) => entry.status !== 'applied')
    .map((entry): OutboxEntry => ({
      ...entry,
      status: 'applied',
      appliedAt: serverTime,
      refusal: undefined,
    }));

  // A reset names every change of this user that the server holds.
  const missingIds = pull.expectedIds.filter((id) => !appliedIds.has(id));
  const candidates = pull.isReset
    ? await listOutbox(database, 'accepted', 'applied')
    : await database.listByIds('outbox', missingIds);
  const lost = candidates.filter((entry) => isAcknowledged(entry) && !appliedIds.has(entry.id));
  if (lost.length === 0 && !pull.pages.some((page) => page.restored)) return applied;

  const unsettled = [...lost, ...(await listOutbox(database, 'waiting', 'failed'))];
  const refill = unsettled.map((entry) => prepareRefill(entry, previousCursor, serverTime));
  return uniqBy([...applied, ...refill], (entry) => entry.id);
}

/**
 * A restored server can refuse a change for any reason until another device has refilled a price,
 * a permission or a document, so these changes are retried whatever the reason.
 */
function prepareRefill(
  entry: OutboxEntry,
  previousCursor: string,
  serverTime: number,
): OutboxEntry {
  const hasFailedBeforeRestore =
    entry.status === 'failed' && entry.refusedAtCursor !== previousCursor;
  if (!hasFailedBeforeRestore)
    return { ...requeueEntry(entry), retryUntil: serverTime + REFILL_PERIOD_MS };
  // A held change is sent once more, since the restore may have dropped it from the owner's list.
  return isHeldOnRefusal(entry.type, entry.refusal?.code) ? requeueEntry(entry) : entry;
}

/** Returns the ids of the entries that the owner has dismissed, and of those sales' buyer records. */
export async function findDismissedIds(
  database: ShopDatabase,
  { pages }: Pull,
): Promise<Set<string>> {
  const dismissed = await database.listByIds(
    'outbox',
    pages.flatMap((page) => page.dismissed ?? []),
  );
  if (dismissed.length === 0) return new Set();
  const saleIds = dismissed.flatMap((entry) => (entry.type === 'sale.post' ? entry.data.id : []));
  const buyerRecords = (await listOutbox(database, 'waiting', 'failed')).filter(
    (entry) => entry.type === 'buyerRecord.post' && saleIds.includes(entry.data.saleId),
  );
  return new Set([...dismissed, ...buyerRecords].map(({ id }) => id));
}
