import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button, Notice, Sheet } from '@/ui';
import { confirmDiscard } from './use-discard-guard';
import { useSingleFlight } from './use-single-flight';

interface FormSheetProps {
  title: string;
  isDirty?: boolean;
  error: string | undefined;
  onSave: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A Sheet with a Save button. It asks before closing while `isDirty`. */
export function FormSheet({ isDirty, error, onSave, onClose, ...props }: FormSheetProps) {
  const { t } = useLingui();
  const saveForm = useSingleFlight(onSave);

  async function closeSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <Notice message={error} />
      <Button label={t`Save`} onPress={saveForm} />
    </>
  );
  return <Sheet {...props} footer={footer} onClose={closeSheet} />;
}
