import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ListRow, Monogram, RowCard } from '@/ui';
import { FigureRow } from '../reports/FigureRow';

/** Only the owner's devices receive held changes, so `count` is 0 on any other. */
export function HeldChangesRow({ count }: { count: number }) {
  const { t } = useLingui();
  if (count === 0) return null;
  return (
    <RowCard>
      <ListRow
        leading={<Monogram icon="inbox-outline" tone="debt" />}
        tone="debt"
        title={plural(count, {
          one: '# record needs your review',
          other: '# records need your review',
        })}
        subtitle={t`Not in the books until you accept them`}
        onPress={() => router.push('/held-changes')}
      />
    </RowCard>
  );
}

export function MissingBuyersRow({ saleCount }: { saleCount: number }) {
  const { t } = useLingui();
  if (saleCount === 0) return null;
  return (
    <RowCard>
      <ListRow
        leading={<Monogram icon="account-alert-outline" tone="debt" />}
        title={plural(saleCount, { one: '# sale lacks a buyer', other: '# sales lack a buyer' })}
        subtitle={t`Pesticide and seed, 30 days`}
        onPress={() => router.push('/buyer-records')}
      />
    </RowCard>
  );
}

export function DebtRow({ debt, debtorCount }: { debt: number; debtorCount: number }) {
  const { t } = useLingui();
  const debtors = plural(debtorCount, { one: '# customer', other: '# customers' });
  return (
    <RowCard>
      <FigureRow
        title={t({ message: 'Owed to you', context: 'by customers' })}
        subtitle={debt > 0 ? debtors : t`Nobody owes you`}
        fen={debt}
        variant="title"
        tone={debt > 0 ? 'debt' : 'text'}
        onPress={() => router.navigate('/customers?filter=owing')}
      />
    </RowCard>
  );
}
