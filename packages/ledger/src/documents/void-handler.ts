import * as v from 'valibot';
import type { LoadPlan } from '../books/load-plan.ts';
import { assertPermission } from '../changes/handler.ts';
import type { ChangeHandler, PostContext } from '../changes/handler.ts';
import { idSchema } from '../changes/value-schemas.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import { getStockLineId } from '../records/ids.ts';
import { RefusalError } from '../refusal.ts';
import { recordActivity } from './activities.ts';
import { getParty } from './document-type.ts';
import type { AnyDocument, AnyDocumentType } from './document-type.ts';
import { putDocument } from './entries.ts';
import { voidGoods } from './goods.ts';
import { listVoidRequirements } from './requirements.ts';

export function createVoidHandler(type: AnyDocumentType): ChangeHandler<{ id: string }> {
  return {
    schema: v.object({ id: idSchema }),
    requirement: type.voidRequirement ?? type.requirement,
    readsBatches: type.assertVoidable !== undefined,
    planLoad: (plan, { data }) => planVoid(plan, type, data.id),
    apply(context, { id }) {
      const document = context.books.get<DocumentCollection>(type.collection, id);
      if (document.status === 'void') return;
      assertPermission(context, ...listVoidRequirements(type, document));
      type.assertVoidable?.(context.books, id);
      voidDocument(context, type, document);
      recordActivity(context, type.collection, id, { kind: 'void' });
    },
  };
}

/** Requests what `voidDocument` reads, and returns the document once it is loaded. */
export function planVoid(
  plan: LoadPlan,
  type: AnyDocumentType,
  documentId: string | undefined,
): AnyDocument | undefined {
  const document = plan.requestRecord(type.collection, documentId);
  if (document?.status !== 'posted') return document;

  const party = getParty(document);
  if (party) plan.requestRecord(party.collection, party.id);
  for (const [index, goods] of (type.listGoods?.(document) ?? []).entries()) {
    plan.requestStock(goods.productId, goods.at ?? document.at);
    plan.requestRecord('stockLines', getStockLineId(document.id, index));
  }
  type.planVoid?.(plan, document);
  return document;
}

export function voidDocument(
  { books, createdAt: voidedAt, createdBy: voidedBy }: PostContext,
  type: AnyDocumentType,
  document: AnyDocument,
): void {
  if (document.returnIds?.length) {
    throw new RefusalError('document_has_returns', `document id=${document.id} has posted returns`);
  }
  putDocument(books, type, { ...document, status: 'void', voidedAt, voidedBy }, document);
  voidGoods(books, type, document);
  type.afterVoid?.(books, document);
}
