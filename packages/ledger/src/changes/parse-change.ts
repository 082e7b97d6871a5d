import * as v from 'valibot';
import type { Refusal } from '../refusal.ts';
import { getHandler, isChangeType } from './handlers.ts';
import type { Change } from './handlers.ts';
import { idSchema, labelSchema, timestampSchema } from './value-schemas.ts';
import type { Schema } from './value-schemas.ts';

const envelopeSchema = v.object({
  id: idSchema,
  type: labelSchema,
  createdAt: timestampSchema,
  data: v.unknown(),
});

const PARSE_CONFIG: v.Config<v.GenericIssue> = {
  abortEarly: true,
  // The default messages echo the value, which can be large or personal.
  message: ({ input, expected }) => (input === undefined ? 'is required' : `must be ${expected}`),
};

export class ValidationError extends Error {}

export type ParsedChange =
  { change: Change; refusal?: never } | { change?: never; refusal: Refusal };

export function parseChange(input: unknown): ParsedChange {
  try {
    const { id, type, createdAt, data } = parseWithSchema(envelopeSchema, input);
    if (!isChangeType(type)) {
      return { refusal: { code: 'unknown_change_type', message: `type=${type} is not supported` } };
    }
    return {
      change: {
        id,
        type,
        createdAt,
        data: parseWithSchema(getHandler(type).schema, data),
      } as Change,
    };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return { refusal: { code: 'invalid_change', message: error.message } };
  }
}

/** Validates untrusted input and drops its unknown fields. Throws a ValidationError. */
export function parseWithSchema<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = v.safeParse(schema, input, PARSE_CONFIG);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ValidationError(`${v.getDotPath(issue) ?? 'the value'} ${issue.message}`);
}
