// What a code scanned from a pack says about its product. A URL in a code is text, never opened.

import { LIMITS } from '../limits.ts';
import type { ProductKind } from '../records/catalog-collections.ts';

/** The product fields that a code gives. It has either a `barcode` or a `traceKey`. */
export interface ProductLabel {
  barcode?: string;
  traceKey?: string;
  kind?: ProductKind;
  name?: string;
  manufacturer?: string;
  registrationNumber?: string;
}

/** The first 11 digits identify the product, and the rest one bottle. */
const PESTICIDE_CODE_PATTERN = /(\d{11})\d{21,}/;

/** By the code's first digit. The code omits the century of the registration's year. */
const REGISTRATION_PREFIXES: Record<string, string> = { 1: 'PD20', 2: 'WP20' };

/** Matches a caption such as `品种名称：` at the start of a seed label's line. */
const CAPTION_PATTERN = /^[\u4e00-\u9fff\s]+[:：]\s*/;

export function parseLabel(code: string): ProductLabel {
  // A seed label comes first, because its own serial number can also have 32 digits.
  return parseSeedLabel(code) ?? parsePesticideCode(code) ?? { barcode: normalizeCode(code) };
}

/** Lists the spellings of `barcode`, shortest first. A UPC-A is an EAN-13 less its leading 0. */
export function listEquivalentBarcodes(barcode: string): string[] {
  const upc = /^0?(\d{12})$/.exec(barcode)?.[1];
  return upc ? [upc, `0${upc}`] : [barcode];
}

function normalizeCode(code: string): string {
  return code.normalize('NFKC').trim();
}

function parsePesticideCode(code: string): ProductLabel | undefined {
  const traceKey = PESTICIDE_CODE_PATTERN.exec(normalizeCode(code))?.[1];
  if (!traceKey) return undefined;
  const prefix = REGISTRATION_PREFIXES[traceKey.charAt(0)];
  const registrationNumber = prefix && prefix + traceKey.slice(1, 7);
  return { traceKey, kind: 'pesticide', registrationNumber };
}

function parseSeedLabel(code: string): ProductLabel | undefined {
  const [name, manufacturer] = code
    .trim()
    .split(/\s*[\r\n]\s*/)
    .map((line) => line.replace(CAPTION_PATTERN, '').slice(0, LIMITS.nameLength));
  if (!name || !manufacturer) return undefined;
  return { traceKey: normalizeCode(`${name}|${manufacturer}`), kind: 'seed', name, manufacturer };
}
