import type { ShopDatabase } from '@books/replica';
import { findExpiredGoods } from '@books/replica/queries/expiry';
import type { OutgoingLine } from '@books/replica/queries/expiry';
import { t } from '@lingui/core/macro';
import { confirmAction } from '@/ui';

/** Asks only if `lines` would draw on an expired batch, whose notice can be scrolled out of view. */
export async function confirmExpiredGoods(
  database: ShopDatabase,
  lines: OutgoingLine[],
  date: string,
): Promise<boolean> {
  const goods = await findExpiredGoods(database, lines, date);
  if (!goods) return true;
  const { name, expiresOn } = goods;
  return confirmAction({
    title: t`Sell expired goods?`,
    message: t`${name} would come from a batch that expired on ${expiresOn}. To take another lot or write it off, cancel and view the bill.`,
    confirmLabel: t`Sell anyway`,
    isDestructive: true,
  });
}
