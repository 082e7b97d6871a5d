import { formatMargin, formatMoney, listSalePayments, negateInteger } from '@books/ledger';
import type { Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { useVisibility } from '@/shop';
import { Card, DetailRow, Text } from '@/ui';
import { AmountCard } from '../documents/AmountCard';
import { MoneyRow } from '../documents/MoneyRow';
import { getTenderName } from '../documents/tenders';
import { HeroStat } from '../reports/HeroFigure';

/** A sale's total, and how it was settled. */
export function SaleAmountCard({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const { total, paid } = sale;
  const payments = listSalePayments(sale).filter(({ amount }) => amount > 0);
  return (
    <AmountCard label={t`Total`} fen={total} document={sale}>
      {paid === 0 && <HeroStat label={t`Amount paid`} text={formatMoney(paid)} />}
      {payments.map((payment, index) => {
        const method = getTenderName(payment);
        return (
          <HeroStat key={index} label={t`${method} payment`} text={formatMoney(payment.amount)} />
        );
      })}
      {paid < total && <HeroStat label={t`On credit`} text={formatMoney(total - paid)} />}
    </AmountCard>
  );
}

/** A sale's discount, who collected it and, for those who may see them, its cost and profit. */
export function SaleDetailsCard({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const { discount, collectedBy, status } = sale;
  const isProfitShown = useVisibility().isProfitVisible && status === 'posted';
  if (discount === 0 && !collectedBy && !isProfitShown) return null;
  return (
    <Card>
      {discount > 0 && <MoneyRow label={t`Discount`} fen={negateInteger(discount)} />}
      {isProfitShown && <ProfitRows sale={sale} />}
      {collectedBy ? <DetailRow label={t`Collected by`}>{collectedBy}</DetailRow> : null}
    </Card>
  );
}

function ProfitRows({ sale: { total, cost, profit, estimated } }: { sale: Sale }) {
  const { t } = useLingui();
  // A device that may not hold batch costs gets a sale's cost from the server.
  if (cost === undefined || profit === undefined) {
    return <Text tone="muted">{t`Cost and profit appear after the next sync.`}</Text>;
  }
  return (
    <>
      <MoneyRow label={t`Cost`} fen={cost} />
      <MoneyRow
        label={estimated ? t`Estimated profit` : t`Profit`}
        fen={profit}
        variant="heading"
        tone={profit < 0 ? 'debt' : 'accent'}
      />
      <DetailRow label={t`Margin`}>{formatMargin(profit, total)}</DetailRow>
      {estimated && (
        <Text variant="detail" tone="muted">
          {t`Some goods were sold without stock, at their last cost. The next purchase settles the figure.`}
        </Text>
      )}
    </>
  );
}
