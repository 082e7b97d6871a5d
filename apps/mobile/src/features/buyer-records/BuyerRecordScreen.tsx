import { getCurrentSaleBuyerView } from '@books/replica/queries/buyers';
import type { BuyerRecord } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRecord, useShopQuery } from '@/shop';
import { Card, Row, Stat, Text } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { HeroStat } from '../reports/HeroFigure';
import { RegulatedSaleCard } from './RegulatedSaleCard';

export function BuyerRecordScreen() {
  const result = useRecord('buyerRecords', useLocalSearchParams<{ id: string }>().id);
  const record = result?.value;
  const view = useShopQuery(getCurrentSaleBuyerView, record?.saleId);
  if (!record) return result ? <NotFoundScreen /> : null;

  return (
    <DocumentScreen collection="buyerRecords" document={record}>
      <BuyerCard {...record} />
      {view && (
        <RegulatedSaleCard
          {...view}
          onPress={() => router.push(getDocumentHref('sales', view.sale.id))}
        />
      )}
    </DocumentScreen>
  );
}

function BuyerCard({ name, phone, hasIdNumber, idNumber, crop, purpose }: BuyerRecord) {
  const { t } = useLingui();
  const details = [
    { label: t`Buyer's phone`, text: phone },
    { label: t`ID number`, text: hasIdNumber ? (idNumber ?? t`On record`) : undefined },
    { label: t`Crop`, text: crop },
    { label: t`Purpose`, text: purpose },
  ].filter(({ text }) => text);
  return (
    <Card color="hero">
      <Stat label={t`Buyer's name`} tone="onHeroMuted">
        <Text variant="figure" tone="onHero">
          {name}
        </Text>
      </Stat>
      {details.length > 0 && (
        <Row wrap>
          {details.map((detail) => (
            <HeroStat key={detail.label} {...detail} />
          ))}
        </Row>
      )}
    </Card>
  );
}
