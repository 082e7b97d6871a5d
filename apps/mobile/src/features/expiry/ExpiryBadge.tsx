import { DAY_MS, EXPIRY_WARNING_DAYS, getDayStart, isBatchExpired } from '@books/ledger';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useToday } from '@/shop';
import { Badge } from '@/ui';

/** Renders nothing while `expiresOn` is far off. */
export function ExpiryBadge({ expiresOn }: { expiresOn: string }) {
  const { t } = useLingui();
  const today = useToday();
  if (isBatchExpired({ expiresOn }, today)) return <Badge tone="danger" label={t`Expired`} />;
  const dayCount = (getDayStart(expiresOn, 0) - getDayStart(today, 0)) / DAY_MS;
  if (dayCount > EXPIRY_WARNING_DAYS) return null;
  return (
    <Badge
      tone="debt"
      label={
        dayCount === 0
          ? t`Expires today`
          : plural(dayCount, { one: '# day left', other: '# days left' })
      }
    />
  );
}
