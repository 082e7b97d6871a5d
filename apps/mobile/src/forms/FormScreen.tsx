import { useLingui } from '@lingui/react/macro';
import { Button, Notice, Row, Screen } from '@/ui';
import type { ScreenProps } from '@/ui';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: { error?: string; submit: () => unknown };
  submitLabel?: string;
  /** Adds a "save and add another" button. */
  onAddAnother?: () => unknown;
}

export function FormScreen({ form, submitLabel, onAddAnother, ...props }: FormScreenProps) {
  const { t } = useLingui();
  const footer = (
    <>
      <Notice message={form.error} />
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
