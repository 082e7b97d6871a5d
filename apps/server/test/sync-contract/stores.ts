import { MemoryShopStore } from '../../../../test/stand-ins/memory-shop-store.ts';
import { createShopTest } from '../../../../test/support/shop-fixtures.ts';

/** Each store's name and `test`. The stand-in is held to the same contract as PostgreSQL. */
export const STORE_TESTS = [
  ['PostgreSQL', createShopTest()],
  ['the in-memory store', createShopTest(new MemoryShopStore())],
];
