import { calculateShare, getPackSize, getShopDate } from '@books/ledger';
import { listOpenBatches } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useRecord, useShop, useShopQuery, useVisibility } from '@/shop';
import { Card, IconButton, ListRow, Money, RowCard, Screen, Section, Stat, Text } from '@/ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

export function ProductScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const result = useRecord('products', useLocalSearchParams<{ id: string }>().id);
  const product = result?.value;
  if (!product) return result && <NotFoundScreen />;
  return (
    <Screen
      title={product.name}
      headerActions={
        canMakeChange('product.save') && (
          <IconButton
            icon="pencil-outline"
            label={t`Edit product`}
            onPress={() => router.push(`/products/edit?id=${product.id}`)}
          />
        )
      }
    >
      <Card color="hero">
        <Stat label={t`Stock`} tone="onHeroMuted">
          <Text variant="display" tone="onHero">
            {formatStock(product.stock, product)}
          </Text>
        </Stat>
        <Stat label={t`Pack price`} tone="onHeroMuted">
          <Money fen={product.packPrice} variant="heading" tone="onHero" />
        </Stat>
      </Card>
      <OpenBatches product={product} />
    </Screen>
  );
}

function OpenBatches({ product }: { product: Product }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const { isCostVisible } = useVisibility();
  const batches = useShopQuery(listOpenBatches, product.id);
  return (
    <Section title={t`Batches in stock`}>
      <RowCard>
        {batches?.map(({ id, qtyLeft, qtyIn, costIn = 0, receivedAt, supplierName }) => (
          <ListRow
            key={id}
            title={formatStock(qtyLeft, product)}
            subtitle={joinDetails(getShopDate(receivedAt, shop.utcOffsetMinutes), supplierName)}
          >
            {isCostVisible && (
              <Money
                fen={calculateShare(
                  Math.abs(costIn),
                  getPackSize(product.perPack),
                  Math.abs(qtyIn),
                )}
              />
            )}
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}
