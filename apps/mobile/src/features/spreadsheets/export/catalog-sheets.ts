// Products, customers and suppliers, in the columns that an import reads back.

import {
  calculateShare,
  getPackSize,
  IMPORT_COLUMNS,
  IMPORT_FIELDS,
  PRODUCT_KIND_WORDS,
  splitIntoPacks,
} from '@books/ledger';
import type {
  ImportField,
  ImportKind,
  ImportRow,
  ImportValueType,
  ProductKind,
  Visible,
} from '@books/ledger';
import type { CellType, CellValue, Worksheet } from '../worksheet';

export interface CatalogSheetOptions {
  language: 'zh' | 'en';
  canViewCost: boolean;
}

type CatalogRecord = Visible<'products'> | Visible<'customers'> | Visible<'suppliers'>;
type ExportRow = ImportRow & { looseStock?: number; prepayment?: number };

const CELL_TYPES: Partial<Record<ImportValueType, CellType>> = {
  money: 'money',
  packPrice: 'money',
  loosePrice: 'money',
  signedMoney: 'money',
  count: 'number',
  months: 'number',
  stock: 'number',
  looseStock: 'quantity',
  threshold: 'quantity',
  date: 'date',
};

/** The import finds sheets and reads cells by these words, so they are not in the message catalogs. */
const WORDS = {
  zh: { products: '商品', customers: '客户', suppliers: '供应商', yes: '是', no: '否' },
  en: {
    products: 'Products',
    customers: 'Customers',
    suppliers: 'Suppliers',
    yes: 'Yes',
    no: 'No',
  },
};

/** These describe an opening document, which a record does not hold. */
const TEMPLATE_ONLY_FIELDS: ImportField[] = [
  'lot',
  'producedOn',
  'expiresOn',
  'prepayment',
  'balanceDate',
];
const EXPORT_ONLY_FIELDS: ImportField[] = ['traceKey', 'archived', 'id'];
const COST_FIELDS: Partial<Record<ImportKind, ImportField>> = {
  products: 'packCost',
  suppliers: 'balance',
};

export function getFieldHeading(
  field: ImportField,
  language: CatalogSheetOptions['language'],
): string {
  return IMPORT_COLUMNS[field].headings[language][0] ?? field;
}

export function createTemplateSheet(
  kind: ImportKind,
  { language }: CatalogSheetOptions,
): Worksheet {
  const fields = IMPORT_FIELDS[kind].filter((field) => !EXPORT_ONLY_FIELDS.includes(field));
  const columns = fields.map((field) => ({
    heading: getFieldHeading(field, language),
    type: getCellType(field),
  }));
  return { name: WORDS[language][kind], columns, rows: [] };
}

export function createCatalogSheet(
  kind: ImportKind,
  records: CatalogRecord[],
  { language, canViewCost }: CatalogSheetOptions,
): Worksheet {
  const fields = IMPORT_FIELDS[kind].filter(
    (field) =>
      !TEMPLATE_ONLY_FIELDS.includes(field) && (canViewCost || field !== COST_FIELDS[kind]),
  );
  const columns = fields.map((field) => {
    const heading = getFieldHeading(field, language);
    // A threshold need not be whole packs, so it is written in loose units.
    const remark = field === 'lowStock' ? ` (${getFieldHeading('looseUnit', language)})` : '';
    return { heading: heading + remark, type: getCellType(field) };
  });
  // A merged customer's balance is part of the one that they were merged into.
  const rows = records.filter((record) => !('mergedIntoId' in record)).map(createExportRow);
  return {
    name: WORDS[language][kind],
    columns,
    rows: rows.map((row) => fields.map((field) => getCellValue(row, field, language))),
  };
}

function getCellType(field: ImportField): CellType {
  return CELL_TYPES[IMPORT_COLUMNS[field].type] ?? 'text';
}

/** A product's stock becomes whole packs and a loose remainder, at its average cost. */
function createExportRow(record: CatalogRecord): ExportRow {
  if (!('stock' in record)) return record;
  const { packs, looseQty } = splitIntoPacks(record.stock, record.perPack);
  const sign = Math.sign(record.stock);
  return {
    ...record,
    stock: sign * packs,
    looseStock: sign * looseQty || undefined,
    packCost: getPackCost(record),
  };
}

function getPackCost({
  stock,
  stockValue,
  lastCost,
  perPack,
}: Visible<'products'>): number | undefined {
  const rate = stock > 0 && stockValue !== undefined ? { cost: stockValue, qty: stock } : lastCost;
  return rate && calculateShare(rate.cost, getPackSize(perPack), rate.qty);
}

function getCellValue(
  row: ExportRow,
  field: ImportField,
  language: CatalogSheetOptions['language'],
): CellValue {
  const value = row[field];
  if (typeof value === 'boolean') return WORDS[language][value ? 'yes' : 'no'];
  return field === 'kind' ? PRODUCT_KIND_WORDS[value as ProductKind][language][0] : value;
}
