import { hasOpeningBalance } from '@books/replica/queries/suppliers';
import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { FormDateField, FormScreen, FormTextField, useChangeForm } from '@/forms';
import { useRecord, useShop, useShopQuery } from '@/shop';
import { Card } from '@/ui';
import { useDocumentDate } from '../documents/use-document-date';
import { describeAdjustmentKind } from './adjustment-kinds';
import { OpeningSideField } from './OpeningSideField';
import { buildSupplierChanges, supplierSchema } from './supplier-form';

export function SupplierEditScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useRecord('suppliers', id);
  if (!result) return null;
  return id && !result.value ? <NotFoundScreen /> : <SupplierForm supplier={result.value} />;
}

function SupplierForm({ supplier }: { supplier: Supplier | undefined }) {
  const { t } = useLingui();
  const [original] = useState(supplier);
  const { canAdjustBalance } = useShop();
  const lacksOpening = useShopQuery(hasOpeningBalance, original?.id) === false;
  const { defaultDate, dateInput, dateFieldProps, getDocumentTime } = useDocumentDate();
  const form = useChangeForm({
    schema: supplierSchema.shape({ date: dateInput }),
    defaultValues: {
      name: original?.name ?? '',
      phone: original?.phone ?? '',
      note: original?.note ?? '',
      openingAmount: '',
      side: 'debt',
      date: defaultDate,
    },
    buildChanges: ({ date, ...values }, newId) =>
      buildSupplierChanges(
        original?.id ?? newId,
        { ...values, openingAt: getDocumentTime(date) },
        original,
      ),
  });
  const { control } = form;

  async function addAnother() {
    await form.submitAndAddAnother({ date: form.getValues('date') });
    if (form.getValues('name') === '') form.setFocus('name');
  }

  return (
    <FormScreen
      title={original ? t`Edit supplier` : t`Add supplier`}
      form={form}
      onAddAnother={original ? undefined : addAnother}
    >
      <Card>
        <FormTextField
          autoFocus={!original}
          control={control}
          name="name"
          label={t`Supplier name`}
        />
        <FormTextField control={control} name="phone" kind="phone" label={t`Phone`} />
        <FormTextField
          control={control}
          name="note"
          label={t`Note`}
          placeholder={t`Contact, address, bank`}
        />
      </Card>
      {canAdjustBalance('opening') && lacksOpening && (
        <Card>
          <FormTextField
            control={control}
            name="openingAmount"
            kind="money"
            label={t`Opening balance`}
            hint={describeAdjustmentKind('opening').hint}
          />
          {form.watch('openingAmount') !== '' && (
            <>
              <OpeningSideField control={control} name="side" />
              <FormDateField control={control} name="date" {...dateFieldProps} />
            </>
          )}
        </Card>
      )}
    </FormScreen>
  );
}
