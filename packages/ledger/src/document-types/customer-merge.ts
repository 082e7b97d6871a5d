import * as v from 'valibot';
import type { LoadPlan } from '../books/load-plan.ts';
import { markReferenced } from '../catalog/removal.ts';
import { documentShape, idSchema } from '../changes/value-schemas.ts';
import { addCustomerDebt, getMergeRoot } from '../documents/balances.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { RefusalError } from '../refusal.ts';

const schema = v.object({ ...documentShape, sourceId: idSchema, targetId: idSchema });

type MergeData = v.InferOutput<typeof schema>;

/** Merges two records of one customer. Their documents keep their customerId, so a void undoes it. */
export const customerMergeType: DocumentType<'customerMerges', MergeData> = {
  collection: 'customerMerges',
  schema,
  // A merge moves a balance without money.
  requirement: 'owner',

  planLoad: planCustomers,
  planVoid: planCustomers,

  createDocument({ books }, { sourceId, targetId }, header) {
    const isMerged = books.get('customers', sourceId).mergedIntoId !== undefined;
    if (isMerged || getMergeRoot(books, targetId).id === sourceId) {
      throw new RefusalError(
        'customer_already_merged',
        `sourceId=${sourceId} is already merged, or is the same customer as targetId=${targetId}`,
      );
    }
    return { ...header, sourceId, targetId };
  },

  afterPost(books, { sourceId, targetId }) {
    markReferenced(books, 'customers', sourceId);
    markReferenced(books, 'customers', targetId);
    const source = books.get('customers', sourceId);
    books.put('customers', { ...source, balance: 0, mergedIntoId: targetId });
    addCustomerDebt(books, sourceId, source.balance);
  },

  afterVoid(books, { sourceId, targetId }) {
    const source = books.get('customers', sourceId);
    const balance = source.mergedBalance ?? 0;
    books.put('customers', {
      ...source,
      balance,
      mergedIntoId: undefined,
      mergedBalance: undefined,
    });
    addCustomerDebt(books, targetId, -balance);
  },

  getActivity: () => ({ kind: 'adjustment' }),
};

function planCustomers(plan: LoadPlan, { sourceId, targetId }: MergeData): void {
  plan.requestRecord('customers', sourceId);
  plan.requestRecord('customers', targetId);
}
