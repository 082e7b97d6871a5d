import { addRecord, CATALOG_COLLECTIONS, getAccessLevel, redactRecord } from '@books/ledger';
import type {
  AccessLevel,
  Author,
  DownloadProgress,
  PullResponse,
  RecordSet,
  Stored,
} from '@books/ledger';
import type { Services } from '../services.ts';
import { assertActiveMember } from '../shops/membership.ts';
import { decodeCursor, encodeCursor } from './cursor.ts';
import type { Cursor, Download } from './cursor.ts';
import { readNextPage } from './pages.ts';
import type { PageRow, ShopSnapshot } from './shop-store.ts';

export const MAX_PAGE_SIZE = 2000;

export interface PullRequest extends Author {
  since: string;
  pageSize: number;
  /** Leaves the changes from before a first pull out of `applied`. */
  skipApplied?: boolean;
}

export function pullChanges(
  { shopStore, getTime }: Pick<Services, 'shopStore' | 'getTime'>,
  request: PullRequest,
): Promise<PullResponse> {
  return shopStore.readSnapshot(request.shopId, request.userId, (snapshot) =>
    readPull(snapshot, request, getTime),
  );
}

export async function readPull(
  snapshot: ShopSnapshot | undefined,
  request: PullRequest,
  getTime: () => number,
): Promise<PullResponse> {
  const { shopId, userId, since, pageSize, skipApplied = false } = request;
  assertActiveMember(snapshot, request);
  const accessLevel = getAccessLevel(snapshot.member);
  const previous = decodeCursor(since);
  const isRestored = previous !== undefined && !(await hasCursorCommit(snapshot, previous));
  const resumed = !isRestored && previous?.accessLevel === accessLevel ? previous : undefined;
  const start = resumed ?? createFirstCursor(snapshot, accessLevel, skipApplied);
  const { rows, applied, cursor } = await readNextPage(snapshot, userId, start, pageSize);
  return {
    records: collectVisibleRecords(rows, shopId, accessLevel),
    applied,
    dismissed: findDismissedIds(rows, userId),
    cursor: encodeCursor(cursor),
    more: cursor.appliedPosition < snapshot.head.version || cursor.download !== undefined,
    reset: since !== '' && !resumed,
    restored: isRestored || undefined,
    serverTime: getTime(),
    download: cursor.download && getProgress(cursor.download),
  };
}

async function hasCursorCommit(snapshot: ShopSnapshot, { commit }: Cursor): Promise<boolean> {
  return commit.token === snapshot.head.token || snapshot.hasCommit(commit);
}

function createFirstCursor(
  { head }: ShopSnapshot,
  accessLevel: AccessLevel,
  skipApplied: boolean,
): Cursor {
  return {
    commit: head,
    accessLevel,
    position: head.version,
    appliedPosition: skipApplied ? head.version : 0,
    download: { phase: 'essentials', boundary: 0, total: head.version },
  };
}

function collectVisibleRecords(
  rows: PageRow[],
  shopId: string,
  accessLevel: AccessLevel,
): RecordSet {
  const records: RecordSet = {};
  for (const { collection, record, updatedAt } of rows) {
    const visible = redactRecord(collection, record, accessLevel);
    if (!visible) continue;
    const metadata = collection in CATALOG_COLLECTIONS ? { shopId, updatedAt } : { updatedAt };
    addRecord(records, collection, visible.deleted ? visible : Object.assign(visible, metadata));
  }
  return records;
}

/** Only the owner receives held changes, so their authors learn of a dismissal by its id. */
function findDismissedIds(rows: PageRow[], userId: string): string[] | undefined {
  const ids = rows
    .filter((row) => row.collection === 'heldChanges')
    .map((row) => row.record as Stored<'heldChanges'>)
    .filter((held) => held.status === 'dismissed' && held.createdBy === userId)
    .map((held) => held.id);
  return ids.length > 0 ? ids : undefined;
}

function getProgress({ phase, boundary, total }: Download): DownloadProgress {
  const done = phase === 'essentials' ? boundary : total - boundary;
  return { phase, percent: Math.floor((100 * done) / total) };
}
