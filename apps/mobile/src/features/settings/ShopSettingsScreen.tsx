import { formatMoneyInput, LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { object } from 'yup';
import {
  createRequiredTextInput,
  createTextInput,
  FormScreen,
  FormTextField,
  optionalMoneyInput,
  phoneInput,
  pickChangedFields,
  useChangeForm,
} from '@/forms';
import { useShop } from '@/shop';
import { Card, Section } from '@/ui';

const schema = object({
  name: createRequiredTextInput(LIMITS.shopNameLength),
  phone: phoneInput,
  address: createTextInput(),
  roundOffLimit: optionalMoneyInput.default(0),
});

export function ShopSettingsScreen() {
  const { t } = useLingui();
  const [shop] = useState(useShop().shop);
  const form = useChangeForm({
    schema,
    defaultValues: {
      name: shop.name,
      phone: shop.phone ?? '',
      address: shop.address ?? '',
      roundOffLimit: formatMoneyInput(shop.roundOffLimit),
    },
    buildChanges(values) {
      const fields = { ...values, phone: values.phone || null, address: values.address || null };
      return [{ type: 'shop.save', data: pickChangedFields(fields, shop) }];
    },
  });
  const { control } = form;
  return (
    <FormScreen title={t`Shop details`} form={form}>
      <Section title={t`Printed on receipts`}>
        <Card>
          <FormTextField control={control} name="name" label={t`Shop name`} />
          <FormTextField control={control} name="phone" kind="phone" label={t`Phone`} />
          <FormTextField control={control} name="address" label={t`Address`} />
        </Card>
      </Section>
      <Section title={t`At the counter`}>
        <Card>
          <FormTextField
            control={control}
            name="roundOffLimit"
            kind="money"
            label={t`Round-off limit for staff`}
            hint={t`Any staff member may take up to this much off a bill or a repayment.`}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
