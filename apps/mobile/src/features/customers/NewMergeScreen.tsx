import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { object, string } from 'yup';
import { FormScreen, useChangeForm } from '@/forms';
import { useRecord } from '@/shop';
import { Section } from '@/ui';
import { showSavedDocument } from '../documents/show-saved-document';
import { BalanceAfter } from '../repayments/BalanceAfter';
import { CustomerField } from './CustomerField';
import { CustomerFormLoader } from './CustomerFormLoader';
import type { CustomerFormProps } from './CustomerFormLoader';
import { MergeExplanation } from './MergeExplanation';
import { useBalanceWithout } from './use-balance-without';

export function NewMergeScreen() {
  return <CustomerFormLoader collection="customerMerges" Form={MergeForm} />;
}

function MergeForm({ customer, onChangeCustomer, replaced }: CustomerFormProps<'customerMerges'>) {
  const { t } = useLingui();
  const form = useChangeForm({
    schema: object({ sourceId: string().required(t`Choose the duplicate record`) }),
    defaultValues: { sourceId: replaced?.sourceId ?? '' },
    buildChanges: ({ sourceId }, id) => [
      {
        type: 'customerMerge.post',
        data: { id, sourceId, targetId: customer.id, replaces: replaced?.id },
      },
    ],
    onSaved: (id) =>
      replaced
        ? showSavedDocument('customerMerges', id, true)
        : router.dismissTo(`/customers/${customer.id}`),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'sourceId' });
  const source = useUnmergedCustomer(field.value);
  const replacedSource = useUnmergedCustomer(replaced?.sourceId);
  const ownBalance = useBalanceWithout(customer, replaced?.sourceId, replacedSource?.balance ?? 0);
  return (
    <FormScreen
      title={t`Customer merge`}
      form={form}
      submitLabel={t`Merge`}
      summary={source && <BalanceAfter balance={ownBalance + source.balance} />}
    >
      <Section title={t`Record to keep`}>
        <CustomerField
          customer={{ ...customer, balance: ownBalance }}
          excludedId={field.value}
          onChange={onChangeCustomer}
        />
      </Section>
      <Section title={t`Duplicate record`}>
        <CustomerField
          customer={source}
          excludedId={customer.id}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Section>
      <MergeExplanation />
    </FormScreen>
  );
}

/** Reads a customer with the balance that they would have if they were not merged. */
function useUnmergedCustomer(customerId: string | undefined): Customer | undefined {
  const customer = useRecord('customers', customerId)?.value;
  return customer && { ...customer, balance: customer.mergedBalance ?? customer.balance };
}
