import type { ProductKind } from '@books/ledger';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const DETAIL_LABELS = {
  registrationNumber: msg`Registration number`,
  manufacturer: msg`Manufacturer`,
  manufacturerContact: msg`Manufacturer’s contact`,
  origin: msg`Origin`,
  seedQuality: msg`Quality (purity, germination)`,
  shelfLifeMonths: msg`Shelf life (months)`,
};

type KindDetail = keyof typeof DETAIL_LABELS;

const PESTICIDE_DETAILS: KindDetail[] = [
  'registrationNumber',
  'manufacturer',
  'manufacturerContact',
  'shelfLifeMonths',
];

const KINDS: Record<ProductKind, { name: MessageDescriptor; details: KindDetail[] }> = {
  other: { name: msg`Other`, details: [] },
  fertiliser: {
    name: msg`Fertiliser`,
    details: ['registrationNumber', 'manufacturer', 'shelfLifeMonths'],
  },
  pesticide: { name: msg`Pesticide`, details: PESTICIDE_DETAILS },
  restrictedPesticide: { name: msg`Restricted pesticide`, details: PESTICIDE_DETAILS },
  seed: { name: msg`Seed`, details: [...PESTICIDE_DETAILS, 'origin', 'seedQuality'] },
  film: { name: msg`Film`, details: ['manufacturer', 'manufacturerContact'] },
};

export function getKindName(kind: ProductKind): string {
  return i18n._(KINDS[kind].name);
}

/** Lists the product fields that the records of `kind` need. */
export function listKindDetails(kind: ProductKind): { name: KindDetail; label: string }[] {
  return KINDS[kind].details.map((name) => ({ name, label: i18n._(DETAIL_LABELS[name]) }));
}
