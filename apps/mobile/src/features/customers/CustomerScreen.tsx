import { getCustomer } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQueryResult } from '@/shop';
import { Button, Column, IconButton, Row, Screen, SegmentedChoice } from '@/ui';
import { PartyLedger } from '../documents/PartyLedger';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { CustomerActionsSheet } from './CustomerActionsSheet';
import { CustomerCard } from './CustomerCard';
import { CustomerSales } from './CustomerSales';

export function CustomerScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const [view, setView] = useState<'ledger' | 'sales'>('ledger');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const result = useShopQueryResult(getCustomer, useLocalSearchParams<{ id: string }>().id);
  const customer = result?.value;
  if (!customer) return result && <NotFoundScreen />;
  const header = (
    <Column>
      <CustomerCard customer={customer} />
      <SegmentedChoice
        label={t`History`}
        options={[
          { value: 'ledger', label: t`Ledger` },
          { value: 'sales', label: t`Goods bought` },
        ]}
        value={view}
        onChange={setView}
      />
    </Column>
  );
  return (
    <Screen
      isList
      title={customer.name}
      headerActions={
        <>
          {canMakeChange('customer.save') && (
            <IconButton
              icon="pencil-outline"
              label={t`Edit customer`}
              onPress={() => router.push(`/customers/edit?id=${customer.id}`)}
            />
          )}
          <Button variant="plain" label={t`More`} onPress={() => setIsSheetOpen(true)} />
        </>
      }
      footer={<MainActions customer={customer} />}
    >
      {view === 'ledger' ? (
        <PartyLedger collection="customers" partyId={customer.id} header={header} />
      ) : (
        <CustomerSales customerId={customer.id} header={header} />
      )}
      {isSheetOpen && (
        <CustomerActionsSheet customer={customer} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

function MainActions({ customer: { id, balance } }: { customer: Customer }) {
  const { t } = useLingui();
  const paymentHref = `/repayments/new?customerId=${id}`;
  return (
    <Row>
      <Button
        fill
        variant="secondary"
        label={t`New sale`}
        onPress={() => router.push(`/sales/new?customerId=${id}`)}
      />
      {balance > 0 ? (
        <Button fill label={t`Record repayment`} onPress={() => router.push(paymentHref)} />
      ) : (
        <Button
          fill
          label={t`Take a prepayment`}
          onPress={() => router.push(`${paymentHref}&kind=prepayment`)}
        />
      )}
    </Row>
  );
}
