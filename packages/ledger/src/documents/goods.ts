import { sumBy } from 'es-toolkit';
import type { Books } from '../books/books.ts';
import { markReferenced } from '../catalog/removal.ts';
import type { StockLine } from '../fifo/inventory.ts';
import { putStockLine } from '../fifo/recost.ts';
import { createUnappliedFigures } from '../fifo/revert-line.ts';
import { isExpiryBeforeProduction } from '../goods/expiry.ts';
import { getStockLineId } from '../records/ids.ts';
import { RefusalError } from '../refusal.ts';
import { getParty } from './document-type.ts';
import type { AnyDocument, AnyDocumentType } from './document-type.ts';

/** Returns the product's `perPack`, and refuses a line that was entered against another. */
export function getVerifiedPerPack(
  books: Books,
  line: { productId: string; perPack?: number },
): number {
  const { perPack } = books.get('products', line.productId);
  if (line.perPack !== undefined && line.perPack !== perPack) {
    throw new RefusalError(
      'pack_size_changed',
      `the line has perPack=${line.perPack}, but product id=${line.productId} has perPack=${perPack}`,
    );
  }
  return perPack;
}

export function assertLotDates(lot: { producedOn?: string; expiresOn?: string }): void {
  if (isExpiryBeforeProduction(lot)) {
    throw new RefusalError(
      'expiry_before_production',
      `expiresOn=${lot.expiresOn} is before producedOn=${lot.producedOn}`,
    );
  }
}

export function postGoods(books: Books, type: AnyDocumentType, document: AnyDocument): void {
  for (const line of createStockLines(type, document)) {
    markReferenced(books, 'products', line.productId);
    line.batchId &&= getOriginalBatchId(books, line.batchId);
    putStockLine(books, line);
  }
}

export function createStockLines(type: AnyDocumentType, document: AnyDocument): StockLine[] {
  return (type.listGoods?.(document) ?? []).map((facts, index) => ({
    id: getStockLineId(document.id, index),
    originalId: document.original && getStockLineId(document.original.id, index),
    collection: type.collection,
    documentId: document.id,
    line: index,
    status: 'posted',
    at: document.at,
    createdAt: (document.original ?? document).createdAt,
    partyId: getParty(document)?.id,
    amount: 0,
    ...createUnappliedFigures(),
    ...facts,
  }));
}

/** A named batch is identified by its original line, so that it survives corrections. */
function getOriginalBatchId(books: Books, batchId: string): string {
  return (books.find('stockLines', batchId) ?? books.get('batches', batchId)).originalId ?? batchId;
}

export function voidGoods(books: Books, type: AnyDocumentType, document: AnyDocument): void {
  for (const index of (type.listGoods?.(document) ?? []).keys()) {
    const line = books.get('stockLines', getStockLineId(document.id, index));
    putStockLine(books, { ...line, status: 'void' });
  }
}

/** Returns `document` with `figures` set on one line and its total cost summed again. */
export function setLineFigures<Document extends { lines: { cost: number }[]; cost: number }>(
  document: Document,
  lineIndex: number,
  figures: Partial<Document['lines'][number]>,
): Document {
  const lines = document.lines.map((line, index) =>
    index === lineIndex ? { ...line, ...figures } : line,
  );
  return { ...document, lines, cost: sumBy(lines, (line) => line.cost) };
}
