import type { ChangeInput } from '@books/ledger';
import { hasOpeningBalance } from '@books/replica/queries/suppliers';
import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { object } from 'yup';
import {
  createRequiredTextInput,
  FormChipChoice,
  FormDateField,
  FormScreen,
  FormTextField,
  noteInput,
  optionalMoneyInput,
  phoneInput,
  pickChangedFields,
  useChangeForm,
} from '@/forms';
import { createId } from '@/platform/create-id';
import { useRecord, useShop, useShopQuery } from '@/shop';
import { Card } from '@/ui';
import {
  listOpeningSideOptions,
  openingSideInput,
  signOpeningAmount,
} from '../documents/opening-balance';
import { useDocumentDate } from '../documents/use-document-date';

const schema = object({
  name: createRequiredTextInput(),
  phone: phoneInput,
  note: noteInput,
  openingAmount: optionalMoneyInput,
  side: openingSideInput,
});

export function SupplierEditScreen() {
  const result = useRecord('suppliers', useLocalSearchParams<{ id?: string }>().id);
  return result && <SupplierForm supplier={result.value} />;
}

function SupplierForm({ supplier }: { supplier: Supplier | undefined }) {
  const { t } = useLingui();
  const [original] = useState(supplier);
  const isOwner = useShop().hasPermission('owner');
  const lacksOpening = useShopQuery(hasOpeningBalance, original?.id) === false;
  const { defaultDate, dateInput, dateFieldProps, getDocumentTime } = useDocumentDate();
  const form = useChangeForm({
    schema: schema.shape({ date: dateInput }),
    defaultValues: {
      name: original?.name ?? '',
      phone: original?.phone ?? '',
      note: original?.note ?? '',
      openingAmount: '',
      side: 'debt',
      date: defaultDate,
    },
    buildChanges({ name, phone, note, openingAmount, side, date }, newId) {
      const supplierId = original?.id ?? newId;
      const fields = pickChangedFields({ name, phone: phone || null, note }, original);
      const changes: ChangeInput[] = [
        { type: 'supplier.save', data: { id: supplierId, ...fields } },
      ];
      if (openingAmount) {
        const amount = signOpeningAmount(openingAmount, side);
        const at = getDocumentTime(date);
        changes.push({
          type: 'supplierAdjustment.post',
          data: { id: createId(), kind: 'opening', supplierId, amount, at },
        });
      }
      return changes;
    },
  });
  const { control } = form;
  const addAnother = () => form.submitAndAddAnother({ date: form.getValues('date') });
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
          placeholder={t`Contact person, address, bank account`}
        />
      </Card>
      {isOwner && lacksOpening && (
        <Card>
          <FormTextField
            control={control}
            name="openingAmount"
            kind="money"
            label={t`Opening balance`}
            hint={t`What the paper book shows as unsettled with this supplier, if anything.`}
          />
          {form.watch('openingAmount') !== '' && (
            <>
              <FormChipChoice
                control={control}
                name="side"
                label={t`This amount is`}
                options={listOpeningSideOptions('suppliers')}
              />
              <FormDateField control={control} name="date" {...dateFieldProps} />
            </>
          )}
        </Card>
      )}
    </FormScreen>
  );
}
