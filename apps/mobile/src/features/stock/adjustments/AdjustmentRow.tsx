import type { Product } from '@books/replica/queries/products';
import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import { getDocumentHref } from '@/features/documents/document-links';
import { joinDetails } from '@/i18n/formats';
import { ListRow, Monogram, Text } from '@/ui';
import type { IconName } from '@/ui';
import { VoidBadge } from '../../documents/VoidBadge';
import { formatStockChange, getMovementName } from '../stock-formats';
import type { Adjustment } from './adjustment-form';

const KIND_ICONS: Record<Adjustment['kind'], IconName> = {
  loss: 'package-variant-closed-remove',
  count: 'clipboard-check-outline',
  opening: 'package-variant-closed-plus',
};

export function AdjustmentRow({
  adjustment,
}: {
  adjustment: Adjustment & { products: Product[] };
}) {
  const {
    id,
    kind,
    reason,
    status,
    lines,
    products: [product],
  } = adjustment;
  const isVoid = status === 'void';
  const productCount = lines.length;
  const onlyLine = productCount === 1 ? lines[0] : undefined;
  return (
    <ListRow
      leading={<Monogram icon={KIND_ICONS[kind]} tone={kind === 'loss' ? 'debt' : 'accent'} />}
      title={
        onlyLine && product
          ? product.name
          : plural(productCount, { one: '# product', other: '# products' })
      }
      subtitle={joinDetails(getMovementName(kind), reason)}
      badges={<VoidBadge document={adjustment} />}
      onPress={() => router.push(getDocumentHref('adjustments', id))}
    >
      {onlyLine && (
        <Text variant="strong" tone={isVoid ? 'muted' : 'text'} isStruckOut={isVoid}>
          {formatStockChange(onlyLine.delta, product)}
        </Text>
      )}
    </ListRow>
  );
}
