import type { Visible } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { object } from 'yup';
import { FormScreen, FormTextField, noteInput, useChangeForm } from '@/forms';
import { Card, Icon, Row } from '@/ui';
import { getCorrectionTitle } from '../../documents/document-links';
import { showSavedDocument } from '../../documents/show-saved-document';
import { ProductLineCard } from '../../products/ProductLineCard';
import { formatPackSize } from '../stock-formats';
import { calculateStockQty, getStockInputs, positiveStockInput } from '../stock-input';
import { StockField } from '../StockField';
import { convertToPackSize } from './pack-size-changes';
import { TargetButton } from './TargetButton';

const schema = object({
  sourceQuantity: positiveStockInput,
  targetQuantity: positiveStockInput,
  note: noteInput,
});

interface TransferFormProps {
  source: Product;
  target: Product;
  replaced?: Visible<'transfers'>;
}

export function TransferForm({ source, target: initialTarget, replaced }: TransferFormProps) {
  const { t } = useLingui();
  const [target, setTarget] = useState(initialTarget);
  const sourceQty = replaced?.sourceQty ?? Math.max(0, source.stock);
  const targetQty = replaced?.targetQty ?? convertToPackSize(sourceQty, source, target.perPack);
  const form = useChangeForm({
    schema,
    defaultValues: {
      sourceQuantity: getStockInputs(sourceQty, source.perPack),
      targetQuantity: getStockInputs(targetQty, target.perPack),
      note: replaced?.note ?? '',
    },
    buildChanges: ({ sourceQuantity, targetQuantity, note }, id) => [
      {
        type: 'transfer.post',
        data: {
          id,
          replaces: replaced?.id,
          note: note || undefined,
          sourceProductId: source.id,
          sourceQty: calculateStockQty(sourceQuantity, source.perPack),
          targetProductId: target.id,
          targetQty: calculateStockQty(targetQuantity, target.perPack),
        },
      },
    ],
    onSaved: (id) => showSavedDocument('transfers', id, replaced !== undefined),
  });
  const { control } = form;
  return (
    <FormScreen
      title={replaced ? getCorrectionTitle(t`Stock transfer`) : t`Stock transfer`}
      form={form}
    >
      <ProductLineCard name={source.name} details={formatPackSize(source)}>
        <StockField control={control} name="sourceQuantity" label={t`Moved out`} units={source} />
      </ProductLineCard>
      <Row justify="center">
        <Icon name="arrow-down" tone="accent" />
      </Row>
      <ProductLineCard name={target.name} details={formatPackSize(target)}>
        <StockField
          control={control}
          name="targetQuantity"
          label={t`Moved in`}
          hint={t`The cost moves with the goods, so profit does not change.`}
          units={target}
        />
        <TargetButton label={t`Choose another product`} source={source} onPick={setTarget} />
      </ProductLineCard>
      <Card>
        <FormTextField control={control} name="note" label={t`Note`} />
      </Card>
    </FormScreen>
  );
}
