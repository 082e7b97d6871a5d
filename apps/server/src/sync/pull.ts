import { addRecord, CATALOG_COLLECTIONS, getAccessLevel, redactRecord } from '@books/ledger';
import type { AccessLevel, Author, DownloadProgress, PullResponse, RecordSet } from '@books/ledger';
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
}

export function pullChanges(
  { shopStore, getTime }: Pick<Services, 'shopStore' | 'getTime'>,
  request: PullRequest,
): Promise<PullResponse> {
  const { shopId, userId, since, pageSize } = request;
  return shopStore.readSnapshot(shopId, userId, async (snapshot) => {
    assertActiveMember(snapshot, request);
    const accessLevel = getAccessLevel(snapshot.member);
    const resumed = await findResumableCursor(snapshot, since, accessLevel);
    const start = resumed ?? createFirstCursor(snapshot, accessLevel);
    const { rows, applied, cursor } = await readNextPage(snapshot, userId, start, pageSize);
    return {
      records: collectVisibleRecords(rows, shopId, accessLevel),
      applied,
      cursor: encodeCursor(cursor),
      more: cursor.appliedPosition < snapshot.head.version || cursor.download !== undefined,
      reset: since !== '' && !resumed,
      serverTime: getTime(),
      download: cursor.download && getProgress(cursor.download),
    };
  });
}

/** A cursor is invalid once the member's access level changes or the database loses its commit. */
async function findResumableCursor(
  snapshot: ShopSnapshot,
  since: string,
  accessLevel: AccessLevel,
): Promise<Cursor | undefined> {
  const cursor = decodeCursor(since);
  if (cursor?.accessLevel !== accessLevel) return undefined;
  const isKnown =
    cursor.commit.token === snapshot.head.token || (await snapshot.hasCommit(cursor.commit));
  return isKnown ? cursor : undefined;
}

function createFirstCursor({ head }: ShopSnapshot, accessLevel: AccessLevel): Cursor {
  return {
    commit: head,
    accessLevel,
    position: head.version,
    appliedPosition: 0,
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

function getProgress({ phase, boundary, total }: Download): DownloadProgress {
  const done = phase === 'essentials' ? boundary : total - boundary;
  return { phase, percent: Math.floor((100 * done) / total) };
}
