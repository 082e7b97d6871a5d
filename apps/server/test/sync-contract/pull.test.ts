import { describe, expect } from 'vitest';
import { buildInput, buildProduct, buildSale } from '../../../../test/support/change-builders.ts';
import { toQty } from '../../../../test/support/units.ts';
import { STORE_TESTS } from './stores.ts';

describe.each(STORE_TESTS)('a pull on %s', (_storeName, test) => {
  test("`applied` names the user's own changes only", async ({ server, owner, product }) => {
    const staff = await server.createStaff(owner);
    const { cursor } = await owner.pullBooks();
    await staff.saveInputs(buildSale(product, 1));
    const [{ id }] = await owner.pushInputs(buildSale(product, 1));

    expect((await owner.pullPage({ since: cursor })).applied).toEqual([id]);
  });

  test('a first pull sends the essentials before history', async ({ owner }) => {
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

  test('history arrives newest first', async ({ owner, product }) => {
    const [older] = await owner.saveInputs(buildSale(product, 1));
    const [newer] = await owner.saveInputs(buildSale(product, 1));

    expect((await owner.pullBooks({ limit: 3 })).sales).toMatchObject([
      { id: newer.id },
      { id: older.id },
    ]);
  });

  test('a change made during a paged download is delivered', async ({ owner, product }) => {
    const { cursor } = await owner.pullPage({ limit: 2 });
    await owner.saveInputs(buildSale(product, 12));

    const books = await owner.pullBooks({ since: cursor, limit: 2 });
    expect(books.batches.map((batch) => batch.qtyLeft)).toEqual([0, toQty(200)]);
    expect(books.stockMoves).toHaveLength(4);
  });

  test('a deleted record arrives as a tombstone', async ({ owner }) => {
    const [{ id }] = await owner.saveInputs(buildProduct());
    const { cursor } = await owner.pullBooks();
    await owner.saveInputs(buildInput('product.remove', { id }));

    expect((await owner.pullPage({ since: cursor })).records).toEqual({
      products: [{ id, deleted: true }],
    });
  });

  test('a cursor from another history gets a reset', async ({ server, owner }) => {
    const other = await server.createOwner();
    await other.seedStock();

    expect((await owner.pullPage({ since: (await other.pullBooks()).cursor })).reset).toBe(true);
  });

  test('a change of what the member may see gets a reset', async ({ server, owner }) => {
    const staff = await server.createStaff(owner);
    const { cursor } = await staff.pullBooks();
    await owner.saveInputs(
      buildInput('member.save', { userId: staff.userId, perms: { viewProfit: true } }),
    );

    expect((await staff.pullPage({ since: cursor })).reset).toBe(true);
  });
});
