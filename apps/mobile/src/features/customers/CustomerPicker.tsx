import { listCustomersForBill } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShopQuery } from '@/shop';
import { RecordList, SearchField, Sheet, usePageLimit } from '@/ui';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';

export function CustomerPicker({
  onPick,
  onClose,
}: {
  onPick: (customerId: string) => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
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
    >
      <RecordList
        items={customers}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => onPick(customer.id)} />
        )}
        empty={<NoCustomers isFiltered={search !== ''} />}
        onEndReached={onEndReached}
      />
    </Sheet>
  );
}
