import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button } from '@/ui';
import type { ButtonProps } from '@/ui';
import { ProductPicker } from './ProductPicker';

interface ProductPickerButtonProps extends Partial<Omit<ButtonProps, 'onPress'>> {
  onPick: (product: Product) => unknown;
}

export function ProductPickerButton({ onPick, ...props }: ProductPickerButtonProps) {
  const { t } = useLingui();
  const [isPicking, setIsPicking] = useState(false);

  function pickProduct(product: Product) {
    setIsPicking(false);
    onPick(product);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t`Choose a product`}
        {...props}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <ProductPicker onPick={pickProduct} onClose={() => setIsPicking(false)} />}
    </>
  );
}
