// An independent statement of the rules of the books. It shares no code with the ledger, and
// replays all accepted documents from the beginning, with no moves, entries or rewinding.

import { mapValues } from 'es-toolkit';
import { sumValues } from './arithmetic.ts';
import { listPostedDocuments } from './book-order.ts';
import { DOCUMENT_RULES } from './document-rules.ts';
import { ProductModel } from './product-model.ts';

/**
 * Returns the figures that `changes` must produce. They are the accepted changes, in any order,
 * with the `createdAt` that the server stored. `summarizeRecords` returns the same shape.
 */
export function runNaiveModel(changes) {
  const { documents, getLotKey } = listPostedDocuments(changes);
  const products = {};
  const balances = {};
  const costedLines = {};
  const mergeTargets = {};

  for (const { type, data } of changes.toSorted((a, b) => a.createdAt - b.createdAt)) {
    if (type === 'customer.save' || type === 'supplier.save') balances[data.id] = 0;
    if (type !== 'product.save') continue;
    products[data.id] ??= new ProductModel();
    if (data.perPack) products[data.id].packSize = data.perPack * 1000;
  }

  const model = { products, balances, costedLines, mergeTargets, getLotKey, sources: {}, money: 0 };
  for (const document of documents) DOCUMENT_RULES[document.type](model, document);

  const getMergeRoot = (id) => (mergeTargets[id] ? getMergeRoot(mergeTargets[id]) : id);
  for (const id of Object.keys(mergeTargets)) {
    balances[getMergeRoot(id)] += balances[id];
    balances[id] = 0;
  }
  return {
    products: mapValues(products, (product) => ({
      stock: product.getStock(),
      stockValue: product.getValue(),
    })),
    costs: mapValues(costedLines, (lines) => sumValues(lines.map((line) => line.cost))),
    balances,
    money: model.money,
  };
}

/** Extracts the model's figures from real records. `listRecords(collection)` returns an array. */
export function summarizeRecords(listRecords) {
  const indexRecords = (collections, getValue) =>
    Object.fromEntries(
      collections
        .flatMap((collection) => listRecords(collection))
        .filter((record) => record.status !== 'void')
        .map((record) => [record.id, getValue(record)]),
    );
  return {
    products: indexRecords(['products'], ({ stock, stockValue }) => ({ stock, stockValue })),
    costs: indexRecords(
      ['sales', 'saleReturns', 'purchaseReturns', 'adjustments'],
      ({ cost }) => cost,
    ),
    balances: indexRecords(['customers', 'suppliers'], ({ balance }) => balance),
    money: sumValues(
      Object.values(
        indexRecords(['entries'], (entry) => (entry.account === 'money' ? entry.amount : 0)),
      ),
    ),
  };
}
