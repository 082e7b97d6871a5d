import { listProductsForBill } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShopQuery } from '@/shop';
import { RecordList, SearchField, Sheet, usePageLimit } from '@/ui';
import { NoProducts } from './NoProducts';
import { ProductRow } from './ProductRow';

export function ProductPicker({
  onPick,
  onClose,
}: {
  onPick: (product: Product) => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const products = useShopQuery(listProductsForBill, { search, limit });
  return (
    <Sheet
      isList
      title={t`Choose a product`}
      onClose={onClose}
      toolbar={
        <SearchField label={t`Name, initials or barcode`} value={search} onChangeText={setSearch} />
      }
    >
      <RecordList
        items={products}
        getKey={(product) => product.id}
        renderItem={(product) => <ProductRow product={product} onPress={() => onPick(product)} />}
        empty={<NoProducts isFiltered={search !== ''} />}
        onEndReached={onEndReached}
      />
    </Sheet>
  );
}
