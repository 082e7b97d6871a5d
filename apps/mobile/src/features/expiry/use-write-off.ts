import type { OpenBatch, Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { findRecord } from '@books/replica/queries/records';
import { useSingleFlight } from '@/forms';
import { formatStock } from '@/i18n/formats';
import { createId } from '@/platform/create-id';
import { useSaveChanges, useShop } from '@/shop';
import { confirmAction, showToast } from '@/ui';

/** Records what is left of a batch as a loss, after asking. */
export function useWriteOff() {
  const { t } = useLingui();
  const { replica, canMakeChange } = useShop();
  const { saveChanges, error } = useSaveChanges();

  const writeOffBatch = useSingleFlight(async (product: Product, batch: OpenBatch) => {
    const { id: productId, name, perPack } = product;
    const quantity = formatStock(batch.qtyLeft, product);
    const isConfirmed = await confirmAction({
      title: t`Write off this batch?`,
      message: t`${quantity} of ${name} leaves the stock, and its cost counts as a loss.`,
      confirmLabel: t`Record the loss`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A sync can shrink the batch while the dialog is open, and the excess would come from good stock.
    const qty = (await findRecord(replica.database, 'batches', batch.id))?.qtyLeft;
    if (!qty) return;
    const lines = [{ productId, perPack, qty, batchId: batch.id }];
    const isSaved = await saveChanges([
      {
        type: 'adjustment.post',
        data: { id: createId(), kind: 'loss', reason: t`Past its expiry`, lines },
      },
    ]);
    if (isSaved) showToast(t`Loss recorded`);
  });

  return { writeOffBatch, canWriteOff: canMakeChange('adjustment.post'), error };
}
