import { useLocalSearchParams } from 'expo-router';
import { useRecord, useVisibility } from '@/shop';
import { AmountCard, TenderStat } from '../documents/AmountCard';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ProfitToggle } from '../settings/ProfitToggle';

export function ExpenseScreen() {
  const { isProfitVisible } = useVisibility();
  const result = useRecord('expenses', useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const expense = result.value;
  return (
    <DocumentScreen collection="expenses" document={expense} headerActions={<ProfitToggle />}>
      <AmountCard
        label={expense.category}
        fen={isProfitVisible ? expense.amount : undefined}
        document={expense}
      >
        <TenderStat tender={expense} />
      </AmountCard>
    </DocumentScreen>
  );
}
