import { isBuyerComplete } from '@books/ledger';
import { getSaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { getDocumentHref } from '@/features/documents/document-links';
import { formatDateTime, joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import { ListRow, RowCard } from '@/ui';
import { BuyerRow } from './BuyerRow';

export function openBuyerForm(saleId: string): void {
  router.push(`/buyer-records/new?saleId=${saleId}`);
}

/** The buyer, on a saved sale's screen. Renders nothing for a sale without regulated goods. */
export function SaleBuyerCard({ saleId }: { saleId: string }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const view = useShopQuery(getSaleBuyerView, saleId);
  if (!view || view.requirement === 'none' || view.sale.status === 'void') return null;

  const { buyer, requirement } = view;
  const openRecord = (id: string) => router.push(getDocumentHref('buyerRecords', id));
  const shownRecord = isBuyerComplete(buyer, requirement) ? buyer.records.at(-1) : undefined;
  return (
    <RowCard>
      <BuyerRow
        buyer={buyer}
        requirement={requirement}
        onPress={() => (shownRecord ? openRecord(shownRecord.id) : openBuyerForm(saleId))}
      />
      {buyer.records
        .filter((record) => record !== shownRecord)
        .map((record) => (
          <ListRow
            key={record.id}
            icon="history"
            title={t`Earlier buyer details`}
            subtitle={joinDetails(record.name, formatDateTime(record.createdAt, shop))}
            onPress={() => openRecord(record.id)}
          />
        ))}
    </RowCard>
  );
}
