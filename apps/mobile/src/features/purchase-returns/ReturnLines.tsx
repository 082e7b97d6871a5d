import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/ui';
import { ProductPicker } from '../products/ProductPicker';
import { createLineInputs } from './return-form';
import type { ReturnControl } from './return-form';
import { ReturnLineCard } from './ReturnLineCard';

export function ReturnLines({
  control,
  canChooseProducts,
}: {
  control: ReturnControl;
  canChooseProducts: boolean;
}) {
  const { t } = useLingui();
  const [isPicking, setIsPicking] = useState(false);
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  function addLine(product: Product) {
    append(createLineInputs(product));
    setIsPicking(false);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <ReturnLineCard
          key={id}
          control={control}
          index={index}
          onRemove={canChooseProducts ? () => remove(index) : undefined}
        />
      ))}
      {canChooseProducts && (
        <Button
          variant="secondary"
          icon="plus"
          label={t`Choose a product`}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && <ProductPicker onPick={addLine} onClose={() => setIsPicking(false)} />}
    </>
  );
}
