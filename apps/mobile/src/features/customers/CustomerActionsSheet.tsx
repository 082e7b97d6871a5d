import { listMergedCustomers } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useArchiving } from '@/forms';
import { useShop, useShopQuery } from '@/shop';
import { goBack, ListRow, Notice, RowCard, Sheet } from '@/ui';
import { getDocumentHref } from '../documents/document-links';

/** A customer's rare actions. */
export function CustomerActionsSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { hasPermission, canMakeChange } = useShop();
  const { removeRecord, restoreRecord, error } = useArchiving('customer', customer.id);
  const { id, balance, archived, hasDocuments } = customer;
  const mergedCustomers = useShopQuery(listMergedCustomers, id);
  const isOwner = hasPermission('owner');
  const removalLabel = hasDocuments ? t`Archive` : t`Delete`;

  function openScreen(href: string): void {
    onClose();
    router.push(href);
  }

  function openAdjustmentForm(kind: string): void {
    openScreen(`/customer-adjustments/new?customerId=${id}&kind=${kind}`);
  }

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
    <Sheet title={customer.name} onClose={onClose}>
      <Notice message={error} />
      <RowCard>
        <ListRow
          icon="piggy-bank-outline"
          title={t`Take a prepayment`}
          onPress={() => openScreen(`/repayments/new?customerId=${id}&kind=prepayment`)}
        />
        {isOwner && balance > 0 && (
          <ListRow
            icon="cash-minus"
            title={t`Debt write-off`}
            onPress={() => openAdjustmentForm('writeOff')}
          />
        )}
        {isOwner && (
          <ListRow
            icon="cash-plus"
            title={t`Surcharge`}
            onPress={() => openAdjustmentForm('surcharge')}
          />
        )}
        {isOwner && (
          <ListRow
            icon="notebook-outline"
            title={t`Opening entry`}
            onPress={() => openAdjustmentForm('opening')}
          />
        )}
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
        {canMakeChange('customer.remove') &&
          (archived ? (
            <ListRow icon="archive-arrow-up-outline" title={t`Restore`} onPress={restoreCustomer} />
          ) : (
            <ListRow
              icon={hasDocuments ? 'archive-outline' : 'delete-outline'}
              tone="danger"
              title={removalLabel}
              onPress={removeCustomer}
            />
          ))}
      </RowCard>
    </Sheet>
  );
}
