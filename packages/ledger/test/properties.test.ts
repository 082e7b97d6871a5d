import { COLLECTION_NAMES, MINUTE_MS } from '@books/ledger';
import { chunk, groupBy, keyBy, omit, range, sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { LedgerShop } from '../../../test/support/ledger-shop.ts';
import { runNaiveModel, summarizeRecords } from '../../../test/support/naive-model/index.ts';
import { generateHistory } from '../../../test/support/random-history.ts';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 80);
const CHANGES_PER_SEED = 70;
const histories = [];

/** Equal timestamps are frequent on purpose, to exercise the tie-breakers. */
const getInterval = (random) => random.nextInteger(0, 2) * 10 * MINUTE_MS;

/** Pushes `changes` shuffled and in batches, retrying refused ones while any makes progress. */
async function pushShuffled(shop, changes, random) {
  let pending = changes
    .map((change) => ({ change, rank: random.nextInteger(0, 1e9) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ change }) => change);
  for (let previousCount; pending.length !== previousCount;) {
    previousCount = pending.length;
    const refused = [];
    for (const batch of chunk(pending, random.nextInteger(1, 25))) {
      const refusals = await shop.pushChanges(batch);
      refused.push(...batch.filter((_, index) => refusals[index]));
    }
    pending = refused;
  }
  return changes.filter((change) => !pending.includes(change));
}

/** Leaves out which of two voids came first, which follows arrival order. */
function dumpBooks(shop) {
  const dumpCollection = (name) =>
    keyBy(
      shop.listRecords(name).map((record) => omit(record, ['voidedAt'])),
      (record) => record.id,
    );
  const names = COLLECTION_NAMES.filter((name) => name !== 'activities');
  return Object.fromEntries(names.map((name) => [name, dumpCollection(name)]));
}

function forEachProduct(checkProduct) {
  for (const { label, shop } of histories) {
    for (const product of shop.listRecords('products')) {
      const listOwn = (name) =>
        shop.listRecords(name).filter(({ productId }) => productId === product.id);
      checkProduct({ label, product, listOwn });
    }
  }
}

beforeAll(async () => {
  for (const seed of range(SEED_COUNT)) {
    const history = await generateHistory(seed, CHANGES_PER_SEED, getInterval);
    const shuffledShop = new LedgerShop(history.shop);
    const shuffledAccepted = await pushShuffled(shuffledShop, history.accepted, history.random);
    histories.push({ ...history, shuffledShop, shuffledAccepted });
  }
});

test('the books equal the naive model', () => {
  for (const { label, shop, accepted } of histories) {
    expect(summarizeRecords(shop.listRecords), label).toEqual(runNaiveModel(accepted));
  }
});

test('the books equal the naive model when changes arrive shuffled and batched', () => {
  for (const { label, shuffledShop, shuffledAccepted } of histories) {
    expect(summarizeRecords(shuffledShop.listRecords), label).toEqual(
      runNaiveModel(shuffledAccepted),
    );
  }
});

test('the same accepted changes give identical records in any arrival order', () => {
  // Whether a purchase can be voided depends on arrival, so some shuffles accept fewer changes.
  const comparable = histories.filter(
    (history) => history.shuffledAccepted.length === history.accepted.length,
  );
  expect(comparable.length).toBeGreaterThan(SEED_COUNT / 4);
  for (const { label, shop, shuffledShop } of comparable) {
    expect(dumpBooks(shuffledShop), label).toEqual(dumpBooks(shop));
  }
});

test('stock equals the sum of batches and the sum of moves', () => {
  forEachProduct(({ label, product, listOwn }) => {
    expect(
      sumBy(listOwn('batches'), (batch) => batch.qtyLeft),
      label,
    ).toBe(product.stock);
    expect(
      sumBy(listOwn('stockMoves'), (move) => move.delta),
      label,
    ).toBe(product.stock);
  });
});

test('cost that came in equals cost that went out plus the value left', () => {
  forEachProduct(({ label, product, listOwn }) => {
    const postedLines = listOwn('stockLines').filter((line) => line.status === 'posted');
    expect(
      sumBy(listOwn('batches'), (batch) => batch.costLeft),
      label,
    ).toBe(product.stockValue);
    expect(sumBy(postedLines, (line) => line.cost) + product.stockValue, label).toBe(0);
  });
});

test('an empty batch holds no money', () => {
  forEachProduct(({ label, listOwn }) => {
    expect(
      listOwn('batches').filter((batch) => batch.qtyLeft === 0 && batch.costLeft !== 0),
      label,
    ).toEqual([]);
  });
});

test('a product never has both stock and a shortfall', () => {
  forEachProduct(({ label, product, listOwn }) => {
    expect(
      sumBy(listOwn('batches'), (batch) => Math.abs(batch.qtyLeft)),
      label,
    ).toBe(Math.abs(product.stock));
  });
});

test("each document's entries sum to zero", () => {
  for (const { label, shop } of histories) {
    for (const entries of Object.values(
      groupBy(shop.listRecords('entries'), (entry) => entry.documentId),
    )) {
      expect(
        sumBy(entries, (entry) => entry.amount),
        label,
      ).toBe(0);
    }
  }
});
