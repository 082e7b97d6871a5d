import type { AccessLevel } from '../permissions.ts';

/** Describes one field. Record types, storage columns and redaction all derive from it. */
export interface Field<Stored = unknown, Visible = Stored> {
  kind: 'text' | 'integer' | 'boolean' | 'list' | 'json';
  isOptional: boolean;
  /** Set on restricted fields only: the access level needed to read the value. */
  access?: AccessLevel;
  /** The fields of each item, when `kind` is `list`. */
  itemFields?: Fields;
  /** Never set. Carries the value's type on the server and on a device. */
  types?: { stored: Stored; visible: Visible };
}

export type Fields = Record<string, Field>;

type Shape<Values> = {
  [Name in keyof Values as undefined extends Values[Name] ? never : Name]: Values[Name];
} & {
  [Name in keyof Values as undefined extends Values[Name] ? Name : never]?: Values[Name];
};

/** An object with every declared field. */
export type StoredShape<Declared extends Fields> = Shape<{
  [Name in keyof Declared]: NonNullable<Declared[Name]['types']>['stored'];
}>;

/** An object as a device holds it: restricted fields may be absent. */
export type VisibleShape<Declared extends Fields> = Shape<{
  [Name in keyof Declared]: NonNullable<Declared[Name]['types']>['visible'];
}>;

function createField<Stored, Visible = Stored>(kind: Field['kind']): Field<Stored, Visible> {
  return { kind, isOptional: false };
}

/** Field builders, named after what they declare, as schema builders conventionally are. */
export const field = {
  text: <Value extends string = string>() => createField<NoInfer<Value>>('text'),
  integer: () => createField<number>('integer'),
  boolean: () => createField<boolean>('boolean'),
  json: <Value extends object>() => createField<Value>('json'),
  list: <Item extends Fields>(itemFields: Item) => ({
    ...createField<StoredShape<Item>[], VisibleShape<Item>[]>('list'),
    itemFields,
  }),
  optional: <Stored, Visible>(base: Field<Stored, Visible>) =>
    ({ ...base, isOptional: true }) as Field<Stored | undefined, Visible | undefined>,
  restricted: <Stored, Visible>(access: AccessLevel, base: Field<Stored, Visible>) =>
    ({ ...base, access }) as Field<Stored, Visible | undefined>,
};

export const optionalText = field.optional(field.text());
export const optionalInteger = field.optional(field.integer());
/** A cost of goods sold or a profit. */
export const profitMoney = field.restricted('profit', field.integer());
/** Money that shows what goods were bought for. */
export const costMoney = field.restricted('cost', field.integer());

export interface CollectionOptions<Row> {
  /** The access level needed to receive `record` at all. */
  getRowAccess?(record: Row): AccessLevel;
  /** A minimum access level for every restricted field of `record`. */
  getMoneyAccess?(record: Row): AccessLevel;
}

const identityFields = { id: field.text(), deleted: field.optional(field.boolean()) };

export function defineCollection<Declared extends Fields>(
  fields: Declared,
  options: CollectionOptions<StoredShape<Declared>> = {},
) {
  return { fields: { ...identityFields, ...fields }, ...options };
}
