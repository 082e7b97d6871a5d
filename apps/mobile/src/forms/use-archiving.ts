import { useSaveChanges } from '@/shop';
import { confirmAction } from '@/ui';

type Confirmation = Record<'title' | 'message' | 'confirmLabel', string>;

/** Removes and restores a catalog record. The ledger archives one with documents, and deletes any other. */
export function useArchiving(subject: 'product' | 'customer' | 'supplier', id: string) {
  const { saveChanges, error } = useSaveChanges();

  async function removeRecord(confirmation: Confirmation): Promise<boolean> {
    const isConfirmed = await confirmAction({ ...confirmation, isDestructive: true });
    return isConfirmed && saveChanges([{ type: `${subject}.remove`, data: { id } }]);
  }

  function restoreRecord(): Promise<boolean> {
    return saveChanges([{ type: `${subject}.save`, data: { id, archived: false } }]);
  }

  return { removeRecord, restoreRecord, error };
}
