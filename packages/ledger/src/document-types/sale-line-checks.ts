import { DAY_MS, getShopDate } from '../calendar.ts';
import { listStatesSince } from '../catalog/revisions.ts';
import type { PostContext } from '../changes/handler.ts';
import { getPackSize } from '../numbers/quantity.ts';
import { hasPermission } from '../permissions.ts';
import { getUnitPrice, isDateInPromotion, listPromotionPrices } from '../goods/pricing.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';

/** An offline device may sell on settings that were replaced up to this long ago. */
const SETTINGS_GRACE_MS = 30 * DAY_MS;

type SaleLine = Pick<
  Stored<'sales'>['lines'][number],
  'productId' | 'qty' | 'unit' | 'price' | 'perPack'
>;

export function assertSaleLineAllowed(context: PostContext, line: SaleLine, at: number): void {
  const { productId, qty, unit, price, perPack } = line;
  if (unit === 'pack' && qty % getPackSize(perPack) !== 0) {
    throw new RefusalError('partial_pack', `qty=${qty} is not whole packs of perPack=${perPack}`);
  }
  if (context.defersPriceChecks) return;
  if (unit === 'loose' && !context.isApproved && !wasLooseSaleAllowed(context, productId)) {
    throw new RefusalError(
      'loose_sale_not_allowed',
      `product id=${productId} has looseAllowed=false`,
    );
  }
  if (!hasPermission(context.member, 'editPrice') && !wasPriceOffered(context, line, at)) {
    throw new RefusalError(
      'price_not_allowed',
      `price=${price} for product id=${productId} requires permission=editPrice`,
    );
  }
}

function listProductStates({ books, createdAt }: PostContext, productId: string) {
  return listStatesSince(books.get('products', productId), createdAt - SETTINGS_GRACE_MS);
}

function wasLooseSaleAllowed(context: PostContext, productId: string): boolean {
  return listProductStates(context, productId).some((state) => state.looseAllowed);
}

function wasPriceOffered(context: PostContext, line: SaleLine, at: number): boolean {
  return wasProductPrice(context, line) || wasPromotionPrice(context, line, at);
}

function wasProductPrice(context: PostContext, { productId, unit, price }: SaleLine): boolean {
  // While loose sale is off, a loosePrice of 0 means that none is set, not that the goods are free.
  return listProductStates(context, productId)
    .filter((state) => unit === 'pack' || state.looseAllowed || state.loosePrice > 0)
    .some((state) => getUnitPrice(state, unit) === price);
}

/**
 * `active`, the dates and `items` are checked separately. They merge separately, so a device that
 * lacks another's edit of one of them holds a combination that is in no single state.
 */
function wasPromotionPrice(
  { books, createdAt }: PostContext,
  { productId, unit, price }: SaleLine,
  at: number,
): boolean {
  const date = getShopDate(at, books.getShop().utcOffsetMinutes);
  return books.list('promotions').some((promotion) => {
    const states = listStatesSince(promotion, createdAt - SETTINGS_GRACE_MS);
    return (
      states.some((state) => state.active) &&
      states.some((state) => isDateInPromotion(state, date)) &&
      states.some((state) => listPromotionPrices(state, productId, unit).includes(price))
    );
  });
}
