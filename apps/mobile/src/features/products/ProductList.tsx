import { getBestOffer } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { listActivePromotions } from '@books/replica/queries/promotions';
import type { ReactElement } from 'react';
import { useShopQuery, useToday } from '@/shop';
import { RecordList } from '@/ui';
import { ProductRow } from './ProductRow';

interface ProductListProps {
  products: Product[] | undefined;
  isSearching: boolean;
  header?: ReactElement;
  empty: ReactElement;
  onPress: (product: Product) => void;
  onEndReached: (itemCount: number) => void;
}

/** Products with their stock and today's price. */
export function ProductList({ products, onPress, ...props }: ProductListProps) {
  const promotions = useShopQuery(listActivePromotions) ?? [];
  const today = useToday();
  return (
    <RecordList
      {...props}
      items={products}
      getKey={(product) => product.id}
      renderItem={(product) => (
        <ProductRow
          product={product}
          packOffer={getBestOffer(product, 'pack', promotions, today)}
          looseOffer={getBestOffer(product, 'loose', promotions, today)}
          onPress={() => onPress(product)}
        />
      )}
    />
  );
}
