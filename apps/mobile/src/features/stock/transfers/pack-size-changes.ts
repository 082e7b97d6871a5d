import { calculateShare } from '@books/ledger';
import type { ChangeInput } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { omit } from 'es-toolkit';

/** Converts `qty` of `source` into the same number of packs of `perPack` units each. */
export function convertToPackSize(qty: number, source: Product, perPack: number): number {
  return calculateShare(qty, perPack, source.perPack);
}

interface PackSizeFix {
  productId: string;
  transferId: string;
  perPack: number;
  looseUnit: string;
  spec: string;
  /** The real stock, in the corrected units. It defaults to the same number of packs. */
  targetQty?: number;
}

/** Builds a copy of `source` with the corrected pack size, moves all stock to it, and archives `source`. */
export function buildPackSizeChanges(
  source: Product,
  { productId, transferId, targetQty, ...edits }: PackSizeFix,
): ChangeInput[] {
  const corrected = {
    ...omit(source, ['stock', 'stockValue', 'lastCost', 'hasDocuments', 'archived']),
    ...edits,
    id: productId,
    lowStock: convertToPackSize(source.lowStock, source, edits.perPack),
  };
  const changes: ChangeInput[] = [{ type: 'product.save', data: corrected }];
  if (source.stock > 0) {
    changes.push({
      type: 'transfer.post',
      data: {
        id: transferId,
        sourceProductId: source.id,
        sourceQty: source.stock,
        targetProductId: productId,
        targetQty: targetQty ?? convertToPackSize(source.stock, source, edits.perPack),
      },
    });
  }
  return [...changes, { type: 'product.remove', data: { id: source.id } }];
}
