import { COLLECTION_NAMES, LIMITS, REFUSAL_CODES } from '@books/ledger';
import { flattenObject, keyBy, omit } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildChange } from '../../../test/support/change-builders.ts';
import { runAudit } from '../../../test/support/server-process.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { generateHistory } from '../../../test/support/random-history.ts';
import { buildPromotion } from './sample-shop.ts';

const SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 25);
const DOCUMENTS_PER_RUN = 60;

const EDGE_NUMBERS = [
  0,
  1,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  LIMITS.packs,
  LIMITS.money,
  LIMITS.quantity,
  LIMITS.timestamp,
];
const EDGE_TEXTS = [
  '',
  ' ',
  '5',
  '\0',
  '\ud800',
  'constructor',
  "'; drop table sales; --",
  'x'.repeat(5000),
];

/** Replaces one value of a push. `copyFrom` selects the same field of another change, such as its id. */
const mutationArbitrary = fc.record({
  target: fc.noBias(fc.nat()),
  replacesParent: fc.integer({ min: 0, max: 7 }).map((roll) => roll === 7),
  replacement: fc.oneof(
    fc.record({ value: fc.constantFrom(...EDGE_NUMBERS) }),
    fc.record({ value: fc.constantFrom(...EDGE_TEXTS, undefined, null) }),
    fc.record({
      value: fc
        .jsonValue({ maxDepth: 2 })
        .filter((value) => !JSON.stringify(value).includes('__proto__')),
    }),
    fc.record({ copyFrom: fc.noBias(fc.nat()) }),
  ),
});

let server, user;

beforeAll(async () => {
  // A fixed clock gives both shops of a run the same server timestamps.
  const now = Date.now();
  server = await TestServer.start({
    env: { RATE_LIMIT_PER_MINUTE: '1000000' },
    getTime: () => now,
  });
  user = await server.signIn();
});
afterAll(() => server.dispose());

function buildCatalogEdits(catalog) {
  const [{ data: product, createdAt }] = catalog;
  const inputs = [
    ...catalog.map(({ type, data }) => ({ type, data })),
    buildPromotion({ product }),
    { type: 'product.remove', data: { id: product.id } },
    { type: 'shop.save', data: { name: '新店名', roundOffLimit: 100 } },
    { type: 'member.save', data: { userId: user.userId, perms: { purchase: true } } },
  ];
  return inputs.map((input) => buildChange(input, createdAt + 1));
}

function applyMutations(changes, mutations) {
  const mutated = structuredClone(changes);
  const paths = Object.keys(flattenObject({ ...changes })).map((path) => path.split('.'));
  for (const { target, replacesParent, replacement } of mutations) {
    const path = paths[target % paths.length];
    const sameFieldPaths = paths.filter((other) => other.at(-1) === path.at(-1));
    const value =
      'value' in replacement
        ? replacement.value
        : get(changes, sameFieldPaths[replacement.copyFrom % sameFieldPaths.length]);
    set(mutated, replacesParent ? path.slice(0, -1) : path, structuredClone(value));
  }
  return mutated;
}

/** Pushes `catalog` and then `changes` to a new shop. Returns the results and the shop's books. */
async function pushToNewShop(catalog, changes) {
  await user.createShop();
  await user.pushChanges(catalog);
  const results = await user.pushChanges(changes);
  const records = await user.pullBooks();
  const books = COLLECTION_NAMES.filter(
    (name) => !['shops', 'members', 'heldChanges'].includes(name),
  ).map((name) =>
    keyBy(
      records[name].map((record) => omit(record, ['shopId'])),
      ({ id }) => id,
    ),
  );
  return { results, books };
}

test(
  'malformed changes are refused, and leave the books as if they had not been sent',
  { timeout: RUN_COUNT * 5000 },
  async () => {
    const mutationsArbitrary = fc.array(mutationArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(
      fc.noShrink(fc.nat()),
      mutationsArbitrary,
      async (seed, mutations) => {
        const { catalog, changes } = await generateHistory(seed, DOCUMENTS_PER_RUN);
        const mutated = applyMutations([...buildCatalogEdits(catalog), ...changes], mutations);

        const { results, books } = await pushToNewShop(catalog, mutated);
        const accepted = mutated.filter((_change, index) => results[index].status === 'accepted');

        expect(results.filter(({ code }) => REFUSAL_CODES.includes(code))).toHaveLength(
          mutated.length - accepted.length,
        );
        expect(books).toEqual((await pushToNewShop(catalog, accepted)).books);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
    expect(await runAudit(server.database)).toEqual({
      exitCode: 0,
      output: expect.stringContaining('Differences: 0'),
    });
  },
);
