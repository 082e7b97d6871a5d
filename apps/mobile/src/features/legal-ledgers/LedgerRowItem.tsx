import type { LegalLedgerRow } from '@books/replica/queries/legal-ledgers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { getDocumentHref } from '@/features/documents/document-links';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Text } from '@/ui';

export function LedgerRowItem({ line, product, qty, lots, buyer, supplier }: LegalLedgerRow) {
  const { t } = useLingui();
  const canOpen = useShop().hasPermission(supplier ? 'purchase' : 'member');
  const partyName = supplier?.name ?? buyer?.name;
  return (
    <ListRow
      title={product.name}
      subtitle={partyName}
      description={joinDetails(product.spec, ...lots.map((lot) => t`Lot ${lot}`))}
      badges={
        <>
          {qty < 0 && <Badge tone="debt" label={t`Goods returned`} />}
          {partyName === undefined && <Badge tone="debt" label={t`Buyer not recorded`} />}
        </>
      }
      onPress={
        canOpen ? () => router.push(getDocumentHref(line.collection, line.documentId)) : undefined
      }
    >
      <Text variant="strong">{formatStock(qty, product)}</Text>
    </ListRow>
  );
}
