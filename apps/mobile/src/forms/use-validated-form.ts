import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Resolver } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** A form whose fields hold `Inputs`, as typed, and whose submit handler gets the schema's output. */
export function useValidatedForm<Inputs extends FieldValues, Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: Inputs,
) {
  return useForm<Inputs, unknown, InferType<Schema>>({
    resolver: yupResolver(schema) as Resolver<Inputs, unknown, InferType<Schema>>,
    defaultValues: defaultValues as DefaultValues<Inputs>,
  });
}
