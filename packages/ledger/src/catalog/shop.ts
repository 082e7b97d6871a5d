import * as v from 'valibot';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../calendar.ts';
import type { ChangeHandler } from '../changes/handler.ts';
import {
  createNameSchema,
  labelSchema,
  makeOptional,
  moneySchema,
  phoneSchema,
} from '../changes/value-schemas.ts';
import { LIMITS } from '../limits.ts';
import { createPermissions, PERMISSIONS } from '../permissions.ts';
import type { Stored } from '../records/collections.ts';
import { createStaffMember } from './member.ts';
import { mergeFields } from './merge-fields.ts';

export const shopNameSchema = createNameSchema(LIMITS.shopNameLength);

const schema = v.object({
  name: makeOptional(shopNameSchema),
  roundOffLimit: makeOptional(moneySchema),
  phone: v.nullish(phoneSchema),
  address: v.nullish(labelSchema),
});

export const saveShopHandler: ChangeHandler<v.InferOutput<typeof schema>> = {
  schema,
  requirement: 'owner',
  // The shop is always loaded.
  planLoad: () => undefined,
  apply: ({ books, createdAt }, edits) =>
    books.put('shops', mergeFields(books.getShop(), edits, createdAt)),
};

export interface NewShop {
  id: string;
  name: string;
  ownerId: string;
  createdAt: number;
  utcOffsetMinutes?: number;
}

/** Returns the first records of a shop: itself and its owner. */
export function createShopRecords({
  utcOffsetMinutes = DEFAULT_UTC_OFFSET_MINUTES,
  ...shop
}: NewShop): { shops: Stored<'shops'>[]; members: Stored<'members'>[] } {
  const perms = createPermissions(Object.fromEntries(PERMISSIONS.map((name) => [name, true])));
  const member = createStaffMember({
    userId: shop.ownerId,
    name: '',
    perms,
    joinedAt: shop.createdAt,
  });
  return {
    shops: [{ ...shop, utcOffsetMinutes, roundOffLimit: 0, fieldTimes: {} }],
    members: [{ ...member, role: 'owner' }],
  };
}
