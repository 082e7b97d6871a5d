// When two rows, or a row and a record, are the same product or person.

import { listEquivalentBarcodes } from '../goods/labels.ts';
import type { ImportRow } from './import-preview.ts';

export type Identity = Pick<
  ImportRow,
  'name' | 'spec' | 'village' | 'phone' | 'barcode' | 'packUnit' | 'manufacturer'
>;

function normalizeText(text = ''): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

function listIdentityValues({
  name,
  spec,
  village,
  phone,
  barcode,
  packUnit,
  manufacturer,
}: Identity): string[] {
  const codes = [phone?.replace(/-/g, ''), barcode && getBarcodeKey(barcode)];
  return [name, spec, village, packUnit, manufacturer, ...codes].map(normalizeText);
}

/** Is equal for all the ways to write one barcode. */
export function getBarcodeKey(barcode: string): string {
  return listEquivalentBarcodes(barcode).join();
}

export function getNameKey({ name }: Identity): string {
  return normalizeText(name);
}

/** Is equal for products of one name and spec, and for people of one name and village. */
export function getNamesakeKey({ name, spec, village }: Identity): string {
  return JSON.stringify([name, spec, village].map(normalizeText));
}

/** Is equal only when every identifying field is. The ids of imported records derive from it. */
export function getIdentityKey(identity: Identity): string {
  return JSON.stringify(listIdentityValues(identity));
}

/** True when no identifying field has a different value in each. */
export function areIdentitiesCompatible(first: Identity, second: Identity): boolean {
  const others = listIdentityValues(second);
  return listIdentityValues(first).every(
    (value, index) => !value || !others[index] || value === others[index],
  );
}
