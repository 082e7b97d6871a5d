import { describe, expect } from 'vitest';
import { buildProduct } from '../../../../test/support/change-builders.ts';
import { STORE_TESTS } from './stores.ts';

describe.each(STORE_TESTS)('membership on %s', (_storeName, test) => {
  test('a user lists only their own shops', async ({ server, owner }) => {
    await server.createOwner('别家');

    expect(await owner.request('/shops')).toEqual({
      shops: [{ id: owner.shopId, name: '丰收农资', role: 'owner' }],
    });
  });

  test('a non-member can neither push nor pull', async ({ server, owner }) => {
    const nonMember = Object.assign(await server.signIn(), { shopId: owner.shopId });

    await expect(nonMember.pushInputs(buildProduct())).rejects.toMatchObject({ status: 403 });
    await expect(nonMember.pullPage()).rejects.toMatchObject({ status: 403 });
  });
});
