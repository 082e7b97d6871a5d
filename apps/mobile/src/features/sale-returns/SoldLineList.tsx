import { getShopDate } from '@books/ledger';
import { listSoldLines } from '@books/replica/queries/sale-returns';
import type { SoldLine } from '@books/replica/queries/sale-returns';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatDayHeading, formatStock, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery, useToday } from '@/shop';
import { Badge, EmptyState, ListRow, RecordList, Section, usePageLimit } from '@/ui';
import { formatLineTerms } from '../sales/line-inputs';

/** Sold lines by day, newest first. Pressing one starts a return on its sale. */
export function SoldLineList(filter: { customerId?: string; productId?: string }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const today = useToday();
  const { limit, onEndReached } = usePageLimit();
  const soldLines = useShopQuery(listSoldLines, { ...filter, limit });
  return (
    <RecordList
      items={soldLines}
      getKey={({ sale, lineIndex }) => `${sale.id}/${lineIndex}`}
      getGroup={({ sale }) => getShopDate(sale.at, shop.utcOffsetMinutes)}
      renderGroupHeader={(date) => <Section title={formatDayHeading(date, today)} />}
      renderItem={(soldLine) => <SoldLineRow {...soldLine} />}
      empty={
        <EmptyState
          icon="magnify"
          title={t`No sale matches`}
          message={t`Goods sold before the app can go back without a sale.`}
        />
      }
      onEndReached={onEndReached}
    />
  );
}

function SoldLineRow({ sale, line, returnedQty, product, customer }: SoldLine) {
  const { t } = useLingui();
  const returned = formatStock(returnedQty, product);
  return (
    <ListRow
      title={product?.name ?? ''}
      subtitle={joinDetails(
        customer?.name ?? t`Walk-in`,
        customer?.village,
        formatLineTerms(line, product),
      )}
      badges={returnedQty > 0 && <Badge tone="debt" label={t`Returned ${returned}`} />}
      onPress={returnedQty < line.qty ? () => router.setParams({ saleId: sale.id }) : undefined}
    />
  );
}
