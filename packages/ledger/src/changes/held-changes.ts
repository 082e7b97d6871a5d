// A refused sale, return or repayment still happened at the counter. It stays out of the books and
// is held for the owner, who accepts or dismisses it.

import { pick } from 'es-toolkit';
import * as v from 'valibot';
import type { Books } from '../books/books.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import type { Refusal } from '../refusal.ts';
import { DOCUMENT_HANDLERS } from './document-handlers.ts';
import type { ChangeHandler } from './handler.ts';
import { idSchema } from './value-schemas.ts';

const HOLDABLE_HANDLERS = pick(DOCUMENT_HANDLERS, [
  'sale.post',
  'saleReturn.post',
  'repayment.post',
]);

export function isHoldable(type: string): type is keyof typeof HOLDABLE_HANDLERS {
  return Object.hasOwn(HOLDABLE_HANDLERS, type);
}

const schema = v.object({ id: idSchema });

export const acceptHeldChangeHandler: ChangeHandler<{ id: string }> = {
  schema,
  requirement: 'owner',
  planLoad(plan, { data }) {
    const held = plan.requestRecord('heldChanges', data.id);
    if (held) getHeldHandler(held).planLoad(plan, held);
  },
  apply(context, { id }) {
    const held = context.books.get('heldChanges', id);
    const { createdAt, createdBy, data } = held;
    getHeldHandler(held).apply(
      { ...context, changeId: id, createdAt, createdBy, isApproved: true },
      data,
    );
    context.books.put('heldChanges', { ...held, status: 'accepted' });
  },
};

export const dismissHeldChangeHandler: ChangeHandler<{ id: string }> = {
  schema,
  requirement: 'owner',
  planLoad: (plan, { data }) => plan.requestRecord('heldChanges', data.id),
  apply({ books }, { id }) {
    const held = books.get('heldChanges', id);
    if (held.status === 'pending') books.put('heldChanges', { ...held, status: 'dismissed' });
  },
};

/** The owner may have entered dismissed trade another way, so its author's retry must not post it. */
export function assertNotDismissed(books: Books, changeId: string): void {
  const held = books.find('heldChanges', changeId);
  if (held?.status === 'dismissed') {
    throw new RefusalError(held.code, `the owner has dismissed change id=${changeId}`);
  }
}

/** Holds a holdable change that was refused, and releases a held one whose retry was accepted. */
export function updateHeldChange(
  books: Books,
  change: Pick<Stored<'heldChanges'>, 'id' | 'type' | 'data' | 'createdAt' | 'createdBy'>,
  refusal: Refusal | undefined,
): void {
  // A duplicate's trade is in the books already.
  if (!isHoldable(change.type) || refusal?.code === 'duplicate_id') return;
  const held = books.find('heldChanges', change.id);
  if (refusal && !held)
    books.put('heldChanges', { ...change, code: refusal.code, status: 'pending' });
  if (!refusal && held) books.put('heldChanges', { ...held, status: 'accepted' });
}

function getHeldHandler({ id, type }: Stored<'heldChanges'>): ChangeHandler<object> {
  if (!isHoldable(type)) throw new Error(`held change id=${id} has unexpected type=${type}`);
  return HOLDABLE_HANDLERS[type];
}
