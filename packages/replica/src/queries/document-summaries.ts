import { uniq } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { listProductIds, loadDocuments } from './documents.ts';
import type { DocumentReference, TaggedDocument } from './documents.ts';
import { indexParties } from './parties.ts';

/** What a list of mixed documents shows of each one. */
export interface DocumentSummary {
  at: number;
  /** The customer's or supplier's name. */
  partyName?: string;
  productNames: string[];
  /** An expense's category, an adjustment's reason, or else the note. */
  remark?: string;
  /** Absent if the document has no amount, or the device may not see it. */
  amount?: number;
}

/** Adds each row's `summary`, which is absent while its document has not been downloaded. */
export async function addDocumentSummaries<Row extends DocumentReference>(
  database: ShopDatabase,
  rows: Row[],
): Promise<(Row & { summary?: DocumentSummary })[]> {
  const { documents, products } = await loadDocuments(database, rows);
  const partyIds = uniq(Object.values(documents).map(getPartyId));
  const parties = await indexParties(database, partyIds);
  return rows.map((row) => {
    const document = documents[row.documentId];
    const summary = document && {
      at: document.at,
      partyName: parties[getPartyId(document) ?? '']?.name,
      productNames: uniq(listProductIds(document)).flatMap((id) => products[id]?.name ?? []),
      remark: getRemark(document),
      amount: getAmount(document),
    };
    return { ...row, summary };
  });
}

function getPartyId(document: TaggedDocument): string | undefined {
  if ('supplierId' in document) return document.supplierId;
  if ('targetId' in document) return document.targetId;
  return 'customerId' in document ? document.customerId : undefined;
}

function getRemark(document: TaggedDocument): string | undefined {
  if ('category' in document) return document.category;
  return 'reason' in document ? document.reason : document.note;
}

function getAmount(document: TaggedDocument): number | undefined {
  if ('total' in document) return document.total;
  return 'amount' in document ? document.amount : undefined;
}
