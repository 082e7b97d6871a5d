import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@books/ledger';
import { describe, expect } from 'vitest';
import { createSeededRandom } from '../../../../dev/seeded-random.ts';
import { buildChange, buildProduct, buildSale } from '../../../../test/support/change-builders.ts';
import { runNaiveModel, summarizeRecords } from '../../../../test/support/naive-model/index.ts';
import { generateCatalog, generateInput } from '../../../../test/support/random-changes.ts';
import { toFen, toQty } from '../../../../test/support/units.ts';
import { STORE_TESTS } from './stores.ts';

const listStatuses = (results) => results.map((result) => result.code ?? result.status);

describe.each(STORE_TESTS)('a push on %s', (_storeName, test) => {
  test('the server derives totals and the author, whatever the change claims', async ({
    owner,
    product,
  }) => {
    await owner.saveInputs(
      buildSale(product, 12, toFen(80), { total: 1, cost: 1, createdBy: randomUUID() }),
    );

    expect((await owner.pullBooks()).sales).toMatchObject([
      { total: toFen(960), cost: toFen(620), profit: toFen(340), createdBy: owner.userId },
    ]);
  });

  test('a change sent again, also concurrently, is accepted and posted once', async ({
    owner,
    product,
  }) => {
    const change = buildChange(buildSale(product, 1));
    const results = await Promise.all(
      [[change], [change], [change, change]].map((changes) => owner.pushChanges(changes)),
    );

    expect(listStatuses(results.flat())).toEqual(Array(4).fill('accepted'));
    expect((await owner.pullBooks()).products).toMatchObject([{ stock: toQty(19 * 25) }]);
  });

  test('refused and malformed changes block no other', async ({ owner, product }) => {
    const [first, unpaid, last] = [{}, { paid: 0 }, {}].map((fields) =>
      buildChange(buildSale(product, 1, toFen(80), fields)),
    );
    const results = await owner.pushChanges([
      first,
      unpaid,
      null,
      { ...first, id: randomUUID(), type: 'toString' },
      last,
    ]);

    expect(listStatuses(results)).toEqual([
      'accepted',
      'walk_in_unpaid',
      'invalid_change',
      'unknown_change_type',
      'accepted',
    ]);
    expect((await owner.pullBooks()).sales).toHaveLength(2);
  });

  test('a refused id is validated again', async ({ owner }) => {
    const newProduct = buildProduct();
    const change = buildChange(buildSale(newProduct.data, 1));
    expect(listStatuses(await owner.pushChanges([change]))).toEqual(['unknown_reference']);
    await owner.saveInputs(newProduct);

    expect(listStatuses(await owner.pushChanges([change]))).toEqual(['accepted']);
  });

  test('stamps far in the future move to the present and keep their order', async ({
    owner,
    product,
  }) => {
    const changes = [1, 2, 3].map((index) =>
      buildChange(buildSale(product, index), Date.now() + 400 * DAY_MS + index),
    );
    await owner.pushChanges(changes);

    const sales = (await owner.pullBooks()).sales.sort((a, b) => a.createdAt - b.createdAt);
    expect(sales.map((sale) => sale.changeId)).toEqual(changes.map((change) => change.id));
    expect(sales[2].createdAt).toBeLessThan(Date.now() + MINUTE_MS);
  });

  test('a past stamp is kept', async ({ owner, product }) => {
    const createdAt = Date.now() - DAY_MS;
    await owner.pushChanges([buildChange(buildSale(product, 1), createdAt)]);

    expect((await owner.pullBooks()).sales).toMatchObject([{ createdAt, at: createdAt }]);
  });

  test('a push over the change limit is rejected', ({ owner }) =>
    expect(owner.pushChanges(Array(LIMITS.changesPerPush + 1).fill({}))).rejects.toMatchObject({
      status: 413,
    }));

  test.for([1, 2, 3])(
    'random documents with late stamps give the books of the naive model (seed %d)',
    async (seed, { server }) => {
      const random = createSeededRandom(seed);
      const user = await server.createOwner();
      const accepted = generateCatalog(random).map((input) => buildChange(input, 0));
      await user.pushChanges(accepted);
      let books = await user.pullBooks();
      for (let round = 0; round < 20; round++) {
        const changes = Array.from({ length: 6 }, () => {
          const createdAt = DAY_MS + (round + random.nextInteger(0, 5)) * HOUR_MS;
          return buildChange(
            generateInput(random, (name) => books[name], createdAt),
            createdAt,
          );
        });
        const results = await user.pushChanges(changes);
        accepted.push(...changes.filter((_, index) => results[index].status === 'accepted'));
        books = await user.pullBooks();
      }

      expect(summarizeRecords((name) => books[name])).toEqual(runNaiveModel(accepted));
    },
  );
});
