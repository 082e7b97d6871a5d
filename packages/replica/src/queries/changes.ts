import { findDocumentCollection, getPackSize, getVoidChangeType } from '@books/ledger';
import type { SaleUnit, Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { OutboxEntry } from '../storage/schema.ts';
import type { ShopDatabase } from '../storage/shop-database.ts';

/** The fields, across all change types, by which a person recognises a change. */
interface RecognizableData {
  id?: string;
  name?: string;
  receiptNumber?: string;
  saleId?: string;
  purchaseId?: string;
  customerId?: string;
  supplierId?: string;
  packPrice?: number;
  paid?: number;
  refund?: number;
  amount?: number;
  lines?: {
    productId?: string;
    line?: number;
    qty?: number;
    packs?: number;
    unit?: SaleUnit;
    price?: number;
    packCost?: number;
  }[];
}

export function listFailedChanges(database: ShopDatabase, limit: number): Promise<OutboxEntry[]> {
  return database.listRecords(
    'outbox',
    Q.where('status', 'failed'),
    Q.sortBy('createdAt'),
    Q.take(limit),
  );
}

export function listHeldChanges(
  database: ShopDatabase,
  limit: number,
): Promise<Visible<'heldChanges'>[]> {
  return database.listRecords(
    'heldChanges',
    Q.where('status', 'pending'),
    Q.sortBy('createdAt'),
    Q.take(limit),
  );
}

/** Resolves the ids in a change that was never posted. A void is described by its document. */
export async function getChangeSummary(
  database: ShopDatabase,
  { type, data }: { type: string; data: RecognizableData },
) {
  const collection = findDocumentCollection(type);
  const isVoid = collection !== undefined && type === getVoidChangeType(collection);
  const voided = isVoid ? await database.findRecord(collection, data.id) : undefined;
  return summarizeData(database, voided ?? data);
}

async function summarizeData(database: ShopDatabase, data: RecognizableData) {
  const sale = await database.findRecord('sales', data.saleId);
  const purchase = await database.findRecord('purchases', data.purchaseId);
  const subject =
    (await database.findRecord('customers', (sale ?? data).customerId ?? data.id)) ??
    (await database.findRecord('suppliers', (purchase ?? data).supplierId ?? data.id)) ??
    (await database.findRecord('products', data.id));

  const lines = (data.lines ?? []).map((line) => ({
    ...line,
    productId: line.productId ?? (sale ?? purchase)?.lines[line.line ?? 0]?.productId ?? '',
  }));
  const products = await database.indexByIds(
    'products',
    lines.map((line) => line.productId),
  );
  return {
    name: data.name ?? subject?.name,
    receiptNumber: data.receiptNumber,
    packPrice: data.packPrice,
    money: data.paid ?? data.refund ?? data.amount,
    lines: lines.map(({ productId, qty, packs = 0, unit = 'pack', price, packCost }) => {
      const product = products[productId];
      return {
        product,
        unit,
        qty: qty ?? packs * getPackSize(product?.perPack ?? 1),
        price: price ?? packCost,
      };
    }),
  };
}
