import { expect, test } from 'vitest';
import { toFen, toQty } from '../../../test/support/units.ts';
import { calculateTypedAmount } from '../src/features/documents/typed-amount.ts';

const REPLACED_LINE = { qty: toQty(3), amount: toFen(100) };

test.each([
  [3, 33.33, 100],
  [2, 33.33, 66.66],
  [3, 30, 90],
])('3 packs for ¥100, corrected to %d at ¥%d, come to ¥%d', (packCount, price, expected) => {
  expect(calculateTypedAmount(toFen(price), toQty(packCount), toQty(1), REPLACED_LINE)).toBe(
    toFen(expected),
  );
});
