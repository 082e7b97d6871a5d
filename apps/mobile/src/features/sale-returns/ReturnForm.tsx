import { formatMoneyInput, getShopDate } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormDateField, FormScreen, FormTextField } from '@/forms';
import { useShop } from '@/shop';
import { Button, Card, Chip, DetailRow, Money, Row, RowCard, Text } from '@/ui';
import { CustomerRow, getBalanceLabel } from '../customers/CustomerRow';
import { TenderField } from '../documents/TenderField';
import { ProductPicker } from '../products/ProductPicker';
import { createTypedLineInputs } from './return-form';
import { ReturnLineCard } from './ReturnLineCard';
import { useReturnForm } from './use-return-form';
import type { ReturnFormOptions, ReturnFormState } from './use-return-form';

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
    >
      {customer && (
        <RowCard>
          <CustomerRow customer={customer} />
        </RowCard>
      )}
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

function RefundCard({ form, total, suggestedRefund, refund, newBalance }: ReturnFormState) {
  const { t } = useLingui();
  const { control, setValue } = form;
  const setRefund = (amount: number) =>
    setValue('refund', formatMoneyInput(amount), { shouldDirty: true, shouldValidate: true });
  const balanceLabel = getBalanceLabel(newBalance ?? 0);
  return (
    <Card>
      <DetailRow label={newBalance === undefined ? t`Money handed back` : t`Value of the return`}>
        <Money fen={total} variant="figure" />
      </DetailRow>
      {newBalance !== undefined && (
        <>
          <FormTextField
            control={control}
            name="refund"
            kind="money"
            label={t`Money handed back`}
            placeholder={formatMoneyInput(suggestedRefund)}
          />
          <Row gap="sm" wrap>
            <Chip
              label={t`Credit their account`}
              isSelected={refund === 0}
              onPress={() => setRefund(0)}
            />
            <Chip
              label={t`Refund in full`}
              isSelected={refund > 0 && refund === total}
              onPress={() => setRefund(total)}
            />
          </Row>
          <DetailRow label={t`After the return: ${balanceLabel}`}>
            <Money fen={Math.abs(newBalance)} tone={newBalance > 0 ? 'debt' : 'accent'} />
          </DetailRow>
        </>
      )}
      {refund > 0 && <TenderField isRefund control={control} name="tender" />}
    </Card>
  );
}
