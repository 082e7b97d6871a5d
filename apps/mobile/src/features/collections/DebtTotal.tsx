import type { VillageDebt } from '@books/replica/queries/debtors';
import { sumBy } from 'es-toolkit';
import { Card } from '@/ui';
import { HeroFigure } from '../reports/HeroFigure';
import { getDebtTotalLabel } from './debt-texts';

export function DebtTotal({ debts }: { debts: VillageDebt[] }) {
  return (
    <Card color="hero">
      <HeroFigure
        label={getDebtTotalLabel(sumBy(debts, (village) => village.debtorCount))}
        fen={sumBy(debts, (village) => village.debt)}
      />
    </Card>
  );
}
