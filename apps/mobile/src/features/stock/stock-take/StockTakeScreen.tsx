import { listProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { keyBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShopQuery } from '@/shop';
import {
  Button,
  Chip,
  ChipScroller,
  IconButton,
  Notice,
  RecordList,
  Screen,
  SearchField,
  usePageLimit,
} from '@/ui';
import { NoProducts } from '../../products/NoProducts';
import { ScanButton } from '../../scanner/ScanButton';
import { useProductScan } from '../../scanner/use-product-scan';
import { CountRow } from './CountRow';
import { CountSheet } from './CountSheet';
import { useProductViews } from './use-product-views';
import { useStockTake } from './use-stock-take';

export function StockTakeScreen() {
  const { t } = useLingui();
  const { isLoaded, counts, error, setCount, saveCounts, discardCounts } = useStockTake();
  const [search, setSearch] = useState('');
  const [viewId, setViewId] = useState('all');
  const [countedProduct, setCountedProduct] = useState<Product>();
  const { handleScan, scanSheet } = useProductScan(setCountedProduct);
  const { limit, onEndReached } = usePageLimit();
  const views = useProductViews(counts);
  const products = useShopQuery(listProducts, {
    ...views.find((view) => view.id === viewId)?.filter,
    search,
    limit,
  });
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
  return (
    <Screen
      isList
      title={t`Stock-take`}
      headerActions={
        <>
          {counts.length > 0 && (
            <IconButton icon="restart" label={t`Clear all counts`} onPress={discardCounts} />
          )}
          <Button
            variant="plain"
            label={t`Past counts`}
            onPress={() => router.push('/adjustments')}
          />
        </>
      }
      toolbar={
        <>
          <SearchField
            label={t`Name, initials or barcode`}
            value={search}
            onChangeText={setSearch}
            accessory={<ScanButton onScan={handleScan} />}
          />
          <ChipScroller>
            {views.map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                isSelected={id === viewId}
                onPress={() => setViewId(id)}
              />
            ))}
          </ChipScroller>
        </>
      }
      footer={
        <>
          <Notice message={error} />
          <Button
            label={t`Finish the stock-take`}
            isDisabled={counts.length === 0}
            onPress={saveCounts}
          />
        </>
      }
    >
      <RecordList
        items={products}
        getKey={(product) => product.id}
        header={
          <Notice
            tone="muted"
            message={
              counts.length === 0 &&
              t`Tap a product and enter what is on the shelf. You can keep selling, and go on later.`
            }
          />
        }
        renderItem={(product) => (
          <CountRow
            product={product}
            count={countsByProduct[product.id]}
            onPress={() => openProduct(product)}
          />
        )}
        empty={<NoProducts isFiltered={search !== '' || viewId !== 'all'} />}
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
