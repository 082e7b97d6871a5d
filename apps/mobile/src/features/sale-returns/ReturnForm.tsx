import { getShopDate } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormDateField, FormScreen, FormTextField } from '@/forms';
import { useShop } from '@/shop';
import { Button, Card, Column, RowCard, Text } from '@/ui';
import { CustomerRow, WalkInRow } from '../customers/CustomerRow';
import { MoneyRow } from '../documents/MoneyRow';
import { ProductPicker } from '../products/ProductPicker';
import { RefundCard } from './RefundCard';
import { createTypedLineInputs } from './return-form';
import { ReturnLineCard } from './ReturnLineCard';
import { useReturnForm } from './use-return-form';
import type { ReturnFormOptions } from './use-return-form';

export function ReturnForm(options: ReturnFormOptions) {
  const { t } = useLingui();
  const { shop, canBackdate } = useShop();
  const { customer, source, replaced } = options;
  const state = useReturnForm(options);
  const { control, formState, error, submit } = state.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addProduct(product: Product): void {
    append(createTypedLineInputs(product), { shouldFocus: false });
    setIsPickerOpen(false);
  }

  return (
    <FormScreen
      title={replaced ? t`Correct the return` : t`Customer return`}
      form={{ submit, error: formState.errors.root?.message ?? error }}
      summary={
        <Column gap="none">
          {customer && <MoneyRow label={t`Value of the return`} fen={state.total} />}
          <MoneyRow
            label={t`Money handed back`}
            fen={customer ? state.refund : state.total}
            variant="title"
          />
        </Column>
      }
    >
      <RowCard>{customer ? <CustomerRow customer={customer} /> : <WalkInRow />}</RowCard>
      {fields.map((field, index) => (
        <ReturnLineCard
          key={field.id}
          control={control}
          index={index}
          initialLine={field}
          saleLine={field.line === undefined ? undefined : source?.sale.lines[field.line]}
          onRemove={() => remove(index)}
        />
      ))}
      {source && fields.length === 0 && (
        <Text tone="muted">{t`Nothing on this sale is left to return.`}</Text>
      )}
      {!source && (
        <Button
          variant="secondary"
          icon="plus"
          label={t`Choose a product`}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <RefundCard {...state} />
      <Card>
        {canBackdate('saleReturns') && (
          <FormDateField
            {...state.dateFieldProps}
            control={control}
            name="date"
            minimumDate={source && getShopDate(source.sale.at, shop.utcOffsetMinutes)}
          />
        )}
        <FormTextField control={control} name="note" label={t`Note`} />
      </Card>
      {isPickerOpen && <ProductPicker onPick={addProduct} onClose={() => setIsPickerOpen(false)} />}
    </FormScreen>
  );
}
