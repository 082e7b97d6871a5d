import {
  IMPORT_COLUMNS,
  LIMITS,
  PRODUCT_KIND_WORDS,
  PRODUCT_KINDS,
  UUID_PATTERN,
} from '@books/ledger';
import type { ImportField, ImportValueType, SaleUnit } from '@books/ledger';
import { normalizeWord } from './headings.ts';
import type { HeadingParts } from './headings.ts';
import { CellProblem } from './import-error.ts';
import { parseDate } from './parse-date.ts';
import {
  checkRange,
  parseAmount,
  parseMonths,
  parsePerPack,
  parsePrice,
  parseStock,
} from './parse-numbers.ts';
import type { ProductUnits } from './parse-numbers.ts';
import { SPREADSHEET_PRECISION } from './read-workbook.ts';
import type { Cell } from './table.ts';

/** Undefined means that the cell states no value. */
type CellResult = string | number | boolean | undefined | CellProblem;
type CellParser = (cell: Cell, heading: HeadingParts, product: ProductUnits) => CellResult;

const PLACEHOLDER_PATTERN = /^([-—–－/]+|无|暂无|none)$/i;
/** Control characters other than white space, unpaired surrogates and the replacement character. */
const GARBLED_PATTERN = /(?!\s)[\p{Cc}\p{Cs}\ufffd]/u;
/** `6.90123E+12`, but not a lot number such as `2E5`. */
const SCIENTIFIC_PATTERN = /^-?\d(\.\d+e[+-]?|(,\d+)?e\+)\d+$/i;
const LOOSE_UNIT_REMARKS = Object.values(IMPORT_COLUMNS.looseUnit.headings)
  .flat()
  .map(normalizeWord);
const FREE_TEXT_TYPES: ImportValueType[] = ['text', 'phone'];

const PARSERS: Record<ImportValueType, CellParser> = {
  text: ({ text }) => text,
  phone: parseDigitString,
  code: parseDigitString,
  id: ({ text }) => (UUID_PATTERN.test(text) ? text : new CellProblem('unknown_value')),
  money: ({ text }, { remark }) => checkRange(parseAmount(text, remark), 0, LIMITS.money),
  packPrice: ({ text }, heading, product) => parsePrice(text, heading, product.packUnit),
  loosePrice: ({ text }, heading, product) => parsePrice(text, heading, product.looseUnit),
  signedMoney: ({ text }, { remark }) =>
    checkRange(parseAmount(text, remark), -LIMITS.money, LIMITS.money),
  count: ({ text }, _heading, product) => parsePerPack(text, product),
  months: ({ text }, { remark }) =>
    text === '0' ? undefined : checkRange(parseMonths(text, remark), 1, LIMITS.shelfLifeMonths),
  stock: ({ text }, { remark }, product) =>
    checkRange(
      parseStock(text, remark, product, getDefaultUnit(remark)),
      -LIMITS.quantity,
      LIMITS.quantity,
    ),
  looseStock: ({ text }, { remark }, product) =>
    checkRange(parseStock(text, remark, product, 'loose'), -LIMITS.quantity, LIMITS.quantity),
  threshold: ({ text }, { remark }, product) =>
    checkRange(parseStock(text, remark, product, getDefaultUnit(remark)), 0, LIMITS.quantity),
  boolean: ({ text }) => parseBoolean(text),
  date: ({ text }) => parseDate(text),
  productKind: ({ text }) => parseProductKind(text),
};

export function parseCell(
  field: ImportField,
  cell: Cell,
  heading: HeadingParts,
  product: ProductUnits,
): CellResult {
  const { type, maxLength } = IMPORT_COLUMNS[field];
  if (cell.isError || /^#(N\/A|[A-Z/0]+[!?]|#{2,})$/.test(cell.text))
    return new CellProblem('cell_error');
  if (cell.text.length > maxLength) return new CellProblem('too_long');
  if (GARBLED_PATTERN.test(cell.text)) return new CellProblem('garbled_text');
  if (type !== 'text' && SCIENTIFIC_PATTERN.test(cell.text)) return new CellProblem('lost_digits');
  if (!FREE_TEXT_TYPES.includes(type) && PLACEHOLDER_PATTERN.test(cell.text)) return undefined;
  return PARSERS[type](cell, heading, product);
}

/** A bare quantity counts packs, unless its heading says `(拆零单位)`. */
function getDefaultUnit(headingRemark: string): SaleUnit {
  return LOOSE_UNIT_REMARKS.includes(headingRemark) ? 'loose' : 'pack';
}

/** Parses a phone number or a code, which a spreadsheet may have treated as a number. */
function parseDigitString({ text, formattedNumber }: Cell): string | CellProblem {
  if (formattedNumber === undefined) {
    return (
      text
        .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'))
        // `="0123"` and `'0123` protect digits from a spreadsheet, and `.0` is left by a float column.
        .replace(/^="(.*)"$|^'(\d+)$|^(\d{7,})\.0+$/, '$1$2$3')
    );
  }
  // A spreadsheet that opens `6.90123E+12` stores 6901230000000, and keeps showing it that way.
  const isPaddedWithZeros = formattedNumber.includes('E+') && /^\d{2,5}[1-9]0{5,}$/.test(text);
  if (isPaddedWithZeros || text.length > SPREADSHEET_PRECISION)
    return new CellProblem('lost_digits');
  // A format such as 000000 holds the leading zeros.
  return /^0\d+$/.test(formattedNumber) ? formattedNumber : text;
}

function parseBoolean(text: string): boolean | CellProblem {
  if (/^(是|可以?|允许|√|✓|1|y|yes|true)$/i.test(text)) return true;
  return /^(否|不可以?|不允许|×|0|n|no|false)$/i.test(text)
    ? false
    : new CellProblem('unknown_value');
}

function parseProductKind(text: string): string | CellProblem {
  const kind = PRODUCT_KINDS.find((candidate) =>
    Object.values(PRODUCT_KIND_WORDS[candidate])
      .flat()
      .map(normalizeWord)
      .includes(normalizeWord(text)),
  );
  return kind ?? new CellProblem('unknown_value');
}
