import { ShopDatabase } from '@books/replica';
import { expect, test as base } from 'vitest';
import { openNodeSqlDriver } from '../../../test/support/node-sql-driver.ts';

const test = base
  .extend('driver', () => openNodeSqlDriver())
  .extend('database', ({ driver }) => ShopDatabase.open(driver));

const EVENT = { id: 'a', name: 'sale_posted', at: 1 };

const putEvent = (database, event) =>
  database.runWrite(async (batch) => batch.putRecord('events', event));

const countChangedRows = async (database) =>
  (await database.selectRows('select total_changes() as count'))[0].count;

test('a record that is deleted and then put in one batch is stored', async ({ database }) => {
  await database.runWrite(async (batch) => {
    batch.deleteRecord('events', EVENT.id);
    batch.putRecord('events', EVENT);
  });

  expect(await database.listRecords('events')).toEqual([EVENT]);
});

test('a record that is put and then deleted in one batch is not stored', async ({ database }) => {
  await database.runWrite(async (batch) => {
    batch.putRecord('events', EVENT);
    batch.deleteRecord('events', EVENT.id);
  });

  expect(await database.listRecords('events')).toEqual([]);
});

test('clearing a table keeps only the later writes of its batch', async ({ database }) => {
  await putEvent(database, { ...EVENT, id: 'committed' });

  await database.runWrite(async (batch) => {
    batch.putRecord('events', { ...EVENT, id: 'earlier' });
    batch.clearTable('events');
    batch.putRecord('events', EVENT);
  });

  expect(await database.listRecords('events')).toEqual([EVENT]);
});

test('putting an unchanged record changes no row', async ({ database }) => {
  await putEvent(database, EVENT);
  const changedRowCount = await countChangedRows(database);

  await putEvent(database, EVENT);

  expect(await countChangedRows(database)).toBe(changedRowCount);
});

test('putting a record without a field removes that field', async ({ database }) => {
  await putEvent(database, EVENT);

  await putEvent(database, { ...EVENT, at: undefined });

  expect(await database.findRecord('events', EVENT.id)).not.toHaveProperty('at');
});

test('quotes, control characters and the largest integer are read back unchanged', async ({
  database,
}) => {
  const event = { id: 'a', name: `["尿素"]\\'\n\t🌾`, at: Number.MAX_SAFE_INTEGER };

  await putEvent(database, event);

  expect(await database.findRecord('events', event.id)).toEqual(event);
});

test('a setting keeps its value when its commit fails', async ({ database, driver }) => {
  await database.putSetting('draft', 'committed');
  await driver.executeScript('pragma max_page_count = 1');

  await expect(database.putSetting('draft', 'x'.repeat(1_000_000))).rejects.toThrow('full');

  expect(await database.getSetting('draft')).toBe('committed');
});

test('mutating the result of getSetting does not change the setting', async ({ database }) => {
  await database.putSetting('draft', { lineCount: 1 });

  (await database.getSetting('draft')).lineCount = 2;

  expect(await database.getSetting('draft')).toEqual({ lineCount: 1 });
});

test('getLatestSetting waits for the queued writes of its key', async ({ database }) => {
  for (const value of ['first', 'second', 'third']) void database.putSetting('draft', value);

  expect(await database.getLatestSetting('draft')).toBe('third');
});
