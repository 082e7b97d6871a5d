import type { Expense } from '@books/replica/queries/expenses';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { createRequiredTextInput, FormScreen, useChangeForm } from '@/forms';
import { useRecord } from '@/shop';
import { Card } from '@/ui';
import { AmountField } from '../documents/AmountField';
import { getCorrectionTitle } from '../documents/document-links';
import { DocumentFields } from '../documents/DocumentFields';
import { TenderField } from '../documents/TenderField';
import { useAmountDocument } from '../documents/use-amount-document';
import { ExpenseCategoryField } from './ExpenseCategoryField';

export function NewExpenseScreen() {
  const result = useRecord('expenses', useLocalSearchParams<{ replaces?: string }>().replaces);
  return result && <ExpenseForm replaced={result.value} />;
}

function ExpenseForm({ replaced }: { replaced?: Expense }) {
  const { t } = useLingui();
  const { schema, defaultValues, buildData, onSaved } = useAmountDocument('expenses', replaced);
  const form = useChangeForm({
    schema: schema.shape({ category: createRequiredTextInput() }),
    defaultValues: { ...defaultValues, category: replaced?.category ?? '' },
    buildChanges: (values, id) => [
      { type: 'expense.post', data: { ...buildData(values, id), category: values.category } },
    ],
    onSaved,
  });
  const { control } = form;

  return (
    <FormScreen
      title={replaced ? getCorrectionTitle(t`Expense`) : t`Record an expense`}
      form={form}
    >
      <Card>
        <AmountField autoFocus={!replaced} control={control} name="amount" />
        <ExpenseCategoryField control={control} name="category" />
        <TenderField control={control} name="tender" />
      </Card>
      <DocumentFields control={control} collection="expenses" />
    </FormScreen>
  );
}
