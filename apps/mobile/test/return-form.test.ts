import '../../../test/support/chinese-messages.ts';
import { expect, test } from 'vitest';
import { listInitialLines, returnLineSchema } from '@/features/sale-returns/return-form';
import { priceReturn, suggestRefund } from '@/features/sale-returns/return-pricing';
import { toFen, toQty } from '../../../test/support/units.ts';

const goods = { productId: 'urea', perPack: 25 };

/** Four bags, charged ¥300 after a discount. */
function buildSource({ paid = 0, returnedKg = 0, status = 'posted' } = {}) {
  const lines = [{ ...goods, unit: 'pack', qty: toQty(100), netAmount: toFen(300) }];
  return {
    sale: { status, paid: toFen(paid), lines },
    returns: [{ refund: 0, lines: [{ line: 0, qty: toQty(returnedKg) }] }],
  };
}

function parseFirstLine(source, inputs) {
  return returnLineSchema.validateSync({ ...listInitialLines(source)[0], ...inputs });
}

test('a return is priced at what the customer was charged', () => {
  const source = buildSource();

  expect(priceReturn([parseFirstLine(source, { quantity: '1' })], source).total).toBe(toFen(75));
});

test('a line left empty is not returned', () => {
  const source = buildSource();

  expect(priceReturn([parseFirstLine(source)], source).lines).toEqual([]);
});

test.each([
  ['pack', '4'],
  ['loose', '75.001'],
])('more than is left is rejected: unit=%s, quantity=%s', (unit, quantity) => {
  expect(() => parseFirstLine(buildSource({ returnedKg: 25 }), { unit, quantity })).toThrow(
    expect.objectContaining({ path: 'quantity', type: 'returnable' }),
  );
});

test.each([{ returnedKg: 100 }, { status: 'void' }])(
  'a sale with %j has nothing to return',
  (fields) => {
    expect(listInitialLines(buildSource(fields))).toEqual([]);
  },
);

test('a return without a sale requires a price', () => {
  const line = { ...goods, unit: 'pack', quantity: '1', price: '' };

  expect(() => returnLineSchema.validateSync(line)).toThrow(
    expect.objectContaining({ path: 'price' }),
  );
});

test('correcting a return without a sale keeps its amount', () => {
  const replaced = { lines: [{ ...goods, qty: toQty(2.5), amount: toFen(8.33) }] };
  const lines = listInitialLines(undefined, replaced).map((line) =>
    returnLineSchema.validateSync(line),
  );

  expect(priceReturn(lines).lines).toEqual(replaced.lines);
});

test.each([
  ['a walk-in', undefined, 300, 150],
  ['a customer who paid', 0, 300, 150],
  ['a customer who owes more', 200, 100, 0],
  ['a customer who owes less', 100, 200, 50],
  ['a customer who used store credit', -700, 0, 0],
])('the suggested refund of a ¥150 return by %s', (_, balance, paid, refund) => {
  expect(suggestRefund(toFen(150), balance && toFen(balance), buildSource({ paid }))).toBe(
    toFen(refund),
  );
});
