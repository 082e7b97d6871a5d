import type { Supplier } from '@books/replica/queries/suppliers';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useVisibility } from '@/shop';
import { Badge, ListRow, Money, Monogram, RowCard, Text } from '@/ui';

export function getSupplierBalanceLabel(balance: number): string {
  return balance < 0 ? t`Advance` : t`We owe`;
}

export function openSupplier({ id }: Supplier): void {
  router.push(`/suppliers/${id}`);
}

export function SupplierRow({ supplier, onPress }: { supplier: Supplier; onPress: () => void }) {
  const balance = useVisibility().isCostVisible ? supplier.balance : undefined;
  return (
    <ListRow
      title={supplier.name}
      subtitle={supplier.phone || supplier.note}
      leading={<Monogram name={supplier.name} isRound />}
      badges={supplier.archived && <Badge tone="muted" label={t`Archived`} />}
      onPress={onPress}
    >
      {balance ? (
        <>
          <Money fen={Math.abs(balance)} tone={balance > 0 ? 'debt' : 'accent'} />
          <Text variant="detail" tone="muted">
            {getSupplierBalanceLabel(balance)}
          </Text>
        </>
      ) : null}
    </ListRow>
  );
}

/** The supplier of a document, which opens their account. */
export function SupplierLink({ supplier }: { supplier: Supplier | undefined }) {
  if (!supplier) return null;
  return (
    <RowCard>
      <SupplierRow supplier={supplier} onPress={() => openSupplier(supplier)} />
    </RowCard>
  );
}
