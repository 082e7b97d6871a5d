import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Button, Money, Notice, Row, Stat, Text } from '@/ui';

interface TotalFooterProps {
  total: number;
  /** An error of the lines as a whole, which has no field to stand beside. */
  error: string | undefined;
  onContinue: () => unknown;
}

export function TotalFooter({ total, error, onContinue }: TotalFooterProps) {
  const { t } = useLingui();
  const isTooLarge = total > LIMITS.money;
  return (
    <>
      <Notice message={error} />
      <Row>
        <Stat label={t`Total`}>
          {isTooLarge ? (
            <Text tone="danger">{t`This number is too large`}</Text>
          ) : (
            <Money fen={total} variant="title" />
          )}
        </Stat>
        <Button fill label={t`Next`} isDisabled={isTooLarge} onPress={onContinue} />
      </Row>
    </>
  );
}
