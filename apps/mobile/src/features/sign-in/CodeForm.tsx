import { normalizeDigits } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createRequiredTextInput, FormTextField, useRequestForm } from '@/forms';
import { useBackButton } from '@/platform/use-back-button';
import { Button, Column, Notice, Row, Text } from '@/ui';
import { ResendButton } from './ResendButton';

const schema = object({ code: createRequiredTextInput() });

const isCompleteCode = (text: string) => /^\d{6}$/.test(normalizeDigits(text));

interface CodeFormProps {
  contact: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
  onBack: () => void;
}

export function CodeForm({ contact, submitLabel, onSubmit, onBack }: CodeFormProps) {
  const { t } = useLingui();
  const form = useRequestForm({
    schema,
    defaultValues: { code: '' },
    refusalField: 'code',
    sendRequest: ({ code }) => onSubmit(code),
  });
  useBackButton(onBack);
  return (
    <>
      <Row gap="xs">
        <Column gap="none" fill>
          <Text variant="detail" tone="muted">{t`Code sent to`}</Text>
          <Text variant="strong">{contact}</Text>
        </Column>
        <Button
          variant="secondary"
          label={t({ message: 'Change', context: 'contact' })}
          onPress={onBack}
        />
      </Row>
      <FormTextField
        control={form.control}
        name="code"
        kind="integer"
        label={t`Six-digit code`}
        isProminent
        autoFocus
        autoComplete="one-time-code"
        onChangeText={(text) => isCompleteCode(text) && void form.submit()}
        onSubmitEditing={() => void form.submit()}
      />
      <Notice message={form.error} />
      <Button label={submitLabel} isBusy={form.isBusy} onPress={form.submit} />
      <ResendButton contact={contact} onSent={() => form.resetField('code')} />
    </>
  );
}
