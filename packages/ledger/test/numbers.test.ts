import {
  addMonths,
  calculateShare,
  formatMargin,
  formatMoney,
  formatMoneyInput,
  getShopDate,
  getTimeRange,
  isValidDate,
  parseMoney,
  parseQuantity,
  splitIntoPacks,
  spreadAmount,
} from '@books/ledger';
import { sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const SEEDED = { seed: 1 };

test.each([
  ['80', 8000],
  ['0.29', 29],
  ['.5', 50],
  ['12.', 1200],
  ['1.150', 115],
  ['¥1,200.50', 120_050],
  ['￥８０。５元', 8050],
  ['-¥3', -300],
])('parseMoney reads %s as %d fen', (text, fen) => {
  expect(parseMoney(text)).toBe(fen);
});

test.each(['', '.', '1.005', '1e3', '1,20', '1.2.3', '八十', '9'.repeat(20)])(
  'parseMoney rejects "%s"',
  (text) => {
    expect(parseMoney(text)).toBeUndefined();
  },
);

test('formatted money parses back to the same fen', () => {
  const property = fc.property(fc.maxSafeInteger(), (fen) => {
    expect(parseMoney(formatMoney(fen))).toBe(fen);
    expect(parseMoney(formatMoneyInput(fen))).toBe(fen);
  });
  fc.assert(property, SEEDED);
});

test('parseQuantity returns thousandths', () => {
  expect(parseQuantity('２.５')).toBe(2500);
});

test('calculateShare is exact when the product exceeds 2^53', () => {
  expect(calculateShare(9_999_999_999, 999_999_999_999, 1_999_999_999_998)).toBe(5_000_000_000);
});

test('the parts of a spread amount add up', () => {
  const weights = fc.array(fc.nat(1e9), { minLength: 1 }).filter((values) => sum(values) > 0);
  const property = fc.property(fc.nat(1e9), weights, (amount, values) => {
    expect(sum(spreadAmount(amount, values))).toBe(amount);
  });
  fc.assert(property, SEEDED);
});

test.each([
  [34_000, 96_000, '35.4%'],
  [-500, 1000, '-50.0%'],
  [-500, 0, '—'],
])('the margin of %d on %d is %s', (profit, total, expected) => {
  expect(formatMargin(profit, total)).toBe(expected);
});

test('45 kg of 25 kg bags is 1 bag and 20 kg', () => {
  expect(splitIntoPacks(45_000, 25)).toEqual({ packs: 1, looseQty: 20_000 });
});

test("06:30 on 1 March belongs to the shop's 1 March", () => {
  expect(getShopDate(Date.parse('2026-02-28T22:30:00Z'), 480)).toBe('2026-03-01');
});

test("a date range runs from the shop's midnight to the midnight after its end", () => {
  expect(getTimeRange({ start: '2026-03-01', end: '2026-03-31' }, 480)).toEqual({
    from: Date.parse('2026-03-01T00:00:00+08:00'),
    to: Date.parse('2026-04-01T00:00:00+08:00'),
  });
});

test('addMonths clamps to the last day of a shorter month', () => {
  expect(addMonths('2028-02-29', -12)).toBe('2027-02-28');
});

test.each(['2026-02-30', '2026-13-01', '2026-3-1'])('%s is not a valid date', (date) => {
  expect(isValidDate(date)).toBe(false);
});
