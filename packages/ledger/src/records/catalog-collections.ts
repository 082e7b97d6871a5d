import type { Permissions } from '../permissions.ts';
import { costMoney, defineCollection, field, optionalInteger, optionalText } from './fields.ts';

export const PRODUCT_KINDS = [
  'other',
  'fertiliser',
  'pesticide',
  'restrictedPesticide',
  'seed',
  'film',
] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

/** `cost` fen for `qty` thousandths: an exact rate. */
export interface CostRate {
  cost: number;
  qty: number;
}

/** For each field, the `createdAt` of the change that set it. The later change wins. */
const fieldTimes = field.restricted('server', field.json<Record<string, number>>());

/** Past prices, oldest first. They validate the price of a sale that was recorded offline. */
const revisions = field.restricted(
  'server',
  field.list({ at: field.integer(), values: field.json<object>() }),
);

const archivableFields = {
  name: field.text(),
  archived: field.boolean(),
  /** True once a document refers to the record, after which it is archived instead of deleted. */
  hasDocuments: field.boolean(),
  fieldTimes,
};

/** Records that users edit in place. */
export const CATALOG_COLLECTIONS = {
  shops: defineCollection({
    name: field.text(),
    ownerId: field.text(),
    createdAt: field.integer(),
    utcOffsetMinutes: field.integer(),
    /** The most that any member may take off a bill or a repayment. */
    roundOffLimit: field.integer(),
    phone: optionalText,
    address: optionalText,
    fieldTimes,
  }),

  members: defineCollection({
    userId: field.text(),
    name: field.text(),
    role: field.text<'owner' | 'staff'>(),
    perms: field.json<Permissions>(),
    status: field.text<'active' | 'removed'>(),
    joinedAt: field.integer(),
    fieldTimes,
  }),

  products: defineCollection({
    ...archivableFields,
    category: field.text(),
    spec: field.text(),
    packUnit: field.text(),
    looseUnit: field.text(),
    perPack: field.integer(),
    looseAllowed: field.boolean(),
    packPrice: field.integer(),
    loosePrice: field.integer(),
    barcode: optionalText,
    lowStock: field.integer(),
    kind: field.text<ProductKind>(),
    manufacturer: optionalText,
    manufacturerContact: optionalText,
    registrationNumber: optionalText,
    origin: optionalText,
    /** What a seed label states, such as purity and germination rate. */
    seedQuality: optionalText,
    shelfLifeMonths: optionalInteger,
    /** The part of a label's trace code that all packs of the product share. */
    traceKey: optionalText,
    stock: field.integer(),
    stockValue: costMoney,
    lastCost: field.restricted('cost', field.optional(field.json<CostRate>())),
    revisions,
  }),

  customers: defineCollection({
    ...archivableFields,
    phone: optionalText,
    village: optionalText,
    note: field.text(),
    creditLimit: optionalInteger,
    dueDate: optionalText,
    /** Positive is debt and negative is store credit. Includes the customers merged into this one. */
    balance: field.integer(),
    mergedIntoId: optionalText,
    /** While merged: this customer's part of the balance of `mergedIntoId`. */
    mergedBalance: optionalInteger,
  }),

  suppliers: defineCollection({
    ...archivableFields,
    phone: optionalText,
    note: field.text(),
    /** Positive is owed to the supplier. */
    balance: costMoney,
  }),

  promotions: defineCollection({
    name: field.text(),
    start: field.text(),
    end: field.text(),
    active: field.boolean(),
    /** A price of 0 means that the promotion does not cover that unit. */
    items: field.list({
      productId: field.text(),
      packPrice: field.integer(),
      loosePrice: field.integer(),
    }),
    fieldTimes,
    revisions,
  }),
};
