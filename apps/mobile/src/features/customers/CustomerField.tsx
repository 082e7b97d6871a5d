import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ListRow, Notice, RowCard } from '@/ui';
import { CustomerPicker } from './CustomerPicker';
import { CustomerRow } from './CustomerRow';

interface CustomerFieldProps {
  customer: Customer | undefined;
  excludedId?: string;
  error?: string;
  onChange: (customerId: string) => void;
}

/** The customer of a form. Pressing it picks another. */
export function CustomerField({ customer, excludedId, error, onChange }: CustomerFieldProps) {
  const { t } = useLingui();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <RowCard>
        {customer ? (
          <CustomerRow customer={customer} onPress={() => setIsPicking(true)} />
        ) : (
          <ListRow
            icon="account-search-outline"
            title={t`Choose a customer`}
            onPress={() => setIsPicking(true)}
          />
        )}
      </RowCard>
      <Notice message={error} />
      {isPicking && (
        <CustomerPicker
          excludedId={excludedId}
          onClose={() => setIsPicking(false)}
          onPick={(customerId) => {
            setIsPicking(false);
            onChange(customerId);
          }}
        />
      )}
    </>
  );
}
