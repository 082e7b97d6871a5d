import { parseLabel } from '@books/ledger';
import { listProductsByLabel } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen, useChangeForm } from '@/forms';
import { useRecord, useShop } from '@/shop';
import { Card, Section } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { BarcodeField } from './form/BarcodeField';
import { CategoryField } from './form/CategoryField';
import { KindFields } from './form/KindFields';
import { NameFields } from './form/NameFields';
import { buildProductChanges, getProductInputs, productSchema } from './form/product-form';
import { StockFields } from './form/StockFields';
import { PackSizeFields, PriceFields } from './form/UnitFields';

export function ProductEditScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useRecord('products', id);
  if (!result) return null;
  return id && !result.value ? <NotFoundScreen /> : <ProductForm product={result.value} />;
}

function ProductForm({ product }: { product: Product | undefined }) {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const [original] = useState(product);
  const form = useChangeForm({
    schema: productSchema,
    defaultValues: getProductInputs(original),
    async buildChanges(values, newId) {
      const productId = original?.id ?? newId;
      const isBarcodeFree = await validateBarcode(values.barcode, productId);
      return isBarcodeFree ? buildProductChanges(productId, values, original) : undefined;
    },
  });

  /** Sets an error on the field if `code` is new and belongs to another product in use. */
  async function validateBarcode(code: string, productId: string): Promise<boolean> {
    if (code === original?.barcode) return true;
    const matches = await listProductsByLabel(database, parseLabel(code));
    const name = matches.find((match) => match.id !== productId && !match.archived)?.name;
    if (name)
      form.setError(
        'barcode',
        { message: t`${name} already has this barcode` },
        { shouldFocus: true },
      );
    return !name;
  }

  async function saveAndAddAnother() {
    await form.submitAndAddAnother(
      pick(form.getValues(), ['category', 'kind', 'packUnit', 'looseUnit']),
    );
    if (form.getValues('name') === '') form.setFocus('name');
  }

  return (
    <FormScreen
      title={original ? t`Edit product` : t`Add product`}
      form={form}
      onAddAnother={original ? undefined : saveAndAddAnother}
    >
      <FormProvider {...form}>
        <Card>
          <NameFields autoFocus={!original} />
          <PriceFields />
        </Card>
        <Section title={t`Pack size and loose sale`}>
          <Card>
            <PackSizeFields isPackSizeLocked={product?.hasDocuments} />
          </Card>
        </Section>
        <Section title={t`Stock`}>
          <Card>
            <StockFields hasOpeningStock={!original?.hasDocuments} />
          </Card>
        </Section>
        <Section title={t`About this product`}>
          <Card>
            <BarcodeField />
            <CategoryField />
            <KindFields />
          </Card>
        </Section>
      </FormProvider>
    </FormScreen>
  );
}
