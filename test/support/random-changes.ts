import { HOUR_MS } from '@books/ledger';
import { buildCustomer, buildProduct, buildSupplier } from './change-builders.ts';
import { DOCUMENT_GENERATORS } from './random-documents.ts';

/** Few products and uneven pack sizes, so that documents share batches and costs need rounding. */
export function generateCatalog(random) {
  return [
    ...[1, 3, 40].map((perPack) =>
      buildProduct({
        id: random.nextUuid(),
        perPack,
        loosePrice: 333,
        category: `类${perPack % 2}`,
      }),
    ),
    ...['东村', '西村', '东村'].map((village) => buildCustomer({ id: random.nextUuid(), village })),
    ...['甲', '乙'].map((name) => buildSupplier({ id: random.nextUuid(), name })),
  ];
}

const WEIGHTED_DOCUMENTS = Object.entries(DOCUMENT_GENERATORS).flatMap(([name, { weight }]) =>
  Array(weight).fill(name),
);

/**
 * Returns a random post, correction or void against the records that `listRecords(collection)`
 * returns, which must include a catalog. Most results are valid; some get refused.
 */
export function generateInput(random, listRecords, now) {
  const name = random.pickItem(WEIGHTED_DOCUMENTS);
  const existing = random.pickItem(listRecords(`${name}s`));
  if (existing && random.nextBoolean(0.12))
    return { type: `${name}.void`, data: { id: existing.id } };

  const context = { ...random, listRecords, now };
  const data = { id: random.nextUuid(), ...DOCUMENT_GENERATORS[name].generate(context) };
  if (existing && random.nextBoolean(0.1)) data.replaces = existing.id;
  if (random.nextBoolean(0.12)) data.at = now - random.nextInteger(0, 3) * HOUR_MS;
  return { type: `${name}.post`, data };
}
