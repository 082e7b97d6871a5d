import { formatMoney, getTimeRange } from '@books/ledger';
import { listExpenses, sumExpensesByCategory } from '@books/replica/queries/expenses';
import type { Expense, ExpenseCategoryTotal } from '@books/replica/queries/expenses';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import {
  Button,
  Card,
  Chip,
  ChipScroller,
  Column,
  EmptyState,
  ListRow,
  Money,
  Monogram,
  RecordList,
  Screen,
  usePageLimit,
} from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { getTenderName } from '../documents/tenders';
import { useShortDate } from '../documents/use-short-date';
import { VoidBadge } from '../documents/VoidBadge';
import { PeriodPicker } from '../periods/PeriodPicker';
import { getCalendarPeriod } from '../periods/periods';
import { HeroFigure } from '../reports/HeroFigure';
import { ProfitToggle } from '../settings/ProfitToggle';
import { getCategoryIcon } from './expense-categories';

export function ExpensesScreen() {
  const { t } = useLingui();
  const { utcOffsetMinutes } = useShop().shop;
  const today = useToday();
  const [period, setPeriod] = useState(() => getCalendarPeriod('month', today, today));
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const { limit, onEndReached } = usePageLimit();
  const range = getTimeRange(period, utcOffsetMinutes);
  const totals = useShopQuery(sumExpensesByCategory, range);
  // A category that the period lacks has no chip, so it must not filter.
  const category = totals?.find((total) => total.category === selectedCategory)?.category;
  return (
    <Screen
      isList
      title={t`Expenses`}
      headerActions={<ProfitToggle />}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
      footer={
        <Button
          icon="plus"
          label={t`Record an expense`}
          onPress={() => router.push('/expenses/new')}
        />
      }
    >
      <RecordList
        items={useShopQuery(listExpenses, { range, category, limit })}
        getKey={({ id }) => id}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        header={
          totals && (
            <ExpenseSummary
              totals={totals}
              selectedCategory={category}
              onSelect={setSelectedCategory}
            />
          )
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t`No expenses in this period`}
            message={t`Record rent, wages and other costs, so that net profit is right.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

interface ExpenseSummaryProps {
  totals: ExpenseCategoryTotal[];
  selectedCategory: string | undefined;
  onSelect: (category: string | undefined) => void;
}

function ExpenseSummary({ totals, selectedCategory, onSelect }: ExpenseSummaryProps) {
  const { t } = useLingui();
  const { isProfitVisible } = useVisibility();
  if (totals.length === 0) return null;
  return (
    <Column gap="xs">
      {isProfitVisible && (
        <Card color="hero">
          <HeroFigure label={t`Total expenses`} fen={sumBy(totals, ({ total }) => total)} />
        </Card>
      )}
      <ChipScroller>
        {totals.map(({ category, total }) => (
          <Chip
            key={category}
            label={isProfitVisible ? `${category} ${formatMoney(total)}` : category}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category === selectedCategory ? undefined : category)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

function ExpenseRow({ expense }: { expense: Expense }) {
  const { isProfitVisible } = useVisibility();
  const formatDay = useShortDate();
  const { id, at, category, amount, note, status } = expense;
  return (
    <ListRow
      title={category}
      subtitle={joinDetails(formatDay(at), note || getTenderName(expense))}
      leading={<Monogram icon={getCategoryIcon(category)} />}
      badges={<VoidBadge document={expense} />}
      onPress={() => router.push(getDocumentHref('expenses', id))}
    >
      {isProfitVisible && amount !== undefined && (
        <Money fen={amount} isStruckOut={status === 'void'} />
      )}
    </ListRow>
  );
}
