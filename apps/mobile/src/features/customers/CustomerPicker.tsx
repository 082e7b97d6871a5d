import { listCustomersForBill } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { HAS_HARDWARE_KEYBOARD } from '@/platform/shortcuts';
import { useShop, useShopSearch } from '@/shop';
import { Button, RecordList, SearchField, Sheet, usePageLimit } from '@/ui';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';
import { QuickAddCustomerSheet } from './QuickAddCustomerSheet';

interface CustomerPickerProps {
  /** A customer to leave out of the list. */
  excludedId?: string;
  onPick: (customerId: string) => void;
  /** Adds a button that takes the customer off a bill. */
  onPickWalkIn?: () => void;
  onClose: () => void;
}

export function CustomerPicker({ excludedId, onPick, onPickWalkIn, onClose }: CustomerPickerProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const { canMakeChange, replica } = useShop();
  const { limit, onEndReached } = usePageLimit();
  const { items: customers, isSearching } = useShopSearch(listCustomersForBill, { search, limit });

  // A fast typist presses Enter before `customers` has loaded, so the search is run again.
  async function pickOnlyMatch(): Promise<void> {
    const [match, otherMatch] = await listCustomersForBill(replica.database, { search, limit: 2 });
    if (match && !otherMatch && match.id !== excludedId) onPick(match.id);
  }

  return (
    <Sheet
      isList
      title={t`Choose a customer`}
      onClose={onClose}
      toolbar={
        <SearchField
          label={t`Name, initials, village or phone`}
          value={search}
          autoFocus={HAS_HARDWARE_KEYBOARD}
          blurOnSubmit={!HAS_HARDWARE_KEYBOARD}
          onChangeText={setSearch}
          onSubmitEditing={pickOnlyMatch}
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
        isSearching={isSearching}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => onPick(customer.id)} />
        )}
        header={
          onPickWalkIn && (
            <Button variant="plain" label={t`Change to walk-in`} onPress={onPickWalkIn} />
          )
        }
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
