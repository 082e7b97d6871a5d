import { convertTonnePrice, findPackGrams, parsePackSize } from '@books/ledger';
import { expect, test } from 'vitest';
import { toFen } from '../../../test/support/units.ts';

test.each([
  [40, 'kg', 40_000],
  [40, 'ＫＧ', 40_000],
  [50, '公斤', 50_000],
  [25, '千克', 25_000],
  [80, '斤', 40_000],
  [800, 'g', 800],
  [12, '瓶', undefined],
])('a pack of %i %s weighs %s grams', (perPack, looseUnit, expectedGrams) => {
  expect(findPackGrams({ perPack, looseUnit, spec: '1kg' })).toBe(expectedGrams);
});

test.each([
  ['46% 40kg', 40_000],
  ['50公斤/袋', 50_000],
  ['2.5 kg', 2500],
  ['1kg×12', undefined],
  ['12×1kg', undefined],
  ['200g/L', undefined],
  ['', undefined],
])('a pack-only product with spec "%s" weighs %s grams', (spec, expectedGrams) => {
  expect(findPackGrams({ perPack: 1, looseUnit: 'kg', spec })).toBe(expectedGrams);
});

test.each([
  [2850, 50_000, 142.5],
  [1999, 40_000, 79.96],
  [2333, 25_000, 58.33],
])('¥%d a tonne makes a pack of %i grams cost ¥%d', (tonnePrice, packGrams, expectedCost) => {
  expect(convertTonnePrice(toFen(tonnePrice), packGrams)).toBe(toFen(expectedCost));
});

test.each([
  ['50kg', 'kg', 50],
  ['４０ KG/袋', 'kg', 40],
  ['50公斤', '斤', 100],
  ['80斤', 'kg', 40],
])('the spec %s, sold by the %s, gives a pack size of %d', (spec, looseUnit, expected) => {
  expect(parsePackSize(spec, looseUnit)).toBe(expected);
});

test.each([
  ['15-15-15', 'kg'],
  ['200ml', 'kg'],
  ['5kg*4', 'kg'],
  ['5斤', 'kg'],
  ['0kg', 'kg'],
  ['5kg', '瓶'],
])('the spec %s, sold by the %s, gives no pack size', (spec, looseUnit) => {
  expect(parsePackSize(spec, looseUnit)).toBeUndefined();
});
