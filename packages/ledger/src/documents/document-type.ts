import type { Books } from '../books/books.ts';
import type { LoadPlan } from '../books/load-plan.ts';
import type { PostContext } from '../changes/handler.ts';
import type { StockLine } from '../fifo/inventory.ts';
import type { Requirement } from '../permissions.ts';
import type { Stored, Visible } from '../records/collections.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import type { DocumentHeader } from '../records/document-fields.ts';
import type { Schema } from '../changes/value-schemas.ts';

export type DocumentData = Pick<DocumentHeader, 'id' | 'replaces' | 'receiptNumber' | 'note'> & {
  at?: number;
};

/** What a document states about one movement of goods. FIFO derives the rest. */
type GoodsFacts = Pick<StockLine, 'kind' | 'productId' | 'qty'> &
  Partial<
    Pick<
      StockLine,
      | 'at'
      | 'amount'
      | 'batchId'
      | 'linkedLineId'
      | 'targetProductId'
      | 'statedCost'
      | 'lot'
      | 'producedOn'
      | 'expiresOn'
    >
  >;

export type EntryFacts = Pick<Stored<'entries'>, 'account' | 'amount' | 'method' | 'channel'>;

export type ActivityFacts = Pick<Stored<'activities'>, 'kind' | 'amount'>;

/**
 * What is particular to one kind of document. Posting, voiding, correcting, balances and costing
 * are the same for all kinds, and work from the goods and entries that a document lists.
 */
export interface DocumentType<Name extends DocumentCollection, Data extends DocumentData> {
  collection: Name;
  schema: Schema<Data>;
  requirement: Requirement;
  /** Defaults to `requirement`. */
  voidRequirement?: Requirement;
  /** Defaults to `owner`. */
  backdatingRequirement?: Requirement;
  /** What voiding this `document` demands in addition to `voidRequirement`. */
  getExtraVoidRequirement?(document: Visible<Name>): Requirement;
  /** What correcting this `document` demands in addition to the rights to post and to void. */
  getExtraCorrectionRequirement?(document: Visible<Name>): Requirement;
  /** Requests the records that `data` refers to. `at` is the document's position in history. */
  planLoad(plan: LoadPlan, data: Data, at: number): void;
  /** Checks the rules and returns the record, with costs of 0. */
  createDocument(context: PostContext, data: Data, header: DocumentHeader): Stored<Name>;
  /** True if `data` has the same figures as the `document` with its id, and can be ignored. */
  isRepetition?(document: Stored<Name>, data: Data): boolean;
  listGoods?(document: Stored<Name>): GoodsFacts[];
  listEntries?(document: Stored<Name>): EntryFacts[];
  /** Copies a stock line's derived figures into the document. */
  applyLineCost?(document: Stored<Name>, line: StockLine): Stored<Name>;
  /** Returns what the owner's audit trail should say about the posting, if anything. */
  getActivity?(document: Stored<Name>): ActivityFacts | undefined;
  /** Runs on up-to-date batches before a void, but not before a correction. May refuse. */
  assertVoidable?(books: Books, documentId: string): void;
  /** Requests what `afterVoid` reads. */
  planVoid?(plan: LoadPlan, document: Stored<Name>): void;
  afterPost?(books: Books, document: Stored<Name>): void;
  /** Runs for a void and for a correction. */
  afterVoid?(books: Books, document: Stored<Name>): void;
}

/** A document type with its own record and data types erased. */
export type AnyDocumentType = DocumentType<DocumentCollection, DocumentData>;

export type AnyDocument = Stored<DocumentCollection>;

export function getParty(document: AnyDocument) {
  if ('supplierId' in document)
    return { collection: 'suppliers', id: document.supplierId } as const;
  if ('customerId' in document && document.customerId !== undefined) {
    return { collection: 'customers', id: document.customerId } as const;
  }
  return undefined;
}
