import type { DocumentCollection, Visible, VisibleRecords } from '@books/ledger';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';

/** A document with its collection as the discriminant. */
export type TaggedDocument<Name extends DocumentCollection = DocumentCollection> = {
  [Each in Name]: Visible<Each> & { collection: Each };
}[Name];

export type ProductsById = Record<string, Visible<'products'>>;

export interface DocumentReference {
  collection: DocumentCollection;
  documentId: string;
}

/** Loads the documents that `references` name, and the products on their lines. */
export async function loadDocuments(
  database: ShopDatabase,
  references: DocumentReference[],
): Promise<{ documents: Record<string, TaggedDocument>; products: ProductsById }> {
  const groups = Object.entries(groupBy(references, (reference) => reference.collection));
  const documentLists = await Promise.all(
    groups.map(async ([collection, group]) => {
      const ids = uniq(group.map((reference) => reference.documentId));
      const records = await database.listByIds(collection as DocumentCollection, ids);
      return records.map((record) => ({ ...record, collection }) as TaggedDocument);
    }),
  );
  const documents = documentLists.flat();
  return {
    documents: keyBy(documents, ({ id }) => id),
    products: await database.indexByIds('products', uniq(documents.flatMap(listProductIds))),
  };
}

export function listProductIds(document: VisibleRecords[DocumentCollection]): string[] {
  if ('sourceProductId' in document) return [document.sourceProductId, document.targetProductId];
  return 'lines' in document ? document.lines.map((line) => line.productId) : [];
}

export function indexLineProducts(
  database: ShopDatabase,
  documents: { lines: { productId: string }[] }[],
): Promise<ProductsById> {
  const productIds = documents.flatMap(({ lines }) => lines.map((line) => line.productId));
  return database.indexByIds('products', productIds);
}
