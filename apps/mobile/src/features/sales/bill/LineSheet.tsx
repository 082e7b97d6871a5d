import { calculateLineAmount, formatMoney, formatMoneyInput, getBestOffer } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import type { InferType } from 'yup';
import {
  FormTextField,
  moneyInput,
  parseInput,
  positiveCountInput,
  positiveQuantityInput,
  useValidatedForm,
} from '@/forms';
import { formatStock, getUnitName } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, Chip, ChipScroller, DetailRow, Money, Row, SegmentedChoice, Sheet } from '@/ui';
import {
  convertToQty,
  formatQuantityInput,
  formatUnitPrice,
  listUnitOptions,
  unitInput,
} from '../line-inputs';
import { GIFT_OFFER, putLine } from './bill';
import type { NewBillLine } from './bill';
import { useBillEditor } from './bill-editor';

const schema = object({
  unit: unitInput,
  quantity: positiveQuantityInput.when('unit', { is: 'pack', then: () => positiveCountInput }),
  price: moneyInput,
});

/** Edits the unit, quantity and price of a line, or adds a line that has no `key` yet. */
export function LineSheet({ product, line }: { product: Product; line: NewBillLine }) {
  const { t } = useLingui();
  const canEditPrice = useShop().hasPermission('editPrice');
  const { replaced, promotions, date, findLastPrice, updateBill, closeSheet } = useBillEditor();
  const { id: productId, perPack } = product;
  const getDayPrice = (unit: SaleUnit) => getBestOffer(product, unit, promotions, date).price;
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

  const submitLine = handleSubmit((values) => applyLine(buildLine(values)));
  const setPrice = (price: number) =>
    setValue('price', formatMoneyInput(price), { shouldValidate: true });

  function selectUnit(unit: SaleUnit): void {
    setValue('unit', unit);
    setPrice(getInitialPrice(unit));
  }

  const inputs = watch();
  const { unit } = inputs;
  const values = parseInput(schema, inputs).value;
  const lastPrice = findLastPrice(productId, unit);
  const stock = formatStock(product.stock, product);
  const fieldProps = { control, fill: true, onSubmitEditing: () => void submitLine() };
  const footer = (
    <Row>
      {line.key !== undefined && (
        <Button variant="danger" label={t`Remove`} onPress={() => applyLine({ ...line, qty: 0 })} />
      )}
      <Button fill label={t`Done`} onPress={submitLine} />
    </Row>
  );
  return (
    <Sheet title={product.name} onClose={closeSheet} footer={footer}>
      {product.looseAllowed && (
        <SegmentedChoice
          label={t`Unit`}
          options={listUnitOptions(product)}
          value={unit}
          onChange={selectUnit}
        />
      )}
      <Row align="flex-start">
        <FormTextField
          {...fieldProps}
          autoFocus
          name="quantity"
          kind="decimal"
          label={t`Quantity`}
          suffix={getUnitName(unit, product)}
          hint={t`Stock ${stock}`}
        />
        {canEditPrice && (
          <FormTextField {...fieldProps} name="price" kind="money" label={t`Unit price`} />
        )}
      </Row>
      {canEditPrice ? (
        <PricePresets dayPrice={getDayPrice(unit)} customerPrice={lastPrice} onPick={setPrice} />
      ) : (
        <DetailRow label={t`Unit price`}>
          {formatUnitPrice({ unit, price: getInitialPrice(unit) }, product)}
        </DetailRow>
      )}
      <DetailRow label={t`Amount`}>
        <Money
          variant="title"
          fen={values ? calculateLineAmount({ ...buildLine(values), price: values.price }) : 0}
        />
      </DetailRow>
    </Sheet>
  );
}

interface PricePresetsProps {
  dayPrice: number;
  customerPrice: number | undefined;
  onPick: (price: number) => void;
}

function PricePresets({ dayPrice, customerPrice, onPick }: PricePresetsProps) {
  const { t } = useLingui();
  const price = formatMoney(dayPrice);
  const lastPrice = formatMoney(customerPrice ?? dayPrice);
  return (
    <ChipScroller>
      {customerPrice !== undefined && (
        <Chip label={t`Last time ${lastPrice}`} onPress={() => onPick(customerPrice)} />
      )}
      <Chip label={t`Shop price ${price}`} onPress={() => onPick(dayPrice)} />
      <Chip label={t`Gift`} onPress={() => onPick(GIFT_OFFER.price)} />
    </ChipScroller>
  );
}
