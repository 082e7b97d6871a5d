import { listCustomersForBill } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { Button, RecordList, SearchField, Sheet, usePageLimit } from '@/ui';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';
import { QuickAddCustomerSheet } from './QuickAddCustomerSheet';

interface CustomerPickerProps {
  /** A customer to leave out of the list. */
  excludedId?: string;
  onPick: (customerId: string) => void;
  onClose: () => void;
}

export function CustomerPicker({ excludedId, onPick, onClose }: CustomerPickerProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const { canMakeChange } = useShop();
  const { limit, onEndReached } = usePageLimit();
  const customers = useShopQuery(listCustomersForBill, { search, limit });
  return (
    <Sheet
      isList
      title={t`Choose a customer`}
      onClose={onClose}
      toolbar={
        <SearchField
          label={t`Name, initials, village or phone`}
          value={search}
          onChangeText={setSearch}
        />
      }
      footer={
        canMakeChange('customer.save') && (
          <Button
            variant="secondary"
            icon="plus"
            label={t`Add customer`}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <RecordList
        items={customers?.filter(({ id }) => id !== excludedId)}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => onPick(customer.id)} />
        )}
        empty={<NoCustomers isFiltered={search !== ''} />}
        onEndReached={onEndReached}
      />
      {isAdding && (
        <QuickAddCustomerSheet
          search={search.trim()}
          onAdded={onPick}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
