import type { ProductKind } from '@books/ledger';
import { countSalesMissingBuyer } from '@books/replica/queries/buyers';
import type { LedgerFilter } from '@books/replica/queries/legal-ledgers';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { EmptyState, ListRow, RecordList, RowCard, Sheet } from '@/ui';
import { listIncompleteRecords } from './incomplete-records';
import type { IncompleteRecord, LedgerRecords } from './incomplete-records';

interface LedgerGapsProps extends LedgerRecords {
  kind: ProductKind;
  filter: LedgerFilter;
}

/** Leads to what an inspector would find missing, before the ledger is printed. */
export function LedgerGaps({ kind, filter, products, suppliers }: LedgerGapsProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const { side, range, productKinds } = filter;
  const soldKinds = side === 'sales' ? productKinds : [];
  const saleCount = useShopQuery(countSalesMissingBuyer, range.from, range.to, soldKinds) ?? 0;
  const records = listIncompleteRecords({ products, suppliers }, kind, side);
  const recordCount = records.length;

  if (saleCount + recordCount === 0 && !isOpen) return null;
  return (
    <>
      <RowCard>
        {saleCount > 0 && (
          <ListRow
            icon="account-alert-outline"
            tone="debt"
            title={t`${plural(saleCount, { one: '# sale lacks', other: '# sales lack' })} buyer details`}
            onPress={() => router.push('/buyer-records')}
          />
        )}
        {recordCount > 0 && (
          <ListRow
            icon="alert-outline"
            tone="debt"
            title={t`${plural(recordCount, { one: '# product or supplier lacks', other: '# products or suppliers lack' })} details`}
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowCard>
      {isOpen && <IncompleteRecordsSheet records={records} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function IncompleteRecordsSheet({
  records,
  onClose,
}: {
  records: IncompleteRecord[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();

  function openRecord(href: string) {
    onClose();
    router.push(href);
  }

  return (
    <Sheet isList title={t`Details to complete`} onClose={onClose}>
      <RecordList
        items={records}
        getKey={({ href }) => href}
        renderItem={({ name, hint, href, changeType }) => (
          <ListRow
            title={name}
            subtitle={hint}
            onPress={canMakeChange(changeType) ? () => openRecord(href) : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="check"
            title={t`Nothing is missing`}
            message={t`The ledger is ready to print.`}
          />
        }
      />
    </Sheet>
  );
}
