import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createRequiredTextInput, FormTextField, useRequest, useValidatedForm } from '@/forms';
import { Button, Notice } from '@/ui';

const schema = object({ code: createRequiredTextInput() });

interface CodeFormProps {
  contact: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
}

export function CodeForm({ contact, submitLabel, onSubmit, onBack }: CodeFormProps) {
  const { t } = useLingui();
  const { control, handleSubmit } = useValidatedForm(schema, { code: '' });
  const { runRequest, isBusy, error } = useRequest();
  const submitCode = handleSubmit(({ code }) => runRequest(() => onSubmit(code)));
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        kind="integer"
        label={t`Six-digit code`}
        hint={t`Sent to ${contact}`}
        autoFocus
        autoComplete="one-time-code"
        onSubmitEditing={() => void submitCode()}
      />
      <Notice message={error} />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitCode} />
      <Button variant="plain" label={t`Get a new code`} onPress={onBack} />
    </>
  );
}
