import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Column, IconButton, Money, Row, SPACE, Text } from '@/ui';

interface LineHeaderProps {
  name: string;
  details: string;
  amount: number;
  onRemove?: () => void;
}

/** The top of a form's line: the product, and the amount as typed so far. */
export function LineHeader({ name, details, amount, onRemove }: LineHeaderProps) {
  const { t } = useLingui();
  return (
    <Row gap="xs" style={onRemove && { marginRight: -SPACE.md }}>
      <Column gap="none" fill>
        <Text variant="strong">{name}</Text>
        {details ? (
          <Text variant="detail" tone="muted">
            {details}
          </Text>
        ) : null}
      </Column>
      {amount > 0 && amount <= LIMITS.money && <Money fen={amount} />}
      {onRemove && (
        <IconButton icon="close" tone="muted" label={t`Remove ${name}`} onPress={onRemove} />
      )}
    </Row>
  );
}
