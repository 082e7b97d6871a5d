import { array, number, string } from 'yup';
import type { ISchema } from 'yup';
import { isValidDate } from '../calendar.ts';
import { LIMITS } from '../limits.ts';
import { MOBILE_CHANNELS, PAYMENT_METHODS } from '../records/document-collections.ts';

const UUID_SOURCE = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`, 'i');
const BATCH_ID_PATTERN = new RegExp(`^${UUID_SOURCE}:\\d{3}$`, 'i');
/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;

export const idSchema = string().matches(UUID_PATTERN, '${path} must be a UUID');
export const batchIdSchema = string().matches(BATCH_ID_PATTERN, '${path} must be a batch id');
export const moneySchema = number().integer().min(0).max(LIMITS.money);
export const signedMoneySchema = moneySchema.min(-LIMITS.money);
export const quantitySchema = number().integer().min(1).max(LIMITS.quantity);
export const perPackSchema = number().integer().min(1).max(LIMITS.perPack);
export const timestampSchema = number().integer().min(0).max(LIMITS.timestamp);
export const dateSchema = string().test(
  'date',
  '${path} must be a date in the form YYYY-MM-DD',
  (date) => date === undefined || date === null || isValidDate(date),
);

export function createTextSchema(maxLength: number) {
  return string()
    .max(maxLength)
    .matches(STORABLE_TEXT_PATTERN, '${path} must not contain NUL or an unpaired surrogate');
}

export function createNameSchema(maxLength: number = LIMITS.nameLength) {
  return createTextSchema(maxLength).matches(/\S/, '${path} must not be blank');
}

export const labelSchema = createTextSchema(LIMITS.nameLength);
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const phoneSchema = createTextSchema(LIMITS.phoneLength);

export const optionalTenderShape = {
  method: string().oneOf(PAYMENT_METHODS),
  channel: string().oneOf(MOBILE_CHANNELS),
};
export const tenderShape = {
  ...optionalTenderShape,
  method: optionalTenderShape.method.required(),
};

export const lotShape = { lot: labelSchema, producedOn: dateSchema, expiresOn: dateSchema };

/** The fields that every document's `.post` accepts. */
export const documentShape = {
  id: idSchema.required(),
  at: timestampSchema,
  replaces: idSchema,
  receiptNumber: labelSchema,
  note: noteSchema,
};

export function createLinesSchema<Line>(lineSchema: ISchema<Line>) {
  return array(lineSchema).min(1).max(LIMITS.linesPerDocument).required();
}
