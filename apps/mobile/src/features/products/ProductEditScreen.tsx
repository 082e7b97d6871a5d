import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormScreen, FormSwitchRow, FormTextField, useChangeForm } from '@/forms';
import { useRecord } from '@/shop';
import { Card, Row } from '@/ui';
import { buildProductChange, getProductInputs, productSchema } from './product-form';

export function ProductEditScreen() {
  const result = useRecord('products', useLocalSearchParams<{ id?: string }>().id);
  return result && <ProductForm product={result.value} />;
}

function ProductForm({ product }: { product: Product | undefined }) {
  const { t } = useLingui();
  const [original] = useState(product);
  const form = useChangeForm({
    schema: productSchema,
    defaultValues: getProductInputs(original),
    buildChanges: (values, newId) => [buildProductChange(original?.id ?? newId, values, original)],
  });
  const { control } = form;
  return (
    <FormScreen title={original ? t`Edit product` : t`Add product`} form={form}>
      <Card>
        <FormTextField control={control} name="name" label={t`Product name`} />
        <Row align="flex-start">
          <FormTextField fill control={control} name="spec" label={t`Spec`} />
          <FormTextField fill control={control} name="category" label={t`Category`} />
        </Row>
        <Row align="flex-start">
          <FormTextField
            fill
            control={control}
            name="packPrice"
            kind="money"
            label={t`Pack price`}
          />
          <FormTextField fill control={control} name="packUnit" label={t`Pack unit`} />
        </Row>
      </Card>
      <Card>
        <Row align="flex-start">
          <FormTextField
            fill
            control={control}
            name="perPack"
            kind="integer"
            label={t`Units per pack`}
            readOnly={product?.hasDocuments}
          />
          <FormTextField fill control={control} name="looseUnit" label={t`Loose unit`} />
        </Row>
        <FormSwitchRow control={control} name="looseAllowed" label={t`Sell loose`} />
        {form.watch('looseAllowed') && (
          <FormTextField control={control} name="loosePrice" kind="money" label={t`Loose price`} />
        )}
      </Card>
    </FormScreen>
  );
}
