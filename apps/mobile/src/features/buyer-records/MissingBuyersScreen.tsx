import { listSalesMissingBuyer } from '@books/replica/queries/buyers';
import type { SaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { formatDateTime, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import { Badge, EmptyState, ListRow, RecordList, Screen, usePageLimit } from '@/ui';
import { describeMissingDetails } from './BuyerRow';
import { openBuyerForm } from './SaleBuyerCard';

export function MissingBuyersScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const { limit, onEndReached } = usePageLimit();
  const views = useShopQuery(listSalesMissingBuyer, { limit });

  function renderSale({ sale, buyer, requirement, products }: SaleBuyerView) {
    const details = joinDetails(formatDateTime(sale.at, shop), buyer.name ?? t`Walk-in`);
    return (
      <ListRow
        title={joinDetails(...products.map(({ name }) => name))}
        badges={requirement === 'identity' && <Badge tone="debt" label={t`Restricted pesticide`} />}
        subtitle={`${details}\n${describeMissingDetails(buyer, requirement)}`}
        onPress={() => openBuyerForm(sale.id)}
      />
    );
  }

  return (
    <Screen isList title={t`Buyers to record`}>
      <RecordList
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
