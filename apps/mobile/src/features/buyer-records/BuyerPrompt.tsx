import { getBuyerRequirement } from '@books/ledger';
import type { BuyerRequirement, ProductKind } from '@books/ledger';
import { getSaleBuyerView } from '@books/replica/queries/buyers';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { confirmDiscard, useValidatedForm } from '@/forms';
import { useShopQuery } from '@/shop';
import { Button, RowCard, Sheet } from '@/ui';
import { buyerSchema, createBuyerDetails } from './buyer-form';
import type { BuyerDetails } from './buyer-form';
import { BuyerFields } from './BuyerFields';
import { BuyerRow } from './BuyerRow';

interface BuyerPromptProps {
  /** The products on the bill. */
  products: readonly { kind: ProductKind }[];
  customer: { name: string; phone?: string } | undefined;
  /** The sale that the bill corrects. Its buyer records carry over by themselves. */
  replacedSaleId?: string;
  value: BuyerDetails | undefined;
  onChange: (details: BuyerDetails) => void;
}

/** Asks for the buyer on a bill. Renders nothing when the goods or the customer make it needless. */
export function BuyerPrompt({
  products,
  customer,
  replacedSaleId,
  value,
  onChange,
}: BuyerPromptProps) {
  const [isOpen, setIsOpen] = useState(false);
  const replacedBuyer = useShopQuery(getSaleBuyerView, replacedSaleId)?.buyer;
  const recorded = replacedBuyer?.records.length ? replacedBuyer : undefined;
  const requirement = getBuyerRequirement(products);
  const isCustomerSufficient = requirement === 'name' && customer && !value && !recorded;
  if (requirement === 'none' || isCustomerSufficient) return null;

  const details = value ?? createBuyerDetails(recorded ?? customer);
  const hasRecordedIdNumber = recorded?.hasIdNumber ?? false;
  return (
    <>
      <RowCard>
        <BuyerRow
          buyer={{ ...details, hasIdNumber: hasRecordedIdNumber || details.idNumber !== '' }}
          requirement={requirement}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <BuyerSheet
          details={details}
          requirement={requirement}
          hasIdNumber={hasRecordedIdNumber}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface BuyerSheetProps extends Pick<BuyerPromptProps, 'onChange'> {
  details: BuyerDetails;
  requirement: BuyerRequirement;
  hasIdNumber: boolean;
  onClose: () => void;
}

function BuyerSheet({ details, onChange, onClose, ...fieldProps }: BuyerSheetProps) {
  const { t } = useLingui();
  const { control, handleSubmit, formState } = useValidatedForm(buyerSchema, details);
  const { isDirty } = formState;
  const submitDetails = handleSubmit((values) => {
    onChange(values);
    onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t`Buyer details`}
      onClose={requestClose}
      footer={<Button label={t`Done`} onPress={submitDetails} />}
    >
      <BuyerFields control={control} {...fieldProps} />
    </Sheet>
  );
}
