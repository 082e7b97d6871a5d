import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  DEFAULT_UTC_OFFSET_MINUTES,
  getShopDate,
  isLowStock,
  isPromotionRunning,
} from '@books/ledger';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fillDemoShop } from '../../dev/demo/fill-shop.ts';
import { generateDemoChanges } from '../../dev/demo/generate-changes.ts';
import { createDemoShop } from '../support/demo-shop.ts';
import { runNaiveModel, summarizeRecords } from '../support/naive-model/index.ts';
import { TestServer } from '../support/test-server.ts';

const getDate = (time) => getShopDate(time, DEFAULT_UTC_OFFSET_MINUTES);
const createOptions = (now) => ({ ownerId: randomUUID(), dayCount: 10, createdAt: now, now });

describe('a demo year on the server', () => {
  let server, changes, books, today;

  beforeAll(async () => {
    server = await TestServer.start();
    const demo = await createDemoShop(server, { dayCount: 365 });
    changes = demo.changes;
    books = await demo.owner.pullBooks();
    today = getDate(changes.at(-1).createdAt);
  });
  afterAll(() => server.dispose());

  test('holds every generated sale', () => {
    expect(books.sales).toHaveLength(changes.filter(({ type }) => type === 'sale.post').length);
  });

  test('equals the naive model', () => {
    expect(summarizeRecords((name) => books[name])).toEqual(runNaiveModel(changes));
  });

  test('ends with low stock', () => {
    expect(books.products.filter(isLowStock).length).toBeGreaterThanOrEqual(2);
  });

  test('ends with one lot expired and another about to expire', () => {
    const expiryDates = books.batches
      .filter((batch) => batch.qtyLeft > 0)
      .map((batch) => batch.expiresOn);
    expect(expiryDates.some((date) => date < today)).toBe(true);
    expect(expiryDates.some((date) => date > today && date < addDays(today, 30))).toBe(true);
  });

  test('ends with a running promotion', () => {
    expect(books.promotions.some((promotion) => isPromotionRunning(promotion, today))).toBe(true);
  });
});

test.each(['2027-01-01T00:00:30+08:00', '2028-02-29T12:00:00+08:00', '2027-07-31T23:59:00+08:00'])(
  'a demo made at %s has sales that day and none in the future',
  (time) => {
    const now = Date.parse(time);
    const { trade } = generateDemoChanges(createOptions(now));
    const lastSale = trade.findLast(({ change }) => change.type === 'sale.post').change;

    expect(getDate(lastSale.createdAt)).toBe(getDate(now));
    expect(trade.at(-1).change.createdAt).toBeLessThanOrEqual(now);
  },
);

test('a later run repeats the earlier changes and appends the days since', () => {
  const options = createOptions(Date.parse('2027-03-10T20:00:00+08:00'));
  const first = generateDemoChanges(options).trade;
  const second = generateDemoChanges({ ...options, now: options.now + 3 * DAY_MS }).trade;

  expect(second.slice(0, first.length)).toEqual(first);
  expect(getDate(second.at(-1).change.createdAt)).toBe('2027-03-13');
});

test('a refused change stops the demo with its code', async () => {
  const refuseChanges = async (_role, changes) =>
    changes.map(({ id }) => ({ id, status: 'refused', code: 'invalid_change', message: '' }));

  await expect(fillDemoShop(refuseChanges, createOptions(Date.now()))).rejects.toThrow(
    'code=invalid_change',
  );
});
