import { expect, test } from 'vitest';
import { listForgivenessSuggestions } from '@/features/repayments/forgiveness';
import { toFen } from '../../../test/support/units.ts';

test.for([
  { debt: 1478.5, amount: 1478.5, expected: [0.5, 8.5] },
  { debt: 1470.5, amount: 1470.5, expected: [0.5] },
  { debt: 1470, amount: 1470, expected: [] },
  { debt: 18, amount: 18, expected: [] },
  { debt: 1478.5, amount: 1450, expected: [28.5] },
  { debt: 200, amount: 150, expected: [] },
  { debt: 5100, amount: 5000, expected: [] },
  { debt: 200, amount: 250, expected: [] },
])('repaying $amount of $debt suggests forgiving $expected', ({ debt, amount, expected }) => {
  expect(listForgivenessSuggestions(toFen(debt), toFen(amount))).toEqual(expected.map(toFen));
});
