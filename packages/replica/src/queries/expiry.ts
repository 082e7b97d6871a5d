import { addDays, EXPIRY_WARNING_DAYS, isBatchExpired, listDrawnBatches } from '@books/ledger';
import type { Visible } from '@books/ledger';
import { sumBy, uniqBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { NO_LIMIT } from './bounds.ts';
import { listOpenBatches } from './products.ts';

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

export interface OutgoingLine {
  productId: string;
  qty: number;
  batchId?: string;
}

/** Finds the first product that a sale of `lines` on `date` would take from an expired batch. */
export async function findExpiredGoods(
  database: ShopDatabase,
  lines: OutgoingLine[],
  date: string,
) {
  const datedBatches = await database.listBySql(
    'batches',
    `select * from batches
     where productId in (select value from json_each(?)) and qtyLeft > 0 and +expiresOn is not null`,
    [JSON.stringify(lines.map((line) => line.productId))],
  );
  if (!datedBatches.some((batch) => isBatchExpired(batch, date))) return undefined;
  for (const { productId, batchId } of uniqBy(lines, (line) => line.productId)) {
    const qty = sumBy(lines, (line) => (line.productId === productId ? line.qty : 0));
    const batches = (await listOpenBatches(database, productId)).filter(
      (batch) => !batch.placeholder,
    );
    const expiredBatch = listDrawnBatches(batches, qty, batchId).find((batch) =>
      isBatchExpired(batch, date),
    );
    if (expiredBatch?.expiresOn) {
      const product = await database.findRecord('products', productId);
      return product && { name: product.name, expiresOn: expiredBatch.expiresOn };
    }
  }
  return undefined;
}
