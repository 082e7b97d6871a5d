import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useArchiving } from '@/forms';
import { useRecord, useShop, useVisibility } from '@/shop';
import {
  Button,
  Card,
  Column,
  IconButton,
  Money,
  Notice,
  Row,
  Screen,
  SegmentedChoice,
  Stat,
  Text,
} from '@/ui';
import { CallButton } from '../customers/CallButton';
import { PartyLedger } from '../documents/PartyLedger';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { SupplierActionsSheet } from './SupplierActionsSheet';
import { listCollectionOptions, SupplierDocumentList } from './SupplierDocumentList';
import type { ListedCollection } from './SupplierDocumentList';
import { getSupplierBalanceLabel } from './SupplierRow';

export function SupplierScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canPurchase = useShop().hasPermission('purchase');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const result = useRecord('suppliers', id);
  if (!result?.value) return result && <NotFoundScreen />;
  const supplier = result.value;
  return (
    <Screen
      isList
      title={supplier.name}
      headerActions={
        canPurchase && (
          <>
            <IconButton
              icon="pencil-outline"
              label={t`Edit supplier`}
              onPress={() => router.push(`/suppliers/edit?id=${id}`)}
            />
            <Button variant="plain" label={t`More`} onPress={() => setIsMenuOpen(true)} />
          </>
        )
      }
      footer={
        canPurchase && (
          <Row>
            <Button
              fill
              variant="secondary"
              label={t`New purchase`}
              onPress={() => router.push(`/purchases/new?supplierId=${id}`)}
            />
            <Button
              fill
              label={t`Pay supplier`}
              onPress={() => router.push(`/supplier-payments/new?supplierId=${id}`)}
            />
          </Row>
        )
      }
    >
      <SupplierHistory supplier={supplier} />
      {isMenuOpen && (
        <SupplierActionsSheet supplier={supplier} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

function SupplierHistory({ supplier }: { supplier: Supplier }) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const [selectedTab, setSelectedTab] = useState<ListedCollection | 'ledger'>('ledger');
  const tab = selectedTab === 'ledger' && !isCostVisible ? 'purchases' : selectedTab;
  const ledgerOptions = isCostVisible
    ? [{ value: 'ledger', label: t({ message: 'Ledger', context: 'supplier documents' }) } as const]
    : [];
  const header = (
    <Column>
      {supplier.archived && <ArchivedNotice supplierId={supplier.id} />}
      <BalanceCard supplier={supplier} />
      <SegmentedChoice
        label={t`Kind of document`}
        options={[...ledgerOptions, ...listCollectionOptions()]}
        value={tab}
        onChange={setSelectedTab}
      />
    </Column>
  );
  return tab === 'ledger' ? (
    <PartyLedger collection="suppliers" partyId={supplier.id} header={header} />
  ) : (
    <SupplierDocumentList filter={{ collection: tab, supplierId: supplier.id }} header={header} />
  );
}

function BalanceCard({ supplier: { name, balance, phone, note } }: { supplier: Supplier }) {
  const isBalanceVisible = useVisibility().isCostVisible && balance !== undefined;
  const details = compact([phone, note]).join('\n');
  if (!isBalanceVisible && !details) return null;
  return (
    <Card gap="xs">
      {isBalanceVisible && (
        <Stat label={getSupplierBalanceLabel(balance)}>
          <Money fen={Math.abs(balance)} variant="display" tone={balance > 0 ? 'debt' : 'accent'} />
        </Stat>
      )}
      {details ? (
        <Row>
          <Text tone="muted" fill selectable>
            {details}
          </Text>
          <CallButton name={name} phone={phone} />
        </Row>
      ) : null}
    </Card>
  );
}

function ArchivedNotice({ supplierId }: { supplierId: string }) {
  const { t } = useLingui();
  const { restoreRecord, error } = useArchiving('supplier', supplierId);
  return (
    <Notice tone={error ? 'danger' : 'muted'} message={error ?? t`This supplier is archived.`}>
      <Button variant="plain" label={t`Restore`} onPress={restoreRecord} />
    </Notice>
  );
}
