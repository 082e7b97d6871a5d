import { getShopDate } from '@books/ledger';
import {
  listSupplierDocuments,
  sumSupplierDocumentsByMonth,
} from '@books/replica/queries/supplier-documents';
import type { SupplierDocumentFilter } from '@books/replica/queries/supplier-documents';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { formatDate } from '@/i18n/formats';
import { useShop, useShopQuery, useVisibility } from '@/shop';
import { EmptyState, Money, RecordList, Section, usePageLimit } from '@/ui';
import type { Option } from '@/ui';
import { SupplierDocumentRow } from './SupplierDocumentRow';

export type ListedCollection = 'purchases' | 'purchaseReturns' | 'supplierPayments';

interface SupplierDocumentListProps {
  filter: SupplierDocumentFilter & { collection: ListedCollection };
  header?: ReactElement;
}

export function listCollectionOptions(): Option<ListedCollection>[] {
  return [
    { value: 'purchases', label: t({ message: 'Bought', context: 'supplier documents' }) },
    { value: 'purchaseReturns', label: t({ message: 'Returned', context: 'supplier documents' }) },
    { value: 'supplierPayments', label: t({ message: 'Paid', context: 'supplier documents' }) },
  ];
}

/** Purchases, returns or payments by month, with each month's total. */
export function SupplierDocumentList({ filter, header }: SupplierDocumentListProps) {
  const { utcOffsetMinutes } = useShop().shop;
  const { isCostVisible } = useVisibility();
  const { limit, onEndReached } = usePageLimit();
  const totals = useShopQuery(sumSupplierDocumentsByMonth, filter, utcOffsetMinutes);

  function renderMonthHeader(month: string) {
    const total = totals?.[month];
    return (
      <Section
        title={formatDate(`${month}-01`, { year: 'numeric', month: 'long' })}
        action={isCostVisible && total !== undefined && <Money fen={total} tone="muted" />}
      />
    );
  }

  return (
    <RecordList
      items={useShopQuery(listSupplierDocuments, filter, limit)}
      getKey={({ document }) => document.id}
      getGroup={({ document }) => getShopDate(document.at, utcOffsetMinutes).slice(0, 7)}
      renderGroupHeader={renderMonthHeader}
      renderItem={(view) => (
        <SupplierDocumentRow view={view} isSupplierOmitted={filter.supplierId !== undefined} />
      )}
      header={header}
      empty={<EmptyState icon="truck-outline" {...getEmptyTexts(filter)} />}
      onEndReached={onEndReached}
    />
  );
}

function getEmptyTexts({ collection, search }: SupplierDocumentListProps['filter']) {
  if (search)
    return { title: t`No such document`, message: t`Try another supplier or product name.` };
  switch (collection) {
    case 'purchases':
      return {
        title: t`No purchases yet`,
        message: t`When goods arrive, tap New purchase to put them in stock.`,
      };
    case 'purchaseReturns':
      return {
        title: t`No returns to suppliers yet`,
        message: t`Record goods that you send back, and they appear here.`,
      };
    case 'supplierPayments':
      return {
        title: t`No payments yet`,
        message: t`Record a payment when you settle an account or pay in advance.`,
      };
  }
}
