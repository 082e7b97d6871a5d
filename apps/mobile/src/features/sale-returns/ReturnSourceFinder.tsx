import { getShopDate } from '@books/ledger';
import { getCustomer } from '@books/replica/queries/customers';
import type { Product } from '@books/replica/queries/products';
import { listSoldLines } from '@books/replica/queries/sale-returns';
import type { SoldLine } from '@books/replica/queries/sale-returns';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatDayHeading, formatStock, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery, useToday } from '@/shop';
import {
  Badge,
  Button,
  Chip,
  ChipScroller,
  EmptyState,
  ListRow,
  Money,
  RecordList,
  Screen,
  Section,
  Text,
  usePageLimit,
} from '@/ui';
import { CustomerPicker } from '../customers/CustomerPicker';
import { ProductPicker } from '../products/ProductPicker';
import { formatLineTerms } from '../sales/line-inputs';
import { ReturnForm } from './ReturnForm';

/** Finds the sale that goods came from by customer and product, or goes on without one. */
export function ReturnSourceFinder({ initialCustomerId }: { initialCustomerId?: string }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const today = useToday();
  const [customerId, setCustomerId] = useState(initialCustomerId);
  const [product, setProduct] = useState<Product>();
  const [picker, setPicker] = useState<'customer' | 'product'>();
  const [hasNoSource, setHasNoSource] = useState(false);
  const { limit, onEndReached } = usePageLimit();
  const customer = useShopQuery(getCustomer, customerId);
  const soldLines = useShopQuery(listSoldLines, { customerId, productId: product?.id, limit });
  if (hasNoSource) return <ReturnForm customer={customer} product={product} />;

  const closePicker = () => setPicker(undefined);

  function pickCustomer(id: string): void {
    setCustomerId(id);
    closePicker();
  }

  function pickProduct(picked: Product): void {
    setProduct(picked);
    closePicker();
  }

  const toolbar = (
    <>
      <Text tone="muted">{t`Which sale did the goods come from?`}</Text>
      <ChipScroller>
        <FilterChip
          prompt={t`Choose a customer`}
          value={customer?.name}
          onOpen={() => setPicker('customer')}
          onClear={() => setCustomerId(undefined)}
        />
        <FilterChip
          prompt={t`Choose a product`}
          value={product?.name}
          onOpen={() => setPicker('product')}
          onClear={() => setProduct(undefined)}
        />
      </ChipScroller>
    </>
  );
  const footer = (
    <Button
      variant="secondary"
      label={t`Return without a sale`}
      onPress={() => setHasNoSource(true)}
    />
  );
  return (
    <Screen isList title={t`Customer return`} toolbar={toolbar} footer={footer}>
      <RecordList
        items={soldLines}
        getKey={({ sale, lineIndex }) => `${sale.id}/${lineIndex}`}
        getGroup={({ sale }) => getShopDate(sale.at, shop.utcOffsetMinutes)}
        renderGroupHeader={(date) => <Section title={formatDayHeading(date, today)} />}
        renderItem={(soldLine) => <SoldLineRow {...soldLine} />}
        empty={
          <EmptyState
            icon="magnify"
            title={t`No sale matches`}
            message={t`Goods sold before the app can go back without a sale.`}
          />
        }
        onEndReached={onEndReached}
      />
      {picker === 'customer' && <CustomerPicker onPick={pickCustomer} onClose={closePicker} />}
      {picker === 'product' && <ProductPicker onPick={pickProduct} onClose={closePicker} />}
    </Screen>
  );
}

interface FilterChipProps {
  prompt: string;
  value: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

function FilterChip({ prompt, value, onOpen, onClear }: FilterChipProps) {
  return value ? (
    <Chip isSelected label={`${value} ×`} onPress={onClear} />
  ) : (
    <Chip label={prompt} onPress={onOpen} />
  );
}

function SoldLineRow({ sale, line, returnedQty, product, customer }: SoldLine) {
  const { t } = useLingui();
  const returned = formatStock(returnedQty, product);
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={joinDetails(customer?.name ?? t`Walk-in`, formatLineTerms(line, product))}
      badges={returnedQty > 0 && <Badge tone="debt" label={t`Returned ${returned}`} />}
      onPress={returnedQty < line.qty ? () => router.setParams({ saleId: sale.id }) : undefined}
    >
      <Money fen={line.netAmount} />
    </ListRow>
  );
}
