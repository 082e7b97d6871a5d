import { COLLECTION_NAMES, DOCUMENT_COLLECTIONS, getFields } from '@books/ledger';
import type {
  ChangeInput,
  Collection,
  Field,
  ProductEvent,
  Refusal,
  VisibleRecords,
} from '@books/ledger';
import type { AnyRecord } from '@books/ledger';
import { appSchema, tableSchema } from '@nozbe/watermelondb';
import type { ColumnSchema, TableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import { mapValues, memoize, omitBy } from 'es-toolkit';
import type { ClockReading } from '../clock/readings.ts';
import { isSearchable } from './search-keys.ts';

/**
 * `waiting` has not been acknowledged. `accepted` has, but no pull has delivered its effects yet.
 * Both are laid over the server's records. `applied` is kept in case the server loses it.
 */
export type OutboxStatus = 'waiting' | 'accepted' | 'applied' | 'failed';

export type OutboxEntry = ChangeInput & {
  id: string;
  createdAt: number;
  sequence: number;
  status: OutboxStatus;
  clockReading: ClockReading;
  refusal?: Refusal;
  /** The device's cursor when the change was last refused. */
  refusedAtCursor?: string;
  /** Until this server time, the change is retried whatever the reason for its refusal. */
  retryUntil?: number;
  appliedAt?: number;
};

/** The tables that exist only on the device. */
interface LocalRecords {
  outbox: OutboxEntry;
  /** The server's version of each record that an unapplied change has overwritten. */
  beforeImages: { id: string; collection: Collection; record: AnyRecord };
  settings: { id: string; value: unknown };
  events: ProductEvent & { id: string };
}

export type TableRecords = VisibleRecords & LocalRecords;
export type Table = keyof TableRecords;

type ColumnKinds = Record<string, Field['kind']>;

const LOCAL_COLUMNS: Record<keyof LocalRecords, ColumnKinds> = {
  outbox: {
    sequence: 'integer',
    type: 'text',
    createdAt: 'integer',
    data: 'json',
    status: 'text',
    clockReading: 'json',
    refusal: 'json',
    refusedAtCursor: 'text',
    retryUntil: 'integer',
    appliedAt: 'integer',
  },
  beforeImages: { collection: 'text', record: 'json' },
  settings: { value: 'json' },
  events: { name: 'text', at: 'integer' },
};

/** Indexes carry the columns that reports sum, so that a report reads no page of the table. */
const STOCK_LINE_FIGURES = 'status, kind, line, amount, cost, delta, shortQty';

/** Every document table is also indexed by `at`. */
const INDEXES: Partial<Record<Table, string[]>> = {
  outbox: ['status, sequence', 'appliedAt'],
  products: ['searchKey', 'barcode', 'traceKey', 'isLowStock, archived'],
  customers: ['searchKey', 'balance, village', 'mergedIntoId', 'village, name'],
  sales: ['customerId, at', 'receiptNumber, at'],
  purchases: ['supplierId, at'],
  buyerRecords: ['saleId'],
  batches: ['productId, qtyLeft', 'expiresOn, qtyLeft'],
  stockLines: [
    `productId, at, ${STOCK_LINE_FIGURES}`,
    `at, ${STOCK_LINE_FIGURES}, productId, partyId`,
  ],
  stockMoves: ['batchId'],
  entries: [
    'partyId, account, at',
    'account, at, status, amount, collection, method, channel, createdBy',
  ],
  activities: ['createdAt'],
};

const COLUMN_TYPES = {
  text: 'string',
  integer: 'number',
  boolean: 'boolean',
  list: 'string',
  json: 'string',
} as const;

export const getColumnKinds = memoize((table: Table): ColumnKinds => {
  if (isLocalTable(table)) return LOCAL_COLUMNS[table];
  const stored = omitBy(
    getFields(table),
    (field, name) => field.access === 'server' || name === 'id' || name === 'deleted',
  );
  return mapValues(stored as Record<string, Field>, (field) => field.kind);
});

function isLocalTable(table: Table): table is keyof LocalRecords {
  return table in LOCAL_COLUMNS;
}

function createTableSchema(table: Table): TableSchema {
  // `encodeRow` computes the extra columns, so that SQL can filter by rules written in TypeScript.
  const kinds = { ...getColumnKinds(table) };
  if (isSearchable(table)) kinds.searchKey = 'text';
  if (table === 'products') kinds.isLowStock = 'boolean';
  const columns = Object.entries(kinds).map(([name, kind]): ColumnSchema => ({
    name,
    type: COLUMN_TYPES[kind],
    isOptional: true,
  }));
  const indexes = [...(INDEXES[table] ?? []), ...(table in DOCUMENT_COLLECTIONS ? ['at'] : [])];
  const indexSql = indexes.map(
    (keys) => `create index "${table}(${keys})" on "${table}" (${keys});`,
  );
  // WatermelonDB cannot declare a compound index, and indexes `_status` for its own sync only.
  const unsafeSql = (sql: string) => `${sql} drop index "${table}__status"; ${indexSql.join(' ')}`;
  return tableSchema({ name: table, columns, unsafeSql });
}

export const TABLES = [...COLLECTION_NAMES, ...Object.keys(LOCAL_COLUMNS)] as Table[];

/**
 * After a release, any change to a collection or an index needs a new `version`, a step in
 * MIGRATIONS, and a fixture from `npm run fixture:device`.
 */
export const SCHEMA = appSchema({ version: 1, tables: TABLES.map(createTableSchema) });

export const MIGRATIONS = schemaMigrations({ migrations: [] });
