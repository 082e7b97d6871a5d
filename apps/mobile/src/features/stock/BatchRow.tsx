import { calculateShare, formatMoney, getPackSize, getShopDate } from '@books/ledger';
import type { OpenBatch, Product } from '@books/replica/queries/products';
import { t } from '@lingui/core/macro';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Text } from '@/ui';
import { ExpiryBadge } from '../expiry/ExpiryBadge';

/** Names a batch by its lot, or else by the date that it came in. */
export function getBatchName(
  { lot, receivedAt }: OpenBatch,
  { utcOffsetMinutes }: { utcOffsetMinutes: number },
): string {
  const date = getShopDate(receivedAt, utcOffsetMinutes);
  return lot ? t`Lot ${lot}` : t`Came in on ${date}`;
}

function describeBatch({ placeholder, supplierName, lot, expiresOn }: OpenBatch): string {
  if (placeholder) return t`The next purchase settles it`;
  const lines = [
    joinDetails(supplierName, lot && t`Lot ${lot}`),
    expiresOn && t`Good until ${expiresOn}`,
  ];
  return lines.filter(Boolean).join('\n');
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
  const { shop } = useShop();
  const badges = (
    <>
      {batch.placeholder && <Badge tone="debt" label={t`Sold short`} />}
      {batch.expiresOn ? <ExpiryBadge expiresOn={batch.expiresOn} /> : null}
    </>
  );
  return (
    <ListRow
      title={getShopDate(batch.receivedAt, shop.utcOffsetMinutes)}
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
