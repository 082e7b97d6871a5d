// What customer returns and supplier returns have in common.

import { sumBy } from 'es-toolkit';
import type { Books } from '../books/books.ts';
import type { LoadPlan } from '../books/load-plan.ts';
import {
  createIntegerSchema,
  idSchema,
  makeOptional,
  perPackSchema,
  quantitySchema,
} from '../changes/value-schemas.ts';
import { getVerifiedPerPack } from '../documents/goods.ts';
import { LIMITS } from '../limits.ts';
import type { Stored } from '../records/collections.ts';
import { getStockLineId } from '../records/ids.ts';
import { RefusalError } from '../refusal.ts';

const RETURN_COLLECTIONS = { sales: 'saleReturns', purchases: 'purchaseReturns' } as const;

type SourceCollection = keyof typeof RETURN_COLLECTIONS;
type Source = Stored<SourceCollection>;

/** A line names a `line` of the source document or, when there is none, a `productId`. */
export const returnLineShape = {
  line: makeOptional(createIntegerSchema(0, LIMITS.linesPerDocument - 1)),
  productId: makeOptional(idSchema),
  perPack: makeOptional(perPackSchema),
  qty: quantitySchema,
};

interface ReturnLineData {
  line?: number;
  productId?: string;
  perPack?: number;
  qty: number;
}

/** Requests a source document with its returns, and returns it once it is loaded. */
export function planSource<Name extends SourceCollection>(
  plan: LoadPlan,
  collection: Name,
  sourceId: string | undefined,
): Stored<Name> | undefined {
  const source = plan.requestRecord(collection, sourceId);
  const { returnIds = [] }: Partial<Source> = source ?? {};
  for (const id of returnIds) plan.requestRecord(RETURN_COLLECTIONS[collection], id);
  return source;
}

export function getPostedSource<Name extends SourceCollection>(
  books: Books,
  collection: Name,
  sourceId: string | undefined,
): Stored<Name> | undefined {
  if (sourceId === undefined) return undefined;
  if (books.get<SourceCollection>(collection, sourceId).status === 'void') {
    throw new RefusalError('document_void', `${collection} id=${sourceId} is void`);
  }
  return books.get(collection, sourceId);
}

/** Returns undefined while the line's source is not loaded, and for a line that will be refused. */
export function findReturnedProductId(
  { line, productId }: ReturnLineData,
  source: Source | undefined,
): string | undefined {
  return source && line !== undefined ? source.lines[line]?.productId : productId;
}

export function getSourceLineId(sourceId?: string, line?: number): string | undefined {
  return sourceId && line !== undefined ? getStockLineId(sourceId, line) : undefined;
}

/** A return sorts after its source even when the device's clock is behind. */
export function getReturnTime(at: number, source: Source | undefined): number {
  return source ? Math.max(at, source.at + 1) : at;
}

export function resolveReturnLine(books: Books, data: ReturnLineData, source: Source | undefined) {
  const { line, productId, qty } = data;
  if (source) {
    const sourceLine = line === undefined ? undefined : source.lines[line];
    if (!sourceLine) {
      throw new RefusalError('invalid_change', `document id=${source.id} has no line=${line}`);
    }
    return { line, qty, productId: sourceLine.productId, perPack: sourceLine.perPack };
  }
  if (productId === undefined) {
    throw new RefusalError(
      'invalid_change',
      'a return without a source document requires productId',
    );
  }
  return { qty, productId, perPack: getVerifiedPerPack(books, { ...data, productId }) };
}

/** Returns how much of source line `lineIndex` the documents in `returns` bring back. */
export function getReturnedQty(
  returns: readonly { lines: readonly { line?: number; qty: number }[] }[],
  lineIndex: number,
): number {
  const lines = returns.flatMap((document) => document.lines);
  return sumBy(lines, ({ line, qty }) => (line === lineIndex ? qty : 0));
}

export function assertWithinSource(
  source: Source,
  returns: Parameters<typeof getReturnedQty>[0],
): void {
  for (const [index, { qty }] of source.lines.entries()) {
    const returnedQty = getReturnedQty(returns, index);
    if (returnedQty > qty) {
      throw new RefusalError(
        'return_exceeds_original',
        `returns of line=${index} total qty=${returnedQty}, but the line has qty=${qty}`,
      );
    }
  }
}

/** Adds a posted return to its source's `returnIds`, or removes a voided one. */
export function setReturnLink(
  books: Books,
  collection: SourceCollection,
  sourceId: string | undefined,
  returnId: string,
  isLinked: boolean,
): void {
  if (sourceId === undefined) return;
  const source = books.get(collection, sourceId);
  const otherIds = (source.returnIds ?? []).filter((id) => id !== returnId);
  const returnIds = isLinked ? [...otherIds, returnId].sort() : otherIds;
  books.put(collection, { ...source, returnIds });
}
