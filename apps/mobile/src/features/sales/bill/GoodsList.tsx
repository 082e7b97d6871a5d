import type { Product } from '@books/replica/queries/products';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { HAS_HARDWARE_KEYBOARD, useShortcut } from '@/platform/shortcuts';
import { RecordList, useIsWide } from '@/ui';
import { NoProducts } from '../../products/NoProducts';
import { GoodsRow } from './GoodsRow';
import type { GoodsSearch } from './use-goods-search';

interface GoodsListProps {
  goods: GoodsSearch;
  footer: ReactElement | undefined;
  onAddPack: (product: Product) => void;
}

/** The till's products, with a highlight that the arrow keys move. */
export function GoodsList({ goods, footer, onAddPack }: GoodsListProps) {
  const isWide = useIsWide();
  const listRef = useRef<FlashListRef<Product>>(null);
  const highlighted = HAS_HARDWARE_KEYBOARD ? goods.products?.[goods.highlightedIndex] : undefined;
  const scrollIndex = Math.max(goods.highlightedIndex, 0);
  const firstProductId = goods.products?.[0]?.id;

  useShortcut('down', () => goods.moveHighlight(1));
  useShortcut('up', () => goods.moveHighlight(-1));
  // A new first product also resets the scroll position, so that it is seen.
  useEffect(() => {
    if (scrollIndex === 0) listRef.current?.scrollToTop();
    else void listRef.current?.scrollToIndex({ index: scrollIndex, viewPosition: 0.5 });
  }, [scrollIndex, firstProductId]);

  return (
    <RecordList
      ref={listRef}
      items={goods.products}
      isSearching={goods.isSearching}
      getKey={(product) => product.id}
      renderItem={(product) => (
        <GoodsRow
          product={product}
          isHighlighted={product === highlighted}
          isWide={isWide}
          onAddPack={() => onAddPack(product)}
        />
      )}
      empty={<NoProducts isFiltered={goods.search !== ''} />}
      footer={footer}
      onEndReached={goods.onEndReached}
    />
  );
}
