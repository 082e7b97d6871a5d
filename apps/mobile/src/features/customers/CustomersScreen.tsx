import { getCustomerTotals, listCustomers } from '@books/replica/queries/customers';
import type { CustomerGroup } from '@books/replica/queries/customers';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, useState } from 'react';
import { useShop, useShopQuery, useShopSearch } from '@/shop';
import {
  Button,
  Card,
  Chip,
  ChipScroller,
  Money,
  RecordList,
  Row,
  Screen,
  SearchField,
  Stat,
  usePageLimit,
} from '@/ui';
import { getDebtTotalLabel } from '../collections/debt-texts';
import { CustomerRow } from './CustomerRow';
import { NoCustomers } from './NoCustomers';

const GROUPS = [
  { value: 'active', label: msg`All` },
  { value: 'owing', label: msg`Owing` },
  { value: 'inCredit', label: msg({ message: 'Prepaid', context: 'filter' }) },
  { value: 'archived', label: msg`Archived` },
] as const;

export function CustomersScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const group = GROUPS.find(({ value }) => value === filter)?.value ?? 'active';
  const [search, setSearch] = useState('');
  const { limit, onEndReached } = usePageLimit();
  const { items: customers, isSearching } = useShopSearch(listCustomers, { search, group, limit });
  const totals = useShopQuery(getCustomerTotals);
  return (
    <Screen
      isTab
      isList
      title={t`Customers`}
      headerActions={
        <Button
          variant="plain"
          icon="bell-ring-outline"
          label={t`Collect debts`}
          onPress={() => router.push('/collections')}
        />
      }
      toolbar={
        <>
          <SearchField
            label={t`Name, initials, village or phone`}
            value={search}
            onChangeText={setSearch}
          />
          <GroupChoice group={group} />
        </>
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
        isSearching={isSearching}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        header={
          search === '' && customers?.length ? totals && <TotalsCard {...totals} /> : undefined
        }
        empty={<NoCustomers isFiltered={search !== ''} group={group} />}
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

const GroupChoice = memo(function GroupChoice({ group }: { group: CustomerGroup }) {
  const { t } = useLingui();
  return (
    <ChipScroller>
      {GROUPS.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={t(label)}
          isSelected={value === group}
          onPress={() => router.setParams({ filter: value })}
        />
      ))}
    </ChipScroller>
  );
});

function TotalsCard({ debt, debtorCount, credit }: Awaited<ReturnType<typeof getCustomerTotals>>) {
  const { t } = useLingui();
  return (
    <Card>
      <Row wrap>
        <Stat label={getDebtTotalLabel(debtorCount)}>
          <Money fen={debt} variant="heading" tone={debt > 0 ? 'debt' : 'text'} />
        </Stat>
        <Stat label={t`Prepaid in all`}>
          <Money fen={credit} variant="heading" />
        </Stat>
      </Row>
    </Card>
  );
}
