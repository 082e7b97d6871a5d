import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Notice } from '@/ui';
import { ProductPickerButton } from '../../products/ProductPickerButton';

interface TargetButtonProps {
  label: string;
  source: Product;
  onPick: (target: Product) => void;
}

/** Picks the product that receives the stock of `source`. */
export function TargetButton({ label, source, onPick }: TargetButtonProps) {
  const { t } = useLingui();
  const [isSourcePicked, setIsSourcePicked] = useState(false);

  function pickTarget(product: Product) {
    setIsSourcePicked(product.id === source.id);
    if (product.id !== source.id) onPick(product);
  }

  return (
    <>
      <Notice
        message={isSourcePicked && t`Choose a product other than the one that the stock leaves.`}
      />
      <ProductPickerButton icon="swap-horizontal" label={label} onPick={pickTarget} />
    </>
  );
}
