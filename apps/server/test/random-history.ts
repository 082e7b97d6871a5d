import { MINUTE_MS } from '@books/ledger';
import { createSeededRandom } from '../../../dev/seeded-random.ts';
import { LedgerShop, START_TIME } from '../../../test/support/ledger-shop.ts';
import { generateCatalog, generateInput } from '../../../test/support/random-changes.ts';

/** Returns the changes that create a catalog, and `changeCount` random ones that follow them. */
export async function generateHistory(seed, changeCount) {
  const random = createSeededRandom(seed);
  const shop = new LedgerShop();
  const stampInput = (input, createdAt) => ({ ...input, id: random.nextUuid(), createdAt });
  const catalog = generateCatalog(random).map((input) => stampInput(input, START_TIME));
  await shop.pushChanges(catalog);

  const changes = [];
  for (let index = 1; index <= changeCount; index++) {
    const now = START_TIME + index * 5 * MINUTE_MS;
    changes.push(stampInput(generateInput(random, shop.listRecords, now), now));
    await shop.pushChanges(changes.slice(-1));
  }
  return { catalog, changes };
}
