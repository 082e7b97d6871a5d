import type { Supplier } from '@books/replica/queries/suppliers';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useVisibility } from '@/shop';
import { Badge, ListRow, Money, Monogram, Text } from '@/ui';

export function getSupplierBalanceLabel(balance: number): string {
  return balance < 0 ? t`Advance` : t`We owe`;
}

function openSupplier({ id }: Supplier): void {
  router.push(`/suppliers/${id}`);
}

interface SupplierRowProps {
  supplier: Supplier;
  /** Defaults to opening the supplier's account. */
  onPress?: (supplier: Supplier) => void;
}

export function SupplierRow({ supplier, onPress = openSupplier }: SupplierRowProps) {
  const balance = useVisibility().isCostVisible ? supplier.balance : undefined;
  return (
    <ListRow
      title={supplier.name}
      subtitle={supplier.phone || supplier.note}
      leading={<Monogram name={supplier.name} isRound />}
      badges={supplier.archived && <Badge tone="muted" label={t`Archived`} />}
      onPress={() => onPress(supplier)}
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
