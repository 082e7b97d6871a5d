import type { ChangeInput } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { createId } from '@/platform/create-id';
import { useSaveChanges } from '@/shop';
import { goBack, showToast } from '@/ui';
import { useDiscardGuard } from './use-discard-guard';
import { useSingleFlight } from './use-single-flight';
import { useValidatedForm } from './use-validated-form';

interface ChangeFormOptions<Inputs, Schema extends AnyObjectSchema> {
  schema: Schema;
  defaultValues: Inputs;
  /**
   * Returns the changes to save, or undefined to cancel. `newId` is the id for a new record. It is
   * the same on every submit, so that a repeated tap cannot create a second record.
   */
  buildChanges: (
    values: InferType<Schema>,
    newId: string,
  ) => ChangeInput[] | undefined | Promise<ChangeInput[] | undefined>;
  /** Defaults to going back. */
  onSaved?: (newId: string) => void;
}

/** A form that saves ledger changes: validation, the unsaved-input guard and the save error. */
export function useChangeForm<Inputs extends FieldValues, Schema extends AnyObjectSchema>({
  schema,
  defaultValues,
  buildChanges,
  onSaved = goBack,
}: ChangeFormOptions<Inputs, Schema>) {
  const form = useValidatedForm(schema, defaultValues);
  const { saveChanges, error } = useSaveChanges();
  const liftGuard = useDiscardGuard(form.formState.isDirty);
  const [newId, setNewId] = useState(createId);
  const [emptiedValues, setEmptiedValues] = useState<Inputs>();

  const saveForm = useSingleFlight((afterSave: () => void) =>
    form.handleSubmit(async (values) => {
      const changes = await buildChanges(values, newId);
      if (changes && (await saveChanges(changes))) afterSave();
    })(),
  );

  async function submit(): Promise<void> {
    // The last record of a series is already saved, so its empty successor is not an error.
    if (isEqual(form.getValues(), emptiedValues)) return goBack();
    await saveForm(() => {
      liftGuard();
      onSaved(newId);
    });
  }

  /** Saves, then empties the form except for `keptValues`. */
  const submitAndAddAnother = (keptValues: Partial<Inputs> = {}) =>
    saveForm(() => {
      const values = { ...defaultValues, ...keptValues };
      setNewId(createId());
      setEmptiedValues(values);
      form.reset(values);
      showToast(t`Saved`);
    });

  return { ...form, error, submit, submitAndAddAnother };
}
