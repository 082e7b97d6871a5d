import { applyLineCosts } from '../changes/post-changes.ts';
import { DOCUMENT_TYPES } from '../document-types/index.ts';
import type { AnyDocument, AnyDocumentType } from '../documents/document-type.ts';
import { putDocument } from '../documents/entries.ts';
import { createStockLines, postGoods, voidGoods } from '../documents/goods.ts';
import { recostStaleProducts } from '../fifo/recost.ts';
import { getRecords } from '../records/collections.ts';
import type { RecordSet } from '../records/collections.ts';
import { Books } from './books.ts';

interface TypedDocument {
  type: AnyDocumentType;
  document: AnyDocument;
}

/**
 * Rebuilds all derived records and figures of a shop from the products, parties and documents in
 * `records`. Posting derives the same figures incrementally, so the two can be compared.
 */
export function deriveBooks(shopId: string, records: RecordSet): Books {
  const books = createEmptyBooks(shopId, records);
  const documents = listDocuments(records);
  for (const { type, document } of documents) {
    putDocument(books, type, { ...document, returnIds: document.returnIds && [] });
    // A line can name the batch of any document, so all lines must exist before any is posted.
    for (const line of createStockLines(type, document)) books.put('stockLines', line);
  }
  for (const { type, document } of documents) {
    postGoods(books, type, document);
    if (document.status === 'void') voidGoods(books, type, document);
    else type.afterPost?.(books, document);
  }
  recostStaleProducts(books);
  applyLineCosts(books, books.list('stockLines'));
  return books;
}

/** Returns books that hold the products and parties of `records`, with no stock and no debt. */
function createEmptyBooks(shopId: string, records: RecordSet): Books {
  const books = new Books(shopId);
  for (const product of getRecords(records, 'products')) {
    books.put('products', { ...product, stock: 0, stockValue: 0, lastCost: undefined });
    books.historySince.set(product.id, 0);
  }
  for (const customer of getRecords(records, 'customers')) {
    books.put('customers', {
      ...customer,
      balance: 0,
      mergedIntoId: undefined,
      mergedBalance: undefined,
    });
  }
  for (const supplier of getRecords(records, 'suppliers')) {
    books.put('suppliers', { ...supplier, balance: 0 });
  }
  return books;
}

function listDocuments(records: RecordSet): TypedDocument[] {
  return Object.values<AnyDocumentType>(DOCUMENT_TYPES).flatMap((type) =>
    getRecords(records, type.collection).map((document) => ({ type, document })),
  );
}
