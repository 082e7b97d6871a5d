import { i18n } from '@lingui/core';
import { expect, test } from 'vitest';
import { listImportWarnings } from '../src/features/spreadsheets/import/import-warnings.ts';
import { messages } from '../src/features/spreadsheets/locales/en.po';

i18n.loadAndActivate({ locale: 'en', messages });

const OWNER_SCOPE = { kind: 'products', isOwner: true };

function planProduct(fields) {
  return { status: 'new', row: { name: '尿素', packUnit: '袋', packPrice: 8000, ...fields } };
}

test('a complete row yields no warning', () => {
  expect(listImportWarnings([planProduct()], OWNER_SCOPE, 0)).toEqual([]);
});

test('a warning counts only the rows that it applies to', () => {
  const plan = [planProduct({ stock: -1000 }), planProduct({ stock: -2000 }), planProduct()];

  expect(listImportWarnings(plan, OWNER_SCOPE, 0)).toEqual([
    '2 products have negative stock, and start with none.',
  ]);
});

test('a warning about one row is in the singular', () => {
  expect(listImportWarnings([], OWNER_SCOPE, 1)).toEqual([
    '1 row has a problem, and is not in these totals.',
  ]);
});
