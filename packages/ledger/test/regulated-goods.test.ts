import { expect, test } from 'vitest';
import { getBuyerRequirement, isValidIdNumber } from '../src/index.ts';

test.each([
  ['11010519491231002X', true],
  ['440524188001010014', true],
  ['110105194912310021', false],
  ['11010519491213002X', false],
  ['110105491231002', false],
])('the validity of the ID number %s is %s', (idNumber, expected) => {
  expect(isValidIdNumber(idNumber)).toBe(expected);
});

test.each([
  [['fertiliser', 'film', 'other'], 'none'],
  [['fertiliser', 'seed'], 'name'],
  [['pesticide'], 'name'],
  [['pesticide', 'restrictedPesticide'], 'identity'],
])('a sale of %j has the buyer requirement %s', (kinds, expected) => {
  expect(getBuyerRequirement(kinds.map((kind) => ({ kind })))).toBe(expected);
});
