import { listMergedCustomers } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useArchiving } from '@/forms';
import { useShop, useShopQuery } from '@/shop';
import { goBack, ListRow, Notice, RowCard, Sheet } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { getBalanceChangeName } from '../documents/ledger-descriptions';

const ADJUSTMENTS = [
  { kind: 'writeOff', icon: 'cash-minus' },
  { kind: 'surcharge', icon: 'cash-plus' },
  { kind: 'opening', icon: 'notebook-outline' },
] as const;

interface CustomerActionsProps {
  customer: Customer;
  onClose: () => void;
}

/** A customer's rare actions. */
export function CustomerActionsSheet({ customer, onClose }: CustomerActionsProps) {
  const { t } = useLingui();
  const { canAdjustBalance, canMakeChange } = useShop();
  const { id, balance } = customer;
  const mergedCustomers = useShopQuery(listMergedCustomers, id);
  const adjustments = ADJUSTMENTS.filter(({ kind }) => kind !== 'writeOff' || balance > 0);

  function openScreen(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={customer.name} onClose={onClose}>
      <RowCard>
        <ListRow
          icon="piggy-bank-outline"
          title={t`Take a prepayment`}
          onPress={() => openScreen(`/repayments/new?customerId=${id}&kind=prepayment`)}
        />
        {adjustments
          .filter(({ kind }) => canAdjustBalance(kind))
          .map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={getBalanceChangeName(kind)}
              onPress={() => openScreen(`/customer-adjustments/new?customerId=${id}&kind=${kind}`)}
            />
          ))}
        {canMakeChange('customerMerge.post') && (
          <ListRow
            icon="call-merge"
            title={t`Merge a duplicate`}
            onPress={() => openScreen(`/customer-merges/new?customerId=${id}`)}
          />
        )}
        {mergedCustomers?.map(({ mergeId, name }) => (
          <ListRow
            key={mergeId}
            icon="account-check-outline"
            title={t`Merged in: ${name}`}
            onPress={() => openScreen(getDocumentHref('customerMerges', mergeId))}
          />
        ))}
      </RowCard>
      {canMakeChange('customer.remove') && <ArchivingCard customer={customer} onClose={onClose} />}
    </Sheet>
  );
}

function ArchivingCard({
  customer: { id, archived, hasDocuments },
  onClose,
}: CustomerActionsProps) {
  const { t } = useLingui();
  const { removeRecord, restoreRecord, error } = useArchiving('customer', id);
  const removalLabel = hasDocuments ? t`Archive` : t`Delete`;

  async function removeCustomer(): Promise<void> {
    const isRemoved = await removeRecord({
      title: hasDocuments ? t`Archive this customer?` : t`Delete this customer?`,
      message: hasDocuments
        ? t`They leave the customer list. Their ledger and balance are kept, and you can restore them.`
        : t`Nothing has been recorded for them. This cannot be undone.`,
      confirmLabel: removalLabel,
    });
    if (!isRemoved) return;
    onClose();
    goBack();
  }

  async function restoreCustomer(): Promise<void> {
    if (await restoreRecord()) onClose();
  }

  return (
    <>
      <Notice message={error} />
      <RowCard>
        {archived ? (
          <ListRow icon="archive-arrow-up-outline" title={t`Restore`} onPress={restoreCustomer} />
        ) : (
          <ListRow
            icon={hasDocuments ? 'archive-outline' : 'delete-outline'}
            tone="danger"
            title={removalLabel}
            onPress={removeCustomer}
          />
        )}
      </RowCard>
    </>
  );
}
