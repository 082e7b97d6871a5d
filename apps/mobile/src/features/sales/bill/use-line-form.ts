import { calculateLineAmount, formatMoneyInput } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { object } from 'yup';
import type { InferType } from 'yup';
import {
  moneyInput,
  parseInput,
  positiveCountInput,
  positiveQuantityInput,
  useValidatedForm,
} from '@/forms';
import { useShop } from '@/shop';
import { convertToQty, formatQuantityInput, unitInput } from '../line-inputs';
import { putLine } from './bill';
import type { NewBillLine } from './bill';
import { useBillEditor } from './bill-editor';

const schema = object({
  unit: unitInput,
  quantity: positiveQuantityInput.when('unit', { is: 'pack', then: () => positiveCountInput }),
  price: moneyInput,
});

export function useLineForm(product: Product, line: NewBillLine) {
  const canEditPrice = useShop().hasPermission('editPrice');
  const { replaced, getDayOffer, updateBill, closeSheet } = useBillEditor();
  const { id: productId, perPack } = product;
  const getDayPrice = (unit: SaleUnit) => getDayOffer(product, unit).price;
  // A price that was typed before editPrice was revoked would be refused, and could not be retyped.
  const canKeepPrice = canEditPrice || replaced !== undefined;
  const getInitialPrice = (unit: SaleUnit) =>
    (canKeepPrice && unit === line.unit ? line.fixedOffer?.price : undefined) ?? getDayPrice(unit);
  const { control, handleSubmit, setValue, watch } = useValidatedForm(schema, {
    unit: line.unit,
    quantity: line.key === undefined ? '' : formatQuantityInput(line.qty, line.unit, line.perPack),
    price: formatMoneyInput(getInitialPrice(line.unit)),
  });

  function getFixedOffer(unit: SaleUnit, price: number) {
    if (unit === line.unit && price === line.fixedOffer?.price) return line.fixedOffer;
    return price === getDayPrice(unit) ? undefined : { price };
  }

  function buildLine({ unit, quantity, price }: InferType<typeof schema>): NewBillLine {
    const { key, batchId } = line;
    const qty = convertToQty(quantity, unit, perPack);
    return { key, productId, perPack, batchId, unit, qty, fixedOffer: getFixedOffer(unit, price) };
  }

  function applyLine(edited: NewBillLine): void {
    updateBill((bill) => putLine(bill, edited));
    closeSheet();
  }

  function setPrice(price: number): void {
    setValue('price', formatMoneyInput(price), { shouldValidate: true });
  }

  function selectUnit(unit: SaleUnit): void {
    setValue('unit', unit);
    setPrice(getInitialPrice(unit));
  }

  const inputs = watch();
  const values = parseInput(schema, inputs).value;
  return {
    control,
    canEditPrice,
    unit: inputs.unit,
    initialPrice: getInitialPrice(inputs.unit),
    amount: values ? calculateLineAmount({ ...buildLine(values), price: values.price }) : 0,
    setPrice,
    selectUnit,
    submitLine: handleSubmit((submitted) => applyLine(buildLine(submitted))),
    removeLine: () => applyLine({ ...line, qty: 0 }),
  };
}
