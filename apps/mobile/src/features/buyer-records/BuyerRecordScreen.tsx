import { getCurrentSaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { getDocumentHref } from '@/features/documents/document-links';
import { DocumentScreen } from '@/features/documents/DocumentScreen';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { useRecord, useShopQuery } from '@/shop';
import { Card, DetailRow, ListRow } from '@/ui';

export function BuyerRecordScreen() {
  const { t } = useLingui();
  const result = useRecord('buyerRecords', useLocalSearchParams<{ id: string }>().id);
  const record = result?.value;
  const sale = useShopQuery(getCurrentSaleBuyerView, record?.saleId)?.sale;
  if (!record) return result ? <NotFoundScreen /> : null;

  const details = [
    [t`Buyer's name`, record.name],
    [t`Buyer's phone`, record.phone],
    [t`ID number`, record.hasIdNumber && (record.idNumber ?? t`On record`)],
    [t`Crop`, record.crop],
    [t`Purpose`, record.purpose],
  ] as const;
  return (
    <DocumentScreen
      collection="buyerRecords"
      document={record}
      actions={
        sale && (
          <ListRow
            icon="receipt-text-outline"
            title={t`Open the sale`}
            onPress={() => router.push(getDocumentHref('sales', sale.id))}
          />
        )
      }
    >
      <Card>
        {details.map(([label, value]) =>
          value ? (
            <DetailRow key={label} label={label}>
              {value}
            </DetailRow>
          ) : null,
        )}
      </Card>
    </DocumentScreen>
  );
}
