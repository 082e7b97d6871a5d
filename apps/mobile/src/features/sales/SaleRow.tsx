import { formatMoney, getShopTimeOfDay } from '@books/ledger';
import type { SaleView } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatLineQuantity, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Money, Text } from '@/ui';
import { getTenderName } from '../documents/tenders';

const SUMMARY_LINE_COUNT = 2;

export function SaleRow({ view: { sale, customer, products } }: { view: SaleView }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const isVoid = sale.status === 'void';
  const owed = formatMoney(sale.total - sale.paid);
  const goods = sale.lines.slice(0, SUMMARY_LINE_COUNT).map((line) => {
    const product = products[line.productId];
    return `${product?.name ?? ''} ${formatLineQuantity(line, product)}`;
  });
  return (
    <ListRow
      title={customer?.name ?? t`Walk-in`}
      subtitle={joinDetails(
        getShopTimeOfDay(sale.at, shop.utcOffsetMinutes),
        ...goods,
        sale.lines.length > goods.length && '…',
      )}
      badges={isVoid && <Badge tone="muted" label={t`Voided`} />}
      onPress={() => router.push(`/sales/${sale.id}`)}
    >
      <Money fen={sale.total} variant="heading" isStruckOut={isVoid} />
      {sale.paid < sale.total ? (
        <Text variant="detail" tone="debt">{t`Credit ${owed}`}</Text>
      ) : (
        <Text variant="detail" tone="muted">
          {getTenderName(sale)}
        </Text>
      )}
    </ListRow>
  );
}
