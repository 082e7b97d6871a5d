import { getCustomer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQueryResult } from '@/shop';
import { Button, Card, Column, IconButton, Money, Screen, Section, Stat, Text } from '@/ui';
import { PartyLedger } from '../documents/PartyLedger';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getBalanceLabel } from './CustomerRow';

export function CustomerScreen() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const result = useShopQueryResult(getCustomer, useLocalSearchParams<{ id: string }>().id);
  if (!result?.value) return result && <NotFoundScreen />;
  const { id, name, balance, village, phone, note } = result.value;
  const header = (
    <Column>
      <Card>
        <Stat label={getBalanceLabel(balance)}>
          <Money fen={Math.abs(balance)} variant="display" tone={balance > 0 ? 'debt' : 'accent'} />
        </Stat>
        <Text tone="muted">{joinDetails(village, phone, note)}</Text>
      </Card>
      <Section title={t`Ledger`} />
    </Column>
  );
  return (
    <Screen
      isList
      title={name}
      headerActions={
        canMakeChange('customer.save') && (
          <IconButton
            icon="pencil-outline"
            label={t`Edit customer`}
            onPress={() => router.push(`/customers/edit?id=${id}`)}
          />
        )
      }
      footer={
        <Button
          label={t`Record repayment`}
          onPress={() => router.push(`/repayments/new?customerId=${id}`)}
        />
      }
    >
      <PartyLedger collection="customers" partyId={id} header={header} />
    </Screen>
  );
}
