import { ShopDatabase } from '@books/replica';
import { listCustomers } from '@books/replica/queries/customers';
import { listProducts } from '@books/replica/queries/products';
import { beforeAll, expect, test } from 'vitest';
import { openNodeSqlDriver } from '../../../../test/support/node-sql-driver.ts';

let database;

beforeAll(async () => {
  database = await ShopDatabase.open(openNodeSqlDriver());
  const buildRecord = (name, fields) => ({ id: name, name, archived: false, ...fields });
  await database.runWrite(async (batch) =>
    batch.putRecords({
      products: ['复合肥', '氯化钾', '生长素', "50%'多菌灵"].map((name) => buildRecord(name)),
      customers: [
        buildRecord('单某', { village: '河西村', phone: '138 0013 8000' }),
        buildRecord('曾某', { village: '东庄' }),
      ],
    }),
  );
});

const searchNames = async (listRecords, search) =>
  (await listRecords(database, { search, limit: 10 })).map(({ name }) => name);

test.each([
  ['合肥', '复合肥'],
  ['fuhefei', '复合肥'],
  ['ＦＨＦ', '复合肥'],
  ['lvhua', '氯化钾'],
  ['szs', '生长素'],
  ["%'", "50%'多菌灵"],
])('searching products for %s finds %s', async (search, name) => {
  expect(await searchNames(listProducts, search)).toEqual([name]);
});

test.each([
  ['shanmou', '单某'],
  ['zm', '曾某'],
  ['138000', '单某'],
  ['某 河西', '单某'],
  ['dongzhuang', '曾某'],
])('searching customers for %s finds %s', async (search, name) => {
  expect(await searchNames(listCustomers, search)).toEqual([name]);
});
