import { getRecall, getRecallRowKey } from '@books/replica/queries/recall';
import type { Recall } from '@books/replica/queries/recall';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop, useShopQueryResult } from '@/shop';
import { Card, Column, EmptyState, RecordList, Row, Screen, Section, Text } from '@/ui';
import { WorksheetActions } from '../legal-ledgers/WorksheetActions';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { HeroStat } from '../reports/HeroFigure';
import { DownloadNotice } from '../sync/DownloadNotice';
import { createRecallSheet, describeLot } from './recall-sheet';
import { RecallBuyerRow } from './RecallBuyerRow';

export function RecallScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const result = useShopQueryResult(getRecall, batchId);
  if (!result) return <Screen title={t`Recall`} />;
  const recall = result.value;
  if (!recall) return <NotFoundScreen />;

  const footer = recall.rows.length > 0 && (
    <WorksheetActions
      fileName={`${t`Recall list`} ${describeLot(recall)}`}
      rowCount={recall.rows.length}
      createSheet={() => createRecallSheet(recall, shop)}
    />
  );
  return (
    <Screen isList title={t`Recall`} footer={footer}>
      <RecordList
        items={recall.rows}
        getKey={getRecallRowKey}
        renderItem={(row) => <RecallBuyerRow {...row} />}
        header={<RecallSummary {...recall} />}
        empty={
          <EmptyState
            icon="check"
            title={t`No buyer holds this lot`}
            message={t`Take what is left of it off the shelf.`}
          />
        }
      />
    </Screen>
  );
}

function RecallSummary({ product, batch: { lot }, supplier, qtyIn, qtyLeft, rows }: Recall) {
  const { t } = useLingui();
  return (
    <Column>
      <DownloadNotice />
      <Card color="hero">
        <Column gap="none">
          <Text variant="title" tone="onHero">
            {product.name}
          </Text>
          <Text tone="onHero">{lot ? t`Lot ${lot}` : t`No lot number`}</Text>
          <Text variant="detail" tone="onHeroMuted">
            {joinDetails(product.spec, supplier?.name)}
          </Text>
        </Column>
        <Row align="flex-start" wrap>
          <HeroStat label={t`Came in`} text={formatStock(qtyIn, product)} />
          <HeroStat label={t`Still in the shop`} text={formatStock(qtyLeft, product)} />
          <HeroStat label={t`Buyers`} text={String(rows.length)} />
        </Row>
      </Card>
      {rows.length > 0 && <Section title={t`Who bought it, less returns`} />}
    </Column>
  );
}
