import type { Books } from '../books/books.ts';
import type { LoadPlan } from '../books/load-plan.ts';
import { hasPermission } from '../permissions.ts';
import type { Membership, Requirement } from '../permissions.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import type { Schema } from './value-schemas.ts';

export interface PostContext {
  books: Books;
  /** The member whose permissions apply. */
  member: Stored<'members'>;
  changeId: string;
  createdAt: number;
  createdBy: string;
  /** True when the owner is accepting a change that was refused before. */
  isApproved: boolean;
  /** True when a device leaves a sale's prices to the server, which alone holds their history. */
  defersPriceChecks: boolean;
}

/** Everything that the ledger knows about one change type. */
export interface ChangeHandler<Data> {
  schema: Schema<Data>;
  requirement: Requirement;
  /** Set when `apply` inspects batches, which must then be up to date. */
  readsBatches?: boolean;
  /** Requests the records that `apply` reads. Called again after each round of loading. */
  planLoad(plan: LoadPlan, change: { id: string; createdAt: number; data: Data }): void;
  /** Writes to `context.books`, or throws a RefusalError. */
  apply(context: PostContext, data: Data): void;
}

export function assertPermission({ member }: PostContext, ...requirements: Requirement[]): void {
  const missing = requirements.find((requirement) => !hasPermission(member, requirement));
  if (missing) {
    throw new RefusalError('permission_denied', `this change requires permission=${missing}`);
  }
}

/** Any member may give up `amount` within the shop's round-off limit; more needs `requirement`. */
export function canWaiveAmount(
  member: Membership,
  shop: { roundOffLimit: number },
  amount: number,
  requirement: Requirement,
): boolean {
  return amount <= shop.roundOffLimit || hasPermission(member, requirement);
}
