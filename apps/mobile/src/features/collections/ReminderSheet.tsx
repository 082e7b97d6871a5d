import type { Debtor } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useSaveChanges, useShop, useToday } from '@/shop';
import { Button, Card, DateField, Notice, Sheet, Text } from '@/ui';
import { getDueDateFieldProps } from '../customers/due-dates';
import { shareText } from '../printing/sharing';
import { buildReminderText } from './debt-texts';

interface ReminderSheetProps {
  debtor: Debtor;
  onClose: () => void;
}

/** A reminder to send, and the due date, which a call to the farmer often changes. */
export function ReminderSheet({ debtor, onClose }: ReminderSheetProps) {
  const { t } = useLingui();
  const { shop, canMakeChange } = useShop();
  const today = useToday();
  const { saveChanges, error, setError } = useSaveChanges();
  const { id, name } = debtor.customer;
  const [dueDate, setDueDate] = useState(debtor.dueDate ?? '');
  const text = buildReminderText({ ...debtor, dueDate }, shop, today);

  async function saveDueDate(date: string): Promise<void> {
    setDueDate(date);
    await saveChanges([{ type: 'customer.save', data: { id, dueDate: date || null } }]);
  }

  function sendReminder(): Promise<void> {
    return shareText(text).then(onClose, () =>
      setError(t`The reminder could not be shared. Select its text and copy it.`),
    );
  }

  return (
    <Sheet
      title={t`Remind ${name}`}
      onClose={onClose}
      footer={
        <>
          <Notice message={error} />
          <Button icon="share-variant-outline" label={t`Send reminder`} onPress={sendReminder} />
        </>
      }
    >
      <Card color="accentSoft">
        <Text selectable>{text}</Text>
      </Card>
      {canMakeChange('customer.save') && (
        <DateField {...getDueDateFieldProps(today)} value={dueDate} onChange={saveDueDate} />
      )}
    </Sheet>
  );
}
