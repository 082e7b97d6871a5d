import { addDays, addMonths, LIMITS } from '@books/ledger';
import { indexProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import type { Promotion } from '@books/replica/queries/promotions';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormDateField, FormScreen, FormSwitchRow, FormTextField, useChangeForm } from '@/forms';
import { useRecord, useShop, useShopQuery } from '@/shop';
import { Card, Section, showToast } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProductPickerButton } from '../products/ProductPickerButton';
import { buildPromotionChange, getPromotionInputs, promotionSchema } from './promotion-form';
import { PromotionItemCard } from './PromotionItemCard';

export function PromotionEditScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useRecord('promotions', id);
  if (!result) return null;
  return id && !result.value ? <NotFoundScreen /> : <PromotionForm promotion={result.value} />;
}

function PromotionForm({ promotion }: { promotion: Promotion | undefined }) {
  const { t } = useLingui();
  const { getToday } = useShop();
  const [original] = useState(promotion);
  const form = useChangeForm({
    schema: promotionSchema,
    defaultValues: getPromotionInputs(original, getToday()),
    buildChanges: (values, newId) => [
      buildPromotionChange(original?.id ?? newId, values, original),
    ],
  });
  const { control } = form;
  const { fields: items, append, remove } = useFieldArray({ control, name: 'items' });
  const productIds = items.map((item) => item.productId);
  const products = useShopQuery(indexProducts, productIds);
  const itemErrors = form.formState.errors.items;
  const error = form.error ?? (itemErrors?.root ?? itemErrors)?.message;
  const start = form.watch('start');
  const endPresets = [
    { label: t`3 days`, value: addDays(start, 2) },
    { label: t`A week`, value: addDays(start, 6) },
    { label: t`A month`, value: addDays(addMonths(start, 1), -1) },
  ];

  function addProduct({ id: productId, name }: Product) {
    if (productIds.includes(productId)) showToast(t`${name} is already in this promotion`);
    else append({ productId, packPrice: '', loosePrice: '' });
  }

  return (
    <FormScreen title={original ? t`Edit promotion` : t`New promotion`} form={{ ...form, error }}>
      <Card>
        <FormTextField control={control} name="name" label={t`Promotion name`} />
        <FormDateField control={control} name="start" label={t`Start date`} />
        <FormDateField
          control={control}
          name="end"
          label={t`Last day`}
          minimumDate={start}
          presets={endPresets}
        />
        {original && <FormSwitchRow control={control} name="active" label={t`Switched on`} />}
      </Card>
      <Section title={t`Products on offer`}>
        {items.map(({ id, productId }, index) => {
          const product = products?.[productId];
          return (
            product && (
              <PromotionItemCard
                key={id}
                control={control}
                index={index}
                product={product}
                onRemove={() => remove(index)}
              />
            )
          );
        })}
        {items.length < LIMITS.itemsPerPromotion && <ProductPickerButton onPick={addProduct} />}
      </Section>
    </FormScreen>
  );
}
