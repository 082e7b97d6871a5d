import { calculateCostAtRate, getPackSize } from '@books/ledger';
import type { Visible } from '@books/ledger';
import { sortBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { createDocumentViews, getSupplierDocument } from './supplier-documents.ts';
import type { SupplierDocumentView } from './supplier-documents.ts';

export interface PurchaseView extends SupplierDocumentView<'purchases'> {
  /** The posted returns, oldest first. */
  returns: Visible<'purchaseReturns'>[];
}

export async function getPurchaseView(
  database: ShopDatabase,
  purchaseId: string | undefined,
): Promise<PurchaseView | undefined> {
  const view = await getSupplierDocument(database, 'purchases', purchaseId);
  if (!view) return undefined;
  const returns = await database.listByIds('purchaseReturns', view.document.returnIds ?? []);
  return { ...view, returns: sortBy(returns, ['at']) };
}

/**
 * Returns the pack cost on the newest purchase that was not free, or else the opening cost.
 * A product's own `lastCost` includes freight, which a new purchase would then add a second time.
 */
export async function findLastPackCost(
  database: ShopDatabase,
  productId: string,
): Promise<number | undefined> {
  const [newest] = await database.selectRows<{ packCost: number }>(
    `select json_extract(purchases.lines, '$[' || cast(line as integer) || '].packCost') as packCost
     from stockLines join purchases on purchases.id = documentId
     where productId = ? and kind = 'purchase' and purchases.status = 'posted' and packCost > 0
     order by stockLines.at desc limit 1`,
    [productId],
  );
  if (newest) return newest.packCost;
  const product = await database.findRecord('products', productId);
  return product?.lastCost && calculateCostAtRate(product.lastCost, getPackSize(product.perPack));
}

/** Lists the posted purchases that goods can be returned from, newest first. */
export async function listReturnSources(
  database: ShopDatabase,
  { supplierId, productId }: { supplierId?: string; productId?: string },
  limit: number,
): Promise<SupplierDocumentView<'purchases'>[]> {
  const purchases = await database.listBySql(
    'purchases',
    `select * from purchases
     where status = 'posted' and supplierId = coalesce(?, supplierId) and instr(lines, ?)
     order by at desc limit ?`,
    [supplierId ?? null, productId ?? '', limit],
  );
  return createDocumentViews(database, 'purchases', purchases);
}
