import type { Visible } from '@books/ledger';
import type { Receipt } from '@books/replica/queries/receipts';
import { t } from '@lingui/core/macro';
import { useVisibility } from '@/shop';
import { Card, Column, Money, Monogram, Row, Stat, Text } from '@/ui';
import { ProfitToggle } from '../settings/ProfitToggle';
import { splitUnpaidAmount } from './receipt-slip';

interface Outcome {
  label: string;
  amount: number;
  isDebt?: boolean;
}

/** Confirms what the document did. A sale's cost and profit show here, and never on the paper. */
export function ReceiptSummary({ receipt }: { receipt: Receipt }) {
  const { document } = receipt;
  const { label, amount, isDebt } = getOutcome(receipt);
  return (
    <Card color="hero">
      <Row>
        <Monogram icon="check-bold" tone={isDebt ? 'debt' : 'accent'} isRound />
        <Column role="group" aria-label={label} gap="none" fill>
          <Text variant="strong" tone="onHeroMuted">
            {label}
          </Text>
          <Money fen={amount} variant="figure" tone="onHero" />
        </Column>
        {document.collection === 'sales' && <ProfitToggle tone="onHero" />}
      </Row>
      {document.collection === 'sales' && <SaleProfit sale={document} />}
    </Card>
  );
}

function getOutcome({ document, balanceAfter }: Receipt): Outcome {
  switch (document.collection) {
    case 'sales': {
      const { newDebt, usedCredit } = splitUnpaidAmount(document, balanceAfter);
      if (newDebt > 0) return { label: t`Recorded on credit`, amount: newDebt, isDebt: true };
      if (usedCredit > 0) return { label: t`Paid out of the prepayment`, amount: usedCredit };
      return { label: t`Payment received`, amount: document.paid };
    }
    case 'saleReturns':
      return { label: t`Goods taken back`, amount: document.total };
    case 'repayments':
      return {
        label: balanceAfter === 0 ? t`Paid, and nothing is owed` : t`Payment received`,
        amount: document.amount,
      };
  }
}

function SaleProfit({ sale }: { sale: Visible<'sales'> }) {
  if (!useVisibility().isProfitVisible) return null;
  return (
    <>
      <Row wrap>
        <ProfitStat label={t`Cost`} fen={sale.cost} />
        <ProfitStat label={t`Profit`} fen={sale.profit} />
      </Row>
      {sale.estimated && sale.cost !== undefined && (
        <Text variant="detail" tone="onHeroMuted">
          {t`Stock was short, so these are estimates until the next purchase.`}
        </Text>
      )}
    </>
  );
}

/** A device that may not read batch costs learns `fen` from the server. */
function ProfitStat({ label, fen }: { label: string; fen: number | undefined }) {
  return (
    <Stat label={label} tone="onHeroMuted">
      {fen === undefined ? (
        <Text tone="onHero">{t`After sync`}</Text>
      ) : (
        <Money fen={fen} variant="heading" tone="onHero" />
      )}
    </Stat>
  );
}
