import { calculateShare, formatMoneyInput, getPackSize, getReturnedQty } from '@books/ledger';
import type { ChangeData, Visible } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import type { PurchaseView } from '@books/replica/queries/purchases';
import type { SupplierDocumentView } from '@books/replica/queries/supplier-documents';
import { t } from '@lingui/core/macro';
import type { Control } from 'react-hook-form';
import { array, mixed, object } from 'yup';
import type { InferType, StringSchema } from 'yup';
import { noteInput, optionalMoneyInput, parseInput } from '@/forms';
import { describeRefusal } from '@/i18n/refusal-messages';
import { calculateTypedAmount } from '../documents/typed-amount';
import { createLineProduct } from '../purchases/line-product';
import type { LineProduct } from '../purchases/line-product';
import { calculateStockQty, getStockInputs, optionalStockInput } from '../stock/stock-input';
import { supplierInput } from '../suppliers/SupplierField';

/** The purchase line that goods go back from. */
interface SourceLine {
  index: number;
  returnableQty: number;
  packCost?: number;
  lot?: string;
}

export interface ReturnSources {
  purchase?: PurchaseView;
  replaced?: SupplierDocumentView<'purchaseReturns'>;
  product?: Product;
}

type ReturnedLine = Visible<'purchaseReturns'>['lines'][number];
export type ReturnLineInputs = ReturnType<typeof createLineInputs>;
export type ReturnValues = InferType<ReturnType<typeof createReturnSchema>>;
export type ReturnControl = Control<
  { supplierId: string; lines: ReturnLineInputs[]; date: string; note: string },
  unknown,
  ReturnValues
>;

const lineFields = object({
  product: mixed<LineProduct>().required(),
  source: mixed<SourceLine>(),
  returned: mixed<ReturnedLine>(),
  quantity: optionalStockInput,
  packPrice: optionalMoneyInput,
});

type LineValues = InferType<typeof lineFields>;

const lineSchema = lineFields.test((line, { path, createError }) => {
  const qty = getLineQty(line);
  if (line.source && qty > line.source.returnableQty) {
    return createError({
      path: `${path}.quantity`,
      message: describeRefusal({ code: 'return_exceeds_original' }),
    });
  }
  if (qty > 0 && line.packPrice === undefined) {
    return createError({ path: `${path}.packPrice`, message: t`Fill this in` });
  }
  return true;
});

export function createReturnSchema(dateInput: StringSchema<string>) {
  return object({
    supplierId: supplierInput,
    lines: array(lineSchema)
      .required()
      .test(
        'quantity',
        () => t`Enter how much goes back`,
        (lines) => lines.some((line) => getLineQty(line) !== 0),
      ),
    date: dateInput,
    note: noteInput,
  });
}

/** Lists every line of the purchase that has goods left to return or, without one, the typed lines. */
export function createReturnLines({
  purchase,
  replaced,
  product,
}: ReturnSources): ReturnLineInputs[] {
  if (purchase) return createLinesFromPurchase(purchase, replaced?.document);
  if (!replaced) return product ? [createLineInputs(product)] : [];
  return replaced.document.lines.flatMap((line) => {
    const returnedProduct = replaced.products[line.productId];
    return returnedProduct ? [createLineInputs(returnedProduct, line)] : [];
  });
}

function createLinesFromPurchase(
  { document, products, returns }: PurchaseView,
  replaced?: Visible<'purchaseReturns'>,
) {
  const otherReturns = returns.filter(({ id }) => id !== replaced?.id);
  return document.lines.flatMap(({ productId, qty, packCost, lot }, index) => {
    const product = products[productId];
    const returnableQty = qty - getReturnedQty(otherReturns, index);
    if (!product || returnableQty === 0) return [];
    const returned = replaced?.lines.find(({ line }) => line === index);
    return [createLineInputs(product, returned, { index, returnableQty, packCost, lot })];
  });
}

export function createLineInputs(product: Product, returned?: ReturnedLine, source?: SourceLine) {
  const packPrice =
    returned?.amount === undefined
      ? source?.packCost
      : calculateShare(returned.amount, getPackSize(product.perPack), returned.qty);
  return {
    product: createLineProduct(product),
    source,
    returned,
    /** The stock as it would be without the return that is being corrected. */
    stock: product.stock + (returned?.qty ?? 0),
    quantity: getStockInputs(returned?.qty, product.perPack),
    packPrice: packPrice === undefined ? '' : formatMoneyInput(packPrice),
  };
}

function getLineQty({ product, quantity }: LineValues): number {
  return calculateStockQty(quantity, product.perPack);
}

function buildLine(line: LineValues) {
  const { id: productId, perPack } = line.product;
  const qty = getLineQty(line);
  const amount = calculateTypedAmount(
    line.packPrice ?? 0,
    qty,
    getPackSize(perPack),
    line.returned,
  );
  return { line: line.source?.index, productId, perPack, qty, amount };
}

/** Returns zeros while a field of the line is not a valid number. */
export function previewLine(inputs: ReturnLineInputs): { qty: number; amount: number } {
  const line = parseInput(lineFields, inputs).value;
  return line ? buildLine(line) : { qty: 0, amount: 0 };
}

export function buildReturnLines({
  lines,
}: ReturnValues): ChangeData<'purchaseReturn.post'>['lines'] {
  return lines.map(buildLine).filter(({ qty }) => qty > 0);
}
