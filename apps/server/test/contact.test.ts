import { normalizeContact } from '@books/server/auth/contact';
import { expect, test } from 'vitest';

test.each([
  '13800138000',
  '138 0013 8000',
  '138-0013-8000',
  '+8613800138000',
  '+86 138 0013 8000',
  '008613800138000',
  '8613800138000',
  '１３８００１３８０００',
  '＋８６\u3000１３８００１３８０００',
  '\u202d138 0013 8000\u202c',
])('%j is the phone number +8613800138000', (input) => {
  expect(normalizeContact(input)).toBe('+8613800138000');
});

test.each(['Owner@Example.COM', ' owner@example.com ', 'ｏｗｎｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  '%j is the e-mail address owner@example.com',
  (input) => {
    expect(normalizeContact(input)).toBe('owner@example.com');
  },
);

test.each([
  '',
  '1380013800',
  '138001380001',
  '010-12345678',
  'call 13800138000',
  'owner@',
  'a@example.com, b@example.com',
  'Owner <a@example.com>',
  'a@example.com\r\nBcc: b@example.com',
])('%j is refused', (input) => {
  expect(() => normalizeContact(input)).toThrow(
    expect.objectContaining({ code: 'invalid_contact' }),
  );
});
