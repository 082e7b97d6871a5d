import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { FormScreen, FormTextField, parseInput, positiveCountInput, useChangeForm } from '@/forms';
import { formatStock } from '@/i18n/formats';
import { createId } from '@/platform/create-id';
import { Card, DetailRow, Notice, Row, Text } from '@/ui';
import { productSchema } from '../../products/form/product-form';
import { formatPackSize } from '../stock-formats';
import { calculateStockQty, getStockInputs, optionalStockInput } from '../stock-input';
import { StockField } from '../StockField';
import { buildPackSizeChanges, convertToPackSize } from './pack-size-changes';
import { TargetButton } from './TargetButton';

interface PackSizeFormProps {
  source: Product;
  onPickTarget: (target: Product) => void;
}

function usePackSizeForm(source: Product) {
  const { t } = useLingui();
  return useChangeForm({
    schema: productSchema.pick(['looseUnit', 'spec']).shape({
      perPack: positiveCountInput.notOneOf([source.perPack], t`This is the size that it has now`),
      quantity: optionalStockInput,
    }),
    defaultValues: {
      perPack: '',
      looseUnit: source.looseUnit,
      spec: source.spec,
      quantity: getStockInputs(),
    },
    buildChanges: ({ quantity, ...edits }, productId) =>
      buildPackSizeChanges(source, {
        ...edits,
        productId,
        transferId: createId(),
        targetQty: calculateStockQty(quantity, edits.perPack) || undefined,
      }),
    onSaved: (productId) => router.dismissTo(`/products/${productId}`),
  });
}

/** Replaces a product whose pack size is wrong with a corrected copy. */
export function PackSizeForm({ source, onPickTarget }: PackSizeFormProps) {
  const { t } = useLingui();
  const form = usePackSizeForm(source);
  const { control } = form;
  const [perPackText, looseUnit] = form.watch(['perPack', 'looseUnit']);
  const perPack = parseInput(positiveCountInput, perPackText).value ?? source.perPack;
  const units = { packUnit: source.packUnit, looseUnit, perPack };
  const defaultStock = formatStock(
    convertToPackSize(Math.max(0, source.stock), source, perPack),
    units,
  );

  return (
    <FormScreen title={t`Fix a wrong pack size`} form={form}>
      <Notice
        tone="muted"
        message={t`A corrected copy takes over the stock at its cost. The old product is archived, and its documents stay as they are.`}
      />
      <Notice
        tone="debt"
        message={
          source.stock < 0 &&
          t`This product was sold short, and the shortfall stays with the old one. Enter its missing purchase first.`
        }
      />
      <Card>
        <Text variant="heading">{source.name}</Text>
        <DetailRow label={t`Pack size now`}>{formatPackSize(source)}</DetailRow>
        <Row align="flex-start">
          <FormTextField
            fill
            control={control}
            name="perPack"
            kind="integer"
            label={t`Correct size`}
          />
          <FormTextField fill control={control} name="looseUnit" label={t`Loose unit`} />
        </Row>
        <FormTextField control={control} name="spec" label={t`Spec`} />
      </Card>
      {source.stock > 0 && (
        <>
          <Card>
            <StockField
              control={control}
              name="quantity"
              label={t`Quantity counted`}
              hint={t`Leave empty to keep ${defaultStock}`}
              units={units}
            />
          </Card>
          <TargetButton label={t`Move to another product`} source={source} onPick={onPickTarget} />
        </>
      )}
    </FormScreen>
  );
}
