import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { plural } from '@lingui/core/macro';
import { uniq } from 'es-toolkit';
import { formatLineQuantity, joinDetails } from '@/i18n/formats';

const SUMMARY_LINE_COUNT = 2;

/** Describes the first lines of a document: `复合肥 12袋 · 尿素 2袋 等 5 种`. */
export function summarizeGoods(
  lines: { productId: string; qty: number; unit?: SaleUnit }[],
  products: Record<string, Product>,
): string {
  const goods = lines.slice(0, SUMMARY_LINE_COUNT).map(({ productId, qty, unit = 'pack' }) => {
    const product = products[productId];
    return product && `${product.name} ${formatLineQuantity({ qty, unit }, product)}`;
  });
  const name = joinDetails(...goods);
  if (lines.length <= SUMMARY_LINE_COUNT) return name;
  const productCount = uniq(lines.map((line) => line.productId)).length;
  return plural(productCount, { one: `${name} … (# product)`, other: `${name} … (# products)` });
}
