import { EXPIRY_WARNING_DAYS } from '@books/ledger';
import { listExpiringBatches } from '@books/replica/queries/expiry';
import type { ExpiringBatch } from '@books/replica/queries/expiry';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatStock, joinDetails } from '@/i18n/formats';
import { useShopQuery, useToday } from '@/shop';
import {
  Button,
  createStylesHook,
  EmptyState,
  Notice,
  RecordList,
  Row,
  Screen,
  Section,
  SPACE,
  Text,
  Touchable,
  usePageLimit,
} from '@/ui';
import { describeLot } from '../stock/describe-lot';
import { ExpiryBadge } from './ExpiryBadge';
import { useWriteOff } from './use-write-off';

export function ExpiryScreen() {
  const { t } = useLingui();
  const { limit, onEndReached } = usePageLimit();
  const batches = useShopQuery(listExpiringBatches, useToday(), limit);
  const { writeOffBatch, canWriteOff, error } = useWriteOff();
  const dayCount = EXPIRY_WARNING_DAYS;
  return (
    <Screen isList title={t`Expiry`} footer={error && <Notice message={error} />}>
      <RecordList
        items={batches}
        getKey={(batch) => batch.id}
        getGroup={(batch) =>
          batch.isExpired ? t`Expired: take off the shelf` : t`Expiring within ${dayCount} days`
        }
        renderGroupHeader={(title) => <Section title={title} />}
        renderItem={(batch) => (
          <ExpiringBatchRow batch={batch}>
            {canWriteOff && (
              <Button
                variant={batch.isExpired ? 'danger' : 'secondary'}
                label={t({ message: 'Write off', context: 'stock' })}
                onPress={() => writeOffBatch(batch.product, batch)}
              />
            )}
          </ExpiringBatchRow>
        )}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t`Nothing is near its expiry`}
            message={t`Enter the expiry date on a purchase, and the batch appears here ${dayCount} days before it.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

function ExpiringBatchRow({ batch, children }: { batch: ExpiringBatch; children: ReactNode }) {
  const styles = useStyles();
  const { product, lot, expiresOn } = batch;
  return (
    <Row style={styles.row}>
      <Touchable style={styles.details} onPress={() => router.push(`/products/${product.id}`)}>
        <Row gap="none" wrap style={styles.heading}>
          <Text variant="strong">{product.name}</Text>
          <ExpiryBadge expiresOn={expiresOn} />
        </Row>
        <Text>{joinDetails(formatStock(batch.qtyLeft, product), product.spec)}</Text>
        <Text variant="detail" tone="muted">
          {describeLot({ lot, expiresOn })}
        </Text>
      </Touchable>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: SPACE.lg, backgroundColor: colors.surface },
  heading: { columnGap: SPACE.sm },
  details: { flex: 1, gap: 2, paddingVertical: SPACE.md },
}));
