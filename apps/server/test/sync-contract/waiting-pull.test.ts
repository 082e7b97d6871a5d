import { describe, expect } from 'vitest';
import { buildInput, buildSale } from '../../../../test/support/change-builders.ts';
import { STORE_TESTS } from './stores.ts';

describe.each(STORE_TESTS)('a waiting pull on %s', (_storeName, test) => {
  test('returns when the shop changes', async ({ owner, product }) => {
    const waiting = owner.pullPage({ since: (await owner.pullBooks()).cursor, wait: 50 });
    await owner.pullPage();
    await owner.saveInputs(buildSale(product, 1));

    expect((await waiting).records.sales).toHaveLength(1);
  });

  test('answers exactly as a later pull from the same cursor', async ({
    server,
    owner,
    product,
  }) => {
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

  test('does not deliver the commit that removes its member', async ({
    server,
    owner,
    product,
  }) => {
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

  test('returns empty after its timeout', async ({ owner }) => {
    const { cursor } = await owner.pullBooks();

    expect(await owner.pullPage({ since: cursor, wait: 0.05 })).toMatchObject({
      cursor,
      applied: [],
      more: false,
    });
  });
});
