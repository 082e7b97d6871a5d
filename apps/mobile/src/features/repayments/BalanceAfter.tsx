import { useLingui } from '@lingui/react/macro';
import { DetailRow, Money } from '@/ui';

/** Previews the balance that saving a form leaves. */
export function BalanceAfter({ balance }: { balance: number }) {
  const { t } = useLingui();
  return (
    <DetailRow label={balance < 0 ? t`Prepaid afterwards` : t`Owed afterwards`}>
      <Money fen={Math.abs(balance)} variant="heading" tone={balance > 0 ? 'debt' : 'accent'} />
    </DetailRow>
  );
}
