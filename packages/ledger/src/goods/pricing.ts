import { sum } from 'es-toolkit';
import { getUnitSize } from '../numbers/quantity.ts';
import type { SaleUnit } from '../numbers/quantity.ts';
import { calculateShare, spreadAmount } from '../numbers/share.ts';
import type { Visible } from '../records/collections.ts';

interface UnitPrices {
  packPrice: number;
  loosePrice: number;
}

type Promotion = Pick<Visible<'promotions'>, 'id' | 'start' | 'end' | 'active' | 'items'>;

export interface Offer {
  price: number;
  promotionId?: string;
}

export function getUnitPrice(prices: UnitPrices, unit: SaleUnit): number {
  return unit === 'pack' ? prices.packPrice : prices.loosePrice;
}

export function isDateInPromotion({ start, end }: Promotion, date: string): boolean {
  return start <= date && date <= end;
}

export function isPromotionRunning(promotion: Promotion, date: string): boolean {
  return promotion.active && isDateInPromotion(promotion, date);
}

/** Lists the prices that `promotion` has for one unit of a product, whether or not it is running. */
export function listPromotionPrices(
  promotion: Promotion,
  productId: string,
  unit: SaleUnit,
): number[] {
  return promotion.items
    .filter((item) => item.productId === productId)
    .map((item) => getUnitPrice(item, unit))
    .filter((price) => price > 0);
}

/** Lists the promotion prices of one unit of a product on the shop date `date`. */
function listPromotionOffers(
  productId: string,
  unit: SaleUnit,
  promotions: readonly Promotion[],
  date: string,
): Offer[] {
  return promotions
    .filter((promotion) => isPromotionRunning(promotion, date))
    .flatMap((promotion) =>
      listPromotionPrices(promotion, productId, unit).map((price) => ({
        price,
        promotionId: promotion.id,
      })),
    );
}

/** Returns the lowest of the product's own price and its promotion prices. */
export function getBestOffer(
  product: UnitPrices & { id: string },
  unit: SaleUnit,
  promotions: readonly Promotion[],
  date: string,
): Offer {
  return listPromotionOffers(product.id, unit, promotions, date).reduce(
    (best, offer) => (offer.price < best.price ? offer : best),
    { price: getUnitPrice(product, unit) },
  );
}

export function calculateLineAmount(line: {
  price: number;
  qty: number;
  unit: SaleUnit;
  perPack: number;
}): number {
  return calculateShare(line.price, line.qty, getUnitSize(line.unit, line.perPack));
}

/** Returns each purchase line's cost with its part of `freight`, spread by value. */
export function calculateLandedCosts(
  lines: readonly { packs: number; packCost: number }[],
  freight: number,
): number[] {
  const amounts = lines.map((line) => line.packs * line.packCost);
  const weights = sum(amounts) > 0 ? amounts : lines.map((line) => line.packs);
  return spreadAmount(freight, weights).map((part, index) => part + (amounts[index] ?? 0));
}
