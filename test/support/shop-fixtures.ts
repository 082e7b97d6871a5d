import { test as base } from 'vitest';
import { TestServer } from './test-server.ts';

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */

/** Returns a `test` with a seeded shop on the real routes. `shopStore` defaults to PostgreSQL. */
export function createShopTest(shopStore) {
  return base.extend({
    server: [
      async ({}, use) => {
        const server = await TestServer.start({ shopStore });
        await use(server);
        await server.dispose();
      },
      { scope: 'file' },
    ],
    productFields: {},
    async owner({ server, productFields }, use) {
      const owner = await server.createOwner();
      owner.seeded = await owner.seedStock(productFields);
      await use(owner);
      server.clockOffset = 0;
    },
    /** 20 bags are in stock. */
    product: ({ owner }, use) => use(owner.seeded.product),
    customer: ({ owner }, use) => use(owner.seeded.customer),
  });
}
