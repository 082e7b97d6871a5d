import { getTimeOnDate } from '@books/ledger';
import { expect, test } from 'vitest';

const parseShopTime = (text) => Date.parse(`${text}+08:00`);
const NOW = parseShopTime('2026-03-05T15:42:10');

test('a picked date takes the present time of day', () => {
  expect(getTimeOnDate('2026-03-01', NOW, 480)).toBe(parseShopTime('2026-03-01T15:42:10'));
});

test("a picked time is in the shop's time zone", () => {
  expect(getTimeOnDate('2026-03-01 06:00', NOW, 480)).toBe(parseShopTime('2026-03-01T06:00:00'));
});
