import type { BuyerRequirement } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { Chip, ChipScroller, Column } from '@/ui';
import type { BuyerDetails } from './buyer-form';

interface BuyerFieldsProps {
  control: Control<BuyerDetails>;
  requirement: BuyerRequirement;
  /** True when an ID number is already on record, although this device may not hold it. */
  hasIdNumber: boolean;
}

export function BuyerFields({ control, requirement, hasIdNumber }: BuyerFieldsProps) {
  const { t } = useLingui();
  return (
    <>
      <FormTextField control={control} name="name" label={t`Buyer's name`} />
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t`Buyer's phone`}
        hint={t`So that a recall can reach them`}
      />
      {requirement === 'identity' && (
        <>
          <FormTextField
            control={control}
            name="idNumber"
            label={t`ID number`}
            autoCapitalize="characters"
            autoCorrect={false}
            hint={
              hasIdNumber
                ? t`Already on record. Only the owner can see it.`
                : t`Only the owner can see it. It is never on a receipt.`
            }
          />
          <SuggestedTextField
            control={control}
            name="crop"
            label={t`Crop`}
            suggestions={[t`Rice`, t`Wheat`, t`Maize`, t`Cotton`, t`Peanuts`]}
          />
          <SuggestedTextField
            control={control}
            name="purpose"
            label={t`Purpose`}
            suggestions={[t`Insects`, t`Disease`, t`Weeds`, t`Rodents`, t`Fumigation`]}
          />
        </>
      )}
    </>
  );
}

interface SuggestedTextFieldProps extends Pick<BuyerFieldsProps, 'control'> {
  name: keyof BuyerDetails;
  label: string;
  suggestions: string[];
}

function SuggestedTextField({ control, name, label, suggestions }: SuggestedTextFieldProps) {
  const { onChange } = useController({ control, name }).field;
  return (
    <Column gap="none">
      <FormTextField control={control} name={name} label={label} />
      <ChipScroller>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
        ))}
      </ChipScroller>
    </Column>
  );
}
