import { CATALOG_COLLECTIONS } from './catalog-collections.ts';
import { DERIVED_COLLECTIONS } from './derived-collections.ts';
import { DOCUMENT_COLLECTIONS } from './document-collections.ts';
import type { Fields, StoredShape, VisibleShape } from './fields.ts';

export const COLLECTIONS = {
  ...CATALOG_COLLECTIONS,
  ...DOCUMENT_COLLECTIONS,
  ...DERIVED_COLLECTIONS,
};

export type Collection = keyof typeof COLLECTIONS;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];

/** Each collection's record with every field, as the server stores it. */
type StoredRecords = {
  [Name in Collection]: StoredShape<(typeof COLLECTIONS)[Name]['fields']>;
};

/** Each collection's record as a device holds it, where restricted fields may be absent. */
export type VisibleRecords = {
  [Name in Collection]: VisibleShape<(typeof COLLECTIONS)[Name]['fields']>;
};

export type Stored<Name extends Collection> = StoredRecords[Name] & AnyRecord;
export type Visible<Name extends Collection> = VisibleRecords[Name] & AnyRecord;

export interface AnyRecord {
  id: string;
  deleted?: boolean;
}

/** Records grouped by collection, as storage and the network carry them. */
export type RecordSet = Partial<Record<Collection, AnyRecord[]>>;

export function getFields(collection: Collection): Fields {
  return COLLECTIONS[collection].fields;
}

export function getRecords<Name extends Collection>(
  records: RecordSet,
  collection: Name,
): Stored<Name>[] {
  return (records[collection] ?? []) as Stored<Name>[];
}

export function addRecord(records: RecordSet, collection: Collection, record: AnyRecord): void {
  (records[collection] ??= []).push(record);
}

/** Lists the non-empty groups of `groups` in declaration order, ignoring unknown collections. */
export function listGroups<Item>(
  groups: Partial<Record<Collection, Item[]>>,
): [Collection, Item[]][] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const items = groups[collection];
    return items?.length ? [[collection, items] as [Collection, Item[]]] : [];
  });
}
