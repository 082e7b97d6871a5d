import { getShopDate } from '@books/ledger';
import { searchLots } from '@books/replica/queries/recall';
import type { Lot } from '@books/replica/queries/recall';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { DownloadNotice } from '@/features/spreadsheets/DownloadNotice';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import { Badge, EmptyState, ListRow, RecordList, Screen, SearchField, usePageLimit } from '@/ui';

export function LotsScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const lots = useShopQuery(searchLots, { search, limit });

  function renderLot({ batch, product }: Lot) {
    const date = getShopDate(batch.receivedAt, shop.utcOffsetMinutes);
    return (
      <ListRow
        title={product.name}
        badges={
          <Badge tone={batch.lot ? 'accent' : 'muted'} label={batch.lot || t`No lot number`} />
        }
        subtitle={joinDetails(product.spec, t`Came in on ${date}`)}
        onPress={() => router.push(`/recall/${encodeURIComponent(batch.id)}`)}
      />
    );
  }

  const toolbar = (
    <>
      <SearchField label={t`Lot number or product`} value={search} onChangeText={setSearch} />
      <DownloadNotice />
    </>
  );
  return (
    <Screen isList title={t`Recall`} toolbar={toolbar}>
      <RecordList
        items={lots}
        getKey={({ batch }) => batch.id}
        renderItem={renderLot}
        onEndReached={onEndReached}
        empty={
          <EmptyState
            icon="magnify-scan"
            title={t`No lot found`}
            message={t`Try the product's name. Enter lot numbers on purchases, so that you can see who bought each one.`}
          />
        }
      />
    </Screen>
  );
}
