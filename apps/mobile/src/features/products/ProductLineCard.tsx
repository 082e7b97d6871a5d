import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Money, Row, SPACE, Text } from '@/ui';

interface ProductLineCardProps {
  name: string;
  details: string;
  /** The line's amount as typed so far. */
  amount?: number;
  onRemove?: () => void;
  children: ReactNode;
}

/** The fields of one product in a form, under its name. */
export function ProductLineCard({
  name,
  details,
  amount = 0,
  onRemove,
  children,
}: ProductLineCardProps) {
  const { t } = useLingui();
  return (
    <Card role="group" aria-label={name} gap="sm" style={styles.card}>
      <Row gap="xs" style={onRemove && styles.removableHeader}>
        <Column gap="none" fill>
          <Text variant="strong">{name}</Text>
          {details !== '' && (
            <Text variant="detail" tone="muted">
              {details}
            </Text>
          )}
        </Column>
        {amount > 0 && amount <= LIMITS.money && <Money fen={amount} />}
        {onRemove && (
          <IconButton icon="close" tone="muted" label={t`Remove ${name}`} onPress={onRemove} />
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md },
  removableHeader: { marginRight: -SPACE.md },
});
