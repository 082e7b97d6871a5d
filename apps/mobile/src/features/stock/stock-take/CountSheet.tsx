import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { confirmDiscard, useValidatedForm } from '@/forms';
import { formatStock, joinDetails } from '@/i18n/formats';
import { Button, Card, DetailRow, Row, Sheet } from '@/ui';
import { useKeyboardScanner } from '../../scanner/use-keyboard-scanner';
import { getStockInputs, optionalStockInput, parseStockInputs } from '../stock-input';
import { StockDifference } from '../StockDifference';
import { StockField } from '../StockField';

const schema = object({ quantity: optionalStockInput });

interface CountSheetProps {
  product: Product;
  countedQty: number | undefined;
  /** An uncounted product to offer next. */
  nextProduct: Product | undefined;
  /** Receives undefined when the count is removed. */
  onCount: (qty: number | undefined) => void;
  /** Receives undefined to close the sheet. */
  onOpenProduct: (product: Product | undefined) => void;
  onScan: (code: string) => unknown;
}

/** Stays mounted from one product to the next, so that the keyboard stays open. */
export function CountSheet({
  product,
  countedQty,
  nextProduct,
  onCount,
  onOpenProduct,
  onScan,
}: CountSheetProps) {
  const { t } = useLingui();
  const form = useValidatedForm(schema, { quantity: getStockInputs(countedQty, product.perPack) });
  const typedQty = parseStockInputs(form.watch('quantity'), product.perPack);
  const getTypedQty = () => parseStockInputs(form.getValues('quantity'), product.perPack);

  async function closeSheet() {
    const isUnchanged = typedQty === undefined || typedQty === countedQty;
    if (isUnchanged || (await confirmDiscard())) onOpenProduct(undefined);
  }

  function recordCount(qty: number | undefined, productToOpen?: Product) {
    onCount(qty);
    if (productToOpen) form.setFocus('quantity');
    form.reset({ quantity: getStockInputs() });
    onOpenProduct(productToOpen);
  }

  /** Empty fields skip the product, which leaves it not counted. */
  function submitCount(productToOpen?: Product) {
    return form.handleSubmit(() => recordCount(getTypedQty(), productToOpen))();
  }

  /** Scanning the next product confirms what was typed for this one. */
  function handleScan(code: string) {
    const qty = getTypedQty();
    if (qty !== undefined) onCount(qty);
    onOpenProduct(undefined);
    onScan(code);
  }

  useKeyboardScanner(handleScan, { isInSheet: true });

  const footer = (
    <Row>
      <Button
        fill
        variant={nextProduct ? 'secondary' : 'primary'}
        label={t`Done`}
        onPress={() => submitCount()}
      />
      {nextProduct && (
        <Button fill label={t`Next product`} onPress={() => submitCount(nextProduct)} />
      )}
    </Row>
  );
  return (
    <Sheet title={joinDetails(product.name, product.spec)} footer={footer} onClose={closeSheet}>
      <Card>
        <StockField
          autoFocus
          control={form.control}
          name="quantity"
          label={t`Quantity counted`}
          units={product}
          onSubmitEditing={() => void submitCount()}
        />
        <BookComparison
          product={product}
          typedQty={typedQty}
          onAccept={() => recordCount(product.stock, nextProduct)}
        />
      </Card>
      {countedQty !== undefined && (
        <Button
          variant="plain"
          label={t`Mark as not counted`}
          onPress={() => recordCount(undefined)}
        />
      )}
    </Sheet>
  );
}

interface BookComparisonProps {
  product: Product;
  typedQty: number | undefined;
  /** Takes the stock in the books as the count. */
  onAccept: () => void;
}

function BookComparison({ product, typedQty, onAccept }: BookComparisonProps) {
  const { t } = useLingui();
  return (
    <>
      <DetailRow label={t`In the books`}>{formatStock(product.stock, product)}</DetailRow>
      {typedQty !== undefined && (
        <DetailRow label={t`Against the books`}>
          <StockDifference difference={typedQty - product.stock} product={product} />
        </DetailRow>
      )}
      {typedQty === undefined && product.stock >= 0 && (
        <Button variant="secondary" icon="check" label={t`Same as the books`} onPress={onAccept} />
      )}
    </>
  );
}
