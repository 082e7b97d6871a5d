import { getShopDate } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { listAdjustments } from '@books/replica/queries/stock';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { formatDayHeading } from '@/i18n/formats';
import { useShop, useShopQuery, useToday } from '@/shop';
import { Button, EmptyState, RecordList, Row, Screen, Section, usePageLimit } from '@/ui';
import { ProductSearchSheet } from '../../products/ProductSearchSheet';
import { AdjustmentRow } from './AdjustmentRow';

export function AdjustmentsScreen() {
  const { t } = useLingui();
  const { shop, canMakeChange } = useShop();
  const today = useToday();
  const { limit, onEndReached } = usePageLimit();
  const adjustments = useShopQuery(listAdjustments, limit);
  return (
    <Screen
      isList
      title={t`Counts and losses`}
      footer={canMakeChange('adjustment.post') && <AdjustmentActions />}
    >
      <RecordList
        items={adjustments}
        getKey={(adjustment) => adjustment.id}
        getGroup={(adjustment) => getShopDate(adjustment.at, shop.utcOffsetMinutes)}
        renderGroupHeader={(date) => <Section title={formatDayHeading(date, today)} />}
        renderItem={(adjustment) => <AdjustmentRow adjustment={adjustment} />}
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            title={t`No counts or losses yet`}
            message={t`Record damaged goods as a loss, and count when the shelf and the books differ.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

function AdjustmentActions() {
  const { t } = useLingui();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openLossForm(product: Product): void {
    setIsPickerOpen(false);
    router.push(`/adjustments/new?productId=${product.id}`);
  }

  return (
    <>
      <Row>
        <Button
          fill
          variant="secondary"
          label={t`Stock-take`}
          onPress={() => router.dismissTo('/stock-take')}
        />
        <Button fill label={t`Record a loss`} onPress={() => setIsPickerOpen(true)} />
      </Row>
      {isPickerOpen && (
        <ProductSearchSheet onPick={openLossForm} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
