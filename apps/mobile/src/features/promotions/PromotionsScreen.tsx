import { isPromotionRunning } from '@books/ledger';
import { listPromotions } from '@books/replica/queries/promotions';
import type { Promotion } from '@books/replica/queries/promotions';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useSaveChanges, useShopQuery, useToday } from '@/shop';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  ListRow,
  Notice,
  RecordList,
  Screen,
  SPACE,
  SwitchRow,
  usePageLimit,
} from '@/ui';

export function PromotionsScreen() {
  const { t } = useLingui();
  const today = useToday();
  const { limit, onEndReached } = usePageLimit();
  const promotions = useShopQuery(listPromotions, today, limit);
  const { saveChanges, error } = useSaveChanges();
  const footer = (
    <>
      <Notice message={error} />
      <Button
        icon="plus"
        label={t`New promotion`}
        onPress={() => router.push('/promotions/edit')}
      />
    </>
  );
  return (
    <Screen isList title={t`Promotions`} footer={footer}>
      <RecordList
        items={promotions}
        getKey={(promotion) => promotion.id}
        getGroup={(promotion) => promotion.id}
        renderItem={(promotion) => (
          <PromotionCard
            promotion={promotion}
            today={today}
            onToggle={(active) =>
              saveChanges([{ type: 'promotion.save', data: { id: promotion.id, active } }])
            }
          />
        )}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t`No promotions yet`}
            message={t`Choose the dates, products and prices, and bills use them by themselves.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

interface PromotionProps {
  promotion: Promotion;
  today: string;
}

function PromotionCard({
  promotion,
  today,
  onToggle,
}: PromotionProps & { onToggle: (active: boolean) => unknown }) {
  const { t } = useLingui();
  const { id, name, start, end, items, active } = promotion;
  const productCount = items.length;
  return (
    <Card role="group" aria-label={name} padding="none" gap="none">
      <ListRow
        title={name}
        subtitle={`${start} – ${end}\n${plural(productCount, { one: '# product', other: '# products' })}`}
        badges={<StateBadge promotion={promotion} today={today} />}
        onPress={() => router.push(`/promotions/edit?id=${id}`)}
      />
      {end >= today && (
        <>
          <Divider />
          <Column style={{ paddingHorizontal: SPACE.lg }}>
            <SwitchRow label={t`Switched on`} value={active} onChange={onToggle} />
          </Column>
        </>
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
