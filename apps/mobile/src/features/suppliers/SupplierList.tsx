import { listSuppliers } from '@books/replica/queries/suppliers';
import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useShopQuery } from '@/shop';
import { EmptyState, RecordList, usePageLimit } from '@/ui';
import { SupplierRow } from './SupplierRow';

interface SupplierListProps {
  search: string;
  isArchived?: boolean;
  header?: ReactElement;
  /** Defaults to opening the supplier's account. */
  onPick?: (supplier: Supplier) => void;
}

export function SupplierList({ search, isArchived, header, onPick }: SupplierListProps) {
  const { t } = useLingui();
  const { limit, onEndReached } = usePageLimit();
  return (
    <RecordList
      items={useShopQuery(listSuppliers, { search, isArchived, limit })}
      getKey={(supplier) => supplier.id}
      renderItem={(supplier) => <SupplierRow supplier={supplier} onPress={onPick} />}
      header={header}
      empty={
        <EmptyState
          icon="factory"
          title={search ? t`No such supplier` : t`No suppliers yet`}
          message={
            search
              ? t`Try fewer characters, or add this supplier.`
              : t`Add the companies that you buy from.`
          }
        />
      }
      onEndReached={onEndReached}
    />
  );
}
