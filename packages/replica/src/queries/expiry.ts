import { addDays, EXPIRY_WARNING_DAYS, isBatchExpired } from '@books/ledger';
import type { Visible } from '@books/ledger';
import type { ShopDatabase } from '../storage/shop-database.ts';

const NO_LIMIT = -1;

export type ExpiringBatch = Visible<'batches'> & {
  expiresOn: string;
  isExpired: boolean;
  product: Visible<'products'>;
};

/** Lists the batches in stock that have expired by the shop date `today` or soon will, earliest first. */
export async function listExpiringBatches(
  database: ShopDatabase,
  today: string,
  limit: number = NO_LIMIT,
): Promise<ExpiringBatch[]> {
  const batches = await database.listBySql(
    'batches',
    'select * from batches where expiresOn <= ? and qtyLeft > 0 order by expiresOn, id limit ?',
    [addDays(today, EXPIRY_WARNING_DAYS), limit],
  );
  const products = await database.indexByIds(
    'products',
    batches.map((batch) => batch.productId),
  );
  return batches.flatMap((batch) => {
    const { expiresOn } = batch;
    const product = products[batch.productId];
    if (!product || !expiresOn) return [];
    return { ...batch, expiresOn, isExpired: isBatchExpired(batch, today), product };
  });
}
