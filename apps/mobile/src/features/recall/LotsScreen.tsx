import { searchLots } from '@books/replica/queries/recall';
import type { Lot } from '@books/replica/queries/recall';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShopSearch } from '@/shop';
import {
  Badge,
  EmptyState,
  ListRow,
  RecordList,
  Screen,
  SearchField,
  Text,
  usePageLimit,
} from '@/ui';
import { useDayGroups } from '../periods/use-day-groups';
import { ProductIcon } from '../products/ProductIcon';
import { DownloadNotice } from '../sync/DownloadNotice';

export function LotsScreen() {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const lots = useShopSearch(searchLots, { search, limit });
  const dayGroups = useDayGroups(({ batch }: Lot) => batch.receivedAt);

  const toolbar = (
    <>
      <SearchField label={t`Lot number or product`} value={search} onChangeText={setSearch} />
      <DownloadNotice />
    </>
  );
  const hint = (
    <Text variant="detail" tone="muted">
      {t`Lots by the day they came in. Tap one to see who bought it.`}
    </Text>
  );
  return (
    <Screen isList title={t`Recall`} toolbar={toolbar}>
      <RecordList
        {...lots}
        {...dayGroups}
        getKey={({ batch }) => batch.id}
        header={!search && lots.items?.length ? hint : undefined}
        renderItem={(lot) => <LotRow {...lot} />}
        onEndReached={onEndReached}
        empty={
          <EmptyState
            icon="magnify-scan"
            title={search ? t`No lot found` : t`No lots yet`}
            message={
              search
                ? t`Check the lot number, or search by the product’s name.`
                : t`Enter lot numbers on your purchases, and this page shows who bought each lot.`
            }
          />
        }
      />
    </Screen>
  );
}

function LotRow({ batch: { id, lot }, product }: Lot) {
  const { t } = useLingui();
  return (
    <ListRow
      leading={<ProductIcon kind={product.kind} />}
      title={product.name}
      badges={lot ? <Badge label={t`Lot ${lot}`} /> : null}
      subtitle={product.spec}
      onPress={() => router.push(`/recall/${encodeURIComponent(id)}`)}
    />
  );
}
