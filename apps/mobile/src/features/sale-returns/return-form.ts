import {
  calculateShare,
  formatMoneyInput,
  getPackSize,
  getReturnedQty,
  getUnitSize,
} from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import type { SaleReturn, SaleView } from '@books/replica/queries/sales';
import { array, mixed, number, object, string } from 'yup';
import {
  moneyInput,
  noteInput,
  optionalCountInput,
  optionalMoneyInput,
  optionalQuantityInput,
} from '@/forms/field-schemas';
import { describeRefusal } from '@/i18n/refusal-messages';
import { tenderInput } from '../documents/tenders';
import type { TenderChoice } from '../documents/tenders';
import { convertToQty, formatQuantityInput, unitInput } from '../sales/line-inputs';

/** A sale with the returns that already count against it. */
export type ReturnSource = Pick<SaleView, 'sale' | 'returns'>;

type ReplacedLine = Pick<SaleReturn['lines'][number], 'qty' | 'amount'>;

export interface ReturnLineInputs {
  productId: string;
  perPack: number;
  /** The index of the sale's line. This and `returnableQty` are absent when there is no sale. */
  line?: number;
  returnableQty?: number;
  unit: SaleUnit;
  quantity: string;
  /** Typed only when there is no sale. */
  price: string;
  replacedLine?: ReplacedLine;
}

export interface ReturnInputs {
  lines: ReturnLineInputs[];
  /** Empty means the suggested refund. */
  refund: string;
  tender: TenderChoice;
  date: string;
  note: string;
}

export const returnLineSchema = object({
  productId: string().required(),
  perPack: number().required(),
  line: number(),
  returnableQty: number(),
  replacedLine: mixed<ReplacedLine>(),
  unit: unitInput,
  quantity: optionalQuantityInput.when(
    ['unit', 'perPack', 'returnableQty'],
    ([unit, perPack, returnableQty]) => {
      const schema = unit === 'pack' ? optionalCountInput : optionalQuantityInput;
      return schema.test(
        'returnable',
        () => describeRefusal({ code: 'return_exceeds_original' }),
        (quantity = 0) => convertToQty(quantity, unit, perPack) <= (returnableQty ?? Infinity),
      );
    },
  ),
  price: optionalMoneyInput.when('line', { is: undefined, then: () => moneyInput }),
});

export const returnSchema = object({
  lines: array(returnLineSchema).required(),
  refund: optionalMoneyInput,
  tender: tenderInput,
  date: string().required(),
  note: noteInput,
});

export function listReturnableLines({ sale, returns }: ReturnSource) {
  if (sale.status === 'void') return [];
  return sale.lines
    .map((saleLine, line) => ({
      ...saleLine,
      line,
      returnableQty: saleLine.qty - getReturnedQty(returns, line),
    }))
    .filter(({ returnableQty }) => returnableQty > 0);
}

/** Expresses `qty` in `preferredUnit`, or in loose units if it is not a whole number of packs. */
export function createQuantityInputs(qty: number, perPack: number, preferredUnit: SaleUnit) {
  const unit = qty % getPackSize(perPack) === 0 ? preferredUnit : 'loose';
  return { unit, quantity: qty > 0 ? formatQuantityInput(qty, unit, perPack) : '' };
}

export function createTypedLineInputs({ id, perPack, packPrice }: Product): ReturnLineInputs {
  return {
    productId: id,
    perPack,
    unit: 'pack',
    quantity: '1',
    price: formatMoneyInput(packPrice),
  };
}

/** Lists the form's first lines: what `source` has left, filled in from the return being corrected. */
export function listInitialLines(
  source: ReturnSource | undefined,
  replaced: SaleReturn | undefined,
): ReturnLineInputs[] {
  if (source) {
    return listReturnableLines(source).map(({ productId, perPack, line, returnableQty, unit }) => {
      const qty = replaced ? getReturnedQty([replaced], line) : 0;
      return {
        productId,
        perPack,
        line,
        returnableQty,
        price: '',
        ...createQuantityInputs(qty, perPack, unit),
      };
    });
  }
  return (replaced?.lines ?? []).map(({ productId, perPack, qty, amount }) => {
    const inputs = createQuantityInputs(qty, perPack, 'pack');
    const price = calculateShare(amount, getUnitSize(inputs.unit, perPack), qty);
    return {
      productId,
      perPack,
      price: formatMoneyInput(price),
      replacedLine: { qty, amount },
      ...inputs,
    };
  });
}
