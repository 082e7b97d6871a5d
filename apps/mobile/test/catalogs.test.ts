import path from 'node:path';
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { groupBy, uniq } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

const messages = [];

beforeAll(async () => {
  const config = getConfig({ cwd: path.join(import.meta.dirname, '..') });
  for (const catalog of await getCatalogs(config)) {
    const { zh, en } = await catalog.readAll();
    for (const [id, { message }] of Object.entries(await catalog.collect())) {
      messages.push({ id, message, zh: zh?.[id]?.translation, en: en?.[id]?.translation });
    }
  }
});

test('every message in the source is in both catalogs', () => {
  expect(messages).not.toHaveLength(0);
  expect(messages.filter(({ zh, en }) => !zh || !en)).toEqual([]);
});

// The catalogs are merged at run time, where one translation would silently replace another.
test('a message that several features use has one translation', () => {
  const groups = Object.values(groupBy(messages, ({ id }) => id));

  expect(groups.filter((group) => uniq(group.map(({ zh }) => zh)).length > 1)).toEqual([]);
});
