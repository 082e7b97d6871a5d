import { getShopTimeOfDay } from '@books/ledger';
import { listSalesMissingBuyer } from '@books/replica/queries/buyers';
import type { SaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import { Badge, EmptyState, ListRow, RecordList, Screen, Text, usePageLimit } from '@/ui';
import { useDayGroups } from '../periods/use-day-groups';
import { describeMissingDetails } from './BuyerRow';
import { openBuyerForm } from './SaleBuyerCard';

export function MissingBuyersScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const { limit, onEndReached } = usePageLimit();
  const views = useShopQuery(listSalesMissingBuyer, { limit });
  const dayGroups = useDayGroups(({ sale }: SaleBuyerView) => sale.at);

  function renderSale({ sale, buyer, requirement, products }: SaleBuyerView) {
    const time = getShopTimeOfDay(sale.at, shop.utcOffsetMinutes);
    return (
      <ListRow
        title={joinDetails(...products.map(({ name }) => name))}
        badges={requirement === 'identity' && <Badge tone="debt" label={t`Restricted pesticide`} />}
        subtitle={joinDetails(time, buyer.name ?? t`Walk-in`)}
        description={describeMissingDetails(buyer, requirement)}
        onPress={() => openBuyerForm(sale.id)}
      >
        <Text variant="strong" tone="accent">{t`Fill in`}</Text>
      </ListRow>
    );
  }

  return (
    <Screen isList title={t`Missing buyers`}>
      <RecordList
        {...dayGroups}
        items={views}
        getKey={({ sale }) => sale.id}
        renderItem={renderSale}
        onEndReached={onEndReached}
        empty={
          <EmptyState
            icon="check"
            title={t`Every buyer is recorded`}
            message={t`A pesticide or seed sale that is saved without its buyer appears here, to complete later.`}
          />
        }
      />
    </Screen>
  );
}
