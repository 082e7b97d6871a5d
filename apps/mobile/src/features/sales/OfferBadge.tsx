import type { Offer } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Badge } from '@/ui';

/** Marks a promotion price or a gift. Renders nothing for any other price. */
export function OfferBadge({ offer }: { offer: Offer }) {
  const { t } = useLingui();
  if (offer.promotionId) return <Badge label={t`Promo`} />;
  return offer.price === 0 && <Badge label={t`Gift`} />;
}
