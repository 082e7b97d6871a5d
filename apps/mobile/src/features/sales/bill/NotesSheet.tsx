import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { Button, DateField, Sheet, TextField } from '@/ui';
import { useDocumentDate } from '../../documents/use-document-date';
import { useBillEditor } from './bill-editor';

/** Edits the bill directly, so that closing the sheet loses nothing. */
export function NotesSheet() {
  const { t } = useLingui();
  const { canBackdate } = useShop();
  const { bill, defaultDate, setBillFields, closeSheet } = useBillEditor();
  const { dateFieldProps } = useDocumentDate();
  return (
    <Sheet
      title={t({ message: 'Notes', context: 'bill option' })}
      onClose={closeSheet}
      footer={<Button label={t`Done`} onPress={closeSheet} />}
    >
      <TextField
        label={t`Note`}
        maxLength={LIMITS.noteLength}
        value={bill.note ?? ''}
        onChangeText={(note) => setBillFields({ note: note || undefined })}
      />
      <TextField
        label={t`Collected by`}
        hint={t`If someone else took the goods for the customer`}
        maxLength={LIMITS.nameLength}
        value={bill.collectedBy ?? ''}
        onChangeText={(name) => setBillFields({ collectedBy: name || undefined })}
      />
      {canBackdate('sales') && (
        <DateField
          {...dateFieldProps}
          value={bill.date ?? defaultDate}
          onChange={(picked) =>
            setBillFields({ date: picked === defaultDate ? undefined : picked })
          }
        />
      )}
    </Sheet>
  );
}
