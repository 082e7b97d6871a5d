import { listSuppliers } from '@books/replica/queries/suppliers';
import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { useShopQuery, useVisibility } from '@/shop';
import { EmptyState, ListRow, Money, Monogram, RecordList, usePageLimit } from '@/ui';

export function SupplierList({ onPick }: { onPick: (supplier: Supplier) => void }) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const { limit, onEndReached } = usePageLimit();
  const suppliers = useShopQuery(listSuppliers, { limit });
  return (
    <RecordList
      items={suppliers}
      getKey={(supplier) => supplier.id}
      renderItem={(supplier) => (
        <ListRow
          title={supplier.name}
          subtitle={supplier.note}
          leading={<Monogram name={supplier.name} isRound />}
          onPress={() => onPick(supplier)}
        >
          {isCostVisible && <Money fen={supplier.balance ?? 0} />}
        </ListRow>
      )}
      empty={
        <EmptyState
          icon="factory"
          title={t`No suppliers yet`}
          message={t`Add the companies that you buy from.`}
        />
      }
      onEndReached={onEndReached}
    />
  );
}
