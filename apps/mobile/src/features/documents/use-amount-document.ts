import { formatMoneyInput } from '@books/ledger';
import type { DocumentCollection, DocumentHeader, Tender } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { object } from 'yup';
import type { InferType } from 'yup';
import { noteInput, positiveMoneyInput } from '@/forms';
import { goBack, showToast } from '@/ui';
import { showSavedDocument } from './show-saved-document';
import { createTender, getTenderChoice, tenderInput } from './tenders';
import { useDocumentDate } from './use-document-date';

type AmountDocument = DocumentHeader & Partial<Tender> & { amount?: number };

/** The parts of `useChangeForm` that documents with one amount, method, date and note share. */
export function useAmountDocument(
  collection: DocumentCollection,
  replaced: AmountDocument | undefined,
) {
  const { defaultDate, dateInput, buildHeader } = useDocumentDate(replaced);
  const schema = object({
    amount: positiveMoneyInput,
    tender: tenderInput,
    date: dateInput,
    note: noteInput,
  });
  return {
    schema,
    defaultValues: {
      amount: replaced?.amount === undefined ? '' : formatMoneyInput(Math.abs(replaced.amount)),
      tender: getTenderChoice(replaced),
      date: defaultDate,
      note: replaced?.note ?? '',
    },
    buildData: (values: InferType<typeof schema>, id: string) => ({
      ...buildHeader(id, values),
      ...createTender(values.tender),
      amount: values.amount,
    }),
    onSaved(id: string) {
      showToast(t`Saved`);
      if (replaced) showSavedDocument(collection, id, true);
      else goBack();
    },
  };
}
