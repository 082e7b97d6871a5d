import { isRepackingSealedGoods, listEquivalentBarcodes, parseLabel } from '@books/ledger';
import { describe, expect, test } from 'vitest';

const TRACE_CODE = '12308841005260627001000011857410';

describe('a pesticide trace code', () => {
  test.each([
    ['bare', TRACE_CODE],
    ['in a query', `http://example.com/ny?c=${TRACE_CODE}`],
    ['in a path, after other digits', `https://example.com:8080/2026/${TRACE_CODE}.html`],
    ['longer than 32 digits', `${TRACE_CODE}0042`],
  ])('gives its product key and registration number when %s', (_, code) => {
    expect(parseLabel(code)).toEqual({
      traceKey: '12308841005',
      kind: 'pesticide',
      registrationNumber: 'PD20230884',
    });
  });

  test('has one key on every bottle of a product', () => {
    expect(parseLabel('12308841005999999999999999999999').traceKey).toBe(
      parseLabel(TRACE_CODE).traceKey,
    );
  });

  test('has another key for another pack size', () => {
    expect(parseLabel('12308841006260627001000011857410').traceKey).toBe('12308841006');
  });

  test.each([
    ['2', 'WP20230884'],
    ['9', undefined],
  ])('that starts with %s has the registration number %s', (firstDigit, expected) => {
    expect(parseLabel(firstDigit + TRACE_CODE.slice(1)).registrationNumber).toBe(expected);
  });

  test('is a plain barcode when it has only 31 digits', () => {
    const barcode = TRACE_CODE.slice(1);
    expect(parseLabel(barcode)).toEqual({ barcode });
  });
});

test.each([
  ['bare lines', '郑单958\n甲种业\n0001'],
  ['captions', '品种名称：郑单958\r\n生产经营者名称: 甲种业\r\n追溯网址：http://example.com/1'],
  ['blank lines', '\n郑单958 \n\n甲种业\n'],
  ['a 32-digit serial number', `郑单958\n甲种业\n${TRACE_CODE}`],
])('a seed label with %s gives its variety and producer', (_, code) => {
  expect(parseLabel(code)).toEqual({
    traceKey: '郑单958|甲种业',
    kind: 'seed',
    name: '郑单958',
    manufacturer: '甲种业',
  });
});

test.each(['6901234567892\r\n', ' ６９０１２３４５６７８９２'])(
  'the barcode %j is normalized',
  (code) => {
    expect(parseLabel(code)).toEqual({ barcode: '6901234567892' });
  },
);

test.each([
  ['012345678905', ['012345678905', '0012345678905']],
  ['0012345678905', ['012345678905', '0012345678905']],
  ['6901234567892', ['6901234567892']],
  ['01234565', ['01234565']],
])('the barcode %s has the spellings %j', (barcode, expected) => {
  expect(listEquivalentBarcodes(barcode)).toEqual(expected);
});

test.each([
  ['pesticide', 'ML', true, true],
  ['restrictedPesticide', '克', true, true],
  ['seed', '斤', true, true],
  ['pesticide', '瓶', true, false],
  ['seed', 'kg', false, false],
  ['fertiliser', 'kg', true, false],
])(
  '%s by the %s with looseAllowed=%s is repacking: %s',
  (kind, looseUnit, looseAllowed, expected) => {
    expect(isRepackingSealedGoods({ kind, looseUnit, looseAllowed })).toBe(expected);
  },
);
