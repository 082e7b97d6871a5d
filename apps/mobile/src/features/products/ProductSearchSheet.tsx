import { listProductsForBill } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useShopSearch } from '@/shop';
import { Sheet, usePageLimit } from '@/ui';
import { NoProducts } from './NoProducts';
import { ProductList } from './ProductList';
import { ProductSearchField } from './ProductSearchField';

export interface ProductPickerProps {
  onPick: (product: Product) => void;
  onClose: () => void;
}

interface ProductSearchSheetProps extends ProductPickerProps {
  onScan?: (code: string) => unknown;
  renderFooter?: (search: string) => ReactNode;
  /** Sheets that open over this one. */
  children?: ReactNode;
}

/** Chooses a product by search alone. ProductPicker adds scanning and adding to it. */
export function ProductSearchSheet({
  onScan,
  renderFooter,
  onPick,
  onClose,
  children,
}: ProductSearchSheetProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const { items: products, isSearching } = useShopSearch(listProductsForBill, { search, limit });
  return (
    <Sheet
      isList
      title={t`Choose a product`}
      onClose={onClose}
      toolbar={<ProductSearchField value={search} onChangeText={setSearch} onScan={onScan} />}
      footer={renderFooter?.(search)}
    >
      <ProductList
        products={products}
        isSearching={isSearching}
        empty={<NoProducts isFiltered={search !== ''} />}
        onPress={onPick}
        onEndReached={onEndReached}
      />
      {children}
    </Sheet>
  );
}
