import { listProducts } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { Button, RecordList, Screen, SearchField, usePageLimit } from '@/ui';
import { NoProducts } from './NoProducts';
import { ProductRow } from './ProductRow';

export function ProductsScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const products = useShopQuery(listProducts, { search, limit });
  return (
    <Screen
      isTab
      isList
      title={t`Products`}
      toolbar={
        <SearchField label={t`Name, initials or barcode`} value={search} onChangeText={setSearch} />
      }
      footer={
        canMakeChange('product.save') && (
          <Button
            icon="plus"
            label={t`Add product`}
            onPress={() => router.push('/products/edit')}
          />
        )
      }
    >
      <RecordList
        items={products}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <ProductRow product={product} onPress={() => router.push(`/products/${product.id}`)} />
        )}
        empty={<NoProducts isFiltered={search !== ''} />}
        onEndReached={onEndReached}
      />
    </Screen>
  );
}
