import { listCustomers } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { Button, RecordList, Screen, SearchField, usePageLimit } from '@/ui';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';

export function CustomersScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const customers = useShopQuery(listCustomers, { search, limit });
  return (
    <Screen
      isTab
      isList
      title={t`Customers`}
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
            icon="plus"
            label={t`Add customer`}
            onPress={() => router.push('/customers/edit')}
          />
        )
      }
    >
      <RecordList
        items={customers}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        empty={<NoCustomers isFiltered={search !== ''} />}
        onEndReached={onEndReached}
      />
    </Screen>
  );
}
