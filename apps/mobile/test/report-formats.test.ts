import { expect, test } from 'vitest';
import { toFen } from '../../../test/support/units.ts';
import { formatAxisMoney, listLabelledIndexes } from '../src/features/charts/axis-labels.ts';
import { formatGrowth, formatSalesMargin } from '../src/features/reports/sales-text.ts';

test.each([
  [5000, 'zh', '5000'],
  [15_000, 'zh', '1.5万'],
  [-20_000, 'zh', '-2万'],
  [500, 'en', '500'],
  [15_000, 'en', '15k'],
])('an axis shows ¥%d in %s as %s', (yuan, locale, expected) => {
  expect(formatAxisMoney(toFen(yuan), locale)).toBe(expected);
});

test('the date axis always labels the last bar', () => {
  expect(listLabelledIndexes(30, 4)).toEqual([5, 13, 21, 29]);
});

test.each([
  [1125, 1000, '+12.5%'],
  [750, 1000, '-25.0%'],
  [1000, 1000, '0.0%'],
  [1000, 0, '—'],
])('%d against %d last year is %s', (current, previous, expected) => {
  expect(formatGrowth(current, previous)).toBe(expected);
});

test.each([
  [0, '37.5%'],
  [1, '—'],
])('with %d sales whose profit is pending, the margin is %s', (uncostedCount, expected) => {
  expect(formatSalesMargin({ profit: toFen(30), total: toFen(80), uncostedCount })).toBe(expected);
});
