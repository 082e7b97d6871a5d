import { EXPIRY_WARNING_DAYS } from '@books/ledger';
import { listExpiringBatches } from '@books/replica/queries/expiry';
import type { ExpiringBatch } from '@books/replica/queries/expiry';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatStock } from '@/i18n/formats';
import { useShopQuery, useToday } from '@/shop';
import {
  Button,
  createStylesHook,
  EmptyState,
  ListRow,
  Notice,
  RecordList,
  Row,
  Screen,
  Section,
  SPACE,
  Text,
  usePageLimit,
} from '@/ui';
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
                label={t`Stock loss`}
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
  const { t } = useLingui();
  const styles = useStyles();
  const { product, lot, expiresOn } = batch;
  return (
    <>
      <ListRow
        title={product.name}
        subtitle={product.spec}
        description={lot && t`Lot ${lot}`}
        onPress={() => router.push(`/products/${product.id}`)}
      >
        <Text variant="strong">{formatStock(batch.qtyLeft, product)}</Text>
        <ExpiryBadge expiresOn={expiresOn} />
      </ListRow>
      <Row style={styles.actions}>
        <Text fill>{t`Good until ${expiresOn}`}</Text>
        {children}
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    backgroundColor: colors.surface,
  },
}));
