import { calculateShare, formatMoney, getPackSize } from '@books/ledger';
import type { OpenBatch, Product } from '@books/replica/queries/products';
import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';
import { formatStock } from '@/i18n/formats';
import { Badge, ListRow, Text } from '@/ui';
import { useShortDate } from '../documents/use-short-date';
import { ExpiryBadge } from '../expiry/ExpiryBadge';
import { describeLot } from './describe-lot';

/** Returns a function that names a batch by its lot, or else by the date that it came in. */
export function useBatchName(): (batch: Pick<OpenBatch, 'lot' | 'receivedAt'>) => string {
  const formatDay = useShortDate();
  return ({ lot, receivedAt }) => {
    const date = formatDay(receivedAt);
    return lot ? t`Lot ${lot}` : t`From ${date}`;
  };
}

function describeBatch({ placeholder, supplierName, lot, expiresOn }: OpenBatch): string {
  if (placeholder) return t`The next purchase settles it`;
  return compact([supplierName, describeLot({ lot, expiresOn })]).join('\n');
}

function formatPackCost({ costIn, qtyIn }: OpenBatch, { perPack, packUnit }: Product) {
  if (costIn === undefined) return undefined;
  const packCost = calculateShare(Math.abs(costIn), getPackSize(perPack), Math.abs(qtyIn));
  return `${formatMoney(packCost)}/${packUnit}`;
}

interface BatchRowProps {
  batch: OpenBatch;
  product: Product;
  isCostVisible?: boolean;
  onPress?: () => void;
}

export function BatchRow({ batch, product, isCostVisible, onPress }: BatchRowProps) {
  const getBatchName = useBatchName();
  const badges = (
    <>
      {batch.placeholder && <Badge tone="debt" label={t`Sold short`} />}
      {batch.expiresOn ? <ExpiryBadge expiresOn={batch.expiresOn} /> : null}
    </>
  );
  return (
    <ListRow
      title={getBatchName({ receivedAt: batch.receivedAt })}
      subtitle={describeBatch(batch)}
      badges={badges}
      onPress={onPress}
    >
      <Text variant="strong" tone={batch.placeholder ? 'debt' : 'text'}>
        {formatStock(batch.qtyLeft, product)}
      </Text>
      {isCostVisible && (
        <Text variant="detail" tone="muted">
          {formatPackCost(batch, product)}
        </Text>
      )}
    </ListRow>
  );
}
