import { ApiError } from '@books/replica';
import type { FieldValues, Path } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { describeRequestError } from '@/i18n/request-error-messages';
import { useRequest } from './use-request';
import { useValidatedForm } from './use-validated-form';

/** Bad Request and Conflict, with which the server refuses a value that the user typed. */
const REFUSED_INPUT_STATUSES = [400, 409];

interface RequestFormOptions<Inputs, Schema extends AnyObjectSchema> {
  schema: Schema;
  defaultValues: Inputs;
  /** The field beside which the server's refusal of the input is shown. */
  refusalField: Path<Inputs>;
  sendRequest: (values: InferType<Schema>) => Promise<void>;
}

/** A form that needs the server. `error` holds any failure other than a refusal of the input. */
export function useRequestForm<Inputs extends FieldValues, Schema extends AnyObjectSchema>({
  schema,
  defaultValues,
  refusalField,
  sendRequest,
}: RequestFormOptions<Inputs, Schema>) {
  const form = useValidatedForm(schema, defaultValues);
  const { runRequest, isBusy, error } = useRequest();

  function showRefusal(cause: unknown): void {
    if (!(cause instanceof ApiError && REFUSED_INPUT_STATUSES.includes(cause.status))) throw cause;
    form.setError(refusalField, { message: describeRequestError(cause) }, { shouldFocus: true });
  }

  const submit = () =>
    form.handleSubmit((values) => runRequest(() => sendRequest(values).catch(showRefusal)))();

  return { ...form, submit, isBusy, error };
}
