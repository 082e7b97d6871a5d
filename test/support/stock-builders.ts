import { addDays, DEFAULT_UTC_OFFSET_MINUTES, getPackSize, getShopDate } from '@books/ledger';
import { buildInput } from './change-builders.ts';

/** Returns the shop date that is `dayCount` days from now. */
export const getRelativeDate = (dayCount) =>
  addDays(getShopDate(Date.now(), DEFAULT_UTC_OFFSET_MINUTES), dayCount);

/** A loss, count or opening stock of whole packs of one product. */
export const buildAdjustment = (kind, product, packs, lineFields) =>
  buildInput('adjustment.post', {
    kind,
    reason: '测试',
    lines: [{ productId: product.id, qty: packs * getPackSize(product.perPack), ...lineFields }],
  });
