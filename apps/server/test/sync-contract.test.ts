import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from '@books/ledger';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createSeededRandom } from '../../../dev/seeded-random.ts';
import { MemoryShopStore } from '../../../test/stand-ins/memory-shop-store.ts';
import {
  buildChange,
  buildInput,
  buildProduct,
  buildSale,
} from '../../../test/support/change-builders.ts';
import { runNaiveModel, summarizeRecords } from '../../../test/support/naive-model/index.ts';
import { generateCatalog, generateInput } from '../../../test/support/random-changes.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { toFen, toQty } from '../../../test/support/units.ts';

describe.each([
  ['PostgreSQL', undefined],
  ['the in-memory store', new MemoryShopStore()],
])('push and pull on %s', (_name, shopStore) => {
  let server, owner, product;

  beforeAll(async () => {
    server = await TestServer.start({ shopStore });
  });
  afterAll(() => server.dispose());
  beforeEach(async () => {
    owner = await server.createOwner();
    ({ product } = await owner.seedStock());
  });

  const listStatuses = (results) => results.map((result) => result.code ?? result.status);

  test('a user lists only their own shops', async () => {
    await server.createOwner('别家');

    expect(await owner.request('/shops')).toEqual({
      shops: [{ id: owner.shopId, name: '丰收农资', role: 'owner' }],
    });
  });

  test('the server derives totals and the author, whatever the change claims', async () => {
    await owner.saveInputs(
      buildSale(product, 12, toFen(80), { total: 1, cost: 1, createdBy: randomUUID() }),
    );

    expect((await owner.pullBooks()).sales).toMatchObject([
      { total: toFen(960), cost: toFen(620), profit: toFen(340), createdBy: owner.userId },
    ]);
  });

  test('a change sent again, also concurrently, is accepted and posted once', async () => {
    const change = buildChange(buildSale(product, 1));
    const results = await Promise.all(
      [[change], [change], [change, change]].map((changes) => owner.pushChanges(changes)),
    );

    expect(listStatuses(results.flat())).toEqual(Array(4).fill('accepted'));
    expect((await owner.pullBooks()).products).toMatchObject([{ stock: toQty(19 * 25) }]);
  });

  test('refused and malformed changes block no other', async () => {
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

  test('a refused id is judged afresh', async () => {
    const newProduct = buildProduct();
    const change = buildChange(buildSale(newProduct.data, 1));
    expect(listStatuses(await owner.pushChanges([change]))).toEqual(['unknown_reference']);
    await owner.saveInputs(newProduct);

    expect(listStatuses(await owner.pushChanges([change]))).toEqual(['accepted']);
  });

  test('stamps far in the future move to the present and keep their order', async () => {
    const changes = [1, 2, 3].map((index) =>
      buildChange(buildSale(product, index), Date.now() + 400 * DAY_MS + index),
    );
    await owner.pushChanges(changes);

    const sales = (await owner.pullBooks()).sales.sort((a, b) => a.createdAt - b.createdAt);
    expect(sales.map((sale) => sale.changeId)).toEqual(changes.map((change) => change.id));
    expect(sales[2].createdAt).toBeLessThan(Date.now() + MINUTE_MS);
  });

  test('a past stamp is kept', async () => {
    const createdAt = Date.now() - DAY_MS;
    await owner.pushChanges([buildChange(buildSale(product, 1), createdAt)]);

    expect((await owner.pullBooks()).sales).toMatchObject([{ createdAt, at: createdAt }]);
  });

  test('a push over the change limit is rejected', () =>
    expect(owner.pushChanges(Array(LIMITS.changesPerPush + 1).fill({}))).rejects.toMatchObject({
      status: 413,
    }));

  test('a non-member can neither push nor pull', async () => {
    const nonMember = Object.assign(await server.signIn(), { shopId: owner.shopId });

    await expect(nonMember.pushInputs(buildProduct())).rejects.toMatchObject({ status: 403 });
    await expect(nonMember.pullPage()).rejects.toMatchObject({ status: 403 });
  });

  test("`applied` names the user's own changes only", async () => {
    const staff = await server.createStaff(owner);
    const { cursor } = await owner.pullBooks();
    await staff.saveInputs(buildSale(product, 1));
    const [{ id }] = await owner.pushInputs(buildSale(product, 1));

    expect((await owner.pullPage({ since: cursor })).applied).toEqual([id]);
  });

  test('a first pull sends the essentials before history', async () => {
    const page = await owner.pullPage();

    expect(Object.keys(page.records).sort()).toEqual([
      'batches',
      'customers',
      'members',
      'products',
      'shops',
      'suppliers',
    ]);
    expect(page).toMatchObject({ more: true, reset: false, download: { phase: 'history' } });
  });

  test('history arrives newest first', async () => {
    const [older] = await owner.saveInputs(buildSale(product, 1));
    const [newer] = await owner.saveInputs(buildSale(product, 1));

    expect((await owner.pullBooks({ limit: 3 })).sales).toMatchObject([
      { id: newer.id },
      { id: older.id },
    ]);
  });

  test('a change made during a paged download is delivered', async () => {
    const { cursor } = await owner.pullPage({ limit: 2 });
    await owner.saveInputs(buildSale(product, 12));

    const books = await owner.pullBooks({ since: cursor, limit: 2 });
    expect(books.batches.map((batch) => batch.qtyLeft)).toEqual([0, toQty(200)]);
    expect(books.stockMoves).toHaveLength(4);
  });

  test('a deleted record arrives as a tombstone', async () => {
    const [{ id }] = await owner.saveInputs(buildProduct());
    const { cursor } = await owner.pullBooks();
    await owner.saveInputs(buildInput('product.remove', { id }));

    expect((await owner.pullPage({ since: cursor })).records).toEqual({
      products: [{ id, deleted: true }],
    });
  });

  test('a waiting pull returns when the shop changes', async () => {
    const waiting = owner.pullPage({ since: (await owner.pullBooks()).cursor, wait: 50 });
    await owner.pullPage();
    await owner.saveInputs(buildSale(product, 1));

    expect((await waiting).records.sales).toHaveLength(1);
  });

  test('a waiting pull answers exactly as a later pull from the same cursor', async () => {
    const staff = await server.createStaff(owner, { viewProfit: true });
    const since = (await staff.pullBooks()).cursor;
    const waiting = staff.pullPage({ since, wait: 50 });
    await staff.pullBooks();
    await staff.saveInputs(buildSale(product, 22));

    expect(await waiting).toEqual({
      ...(await staff.pullPage({ since })),
      serverTime: expect.any(Number),
    });
  });

  test('a waiting pull does not deliver the commit that removes its member', async () => {
    const staff = await server.createStaff(owner);
    const since = (await staff.pullBooks()).cursor;
    const waiting = staff.pullPage({ since, wait: 50 }).catch((error) => error);
    await staff.pullBooks();
    await owner.saveInputs(
      buildInput('member.remove', { userId: staff.userId }),
      buildSale(product, 1),
    );

    expect(await waiting).toMatchObject({ status: 403, code: 'member_removed' });
  });

  test('a waiting pull returns empty after its timeout', async () => {
    const { cursor } = await owner.pullBooks();

    expect(await owner.pullPage({ since: cursor, wait: 0.05 })).toMatchObject({
      cursor,
      applied: [],
      more: false,
    });
  });

  test('a cursor from another history gets a reset', async () => {
    const other = await server.createOwner();
    await other.seedStock();

    expect((await owner.pullPage({ since: (await other.pullBooks()).cursor })).reset).toBe(true);
  });

  test('a change of what the member may see gets a reset', async () => {
    const staff = await server.createStaff(owner);
    const { cursor } = await staff.pullBooks();
    await owner.saveInputs(
      buildInput('member.save', { userId: staff.userId, perms: { viewProfit: true } }),
    );

    expect((await staff.pullPage({ since: cursor })).reset).toBe(true);
  });

  test.each([1, 2, 3])(
    'random documents with late stamps give the books of the naive model (seed %d)',
    async (seed) => {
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
