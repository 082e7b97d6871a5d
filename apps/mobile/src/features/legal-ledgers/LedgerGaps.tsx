import type { ProductKind, Visible } from '@books/ledger';
import { countSalesMissingBuyer } from '@books/replica/queries/buyers';
import type { LedgerFilter } from '@books/replica/queries/legal-ledgers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShop, useShopQuery } from '@/shop';
import { EmptyState, ListRow, RecordList, RowCard, Sheet } from '@/ui';
import { hasLedgerDetails, isPesticide } from './ledger-kinds';

interface LedgerGapsProps {
  kind: ProductKind;
  filter: LedgerFilter;
  products: Visible<'products'>[];
  suppliers: Visible<'suppliers'>[];
}

/** Leads to what an inspector would find missing, before the ledger is printed. */
export function LedgerGaps({ kind, filter, products, suppliers }: LedgerGapsProps) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const [isOpen, setIsOpen] = useState(false);
  const soldKinds = filter.side === 'sales' ? filter.productKinds : [];
  const saleCount =
    useShopQuery(countSalesMissingBuyer, filter.range.from, filter.range.to, soldKinds) ?? 0;
  const productHint =
    kind === 'seed'
      ? t`Needs manufacturer, origin and quality`
      : t`Needs spec, registration number, manufacturer and their contact`;
  const records = [
    ...products
      .filter((product) => !hasLedgerDetails(product, filter.side))
      .map(({ id, name }) => ({
        name,
        hint: productHint,
        href: `/products/edit?id=${id}`,
        canEdit: canMakeChange('product.save'),
      })),
    ...suppliers
      .filter(({ phone, note }) => isPesticide(kind) && !phone && !note)
      .map(({ id, name }) => ({
        name,
        hint: t`Needs a phone number`,
        href: `/suppliers/edit?id=${id}`,
        canEdit: canMakeChange('supplier.save'),
      })),
  ];
  const recordCount = records.length;

  function openRecord(href: string) {
    setIsOpen(false);
    router.push(href);
  }

  if (saleCount + recordCount === 0 && !isOpen) return null;
  return (
    <>
      <RowCard>
        {saleCount > 0 && (
          <ListRow
            icon="account-alert-outline"
            tone="debt"
            title={t`Missing buyers: ${saleCount}`}
            onPress={() => router.push('/buyer-records')}
          />
        )}
        {recordCount > 0 && (
          <ListRow
            icon="alert-outline"
            tone="debt"
            title={t`Incomplete products or suppliers: ${recordCount}`}
            onPress={() => setIsOpen(true)}
          />
        )}
      </RowCard>
      {isOpen && (
        <Sheet isList title={t`Details to complete`} onClose={() => setIsOpen(false)}>
          <RecordList
            items={records}
            getKey={({ href }) => href}
            renderItem={({ name, hint, href, canEdit }) => (
              <ListRow
                title={name}
                subtitle={hint}
                onPress={canEdit ? () => openRecord(href) : undefined}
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
      )}
    </>
  );
}
