import { listCategories, listProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { union } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery, useShopSearch } from '@/shop';
import { Button, Chip, ChipScroller, Screen, SearchField, usePageLimit } from '@/ui';
import { ScanButton } from '../scanner/ScanButton';
import { useProductScan } from '../scanner/use-product-scan';
import { NoProducts } from './NoProducts';
import { ProductList } from './ProductList';
import { StockOverviewCard, useStockOverview } from './StockOverviewCard';

type StatusFilter = 'lowStock' | 'archived';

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
      <SearchField
        label={t`Name, initials or barcode`}
        value={search}
        onChangeText={setSearch}
        accessory={<ScanButton onScan={handleScan} />}
      />
      <FilterChips filter={filter} category={category} onPickCategory={setCategory} />
    </>
  );
  return (
    <Screen
      isTab
      isList
      title={t`Products`}
      toolbar={toolbar}
      headerActions={
        canMakeChange('adjustment.post') && (
          <Button
            variant="plain"
            icon="clipboard-check-outline"
            label={t`Stock-take`}
            onPress={() => router.push('/stock-take')}
          />
        )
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
      <ProductList
        products={products}
        isSearching={isSearching}
        header={isFiltered ? undefined : <StockOverviewCard />}
        empty={<NoProducts isFiltered={isFiltered} />}
        onPress={openProduct}
        onEndReached={onEndReached}
      />
      {scanSheet}
    </Screen>
  );
}

interface FilterChipsProps {
  filter: StatusFilter | undefined;
  category: string | undefined;
  onPickCategory: (category: string | undefined) => void;
}

function FilterChips({ filter, category, onPickCategory }: FilterChipsProps) {
  const { t } = useLingui();
  const { lowStockCount = 0, archivedCount = 0 } = useStockOverview() ?? {};
  const categories = union(useShopQuery(listCategories) ?? [], category ? [category] : []);

  function getStatusProps(status: StatusFilter) {
    const isSelected = filter === status;
    return {
      isSelected,
      onPress: () => router.setParams({ filter: isSelected ? undefined : status }),
    };
  }

  function clearFilters() {
    router.setParams({ filter: undefined });
    onPickCategory(undefined);
  }

  return (
    <ChipScroller>
      <Chip label={t`All`} isSelected={!filter && !category} onPress={clearFilters} />
      <Chip
        label={lowStockCount > 0 ? t`Low stock ${lowStockCount}` : t`Low stock`}
        {...getStatusProps('lowStock')}
      />
      {categories.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === category}
          onPress={() => onPickCategory(name === category ? undefined : name)}
        />
      ))}
      {(archivedCount > 0 || filter === 'archived') && (
        <Chip label={t`Archived`} {...getStatusProps('archived')} />
      )}
    </ChipScroller>
  );
}
