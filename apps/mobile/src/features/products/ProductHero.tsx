import { formatMoney, getBestOffer, getUnitPrice, isLowStock } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { listActivePromotions } from '@books/replica/queries/promotions';
import { useLingui } from '@lingui/react/macro';
import { formatStock, getUnitName, joinDetails } from '@/i18n/formats';
import { useShopQuery, useToday } from '@/shop';
import { Badge, Card, Money, Row, Stat, Text } from '@/ui';

export function ProductHero({ product }: { product: Product }) {
  const { t } = useLingui();
  const details = joinDetails(product.spec, product.category);
  return (
    <Card color="hero">
      {details !== '' && (
        <Text variant="strong" tone="onHero">
          {details}
        </Text>
      )}
      <Row align="flex-start">
        <Stat label={t`Stock`} tone="onHeroMuted">
          <Text variant="display" tone="onHero">
            {formatStock(product.stock, product)}
          </Text>
        </Stat>
        {isLowStock(product) && <Badge tone="debt" label={t`Low stock`} />}
      </Row>
      <Row align="flex-start" wrap>
        <PriceStat product={product} unit="pack" label={t`Pack price`} />
        {product.looseAllowed && (
          <PriceStat product={product} unit="loose" label={t`Loose price`} />
        )}
      </Row>
    </Card>
  );
}

function PriceStat({ product, unit, label }: { product: Product; unit: SaleUnit; label: string }) {
  const { t } = useLingui();
  const offer = getBestOffer(product, unit, useShopQuery(listActivePromotions) ?? [], useToday());
  const usualPrice = formatMoney(getUnitPrice(product, unit));
  return (
    <Stat label={label} tone="onHeroMuted">
      <Text variant="detail" tone="onHeroMuted">
        <Money fen={offer.price} variant="heading" tone="onHero" />/{getUnitName(unit, product)}
      </Text>
      {offer.promotionId ? (
        <Row gap="xs">
          <Badge label={t`Promotion`} />
          <Text variant="detail" tone="onHeroMuted" isStruckOut>
            {usualPrice}
          </Text>
        </Row>
      ) : null}
    </Stat>
  );
}
