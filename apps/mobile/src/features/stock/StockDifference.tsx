import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { formatStock } from '@/i18n/formats';
import { Text } from '@/ui';

/** How a count compares with the books. */
export function StockDifference({
  difference,
  product,
}: {
  difference: number;
  product: Product | undefined;
}) {
  const { t } = useLingui();
  if (difference === 0) return <Text tone="accent">{t`Matches`}</Text>;
  const quantity = formatStock(Math.abs(difference), product);
  return (
    <Text variant="strong" tone={difference > 0 ? 'accent' : 'debt'}>
      {difference > 0 ? t`${quantity} over` : t`${quantity} short`}
    </Text>
  );
}
