import { formatMargin } from '@books/ledger';
import { listOpenBatches } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { getProductSales, listStockMovements } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock } from '@/i18n/formats';
import { useRecord, useShop, useShopQuery, useVisibility } from '@/shop';
import {
  Card,
  Column,
  DetailRow,
  IconButton,
  ListRow,
  Money,
  RowCard,
  Screen,
  Section,
} from '@/ui';
import { MoneyRow } from '../documents/MoneyRow';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';
import { BatchRow } from '../stock/BatchRow';
import { MovementRow } from '../stock/MovementRow';
import { ArchivedNotice, ProductActions, StockButtons } from './ProductActions';
import { ProductFacts } from './ProductFacts';
import { ProductHero } from './ProductHero';

const RECENT_MOVEMENT_COUNT = 5;

export function ProductScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const result = useRecord('products', useLocalSearchParams<{ id: string }>().id);
  const product = result?.value;
  if (!product) return result && <NotFoundScreen />;
  const canEdit = canMakeChange('product.save');
  const canMoveStock = canMakeChange('adjustment.post') || canMakeChange('purchase.post');
  return (
    <Screen
      title={product.name}
      headerActions={
        <>
          <ProfitToggle />
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label={t`Edit product`}
              onPress={() => router.push(`/products/edit?id=${product.id}`)}
            />
          )}
        </>
      }
      footer={canMoveStock && <StockButtons product={product} />}
    >
      {product.archived && <ArchivedNotice product={product} />}
      <ProductHero product={product} />
      <OpenBatches product={product} />
      <SalesToDate product={product} />
      <RecentMovements product={product} />
      <ProductFacts product={product} />
      {canEdit && <ProductActions product={product} />}
    </Screen>
  );
}

function OpenBatches({ product }: { product: Product }) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const batches = useShopQuery(listOpenBatches, product.id);
  return (
    <Section title={t`Batches in stock`}>
      <RowCard>
        {batches?.length === 0 && (
          <ListRow
            icon="package-variant"
            tone="muted"
            title={t`Nothing in stock`}
            subtitle={t`Each purchase adds a batch here.`}
          />
        )}
        {batches?.map((batch) => (
          <BatchRow key={batch.id} batch={batch} product={product} isCostVisible={isCostVisible} />
        ))}
        {isCostVisible && Boolean(batches?.length) && product.stockValue !== undefined && (
          <Column padding="lg">
            <MoneyRow label={t`Stock value`} fen={product.stockValue} />
          </Column>
        )}
      </RowCard>
    </Section>
  );
}

function SalesToDate({ product }: { product: Product }) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  const sales = useShopQuery(getProductSales, product.id);
  if (!sales || !product.hasDocuments) return null;
  const { qty, amount, profit } = sales;
  return (
    <Section title={t`Sales to date`}>
      <Card>
        <DetailRow label={t`Quantity sold`}>{formatStock(qty, product)}</DetailRow>
        <MoneyRow label={t`Sold for`} fen={amount} />
        {isProfitVisible && (
          <DetailRow label={product.stock < 0 ? t`Profit to date (estimate)` : t`Profit to date`}>
            {profit === null ? (
              t`Shown after the next sync`
            ) : (
              <Money fen={profit} tone={profit < 0 ? 'debt' : 'accent'} />
            )}
          </DetailRow>
        )}
        {isProfitVisible && profit !== null && (
          <DetailRow label={t`Margin`}>{formatMargin(profit, amount)}</DetailRow>
        )}
      </Card>
    </Section>
  );
}

function RecentMovements({ product }: { product: Product }) {
  const { t } = useLingui();
  const movements = useShopQuery(listStockMovements, product.id, RECENT_MOVEMENT_COUNT);
  if (!movements?.length) return null;
  return (
    <Section title={t`Stock movements`}>
      <RowCard>
        {movements.map((movement) => (
          <MovementRow key={movement.id} movement={movement} product={product} />
        ))}
        {movements.length === RECENT_MOVEMENT_COUNT && (
          <ListRow
            icon="history"
            title={t`All movements`}
            onPress={() => router.push(`/products/movements?id=${product.id}`)}
          />
        )}
      </RowCard>
    </Section>
  );
}
