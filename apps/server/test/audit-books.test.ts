import { chunk } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runAudit } from '../../../test/support/server-process.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { generateHistory } from '../../../test/support/random-history.ts';
import { seedEveryCollection } from './sample-shop.ts';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 6);

/** A statement that damages one shop, and the line that the audit must print for it. */
const DAMAGE_CASES = [
  [
    "update customers set balance = balance + 1 where name = '客户甲'",
    /customers \S+ has balance=56001, expected 56000/,
  ],
  ['update suppliers set balance = 0 where true', /suppliers \S+ has balance=0, expected 108889/],
  ['update sales set cost = 0, profit = total where true', /sales \S+ has cost=0, expected 17193/],
  ["update products set stock = 7 where name = '尿素'", /products \S+ has stock=7, expected 1000/],
  [
    'update batches set cost_left = 1 where qty_left = 1000',
    /batches \S+ has costLeft=1, expected 5731/,
  ],
  ['update expenses set amount = 1 where true', /entries \S+ has amount=700, expected 1/],
  ["delete from stock_moves where kind = 'sale'", /stockMoves \S+ is missing/],
  ['delete from repayments where true', /entries \S+ has no document/],
  [
    'delete from suppliers where true',
    /a document is malformed or refers to a missing record .*suppliers id=/,
  ],
];

let server;

beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.dispose());

test('random books with voids, corrections and late documents have no differences', async () => {
  const shopIds = [];
  for (let seed = 0; seed < SEED_COUNT; seed++) {
    const owner = await server.createOwner();
    const { catalog, changes } = await generateHistory(seed, 120);
    for (const batch of [catalog, ...chunk(changes, 15)]) await owner.pushChanges(batch);
    shopIds.push(owner.shopId);
  }

  expect(await runAudit(server.database, ...shopIds)).toEqual({
    exitCode: 0,
    output: `Shops audited: ${SEED_COUNT}. Differences: 0.\n`,
  });
});

describe('in damaged shops', () => {
  const shopIdsByStatement = {};
  let damagedServer, audit;

  beforeAll(async () => {
    damagedServer = await TestServer.start();
    for (const [statement] of DAMAGE_CASES) {
      const owner = await damagedServer.createOwner();
      await seedEveryCollection(owner);
      await damagedServer.database.query(`${statement} and shop_id = $1`, [owner.shopId]);
      shopIdsByStatement[statement] = owner.shopId;
    }
    audit = await runAudit(damagedServer.database);
  });
  afterAll(() => damagedServer.dispose());

  test('the audit exits with 1', () => {
    expect(audit.exitCode).toBe(1);
  });

  test.each(DAMAGE_CASES)('the audit names the effect of "%s"', (statement, expectedLine) => {
    expect(audit.output).toMatch(
      new RegExp(`shop ${shopIdsByStatement[statement]}: ${expectedLine.source}`),
    );
  });
});

test('an unknown shop id is an error', async () => {
  expect(await runAudit(server.database, 'abc')).toEqual({
    exitCode: 1,
    output: 'No shop has id=abc. Pass no id to audit every shop.\n',
  });
});
