import { formatMoney, listSalePayments } from '@books/ledger';
import type { Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { Money, Text } from '@/ui';
import { getTenderName } from '../documents/tenders';

/** The right side of a sale's row: its total, over its payment methods or the part on credit. */
export function SaleTotal({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const { total, paid } = sale;
  if (sale.status === 'void')
    return <Money fen={total} variant="heading" tone="muted" isStruckOut />;
  const owed = formatMoney(total - paid);
  return (
    <>
      <Money fen={total} variant="heading" />
      <Text variant="detail" tone={paid < total ? 'debt' : 'muted'} align="right">
        {paid < total ? t`Credit ${owed}` : listSalePayments(sale).map(getTenderName).join(' + ')}
      </Text>
    </>
  );
}
