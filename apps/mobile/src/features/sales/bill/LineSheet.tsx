import { formatMoney } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { FormTextField } from '@/forms';
import { formatStock, getUnitName } from '@/i18n/formats';
import { Button, Chip, ChipScroller, DetailRow, Row, SegmentedChoice, Sheet } from '@/ui';
import { MoneyRow } from '../../documents/MoneyRow';
import { formatUnitPrice, listUnitOptions } from '../line-inputs';
import { GIFT_OFFER } from './bill';
import type { NewBillLine } from './bill';
import { useBillEditor } from './bill-editor';
import { useLineForm } from './use-line-form';

/** Edits the unit, quantity and price of a line, or adds a line that has no `key` yet. */
export function LineSheet({ product, line }: { product: Product; line: NewBillLine }) {
  const { t } = useLingui();
  const { closeSheet } = useBillEditor();
  const form = useLineForm(product, line);
  const { control, canEditPrice, unit, submitLine } = form;
  const stock = formatStock(product.stock, product);
  const fieldProps = {
    control,
    fill: true,
    isProminent: true,
    onSubmitEditing: () => void submitLine(),
  };
  const footer = (
    <Row>
      {line.key !== undefined && (
        <Button variant="danger" label={t`Remove`} onPress={form.removeLine} />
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
          onChange={form.selectUnit}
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
        <PricePresets product={product} unit={unit} onPick={form.setPrice} />
      ) : (
        <DetailRow label={t`Unit price`}>
          {formatUnitPrice({ unit, price: form.initialPrice }, product)}
        </DetailRow>
      )}
      <MoneyRow label={t`Amount`} variant="title" fen={form.amount} />
    </Sheet>
  );
}

interface PricePresetsProps {
  product: Product;
  unit: SaleUnit;
  onPick: (price: number) => void;
}

function PricePresets({ product, unit, onPick }: PricePresetsProps) {
  const { t } = useLingui();
  const { getDayOffer, findLastPrice } = useBillEditor();
  const dayPrice = getDayOffer(product, unit).price;
  const customerPrice = findLastPrice(product.id, unit) ?? dayPrice;
  const price = formatMoney(dayPrice);
  const lastPrice = formatMoney(customerPrice);
  return (
    <ChipScroller>
      {customerPrice !== dayPrice && (
        <Chip label={t`Last time ${lastPrice}`} onPress={() => onPick(customerPrice)} />
      )}
      <Chip label={t`Shop price ${price}`} onPress={() => onPick(dayPrice)} />
      <Chip label={t`Gift`} onPress={() => onPick(GIFT_OFFER.price)} />
    </ChipScroller>
  );
}
