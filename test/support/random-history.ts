import { MINUTE_MS } from '@books/ledger';
import { createSeededRandom } from '../../dev/seeded-random.ts';
import { LedgerShop, START_TIME } from './ledger-shop.ts';
import { generateCatalog, generateInput } from './random-changes.ts';

/**
 * Posts a catalog and `changeCount` random changes to a LedgerShop, `getInterval(random)` ms apart.
 * `changes` has all the random ones, and `accepted` has the catalog and those that were not refused.
 */
export async function generateHistory(seed, changeCount, getInterval = () => 5 * MINUTE_MS) {
  const random = createSeededRandom(seed);
  const shop = new LedgerShop();
  let now = START_TIME;
  const stampInput = (input) => ({ ...input, id: random.nextUuid(), createdAt: now });
  const catalog = generateCatalog(random).map(stampInput);
  await shop.pushChanges(catalog);

  const changes = [];
  const accepted = [...catalog];
  while (changes.length < changeCount) {
    now += getInterval(random);
    const change = stampInput(generateInput(random, shop.listRecords, now));
    changes.push(change);
    const [refusal] = await shop.pushChanges([change]);
    if (!refusal) accepted.push(change);
  }
  return { label: `seed=${seed}`, random, shop, catalog, changes, accepted };
}
