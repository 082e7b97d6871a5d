import { findNamesake, listVillages } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useController, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { joinDetails } from '@/i18n/formats';
import { useShopQuery } from '@/shop';
import { Chip, ChipScroller, Notice } from '@/ui';
import type { ContactInputs } from './customer-form';
import { describeCustomer } from './CustomerRow';

const MAX_VILLAGE_SUGGESTIONS = 8;

interface ContactFieldsProps<Inputs extends ContactInputs, Output> {
  control: Control<Inputs, unknown, Output>;
  /** The customer being edited. Undefined for a new one. */
  customerId?: string;
  /** Focuses the name. */
  autoFocus?: boolean;
}

export function ContactFields<Inputs extends ContactInputs, Output>(
  props: ContactFieldsProps<Inputs, Output>,
) {
  const { t } = useLingui();
  // Control is invariant in its inputs, so a form with more fields needs the cast.
  const control = props.control as unknown as Control<ContactInputs>;
  return (
    <>
      <FormTextField autoFocus={props.autoFocus} control={control} name="name" label={t`Name`} />
      <FormTextField control={control} name="village" label={t`Village`} />
      <VillageSuggestions control={control} />
      <NamesakeNotice control={control} customerId={props.customerId} />
      <FormTextField control={control} name="phone" kind="phone" label={t`Phone`} />
    </>
  );
}

/** One spelling for each village keeps the collection list and the reports together. */
function VillageSuggestions({ control }: { control: Control<ContactInputs> }) {
  const { value, onChange } = useController({ control, name: 'village' }).field;
  const suggestions = (useShopQuery(listVillages) ?? [])
    .filter((village) => village !== value && village.includes(value.trim()))
    .slice(0, MAX_VILLAGE_SUGGESTIONS);
  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((village) => (
        <Chip key={village} label={village} onPress={() => onChange(village)} />
      ))}
    </ChipScroller>
  );
}

function NamesakeNotice({ control, customerId }: ContactFieldsProps<ContactInputs, ContactInputs>) {
  const { t } = useLingui();
  const [name, village] = useWatch({ control, name: ['name', 'village'] });
  const namesake = useShopQuery(findNamesake, {
    id: customerId,
    name: name.trim(),
    village: village.trim(),
  });
  if (!namesake) return null;
  const details = joinDetails(
    namesake.name,
    describeCustomer(namesake),
    namesake.archived && t`Archived`,
  );
  return (
    <Notice
      tone="debt"
      message={t`Already in the books: ${details}. Check that this is someone else.`}
    />
  );
}
