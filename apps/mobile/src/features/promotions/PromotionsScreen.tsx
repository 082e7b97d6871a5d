import { listPromotions } from '@books/replica/queries/promotions';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useSaveChanges, useShopQuery, useToday } from '@/shop';
import { Button, EmptyState, Notice, RecordList, Screen, usePageLimit } from '@/ui';
import { PromotionCard } from './PromotionCard';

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
            message={t`Choose the dates, products and prices, and bills use them automatically.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}
