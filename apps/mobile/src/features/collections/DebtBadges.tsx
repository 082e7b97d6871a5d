import type { Debtor } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { Badge } from '@/ui';
import { countDaysOwing } from './debt-texts';

/** The age of a debt and its due date. */
export function DebtBadges({ debtor: { owingSince, dueDate } }: { debtor: Debtor }) {
  const { t } = useLingui();
  const { shop, getToday } = useShop();
  const today = getToday();
  const dayCount =
    owingSince === undefined ? 0 : countDaysOwing(owingSince, today, shop.utcOffsetMinutes);
  return (
    <>
      {dayCount > 0 && <Badge tone="muted" label={t`Owing ${dayCount} d`} />}
      {dueDate !== undefined &&
        (dueDate < today ? (
          <Badge tone="debt" label={t`Overdue: ${dueDate}`} />
        ) : (
          <Badge tone="muted" label={t`Due ${dueDate}`} />
        ))}
    </>
  );
}
