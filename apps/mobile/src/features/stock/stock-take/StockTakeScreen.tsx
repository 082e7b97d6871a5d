import { listCategories, listProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import type { ReconciledCount } from '@books/replica/queries/stock-take';
import { useLingui } from '@lingui/react/macro';
import { keyBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShopQuery } from '@/shop';
import {
  Button,
  Chip,
  ChipScroller,
  IconButton,
  ListRow,
  Notice,
  RecordList,
  Screen,
  SearchField,
  Text,
  usePageLimit,
} from '@/ui';
import { NoProducts } from '../../products/NoProducts';
import { ScanButton } from '../../scanner/ScanButton';
import { useProductScan } from '../../scanner/use-product-scan';
import { formatStockChange } from '../stock-formats';
import { StockDifference } from '../StockDifference';
import { CountSheet } from './CountSheet';
import { useStockTake } from './use-stock-take';

export function StockTakeScreen() {
  const { t } = useLingui();
  const { isLoaded, counts, error, setCount, saveCounts, discardCounts } = useStockTake();
  const [search, setSearch] = useState('');
  const [viewId, setViewId] = useState('all');
  const [countedProduct, setCountedProduct] = useState<Product>();
  const { handleScan, scanSheet } = useProductScan(setCountedProduct);
  const { limit, onEndReached } = usePageLimit();
  const views = useViews(counts);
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

/** The subsets of products that the list can show. */
function useViews(counts: ReconciledCount[]) {
  const { t } = useLingui();
  const categories = useShopQuery(listCategories) ?? [];
  const countedIds = counts.map((count) => count.product.id);
  const differingIds = counts
    .filter((count) => count.difference !== 0)
    .map((count) => count.product.id);
  const countedCount = countedIds.length;
  const differingCount = differingIds.length;
  return [
    { id: 'all', label: t`All`, filter: {} },
    { id: 'uncounted', label: t`Not counted`, filter: { excludedIds: countedIds } },
    { id: 'counted', label: t`Counted: ${countedCount}`, filter: { includedIds: countedIds } },
    {
      id: 'differing',
      label: t`Differing: ${differingCount}`,
      filter: { includedIds: differingIds },
    },
    ...categories.map((category) => ({
      id: `category/${category}`,
      label: category,
      filter: { category },
    })),
  ];
}

interface CountRowProps {
  product: Product;
  count: ReconciledCount | undefined;
  onPress: () => void;
}

function CountRow({ product, count, onPress }: CountRowProps) {
  const { t } = useLingui();
  const stock = formatStock(product.stock, product);
  const quantity = formatStock(count?.countedQty ?? 0, product);
  const change = count?.movedQty ? formatStockChange(count.movedQty, product) : undefined;
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(
        product.spec,
        t`Books ${stock}`,
        change && t`${change} since the count`,
      )}
      onPress={onPress}
    >
      {count ? (
        <>
          <Text variant="strong">{t`Counted ${quantity}`}</Text>
          <StockDifference difference={count.difference} product={product} />
        </>
      ) : (
        <Text tone="muted">{t`Not counted`}</Text>
      )}
    </ListRow>
  );
}
