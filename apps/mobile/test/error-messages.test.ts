import { readFileSync } from 'node:fs';
import { ApiError } from '@books/replica';
import { i18n } from '@lingui/core';
import { expect, test } from 'vitest';
import { describeFileError } from '../src/features/spreadsheets/import/problem-messages.ts';

i18n.loadAndActivate({ locale: 'en', messages: {} });

/** Lists the codes in the second column of the API reference's table of errors. */
function listDocumentedCodes() {
  const reference = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const section = reference.split(/^## /m).find((text) => text.startsWith('Errors'));
  return section
    .split('\n')
    .filter((line) => /^\| \d/.test(line))
    .flatMap((line) => line.split('|')[2].match(/[a-z_]+/g));
}

// describeFileError passes every code but an import's own to describeRequestError.
const describeCode = (code) => describeFileError(new ApiError(400, { code, message: '' }));

test.each(listDocumentedCodes())('the error code %s has a message of its own', (code) => {
  expect(describeCode(code)).not.toBe(describeCode('unknown_code'));
});
