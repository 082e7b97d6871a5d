// The import route's interface.

import type { Requirement } from '../permissions.ts';
import type { Stored } from '../records/collections.ts';
import type { ImportField } from './import-columns.ts';

export const IMPORT_KINDS = ['products', 'customers', 'suppliers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 80 * 1024 * 1024,
  rows: 50_000,
  columns: 200,
} as const;

export const IMPORT_REQUIREMENTS: Record<ImportKind, Requirement> = {
  products: 'manageProducts',
  customers: 'manageCustomers',
  suppliers: 'purchase',
};

/** Each kind's fields, in the order of its template. */
export const IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
  products: [
    'name',
    'category',
    'spec',
    'packUnit',
    'packPrice',
    'stock',
    'packCost',
    'barcode',
    'looseUnit',
    'perPack',
    'looseAllowed',
    'loosePrice',
    'looseStock',
    'lowStock',
    'kind',
    'manufacturer',
    'manufacturerContact',
    'registrationNumber',
    'origin',
    'seedQuality',
    'shelfLifeMonths',
    'lot',
    'producedOn',
    'expiresOn',
    'traceKey',
    'archived',
    'id',
  ],
  customers: [
    'name',
    'phone',
    'village',
    'balance',
    'prepayment',
    'balanceDate',
    'dueDate',
    'creditLimit',
    'note',
    'archived',
    'id',
  ],
  suppliers: ['name', 'phone', 'balance', 'prepayment', 'balanceDate', 'note', 'archived', 'id'],
};

type ImportValues = Stored<'products'> &
  Stored<'customers'> &
  Pick<Stored<'batches'>, 'lot' | 'producedOn' | 'expiresOn'> & {
    packCost: number;
    balanceDate: string;
  };

/** Holds only the values that the file states. `stock` includes the `looseStock` column. */
export type ImportRow = Partial<
  Pick<ImportValues, Exclude<ImportField, 'looseStock' | 'prepayment'>>
> & {
  name: string;
};

export type ImportProblemCode =
  | 'missing_column'
  | 'duplicate_column'
  | 'missing_value'
  | 'too_long'
  | 'garbled_text'
  | 'cell_error'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'too_many_decimals'
  | 'out_of_range'
  | 'unknown_unit'
  | 'lost_digits'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'expiry_before_production'
  | 'unknown_value'
  | 'extra_cells'
  | 'unbalanced_quote'
  | 'duplicate_row'
  | 'duplicate_barcode';

/** The app translates `code` for users. `message` says the same in English. */
export interface ImportProblem {
  /** Counts from 1, as a spreadsheet does. */
  row: number;
  code: ImportProblemCode;
  message: string;
  field?: ImportField;
  heading?: string;
  value?: string;
  /** The earlier row that this one duplicates. */
  otherRow?: number;
}

export interface ImportColumn {
  heading: string;
  /** Null for a column that is not used. */
  field: ImportField | null;
  samples: string[];
}

export interface ImportPreview {
  /** The names of a workbook's sheets that hold anything. Empty for a text file. */
  sheets: string[];
  sheetIndex: number;
  headingRow: number;
  columns: ImportColumn[];
  rows: ImportRow[];
  problems: ImportProblem[];
  /** Totals, repeated headings and footnotes. */
  ignoredRows: number[];
}
