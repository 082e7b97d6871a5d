import { listExpenseCategories } from '@books/replica/queries/expenses';
import type { Expense } from '@books/replica/queries/expenses';
import { useLingui } from '@lingui/react/macro';
import { union } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { createRequiredTextInput, FormScreen, FormTextField, useChangeForm } from '@/forms';
import { useRecord, useShopQuery } from '@/shop';
import { Card, ChipChoice, Column } from '@/ui';
import { DocumentFields } from '../documents/DocumentFields';
import { TenderField } from '../documents/TenderField';
import { useAmountDocument } from '../documents/use-amount-document';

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
  const presets = [
    t`Rent`,
    t`Wages`,
    t`Utilities`,
    t`Loading labour`,
    t`Fuel`,
    t`Meals`,
    t`Repairs`,
    t`Sundries`,
  ];
  const categories = union(presets, useShopQuery(listExpenseCategories) ?? []);
  return (
    <FormScreen title={replaced ? t`Correct expense` : t`Record an expense`} form={form}>
      <Card>
        <FormTextField
          isProminent
          autoFocus={!replaced}
          control={control}
          name="amount"
          kind="money"
          label={t`Amount`}
        />
        <Column gap="xs">
          <FormTextField
            control={control}
            name="category"
            label={t`Spent on`}
            placeholder={t`Pick one below, or type it`}
          />
          <ChipChoice
            label={t`Spent on`}
            options={categories.map((category) => ({ value: category, label: category }))}
            value={form.watch('category')}
            onChange={(category) =>
              form.setValue('category', category, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Column>
        <TenderField control={control} name="tender" />
      </Card>
      <DocumentFields control={control} collection="expenses" />
    </FormScreen>
  );
}
