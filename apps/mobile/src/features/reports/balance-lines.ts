import type { Requirement } from '@books/ledger';
import type { ShopBalances } from '@books/replica/queries/shop-balances';
import { t } from '@lingui/core/macro';
import type { MoneyLine } from './money-sheet';

interface BalanceLine extends MoneyLine {
  /** The screen that lists the parts of the balance, and what it takes to open it. */
  href: string;
  requirement?: Requirement;
  isDebt?: boolean;
}

const SUPPLIERS_LINK = { href: '/suppliers', requirement: 'purchase' } as const;

export function listBalanceLines(balances: ShopBalances, isCostVisible: boolean): BalanceLine[] {
  const { customerDebt, customerCredit, supplierDebt, supplierPrepayment, stockValue } = balances;
  const lines: BalanceLine[] = [
    {
      label: t`Owed by customers`,
      fen: customerDebt,
      href: '/customers?filter=owing',
      isDebt: true,
    },
    { label: t`Customers’ credit`, fen: customerCredit, href: '/customers?filter=inCredit' },
  ];
  if (!isCostVisible) return lines;
  lines.push({ label: t`Owed to suppliers`, fen: supplierDebt, ...SUPPLIERS_LINK, isDebt: true });
  if (supplierPrepayment > 0) {
    lines.push({ label: t`Prepaid to suppliers`, fen: supplierPrepayment, ...SUPPLIERS_LINK });
  }
  return [...lines, { label: t`Stock value`, fen: stockValue, href: '/reports/stock' }];
}
