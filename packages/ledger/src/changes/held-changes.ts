// A refused sale, return or repayment still happened at the counter, and a removed member cannot
// enter any change again. Such a change stays out of the books and is held for the owner, who
// accepts or dismisses it.

import * as v from 'valibot';
import type { Books } from '../books/books.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import type { Refusal, RefusalCode } from '../refusal.ts';
import { CATALOG_HANDLERS } from './catalog-handlers.ts';
import { DOCUMENT_HANDLERS } from './document-handlers.ts';
import type { ChangeHandler } from './handler.ts';
import { idSchema } from './value-schemas.ts';

const TRADE_TYPES = ['sale.post', 'saleReturn.post', 'repayment.post'];

/** The handlers of the changes that staff can be permitted to make. */
const HOLDABLE_HANDLERS = new Map<string, ChangeHandler<object>>(
  Object.entries({ ...CATALOG_HANDLERS, ...DOCUMENT_HANDLERS }).filter(
    ([, handler]) => handler.requirement !== 'owner',
  ),
);

export function isHoldable(type: string): boolean {
  return HOLDABLE_HANDLERS.has(type);
}

/** Tells whether a change of `type` is held when the server refuses it with `code`. */
export function isHeldOnRefusal(type: string, code: RefusalCode | undefined): boolean {
  if (code === 'member_removed') return isHoldable(type);
  // A duplicate's trade is in the books already.
  return TRADE_TYPES.includes(type) && code !== 'duplicate_id';
}

const schema = v.object({ id: idSchema });

export const acceptHeldChangeHandler: ChangeHandler<{ id: string }> = {
  schema,
  requirement: 'owner',
  readsBatches: true,
  planLoad(plan, { data }) {
    const held = plan.requestRecord('heldChanges', data.id);
    if (held) getHeldHandler(held).planLoad(plan, held);
  },
  apply(context, { id }) {
    const held = context.books.get('heldChanges', id);
    if (held.status === 'accepted') return;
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

/** The owner may have entered a dismissed change again, so its author's retry must not post it. */
export function assertNotDismissed(books: Books, changeId: string): void {
  const held = books.find('heldChanges', changeId);
  if (held?.status === 'dismissed') {
    throw new RefusalError(held.code, `the owner has dismissed change id=${changeId}`);
  }
}

/** Holds a refused change if `isHeldOnRefusal`, and releases a held one whose retry was accepted. */
export function updateHeldChange(
  books: Books,
  change: Pick<Stored<'heldChanges'>, 'id' | 'type' | 'data' | 'createdAt' | 'createdBy'>,
  refusal: Refusal | undefined,
): void {
  if (!isHoldable(change.type)) return;
  const held = books.find('heldChanges', change.id);
  if (refusal && !held && isHeldOnRefusal(change.type, refusal.code))
    books.put('heldChanges', { ...change, code: refusal.code, status: 'pending' });
  if (!refusal && held) books.put('heldChanges', { ...held, status: 'accepted' });
}

function getHeldHandler({ id, type }: Stored<'heldChanges'>): ChangeHandler<object> {
  const handler = HOLDABLE_HANDLERS.get(type);
  if (!handler) throw new Error(`held change id=${id} has unexpected type=${type}`);
  return handler;
}
