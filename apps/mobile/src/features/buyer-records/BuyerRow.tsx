import { isBuyerComplete } from '@books/ledger';
import type { BuyerRequirement } from '@books/ledger';
import type { Buyer } from '@books/replica/queries/buyers';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { joinDetails } from '@/i18n/formats';
import { ListRow } from '@/ui';

type BuyerSummary = Pick<Buyer, 'name' | 'phone' | 'hasIdNumber' | 'crop' | 'purpose'>;

export function describeMissingDetails(buyer: BuyerSummary, requirement: BuyerRequirement): string {
  const needsIdentity = requirement === 'identity';
  const fieldNames = joinDetails(
    !buyer.name && t`Buyer's name`,
    needsIdentity && !buyer.hasIdNumber && t`ID number`,
    needsIdentity && !buyer.crop && t`Crop`,
    needsIdentity && !buyer.purpose && t`Purpose`,
  );
  return t`Missing: ${fieldNames}`;
}

interface BuyerRowProps {
  buyer: BuyerSummary;
  requirement: BuyerRequirement;
  onPress?: () => void;
}

/** Shows the buyer, or what is still missing. It never shows the ID number. */
export function BuyerRow({ buyer, requirement, onPress }: BuyerRowProps) {
  const { t } = useLingui();
  const { name = '', phone, crop, purpose } = buyer;
  const isComplete = isBuyerComplete(buyer, requirement);
  return (
    <ListRow
      icon="card-account-details-outline"
      tone={isComplete ? undefined : 'debt'}
      title={isComplete ? t`Buyer: ${name}` : t`Record the buyer`}
      subtitle={
        isComplete ? joinDetails(phone, crop, purpose) : describeMissingDetails(buyer, requirement)
      }
      onPress={onPress}
    />
  );
}
