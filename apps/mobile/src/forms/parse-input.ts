import { ValidationError } from 'yup';

export interface ParsedInput<Value> {
  value?: Value;
  error?: string;
}

/** Validates text that is held outside a form, or that is needed before the form is submitted. */
export function parseInput<Value>(
  schema: { validateSync: (input: unknown) => Value },
  input: unknown,
): ParsedInput<Value> {
  try {
    return { value: schema.validateSync(input) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { error: error.message };
  }
}
