import type { Collection, Stored } from '../records/collections.ts';
import type { Books } from './books.ts';
import type { ReadRequest } from './read-request.ts';

/** Accumulates what the next round must read, requesting each record once. */
export class LoadPlan {
  /** The `at` of each document being posted, which a later change of the same push may replace. */
  readonly documentTimes = new Map<string, number>();
  private readonly books: Books;
  private readonly shortfallProductIds = new Set<string>();
  private hasPromotions = false;
  private pending: ReadRequest | undefined;

  constructor(books: Books) {
    this.books = books;
  }

  /** Returns the record if an earlier round has loaded it. */
  requestRecord<Name extends Collection>(
    collection: Name,
    id: string | undefined,
  ): Stored<Name> | undefined {
    if (id === undefined) return undefined;
    if (this.books.reserveId(collection, id)) this.addPendingId(collection, id);
    return this.books.find(collection, id);
  }

  /** A voided batch has only its line left, and a device still downloading has only the batch. */
  requestNamedBatch(batchId: string | undefined): void {
    this.requestRecord('batches', batchId);
    this.requestRecord('stockLines', batchId);
  }

  /** Requests what is needed to replay the product from `since`. */
  requestStock(productId: string, since: number): void {
    if (this.books.hasHistory(productId, since)) return;
    this.books.historySince.set(productId, since);
    this.requestRecord('products', productId);
    const { stock } = this.getPending();
    const requested = stock.find((item) => item.productId === productId);
    if (requested) requested.since = since;
    else stock.push({ productId, since });
  }

  /** Only incoming goods need the shortfalls, of which a product can have thousands. */
  requestShortfalls(productId: string): void {
    if (this.shortfallProductIds.has(productId)) return;
    this.shortfallProductIds.add(productId);
    this.getPending().shortfallProductIds.push(productId);
  }

  requestAllShortfalls(): void {
    for (const productId of this.books.historySince.keys()) this.requestShortfalls(productId);
  }

  requestIncomingStock(productId: string, since: number): void {
    this.requestStock(productId, since);
    this.requestShortfalls(productId);
  }

  requestPromotions(): void {
    if (this.hasPromotions) return;
    this.hasPromotions = true;
    this.getPending().includesPromotions = true;
  }

  takeRequest(): ReadRequest | undefined {
    const request = this.pending;
    this.pending = undefined;
    return request;
  }

  private addPendingId(collection: Collection, id: string): void {
    (this.getPending().ids[collection] ??= []).push(id);
  }

  private getPending(): ReadRequest {
    return (this.pending ??= {
      ids: {},
      stock: [],
      shortfallProductIds: [],
      includesPromotions: false,
    });
  }
}
