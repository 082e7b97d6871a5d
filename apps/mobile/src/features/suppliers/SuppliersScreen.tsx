import { getSupplierTotals } from '@books/replica/queries/suppliers';
import type { SupplierTotals } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShopQuery, useVisibility } from '@/shop';
import { Button, Card, Chip, Column, Money, Row, Screen, SearchField, Stat } from '@/ui';
import { ProfitToggle } from '../settings/ProfitToggle';
import { SupplierList } from './SupplierList';

export function SuppliersScreen() {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const [search, setSearch] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const totals = useShopQuery(getSupplierTotals);
  const hasArchived = Boolean(totals?.archivedCount);
  const isArchived = isArchiveSelected && hasArchived;
  const header = (
    <Column gap="xs">
      {totals && isCostVisible && search === '' && <TotalsCard totals={totals} />}
      {hasArchived && (
        <Row>
          <Chip
            label={t`Archived`}
            isSelected={isArchived}
            onPress={() => setIsArchiveSelected(!isArchived)}
          />
        </Row>
      )}
    </Column>
  );
  return (
    <Screen
      isList
      isSearch
      title={t`Suppliers`}
      headerActions={<ProfitToggle />}
      toolbar={
        <SearchField label={t`Name, initials or phone`} value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          icon="plus"
          label={t`Add supplier`}
          onPress={() => router.push('/suppliers/edit')}
        />
      }
    >
      <SupplierList search={search} isArchived={isArchived} header={header} />
    </Screen>
  );
}

function TotalsCard({ totals }: { totals: SupplierTotals }) {
  const { t } = useLingui();
  if (totals.owed === 0 && totals.prepaid === 0) return null;
  return (
    <Card>
      <Row wrap>
        <Stat label={t`Owed to suppliers`}>
          <Money fen={totals.owed} variant="heading" tone={totals.owed > 0 ? 'debt' : 'text'} />
        </Stat>
        <Stat label={t`Prepaid to suppliers`}>
          <Money fen={totals.prepaid} variant="heading" />
        </Stat>
      </Row>
    </Card>
  );
}
