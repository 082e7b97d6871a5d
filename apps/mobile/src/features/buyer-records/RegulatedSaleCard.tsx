import type { SaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { formatDateTime, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { ListRow, RowCard } from '@/ui';

interface RegulatedSaleCardProps extends Pick<SaleBuyerView, 'sale' | 'products'> {
  onPress?: () => void;
}

/** The sale that a buyer record belongs to, named by its regulated `products`. */
export function RegulatedSaleCard({ sale, products, onPress }: RegulatedSaleCardProps) {
  const { t } = useLingui();
  const { shop } = useShop();
  return (
    <RowCard>
      <ListRow
        icon="receipt-text-outline"
        title={joinDetails(...products.map(({ name }) => name)) || t`Sale`}
        subtitle={joinDetails(formatDateTime(sale.at, shop), sale.receiptNumber)}
        onPress={onPress}
      />
    </RowCard>
  );
}
