import { LIMITS } from '@books/ledger';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { buildCustomer } from '../../../test/support/change-builders.ts';
import { TestServer } from '../../../test/support/test-server.ts';

/** More rows than one statement writes. */
const NAMES = range(LIMITS.changesPerPush).map((index) => `客户${index}`);

let server, owner;

beforeEach(async () => {
  server = await TestServer.start({ env: { LOG_LEVEL: 'silent' } });
  owner = await server.createOwner();
});
afterEach(() => server.dispose());

const saveCustomers = () => owner.saveInputs(...NAMES.map((name) => buildCustomer({ name })));

test('paging through a large commit delivers each row once, in order', async () => {
  const { cursor } = await owner.pullBooks();
  await saveCustomers();

  const { customers } = await owner.pullBooks({ since: cursor, limit: 99 });
  expect(customers.map(({ name }) => name)).toEqual(NAMES);
});

test.each([NAMES[0], NAMES.at(-1)])(
  'a large commit that fails at %s writes nothing',
  async (name) => {
    await server.database.query(`alter table customers add check (name <> '${name}')`);

    await expect(saveCustomers()).rejects.toMatchObject({ status: 500 });
    expect(
      await server.database.query('select from changes union all select from customers'),
    ).toEqual([]);
  },
);
