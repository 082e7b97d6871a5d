import { getBuyerRequirement, isValidIdNumber, parseChange } from '@books/ledger';
import { expect, test } from 'vitest';
import { buildChange, buildInput } from '../../../test/support/change-builders.ts';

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

test('a buyer record with an invalid ID number is refused without quoting it', () => {
  const buyer = { saleId: crypto.randomUUID(), name: '客户甲', idNumber: '110105194912310021' };

  expect(parseChange(buildChange(buildInput('buyerRecord.post', buyer))).refusal).toEqual({
    code: 'invalid_change',
    message: 'idNumber must be a resident ID number',
  });
});
