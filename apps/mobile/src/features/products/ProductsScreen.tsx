import { listProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopSearch } from '@/shop';
import { Button, EmptyState, Screen, usePageLimit } from '@/ui';
import { useProductScan } from '../scanner/use-product-scan';
import { ProfitToggle } from '../settings/ProfitToggle';
import { NoProducts } from './NoProducts';
import { ProductFilterChips } from './ProductFilterChips';
import type { StatusFilter } from './ProductFilterChips';
import { ProductList } from './ProductList';
import { ProductSearchField } from './ProductSearchField';
import { StockOverviewCard } from './StockOverviewCard';

function openProduct(product: Product): void {
  router.push(`/products/${product.id}`);
}

export function ProductsScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const { filter } = useLocalSearchParams<{ filter?: StatusFilter }>();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<string>();
  const { limit, onEndReached } = usePageLimit();
  const { handleScan, scanSheet } = useProductScan(openProduct);
  const { items: products, isSearching } = useShopSearch(listProducts, {
    search,
    category,
    isLowStock: filter === 'lowStock',
    isArchived: filter === 'archived',
    limit,
  });
  const isFiltered = Boolean(search || category || filter);

  const toolbar = (
    <>
      <ProductSearchField value={search} onChangeText={setSearch} onScan={handleScan} />
      <ProductFilterChips filter={filter} category={category} onPickCategory={setCategory} />
    </>
  );
  return (
    <Screen
      isTab
      isList
      title={t`Products`}
      toolbar={toolbar}
      headerActions={<HeaderActions />}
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
      <ProductList
        products={products}
        isSearching={isSearching}
        header={isFiltered ? undefined : <StockOverviewCard />}
        empty={
          <EmptyList isFiltered={isFiltered} isLowStockOnly={filter === 'lowStock' && !search} />
        }
        onPress={openProduct}
        onEndReached={onEndReached}
      />
      {scanSheet}
    </Screen>
  );
}

function HeaderActions() {
  const { t } = useLingui();
  const canCount = useShop().canMakeChange('adjustment.post');
  return (
    <>
      {canCount && (
        <Button
          variant="plain"
          icon="clipboard-check-outline"
          label={t`Stock-take`}
          onPress={() => router.push('/stock-take')}
        />
      )}
      <ProfitToggle />
    </>
  );
}

function EmptyList({
  isFiltered,
  isLowStockOnly,
}: {
  isFiltered: boolean;
  isLowStockOnly: boolean;
}) {
  const { t } = useLingui();
  if (isLowStockOnly) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t`Nothing is running low`}
        message={t`Set a low-stock level on a product, and it appears here when its stock is down to that.`}
      />
    );
  }
  return (
    <NoProducts isFiltered={isFiltered}>
      <Button
        variant="plain"
        icon="table-arrow-down"
        label={t`Import from a spreadsheet`}
        onPress={() => router.push('/spreadsheets/products')}
      />
    </NoProducts>
  );
}
