import { getShopDate } from '@books/ledger';
import { getRecall, getRecallRowKey } from '@books/replica/queries/recall';
import type { Recall, RecallRow } from '@books/replica/queries/recall';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { CallButton } from '@/features/customers/CallButton';
import { getDocumentHref } from '@/features/documents/document-links';
import { listBuyerColumns, listQuantityColumns } from '@/features/legal-ledgers/ledger-columns';
import { WorksheetActions } from '@/features/legal-ledgers/WorksheetActions';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { DownloadNotice } from '@/features/spreadsheets/DownloadNotice';
import { createColumn, createWorksheet } from '@/features/spreadsheets/worksheet';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop, useShopQueryResult } from '@/shop';
import {
  Card,
  Column,
  EmptyState,
  ListRow,
  RecordList,
  Row,
  Screen,
  Section,
  SPACE,
  Stat,
  Text,
  useTheme,
} from '@/ui';

export function RecallScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const result = useShopQueryResult(getRecall, batchId);
  if (!result) return <Screen title={t`Recall`} />;
  if (!result.value) return <NotFoundScreen />;

  const { product, batch, rows } = result.value;
  const title = t`Recall list`;
  const subject = joinDetails(product.name, product.spec, batch.lot);
  const createSheet = () =>
    createWorksheet<RecallRow>({
      name: title,
      titleLines: [title, joinDetails(shop.name, subject, product.manufacturer)],
      rows,
      columns: [
        ...listBuyerColumns(),
        ...listQuantityColumns(),
        createColumn(t`Last bought on`, 'date', ({ latestSale }) =>
          getShopDate(latestSale.at, shop.utcOffsetMinutes),
        ),
      ],
    });

  return (
    <Screen
      isList
      title={t`Recall`}
      footer={
        rows.length > 0 && (
          <WorksheetActions
            fileName={`${title} ${subject}`}
            rowCount={rows.length}
            createSheet={createSheet}
          />
        )
      }
    >
      <RecordList
        items={rows}
        getKey={getRecallRowKey}
        renderItem={(row) => <RecallRowItem {...row} />}
        header={<RecallSummary {...result.value} />}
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

function RecallSummary({ product, batch, supplier, qtyIn, qtyLeft, rows }: Recall) {
  const { t } = useLingui();
  const figures = [
    [t`Came in`, formatStock(qtyIn, product)],
    [t`Still in the shop`, formatStock(qtyLeft, product)],
    [t`Buyers`, String(rows.length)],
  ] as const;
  return (
    <Column style={{ paddingBottom: SPACE.sm }}>
      <DownloadNotice />
      <Card color="hero">
        <Column gap="none">
          <Text variant="title" tone="onHero">
            {product.name}
          </Text>
          <Text tone="onHeroMuted">
            {joinDetails(batch.lot || t`No lot number`, product.spec, supplier?.name)}
          </Text>
        </Column>
        <Row align="flex-start" wrap>
          {figures.map(([label, value]) => (
            <Stat key={label} tone="onHeroMuted" label={label}>
              <Text variant="heading" tone="onHero">
                {value}
              </Text>
            </Stat>
          ))}
        </Row>
      </Card>
      <Section title={t`Who bought it, less returns`} />
    </Column>
  );
}

function RecallRowItem({ buyer, product, qty, latestSale }: RecallRow) {
  const { t } = useLingui();
  const { name = t`Buyer not recorded`, phone, customer } = buyer;
  const date = getShopDate(latestSale.at, useShop().shop.utcOffsetMinutes);
  return (
    <Row gap="none" style={{ backgroundColor: useTheme().colors.surface }}>
      <Column fill>
        <ListRow
          title={joinDetails(name, customer?.village)}
          subtitle={`${phone || t`No phone number`}\n${date}`}
          onPress={() => router.push(getDocumentHref('sales', latestSale.id))}
        >
          <Text variant="strong">{formatStock(qty, product)}</Text>
        </ListRow>
      </Column>
      <CallButton name={name} phone={phone} />
    </Row>
  );
}
