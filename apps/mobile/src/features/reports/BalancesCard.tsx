import { getShopBalances } from '@books/replica/queries/shop-balances';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { RowCard, Section } from '@/ui';
import { listBalanceLines } from './balance-lines';
import { FigureRow } from './FigureRow';

/** Shows today's balances, whatever the report's period. */
export function BalancesCard() {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  const { isCostVisible } = useVisibility();
  const balances = useShopQuery(getShopBalances);
  if (!balances) return null;
  return (
    <Section title={t`Where the money stands now`}>
      <RowCard>
        {listBalanceLines(balances, isCostVisible).map(
          ({ label, fen, href, requirement = 'member', isDebt }) => (
            <FigureRow
              key={label}
              title={label}
              titleVariant="body"
              fen={fen}
              tone={isDebt && fen > 0 ? 'debt' : 'text'}
              onPress={hasPermission(requirement) ? () => router.navigate(href) : undefined}
            />
          ),
        )}
      </RowCard>
    </Section>
  );
}
