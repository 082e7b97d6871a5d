import type { Product } from '@books/replica/queries/products';
import { buildStockTakeChanges, reconcileCounts } from '@books/replica/queries/stock-take';
import type { StockCount } from '@books/replica/queries/stock-take';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useSingleFlight } from '@/forms';
import { createId } from '@/platform/create-id';
import { getCurrentTime, useDraft, useSaveChanges, useShop, useShopQuery } from '@/shop';
import { confirmAction, showToast } from '@/ui';

const DRAFT_KEY = 'stockTake';

/** The stock-take in progress, which is kept on the device until it is saved or discarded. */
export function useStockTake() {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { saveChanges, error } = useSaveChanges();
  const { draft, updateDraft } = useDraft<StockCount[]>(DRAFT_KEY, () => []);
  const counts = useShopQuery(reconcileCounts, draft ?? []) ?? [];

  /** An undefined `qty` marks the product as not counted. */
  function setCount({ id: productId, perPack }: Product, qty: number | undefined) {
    updateDraft((current) => {
      const others = current.filter((count) => count.productId !== productId);
      return qty === undefined
        ? others
        : [...others, { productId, perPack, qty, countedAt: getCurrentTime() }];
    });
  }

  const saveCounts = useSingleFlight(async () => {
    const isConfirmed = await confirmAction({
      title: t`Finish the stock-take?`,
      message: t`Stock is set to your counts, allowing for what was bought and sold since. Products that you did not count stay as they are.`,
      confirmLabel: t`Save`,
    });
    if (!isConfirmed) return;
    // Sales can arrive while the dialog is open.
    const latestCounts = await reconcileCounts(database, draft ?? []);
    const changes = buildStockTakeChanges(latestCounts, t`Stock-take`, createId);
    if (!(await saveChanges(changes, { [DRAFT_KEY]: undefined }))) return;
    showToast(t`Saved`);
    router.replace(changes.length === 1 ? `/adjustments/${changes[0]?.data.id}` : '/adjustments');
  });

  async function discardCounts() {
    const isConfirmed = await confirmAction({
      title: t`Start the stock-take again?`,
      message: t`What you entered will be lost.`,
      confirmLabel: t`Clear all counts`,
      isDestructive: true,
    });
    if (isConfirmed) updateDraft(() => []);
  }

  return { isLoaded: draft !== undefined, counts, error, setCount, saveCounts, discardCounts };
}
