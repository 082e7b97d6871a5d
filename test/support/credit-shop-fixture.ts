import { test as base } from 'vitest';
import { CreditShop } from './credit-shop.ts';
import { TestServer } from './test-server.ts';

/** Gives each test a new CreditShop as `shop`, on a server that its file shares. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, use) => {
      const server = await TestServer.start();
      await use(server);
      await server.dispose();
    },
    { scope: 'file' },
  ],
  shop: async ({ server }, use) => use(await CreditShop.open(server)),
});
