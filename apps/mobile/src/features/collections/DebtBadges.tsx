import type { Debtor } from '@books/replica/queries/debtors';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { Badge } from '@/ui';
import { countDaysOwing } from './debt-texts';

/** The age of a debt and its due date. */
export function DebtBadges({ debtor: { owingSince, dueDate } }: { debtor: Debtor }) {
  return (
    <>
      {owingSince !== undefined && <AgeBadge owingSince={owingSince} />}
      {dueDate !== undefined && <DueDateBadge dueDate={dueDate} />}
    </>
  );
}

function AgeBadge({ owingSince }: { owingSince: number }) {
  const { t } = useLingui();
  const { shop, getToday } = useShop();
  const dayCount = countDaysOwing(owingSince, getToday(), shop.utcOffsetMinutes);
  return (
    <Badge
      tone="muted"
      label={
        dayCount > 0
          ? plural(dayCount, { one: 'Owing # day', other: 'Owing # days' })
          : t`Owing since today`
      }
    />
  );
}

function DueDateBadge({ dueDate }: { dueDate: string }) {
  const { t } = useLingui();
  const isOverdue = dueDate < useShop().getToday();
  return isOverdue ? (
    <Badge tone="debt" label={t`Was due ${dueDate}`} />
  ) : (
    <Badge tone="muted" label={t`Due ${dueDate}`} />
  );
}
