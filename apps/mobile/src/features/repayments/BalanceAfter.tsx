import { useLingui } from '@lingui/react/macro';
import { MoneyRow } from '../documents/MoneyRow';

/** Previews the balance that saving a form leaves. */
export function BalanceAfter({ balance }: { balance: number }) {
  const { t } = useLingui();
  return (
    <MoneyRow
      label={balance < 0 ? t`Prepaid afterwards` : t`Owed afterwards`}
      fen={Math.abs(balance)}
      variant="heading"
      tone={balance > 0 ? 'debt' : 'accent'}
    />
  );
}
