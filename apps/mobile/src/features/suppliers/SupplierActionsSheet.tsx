import type { Supplier } from '@books/replica/queries/suppliers';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useArchiving } from '@/forms';
import { useShop } from '@/shop';
import { goBack, ListRow, Notice, RowCard, Sheet } from '@/ui';

export function SupplierActionsSheet({
  supplier,
  onClose,
}: {
  supplier: Supplier;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { canAdjustBalance } = useShop();
  const { removeRecord, error } = useArchiving('supplier', supplier.id);
  const { id, hasDocuments, archived } = supplier;
  const removal = hasDocuments
    ? {
        title: t`Archive this supplier?`,
        message: t`They leave the list. Their documents and balance stay, and you can restore them.`,
        confirmLabel: t`Archive`,
      }
    : {
        title: t`Delete this supplier?`,
        message: t`They have no documents. This cannot be undone.`,
        confirmLabel: t`Delete`,
      };

  function openRoute(href: string) {
    onClose();
    router.push(href);
  }

  async function removeSupplier() {
    if (!(await removeRecord(removal))) return;
    onClose();
    goBack();
  }

  const adjustmentHref = `/supplier-adjustments/new?supplierId=${id}`;
  return (
    <Sheet title={supplier.name} onClose={onClose}>
      <RowCard>
        <ListRow
          icon="undo-variant"
          title={t`Return to supplier`}
          onPress={() => openRoute(`/purchase-returns/source?supplierId=${id}`)}
        />
        {canAdjustBalance('rebate') && (
          <ListRow
            icon="sale-outline"
            title={t`Rebate`}
            subtitle={t`Comes off what you owe`}
            onPress={() => openRoute(`${adjustmentHref}&kind=rebate`)}
          />
        )}
        <ListRow
          icon="cash-refund"
          title={t`Refund from supplier`}
          subtitle={t`Money that they paid back`}
          onPress={() => openRoute(`${adjustmentHref}&kind=refund`)}
        />
      </RowCard>
      {!archived && (
        <RowCard>
          <ListRow
            icon={hasDocuments ? 'archive-outline' : 'delete-outline'}
            tone="danger"
            title={removal.confirmLabel}
            onPress={removeSupplier}
          />
        </RowCard>
      )}
      <Notice message={error} />
    </Sheet>
  );
}
