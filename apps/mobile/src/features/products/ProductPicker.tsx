import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShop } from '@/shop';
import { Button } from '@/ui';
import { useProductScan } from '../scanner/use-product-scan';
import { ProductSearchSheet } from './ProductSearchSheet';
import type { ProductPickerProps } from './ProductSearchSheet';
import { QuickAddProductSheet } from './QuickAddProductSheet';

/** Chooses a product by search or scan, or adds one without leaving the caller's screen. */
export function ProductPicker({ onPick, onClose }: ProductPickerProps) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const [newProductName, setNewProductName] = useState<string>();
  const isAdding = newProductName !== undefined;
  const { handleScan, scanSheet } = useProductScan(onPick, { isInSheet: true, isPaused: isAdding });

  function pickAddedProduct(product: Product) {
    setNewProductName(undefined);
    onPick(product);
  }

  return (
    <ProductSearchSheet
      onPick={onPick}
      onClose={onClose}
      onScan={handleScan}
      renderFooter={(search) =>
        canMakeChange('product.save') && (
          <Button
            variant="secondary"
            icon="plus"
            label={t`Add product`}
            onPress={() => setNewProductName(search.trim())}
          />
        )
      }
    >
      {scanSheet}
      {isAdding && (
        <QuickAddProductSheet
          name={newProductName}
          onAdded={pickAddedProduct}
          onClose={() => setNewProductName(undefined)}
        />
      )}
    </ProductSearchSheet>
  );
}
