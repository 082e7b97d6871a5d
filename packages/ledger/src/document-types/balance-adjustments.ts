// What customer adjustments and supplier adjustments have in common.

import { assertPermission } from '../changes/handler.ts';
import type { PostContext } from '../changes/handler.ts';
import { normalizeTender } from '../documents/entries.ts';
import type { Requirement } from '../permissions.ts';
import type { Stored } from '../records/collections.ts';
import type { Tender } from '../records/document-fields.ts';
import { RefusalError } from '../refusal.ts';

export type BalanceAdjustmentKind = Stored<'customerAdjustments' | 'supplierAdjustments'>['kind'];

/** Returns what posting or voiding this `kind` demands in addition to its change type's requirement. */
export function getAdjustmentRequirement(kind: BalanceAdjustmentKind): Requirement {
  return kind === 'refund' ? 'member' : 'owner';
}

/** Checks `data` and returns the fields to store. Only a refund moves money, and so has a tender. */
export function createAdjustmentFields<Kind extends BalanceAdjustmentKind>(
  context: PostContext,
  data: Partial<Tender> & { kind: Kind; amount: number },
) {
  const { kind, amount } = data;
  // Only an opening balance is signed: a negative one is credit from before the app.
  if (amount === 0 || (amount < 0 && kind !== 'opening')) {
    throw new RefusalError('invalid_change', `amount=${amount} is not valid for kind=${kind}`);
  }
  assertPermission(context, getAdjustmentRequirement(kind));
  return kind === 'refund' ? { ...normalizeTender(data), kind, amount } : { kind, amount };
}
