import * as v from 'valibot';
import { isValidDate } from '../calendar.ts';
import { isWithinLength, LIMITS } from '../limits.ts';
import { MOBILE_CHANNELS, PAYMENT_METHODS } from '../records/document-fields.ts';

const UUID_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`, 'i');
const BATCH_ID_PATTERN = new RegExp(`^${UUID_SOURCE}:\\d{3}$`, 'i');
/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** Null reads as absent. A field that null clears uses `v.nullish` instead. */
export function makeOptional<Value>(schema: Schema<Value>) {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

export function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer('must be an integer'), v.minValue(min), v.maxValue(max));
}

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check((text) => isWithinLength(text, maxLength), `must have at most ${maxLength} characters`),
    v.regex(STORABLE_TEXT_PATTERN, 'must not contain NUL or an unpaired surrogate'),
  );
}

export function createNameSchema(maxLength: number = LIMITS.nameLength) {
  return v.pipe(createTextSchema(maxLength), v.regex(/\S/, 'must not be blank'));
}

/** The length is checked first, so that an oversized list is refused without reading its items. */
export function createListSchema<Item>(
  itemSchema: Schema<Item>,
  minLength: number,
  maxLength: number,
) {
  const hasValidLength = (input: unknown) =>
    Array.isArray(input) && input.length >= minLength && input.length <= maxLength;
  return v.pipe(
    v.custom<unknown[]>(hasValidLength, `must be an array of ${minLength} to ${maxLength} items`),
    v.array(itemSchema),
  );
}

export function createLinesSchema<Line>(lineSchema: Schema<Line>) {
  return createListSchema(lineSchema, 1, LIMITS.linesPerDocument);
}

export const idSchema = v.pipe(v.string(), v.regex(UUID_PATTERN, 'must be a UUID'));
export const batchIdSchema = v.pipe(v.string(), v.regex(BATCH_ID_PATTERN, 'must be a batch id'));
export const dateSchema = v.pipe(v.string(), v.check(isValidDate, 'must be a date as YYYY-MM-DD'));
export const timestampSchema = createIntegerSchema(0, LIMITS.timestamp);

export const moneySchema = createIntegerSchema(0, LIMITS.money);
export const positiveMoneySchema = createIntegerSchema(1, LIMITS.money);
export const signedMoneySchema = createIntegerSchema(-LIMITS.money, LIMITS.money);
export const quantitySchema = createIntegerSchema(1, LIMITS.quantity);
export const stockLevelSchema = createIntegerSchema(0, LIMITS.quantity);
export const perPackSchema = createIntegerSchema(1, LIMITS.perPack);

export const labelSchema = createTextSchema(LIMITS.nameLength);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const phoneSchema = createTextSchema(LIMITS.phoneLength);

export const tenderShape = {
  method: v.picklist(PAYMENT_METHODS),
  channel: makeOptional(v.picklist(MOBILE_CHANNELS)),
};
export const optionalTenderShape = { ...tenderShape, method: makeOptional(tenderShape.method) };

export const lotShape = {
  lot: makeOptional(labelSchema),
  producedOn: makeOptional(dateSchema),
  expiresOn: makeOptional(dateSchema),
};

/** The fields that every document's `.post` accepts. */
export const documentShape = {
  id: idSchema,
  at: makeOptional(timestampSchema),
  replaces: makeOptional(idSchema),
  receiptNumber: makeOptional(labelSchema),
  note: makeOptional(noteSchema),
};
