import { ArraySchema, object, ObjectSchema, string, ValidationError } from 'yup';
import type { Schema } from 'yup';
import { LIMITS } from '../limits.ts';
import type { Refusal } from '../refusal.ts';
import { getHandler, isChangeType } from './handlers.ts';
import type { Change } from './handlers.ts';
import { idSchema, timestampSchema } from './value-schemas.ts';

const envelopeSchema = object({
  id: idSchema.required(),
  type: string().max(LIMITS.nameLength).required(),
  createdAt: timestampSchema.required(),
}).required();

export type ParsedChange =
  { change: Change; refusal?: never } | { change?: never; refusal: Refusal };

/** Validates untrusted input as a change. Unknown fields are dropped. */
export function parseChange(input: unknown): ParsedChange {
  try {
    const { id, type, createdAt } = parseWithSchema(envelopeSchema, input);
    if (!isChangeType(type)) {
      return { refusal: { code: 'unknown_change_type', message: `type=${type} is not supported` } };
    }
    const data = parseWithSchema(
      getHandler(type).schema,
      (input as { data?: unknown }).data ?? null,
    );
    return { change: { id, type, createdAt, data } as Change };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { refusal: { code: 'invalid_change', message: describeValidationError(error) } };
  }
}

/** Validates without coercion, so that `"5"` is never read as 5. Throws a ValidationError. */
export function parseWithSchema<Value>(schema: Schema<Value>, input: unknown): Value {
  return schema.validateSync(pickDeclaredFields(schema, input), {
    strict: true,
    disableStackTrace: true,
  }) as Value;
}

/** yup's own message for a type error echoes the whole value, which can be large or personal. */
export function describeValidationError({ type, path, params, message }: ValidationError): string {
  return type === 'typeError'
    ? `${path || 'value'} must be of type ${String(params?.type)}`
    : message;
}

/** Copies the declared fields of `value`. A null that the schema does not accept reads as absent. */
function pickDeclaredFields(schema: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    if (!(schema instanceof ArraySchema)) return [];
    return value.map((item) => pickDeclaredFields(schema.innerType, item));
  }
  // An emptied container fails validation like the original, without its arbitrary nesting.
  if (!(schema instanceof ObjectSchema)) return {};

  const picked: Record<string, unknown> = {};
  for (const [name, fieldSchema] of Object.entries(schema.fields as Record<string, Schema>)) {
    const fieldValue = (value as Record<string, unknown>)[name];
    if (fieldValue === undefined || (fieldValue === null && !fieldSchema.spec.nullable)) continue;
    picked[name] = pickDeclaredFields(fieldSchema, fieldValue);
  }
  return picked;
}
