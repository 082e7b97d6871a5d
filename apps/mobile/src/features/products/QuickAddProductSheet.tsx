import type { ProductLabel } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { findRecord } from '@books/replica/queries/records';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormSheet, useValidatedForm } from '@/forms';
import { createId } from '@/platform/create-id';
import { useSaveChanges, useShop } from '@/shop';
import { Card } from '@/ui';
import { KindFields } from './form/KindFields';
import { NameFields } from './form/NameFields';
import { buildProductChanges, getProductInputs, productSchema } from './form/product-form';
import { PackSizeFields, PriceFields } from './form/UnitFields';

interface QuickAddProductSheetProps {
  /** What the user searched for. */
  name?: string;
  /** What a scanned code tells. */
  label?: ProductLabel;
  onAdded: (product: Product) => void;
  onClose: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** Adds a product with only the fields that a bill needs. */
export function QuickAddProductSheet({
  name,
  label,
  onAdded,
  onClose,
  children,
}: QuickAddProductSheetProps) {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { saveChanges, error } = useSaveChanges();
  const [productId] = useState(createId);
  const form = useValidatedForm(productSchema, getProductInputs({ name, ...label }));

  const saveProduct = form.handleSubmit(async (values) => {
    if (!(await saveChanges(buildProductChanges(productId, values)))) return;
    const product = await findRecord(database, 'products', productId);
    if (product) onAdded(product);
  });

  return (
    <FormSheet
      title={t`Add product`}
      isDirty={form.formState.isDirty}
      error={error}
      onSave={saveProduct}
      onClose={onClose}
    >
      {children}
      <FormProvider {...form}>
        <Card>
          <NameFields />
          <PriceFields />
        </Card>
        <Card>
          <PackSizeFields />
        </Card>
        <Card>
          <KindFields />
        </Card>
      </FormProvider>
    </FormSheet>
  );
}
