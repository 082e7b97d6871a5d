import { isPromotionRunning } from '@books/ledger';
import { indexProducts } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import type { Promotion } from '@books/replica/queries/promotions';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';
import { getUnitName } from '@/i18n/formats';
import { useShopQuery } from '@/shop';
import {
  Badge,
  Card,
  Column,
  Divider,
  Money,
  Monogram,
  Row,
  SPACE,
  SwitchRow,
  Text,
  Touchable,
} from '@/ui';
import { formatDateRange } from '../periods/format-period';

const SHOWN_OFFER_COUNT = 3;

interface PromotionProps {
  promotion: Promotion;
  today: string;
}

export function PromotionCard({
  promotion,
  today,
  onToggle,
}: PromotionProps & { onToggle: (active: boolean) => unknown }) {
  const { t } = useLingui();
  const { id, name, start, end, items, active } = promotion;
  const shownItems = items.slice(0, SHOWN_OFFER_COUNT);
  const hiddenCount = items.length - shownItems.length;
  const products = useShopQuery(
    indexProducts,
    shownItems.map((item) => item.productId),
  );
  const isRunning = isPromotionRunning(promotion, today);
  return (
    <Card role="group" aria-label={name} gap="sm">
      <Touchable style={{ gap: SPACE.sm }} onPress={() => router.push(`/promotions/edit?id=${id}`)}>
        <Row>
          <Monogram icon="tag-outline" tone={isRunning ? 'accent' : 'muted'} />
          <Column gap="none" fill>
            <Row gap="sm">
              <Text variant="heading" fill>
                {name}
              </Text>
              <StateBadge promotion={promotion} today={today} />
            </Row>
            <Text variant="detail" tone="muted">
              {formatDateRange({ start, end })}
            </Text>
          </Column>
        </Row>
        {shownItems.map((item) => {
          const product = products?.[item.productId];
          return (
            product && (
              <OfferRow key={product.id} item={item} product={product} isRunning={isRunning} />
            )
          );
        })}
        {hiddenCount > 0 && (
          <Text variant="detail" tone="muted">
            {plural(hiddenCount, { one: 'and # more product', other: 'and # more products' })}
          </Text>
        )}
      </Touchable>
      {end >= today && (
        <View style={{ marginBottom: -SPACE.md }}>
          <Divider />
          <SwitchRow label={t`Switched on`} value={active} onChange={onToggle} />
        </View>
      )}
    </Card>
  );
}

function StateBadge({ promotion, today }: PromotionProps) {
  const { t } = useLingui();
  if (isPromotionRunning(promotion, today)) return <Badge label={t`Running`} />;
  if (promotion.end < today) return <Badge tone="muted" label={t`Ended`} />;
  return <Badge tone="muted" label={promotion.active ? t`Not started` : t`Paused`} />;
}

interface OfferRowProps {
  item: Promotion['items'][number];
  product: Product;
  isRunning: boolean;
}

function OfferRow({ item, product, isRunning }: OfferRowProps) {
  const unit = item.packPrice > 0 ? 'pack' : 'loose';
  return (
    <Row>
      <Text fill>{product.name}</Text>
      <Text variant="detail" tone="muted">
        <Money fen={item[`${unit}Price`]} tone={isRunning ? 'accent' : 'muted'} />/
        {getUnitName(unit, product)}
      </Text>
    </Row>
  );
}
