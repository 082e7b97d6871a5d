import { isJsonEqual } from '@books/ledger';
import { pickBy } from 'es-toolkit';

/**
 * Returns the `fields` that differ from `original`, the record as it was when the form opened.
 * Sending only those keeps another device's concurrent edits. Null stands for an absent field.
 */
export function pickChangedFields<Fields extends Record<string, unknown>>(
  fields: Fields,
  original: object | undefined,
): Partial<Fields> {
  const originalValues: Record<string, unknown> = { ...original };
  return pickBy(
    fields,
    (value, name) => !isJsonEqual(value ?? undefined, originalValues[name as string]),
  );
}
