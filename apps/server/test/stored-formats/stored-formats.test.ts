import { globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiUser } from '../../../../test/support/api-user.ts';
import { buildSale } from '../../../../test/support/change-builders.ts';
import { runAudit } from '../../../../test/support/server-process.ts';
import { createTestDatabase, TestServer } from '../../../../test/support/test-server.ts';

const readFixture = (fileName) => readFile(path.join(import.meta.dirname, fileName), 'utf8');

const FIXTURE_NAMES = globSync('*.sql', { cwd: import.meta.dirname }).map(
  (file) => path.parse(file).name,
);

describe.each(FIXTURE_NAMES)('a database in %s', (name) => {
  let server, state, owner;

  beforeAll(async () => {
    state = JSON.parse(await readFixture(`${name}.json`));
    const database = await createTestDatabase();
    await database.query(await readFixture(`${name}.sql`));
    server = await TestServer.start({ database, getTime: () => state.createdAt });
    owner = Object.assign(new ApiUser(), {
      url: server.url,
      session: state.session,
      shopId: state.shopId,
    });
  });
  afterAll(() => server.dispose());

  test('serves its books to the stored session', async () => {
    const { customers, suppliers } = await owner.pullBooks();

    expect(customers).toContainEqual(expect.objectContaining({ name: '客户甲', balance: 56_000 }));
    expect(suppliers).toMatchObject([{ balance: 108_889 }]);
  });

  test('passes the audit', async () => {
    expect(await runAudit(server.database)).toEqual({
      exitCode: 0,
      output: 'Shops audited: 1. Differences: 0.\n',
    });
  });

  test('resumes from the stored cursor', async () => {
    expect(await owner.pullPage({ since: state.cursor })).toMatchObject({ reset: false });
  });

  test('signs the contact in to the same account', async () => {
    expect((await server.signIn(state.contact)).userId).toBe(state.session.userId);
  });

  test('accepts the stored invite', async () => {
    expect((await (await server.signIn()).joinShop(state.inviteCode)).shopId).toBe(state.shopId);
  });

  test('costs a new sale from the stored batches', async () => {
    const product = (await owner.pullBooks()).products.find(({ name }) => name === '复合肥');
    const [{ id }] = await owner.saveInputs(buildSale(product, 1));

    expect((await owner.pullBooks()).sales).toContainEqual(
      expect.objectContaining({ id, cost: 5731, estimated: false }),
    );
  });
});
