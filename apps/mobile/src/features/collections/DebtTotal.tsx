import type { VillageDebt } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { Card, Money, Row, Stat } from '@/ui';

export function DebtTotal({ debts }: { debts: VillageDebt[] }) {
  const { t } = useLingui();
  const debtorCount = sumBy(debts, (village) => village.debtorCount);
  return (
    <Card color="hero">
      <Row>
        <Stat label={t`Total owed (${debtorCount})`} tone="onHeroMuted">
          <Money fen={sumBy(debts, (village) => village.debt)} variant="figure" tone="onHero" />
        </Stat>
      </Row>
    </Card>
  );
}
