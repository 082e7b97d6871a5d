import { listProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { keyBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShopQuery } from '@/shop';
import { Button, Chip, ChipScroller, IconButton, RecordList, Screen, usePageLimit } from '@/ui';
import { NoProducts } from '../../products/NoProducts';
import { ProductSearchField } from '../../products/ProductSearchField';
import { useProductScan } from '../../scanner/use-product-scan';
import { CountRow } from './CountRow';
import { CountSheet } from './CountSheet';
import { StockTakeFooter } from './StockTakeFooter';
import { useProductFilter } from './use-product-filter';
import { useStockTake } from './use-stock-take';

export function StockTakeScreen() {
  const { t } = useLingui();
  const { isLoaded, counts, error, setCount, saveCounts, discardCounts } = useStockTake();
  const [search, setSearch] = useState('');
  const [countedProduct, setCountedProduct] = useState<Product>();
  const { handleScan, scanSheet } = useProductScan(setCountedProduct);
  const { limit, onEndReached } = usePageLimit();
  const productFilter = useProductFilter(counts);
  const products = useShopQuery(listProducts, { ...productFilter.selected.filter, search, limit });
  const countsByProduct = keyBy(counts, (count) => count.product.id);

  function findNextUncounted(current: Product): Product | undefined {
    const index = products?.findIndex((product) => product.id === current.id) ?? -1;
    return products?.slice(index + 1).find((product) => !countsByProduct[product.id]);
  }

  function openProduct(product: Product | undefined) {
    setCountedProduct(product);
    // Going from one product to the next does not scroll, so the list would not load its next page.
    if (products && product === products.at(-1)) onEndReached(products.length);
  }

  if (!isLoaded) return null;
  const hasCounts = counts.length > 0;
  const toolbar = (
    <>
      <ProductSearchField value={search} onChangeText={setSearch} onScan={handleScan} />
      <FilterChips {...productFilter} />
    </>
  );
  const footer = (hasCounts || products?.length !== 0) && (
    <StockTakeFooter
      countedCount={counts.length}
      error={error}
      onStart={() => openProduct(products?.[0])}
      onFinish={saveCounts}
    />
  );
  return (
    <Screen
      isList
      isSearch
      title={t`Stock-take`}
      headerActions={<HeaderActions onClear={hasCounts ? discardCounts : undefined} />}
      toolbar={toolbar}
      footer={footer}
    >
      <RecordList
        items={products}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <CountRow
            product={product}
            count={countsByProduct[product.id]}
            onPress={() => openProduct(product)}
          />
        )}
        empty={<NoProducts isFiltered={search !== '' || productFilter.isFiltered} />}
        onEndReached={onEndReached}
      />
      {scanSheet}
      {countedProduct && (
        <CountSheet
          product={products?.find((product) => product.id === countedProduct.id) ?? countedProduct}
          countedQty={countsByProduct[countedProduct.id]?.presentQty}
          nextProduct={findNextUncounted(countedProduct)}
          onCount={(qty) => setCount(countedProduct, qty)}
          onOpenProduct={openProduct}
          onScan={handleScan}
        />
      )}
    </Screen>
  );
}

function HeaderActions({ onClear }: { onClear?: () => unknown }) {
  const { t } = useLingui();
  return (
    <>
      {onClear && <IconButton icon="restart" label={t`Clear all counts`} onPress={onClear} />}
      <Button variant="plain" label={t`History`} onPress={() => router.push('/adjustments')} />
    </>
  );
}

function FilterChips({ options, selected, selectOption }: ReturnType<typeof useProductFilter>) {
  if (options.length === 1) return null;
  return (
    <ChipScroller>
      {options.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          isSelected={id === selected.id}
          onPress={() => selectOption(id)}
        />
      ))}
    </ChipScroller>
  );
}
