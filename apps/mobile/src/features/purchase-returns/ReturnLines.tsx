import { useFieldArray } from 'react-hook-form';
import { ProductPickerButton } from '../products/ProductPickerButton';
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
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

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
        <ProductPickerButton onPick={(product) => append(createLineInputs(product))} />
      )}
    </>
  );
}
