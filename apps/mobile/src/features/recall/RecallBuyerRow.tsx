import { getShopDate } from '@books/ledger';
import type { RecallRow } from '@books/replica/queries/recall';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Column, createStylesHook, ListRow, Row, Text } from '@/ui';
import { CallButton } from '../customers/CallButton';
import { getDocumentHref } from '../documents/document-links';

/** Opens the buyer's latest sale. The call button stands beside the row, because buttons cannot nest. */
export function RecallBuyerRow({ buyer, product, qty, latestSale }: RecallRow) {
  const { t } = useLingui();
  const styles = useStyles();
  const { shop } = useShop();
  const { name = t`Buyer not recorded`, phone, customer } = buyer;
  return (
    <Row gap="none" style={styles.row}>
      <Column fill>
        <ListRow
          title={joinDetails(name, customer?.village)}
          subtitle={phone || t`No phone number`}
          onPress={() => router.push(getDocumentHref('sales', latestSale.id))}
        >
          <Text variant="strong">{formatStock(qty, product)}</Text>
          <Text variant="detail" tone="muted">
            {getShopDate(latestSale.at, shop.utcOffsetMinutes)}
          </Text>
        </ListRow>
      </Column>
      <CallButton name={name} phone={phone} />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ row: { backgroundColor: colors.surface } }));
