import { hasAccess } from '../permissions.ts';
import type { AccessLevel } from '../permissions.ts';
import { COLLECTIONS, getFields } from './collections.ts';
import type { AnyRecord, Collection } from './collections.ts';
import type { CollectionOptions, Fields } from './fields.ts';

type Values = Record<string, unknown>;

const EMPTY_VALUES = { text: '', integer: 0, boolean: false, list: [], json: {} };

/** Returns what a member with `level` may read of `record`, or undefined if the row is hidden. */
export function redactRecord(
  collection: Collection,
  record: AnyRecord,
  level: AccessLevel,
): AnyRecord | undefined {
  const options = COLLECTIONS[collection] as CollectionOptions<AnyRecord>;
  if (!hasAccess(level, options.getRowAccess?.(record) ?? 'member')) return undefined;
  if (record.deleted) return { id: record.id, deleted: true };

  const canReadMoney = hasAccess(level, options.getMoneyAccess?.(record) ?? 'member');
  const canRead = (access: AccessLevel) => canReadMoney && hasAccess(level, access);
  return { id: record.id, ...redactFields(getFields(collection), record, canRead) };
}

function redactFields(fields: Fields, source: object, canRead: (access: AccessLevel) => boolean) {
  const redacted: Values = {};
  for (const [name, value] of Object.entries(source)) {
    const field = fields[name];
    if (!field || value === undefined || (field.access && !canRead(field.access))) continue;
    const { itemFields } = field;
    redacted[name] = itemFields
      ? (value as object[]).map((item) => redactFields(itemFields, item, canRead))
      : value;
  }
  return redacted;
}

/** Fills the hidden fields of a redacted record with empty values, so that a device can post. */
export function fillHiddenFields(collection: Collection, record: AnyRecord): AnyRecord {
  return { id: record.id, ...fillFields(getFields(collection), record) };
}

function fillFields(fields: Fields, source: object): Values {
  const filled: Values = { ...source };
  for (const [name, { kind, isOptional, itemFields }] of Object.entries(fields)) {
    if (!isOptional) filled[name] ??= EMPTY_VALUES[kind];
    if (itemFields) {
      filled[name] = (filled[name] as object[]).map((item) => fillFields(itemFields, item));
    }
  }
  return filled;
}
