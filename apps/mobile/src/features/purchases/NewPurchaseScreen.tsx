import { calculateLandedCosts } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import type { Supplier } from '@books/replica/queries/suppliers';
import { t } from '@lingui/core/macro';
import { sum } from 'es-toolkit';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { array, mixed, object } from 'yup';
import {
  FormScreen,
  FormTextField,
  moneyInput,
  optionalMoneyInput,
  positiveCountInput,
  useChangeForm,
} from '@/forms';
import { Button, Card, IconButton, ListRow, Notice, Row, RowCard, Sheet, Text } from '@/ui';
import { ProductPicker } from '../products/ProductPicker';
import { SupplierList } from '../suppliers/SupplierList';

const lineSchema = object({
  product: mixed<Product>().required(),
  packs: positiveCountInput,
  packCost: moneyInput,
});
const schema = object({
  supplier: mixed<Supplier>().required(() => t`Choose a supplier`),
  lines: array(lineSchema)
    .min(1, () => t`Add at least one product`)
    .required(),
  paid: optionalMoneyInput,
});

interface PurchaseInputs {
  supplier?: Supplier;
  lines: { product: Product; packs: string; packCost: string }[];
  paid: string;
}

const EMPTY_INPUTS: PurchaseInputs = { lines: [], paid: '' };

export function NewPurchaseScreen() {
  const [picker, setPicker] = useState<'supplier' | 'product'>();
  const form = useChangeForm({
    schema,
    defaultValues: EMPTY_INPUTS,
    buildChanges(values, id) {
      const lines = values.lines.map(({ product, packs, packCost }) => ({
        productId: product.id,
        perPack: product.perPack,
        packs,
        packCost,
      }));
      const paid = values.paid ?? sum(calculateLandedCosts(lines, 0));
      return [{ type: 'purchase.post', data: { id, supplierId: values.supplier.id, lines, paid } }];
    },
  });
  const { control, formState } = form;
  const lines = useFieldArray({ control, name: 'lines' });
  const closePicker = () => setPicker(undefined);

  function pickSupplier(supplier: Supplier) {
    form.setValue('supplier', supplier, { shouldValidate: true });
    closePicker();
  }

  function pickProduct(product: Product) {
    lines.append({ product, packs: '', packCost: '' });
    closePicker();
  }

  return (
    <FormScreen title={t`New purchase`} form={form}>
      <Notice message={formState.errors.supplier?.message ?? formState.errors.lines?.message} />
      <RowCard>
        <ListRow
          icon="factory"
          title={form.watch('supplier')?.name ?? t`Choose a supplier`}
          onPress={() => setPicker('supplier')}
        />
      </RowCard>
      {lines.fields.map(({ id, product }, index) => (
        <Card key={id}>
          <Row>
            <Text variant="strong" fill>
              {product.name}
            </Text>
            <IconButton icon="close" label={t`Remove`} onPress={() => lines.remove(index)} />
          </Row>
          <Row align="flex-start">
            <FormTextField
              fill
              control={control}
              name={`lines.${index}.packs`}
              kind="integer"
              label={t`Quantity`}
              suffix={product.packUnit}
            />
            <FormTextField
              fill
              control={control}
              name={`lines.${index}.packCost`}
              kind="money"
              label={t`Cost per pack`}
            />
          </Row>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t`Choose a product`}
        onPress={() => setPicker('product')}
      />
      <Card>
        <FormTextField
          control={control}
          name="paid"
          kind="money"
          label={t`Amount paid`}
          placeholder={t`In full`}
        />
      </Card>
      {picker === 'product' && <ProductPicker onPick={pickProduct} onClose={closePicker} />}
      {picker === 'supplier' && (
        <Sheet isList title={t`Choose a supplier`} onClose={closePicker}>
          <SupplierList onPick={pickSupplier} />
        </Sheet>
      )}
    </FormScreen>
  );
}
