import type { Cursor, Download } from './cursor.ts';
import type { PageRow, ShopSnapshot } from './shop-store.ts';

export interface Page {
  rows: PageRow[];
  applied: string[];
  cursor: Cursor;
}

/** Reads the next page: updates first, so that live trade is not queued behind a download. */
export async function readNextPage(
  snapshot: ShopSnapshot,
  userId: string,
  previous: Cursor,
  pageSize: number,
): Promise<Page> {
  const upTo = snapshot.head.version;
  const cursor = { ...previous, commit: snapshot.head };
  const updates =
    cursor.position < upTo
      ? await snapshot.readPage('updates', { after: cursor.position, upTo }, pageSize)
      : [];
  const lastOfFullPage = updates[pageSize - 1];
  // A later commit can have rewritten a change's rows, so `applied` waits until the head is reached.
  if (lastOfFullPage)
    return { rows: updates, applied: [], cursor: { ...cursor, position: lastOfFullPage.version } };

  const applied =
    cursor.appliedPosition < upTo
      ? await snapshot.listChangeIds(userId, { after: cursor.appliedPosition, upTo })
      : [];
  const { rows = [], download } = cursor.download
    ? await continueDownload(snapshot, cursor.download, pageSize)
    : {};
  return {
    rows: [...updates, ...rows],
    applied,
    cursor: { ...cursor, position: upTo, appliedPosition: upTo, download },
  };
}

/** A row that changes during a download moves above `total`, and so arrives as an update. */
async function continueDownload(
  snapshot: ShopSnapshot,
  { phase, boundary, total }: Download,
  pageSize: number,
): Promise<{ rows: PageRow[]; download?: Download }> {
  if (phase === 'essentials') {
    const rows = await snapshot.readPage(phase, { after: boundary, upTo: total }, pageSize);
    const last = rows[pageSize - 1];
    return {
      rows,
      download: last
        ? { phase, boundary: last.version, total }
        : { phase: 'history', boundary: total, total },
    };
  }
  const rows = await snapshot.readPage(phase, { after: 0, upTo: boundary }, pageSize);
  const last = rows[pageSize - 1];
  return { rows, download: last && { phase, boundary: last.version - 1, total } };
}
