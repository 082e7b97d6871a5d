import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Column, Screen, SearchField, SegmentedChoice } from '@/ui';
import { ProfitToggle } from '../settings/ProfitToggle';
import { listCollectionOptions, SupplierDocumentList } from '../suppliers/SupplierDocumentList';
import type { ListedCollection } from '../suppliers/SupplierDocumentList';

export function PurchasesScreen() {
  const { t } = useLingui();
  const [collection, setCollection] = useState<ListedCollection>('purchases');
  const [search, setSearch] = useState('');
  const action = {
    purchases: { label: t`New purchase`, href: '/purchases/new' },
    purchaseReturns: { label: t`Return to supplier`, href: '/purchase-returns/source' },
    supplierPayments: { label: t`Pay supplier`, href: '/supplier-payments/new' },
  }[collection];
  return (
    <Screen
      isList
      isSearch
      title={t`Purchases`}
      headerActions={<ProfitToggle />}
      toolbar={
        <Column gap="sm">
          <SegmentedChoice
            label={t`Kind of document`}
            options={listCollectionOptions()}
            value={collection}
            onChange={setCollection}
          />
          <SearchField label={t`Supplier or product`} value={search} onChangeText={setSearch} />
        </Column>
      }
      footer={<Button icon="plus" label={action.label} onPress={() => router.push(action.href)} />}
    >
      <SupplierDocumentList key={collection} filter={{ collection, search }} />
    </Screen>
  );
}
