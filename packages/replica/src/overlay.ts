// The device's tables hold the server's records with this user's unapplied changes posted on top.
// Before-images keep what the server last sent, so the overlay can be removed and built again.

import {
  addRecord,
  COLLECTION_NAMES,
  fillHiddenFields,
  getAccessLevel,
  listGroups,
  loadBooks,
  postChanges,
  redactRecord,
  storeRecords,
} from '@books/ledger';
import type {
  AccessLevel,
  AnyRecord,
  Author,
  Change,
  Collection,
  ReadRequest,
  RecordReader,
  RecordSet,
  RecordTables,
  Refusal,
} from '@books/ledger';
import type { ReplicaWrite } from './replica-write.ts';
import { mergeUncommittedRecords, readStoredRecords } from './storage/read-records.ts';
import type { TableRecords } from './storage/schema.ts';

interface Overlay {
  refusals: (Refusal | undefined)[];
  records: RecordSet;
  beforeImages: TableRecords['beforeImages'][];
}

/** Posts new changes on top of the current records. If any is refused, nothing is written. */
export async function extendOverlay(
  { database, batch, author }: ReplicaWrite,
  changes: Change[],
): Promise<Refusal | undefined> {
  // A correction keeps the prices of its day, which need not be the current ones.
  const defersPriceChecks = changes.some(({ data }) => 'replaces' in data && data.replaces);
  const overlay = await postLocally(
    (request) => readStoredRecords(database, request),
    author,
    changes,
    { defersPriceChecks },
  );
  const refusal = overlay.refusals.find(Boolean);
  if (refusal) return refusal;

  const existing = await database.indexByIds(
    'beforeImages',
    overlay.beforeImages.map(({ id }) => id),
  );
  for (const image of overlay.beforeImages) {
    if (!existing[image.id]) batch.putRecord('beforeImages', image);
  }
  batch.putRecords(overlay.records);
  return undefined;
}

/** Removes the overlay, stores `serverRecords`, and posts `changes` on top again. */
export async function rebuildOverlay(
  write: ReplicaWrite,
  serverRecords: RecordSet[],
  changes: Change[],
): Promise<void> {
  const { database, batch } = write;
  const restored: RecordSet = {};
  for (const { id, collection, record } of await database.listRecords('beforeImages')) {
    addRecord(restored, collection, record);
    batch.deleteRecord('beforeImages', id);
  }
  await writeOverlay(write, [restored, ...serverRecords], changes, (request) =>
    readStoredRecords(database, request),
  );
}

/** Erases the whole copy, stores `serverRecords`, and posts `changes` on top. */
export function replaceRecords(
  write: ReplicaWrite,
  serverRecords: RecordSet[],
  changes: Change[],
): Promise<void> {
  for (const table of [...COLLECTION_NAMES, 'beforeImages'] as const) write.batch.clearTable(table);
  return writeOverlay(write, serverRecords, changes, async () => ({}));
}

async function writeOverlay(
  { batch, author }: ReplicaWrite,
  layers: RecordSet[],
  changes: Change[],
  readStored: RecordReader,
): Promise<void> {
  const base: RecordTables = {};
  for (const layer of layers) storeRecords(base, keepRemovedFields(layer, base));
  for (const collection of COLLECTION_NAMES) {
    batch.putRecords({ [collection]: [...(base[collection]?.values() ?? [])] });
  }
  if (changes.length === 0) return;

  // A change that the device now refuses is left out of the overlay. Only the server can fail it.
  const readRecords: RecordReader = async (request) =>
    mergeUncommittedRecords(await readStored(request), base, request);
  const overlay = await postLocally(readRecords, author, changes, { defersPriceChecks: true });
  for (const image of overlay.beforeImages) batch.putRecord('beforeImages', image);
  batch.putRecords(overlay.records);
}

/**
 * A waiting document brings back a product or person that was deleted meanwhile. The server's
 * tombstone has no fields, so it takes those of the before-image in `base`.
 */
function keepRemovedFields(layer: RecordSet, base: RecordTables): RecordSet {
  const completed = { ...layer };
  for (const collection of ['products', 'customers', 'suppliers'] as const) {
    completed[collection] = (layer[collection] ?? []).map((record) => {
      const image = record.deleted && base[collection]?.get(record.id);
      return image ? { ...image, ...record, archived: true } : record;
    });
  }
  return completed;
}

async function postLocally(
  readRecords: RecordReader,
  author: Author,
  changes: Change[],
  options: { defersPriceChecks: boolean },
): Promise<Overlay> {
  const originals: RecordTables = {};
  const requestedKeys = new Set<string>();
  const readFilledRecords: RecordReader = async (request) => {
    const records = await readRecords(request);
    storeRecords(originals, records);
    for (const [collection, ids] of listGroups(request.ids)) {
      for (const id of ids) requestedKeys.add(getRecordKey(collection, id));
    }
    return fillRecords(records);
  };
  const books = await loadBooks(readFilledRecords, author, changes);
  const overlay: Overlay = {
    refusals: postChanges(books, author.userId, changes, options),
    records: {},
    beforeImages: [],
  };

  const writes = books.getWrites();
  // The ledger overwrites some records without reading them, such as the entries of a void.
  storeRecords(
    originals,
    await readRecords(requestUnreadRecords(writes, originals, requestedKeys)),
  );

  const member = books.find('members', author.userId);
  const accessLevel = member ? getAccessLevel(member) : 'member';
  for (const [collection, group] of listGroups(writes)) {
    for (const record of group) {
      const original = originals[collection]?.get(record.id);
      const visible = redactLocalWrite(collection, record, original, accessLevel);
      if (!visible) continue;
      addRecord(overlay.records, collection, visible);
      overlay.beforeImages.push({
        id: getRecordKey(collection, record.id),
        collection,
        record: original ?? { id: record.id, deleted: true },
      });
    }
  }
  return overlay;
}

function getRecordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}

function requestUnreadRecords(
  writes: RecordSet,
  originals: RecordTables,
  requestedKeys: ReadonlySet<string>,
): ReadRequest {
  const ids: ReadRequest['ids'] = {};
  for (const [collection, group] of listGroups(writes)) {
    ids[collection] = group
      .map(({ id }) => id)
      .filter(
        (id) => !originals[collection]?.has(id) && !requestedKeys.has(getRecordKey(collection, id)),
      );
  }
  return { ids, stock: [], shortfallProductIds: [], includesPromotions: false };
}

function fillRecords(records: RecordSet): RecordSet {
  const filled: RecordSet = {};
  for (const [collection, group] of listGroups(records)) {
    filled[collection] = group.map((record) => fillHiddenFields(collection, record));
  }
  return filled;
}

function redactLocalWrite(
  collection: Collection,
  record: AnyRecord,
  original: AnyRecord | undefined,
  accessLevel: AccessLevel,
): AnyRecord | undefined {
  if (accessLevel !== 'profit') return redactRecord(collection, record, accessLevel);
  // Without batch costs the device cannot compute a cost. An existing record keeps the server's,
  // and a new one has none until it syncs.
  const redacted = redactRecord(collection, record, 'member');
  return redacted && { ...original, ...redacted };
}
