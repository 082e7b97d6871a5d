import { listOpenBatches } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { FormChipChoice } from '@/forms';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShopQuery } from '@/shop';
import { useBatchName } from '../BatchRow';
import type { AdjustmentControl } from './adjustment-form';

/** Chooses the batch that a one-line loss comes from, where there is more than one. */
export function BatchChoice({
  control,
  product,
}: {
  control: AdjustmentControl;
  product: Product;
}) {
  const { t } = useLingui();
  const getBatchName = useBatchName();
  const batches =
    useShopQuery(listOpenBatches, product.id)?.filter((batch) => !batch.placeholder) ?? [];
  if (batches.length < 2) return null;
  const options = [
    { value: '', label: t`Oldest first` },
    ...batches.map((batch) => ({
      value: batch.id,
      label: joinDetails(getBatchName(batch), formatStock(batch.qtyLeft, product)),
    })),
  ];
  return (
    <FormChipChoice
      control={control}
      name="lines.0.batchId"
      label={t`From which batch`}
      options={options}
    />
  );
}
