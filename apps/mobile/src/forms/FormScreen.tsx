import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button, Notice, Row, Screen } from '@/ui';
import type { ScreenProps } from '@/ui';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: { error?: string; submit: () => unknown };
  submitLabel?: string;
  /** The form's result. It stays above the save button, where the keyboard does not cover it. */
  summary?: ReactNode;
  /** Adds a "save and add another" button. */
  onAddAnother?: () => unknown;
}

export function FormScreen({
  form,
  submitLabel,
  summary,
  onAddAnother,
  ...props
}: FormScreenProps) {
  const { t } = useLingui();
  const footer = (
    <>
      <Notice message={form.error} />
      {summary}
      <Row>
        {onAddAnother && (
          <Button fill variant="secondary" label={t`Save and add another`} onPress={onAddAnother} />
        )}
        <Button fill label={submitLabel ?? t`Save`} onPress={form.submit} />
      </Row>
    </>
  );
  return <Screen {...props} footer={footer} />;
}
