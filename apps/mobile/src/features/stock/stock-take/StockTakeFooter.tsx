import { useLingui } from '@lingui/react/macro';
import { Button, Column, Notice, Row, Text } from '@/ui';
import { ShareBar } from '../../charts/ShareBar';
import { useStockOverview } from '../../products/StockOverviewCard';

interface StockTakeFooterProps {
  countedCount: number;
  error: string | undefined;
  onStart: () => void;
  onFinish: () => unknown;
}

export function StockTakeFooter({ countedCount, error, onStart, onFinish }: StockTakeFooterProps) {
  const { t } = useLingui();
  if (countedCount === 0) {
    return (
      <>
        <Text
          variant="detail"
          tone="muted"
          align="center"
        >{t`You can keep selling, and finish later.`}</Text>
        <Button label={t`Start counting`} onPress={onStart} />
      </>
    );
  }
  return (
    <>
      <Notice message={error} />
      <Row gap="lg">
        <Progress countedCount={countedCount} />
        <Button
          icon="check"
          label={t({ message: 'Finish', context: 'stock-take' })}
          onPress={onFinish}
        />
      </Row>
    </>
  );
}

function Progress({ countedCount }: { countedCount: number }) {
  const { t } = useLingui();
  // An archived product can be counted by scanning it.
  const productCount = Math.max(countedCount, useStockOverview()?.productCount ?? 0);
  return (
    <Column gap="xs" fill>
      <Text variant="strong">{t`${countedCount} of ${productCount} counted`}</Text>
      <ShareBar value={countedCount} max={productCount} />
    </Column>
  );
}
