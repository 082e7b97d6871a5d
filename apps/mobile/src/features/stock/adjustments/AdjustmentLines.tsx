import type { Product } from '@books/replica/queries/products';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { FormDateField, FormTextField } from '@/forms';
import { formatStock } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { DetailRow, Notice, SearchField } from '@/ui';
import { ProductLineCard } from '../../products/ProductLineCard';
import { parseStockInputs } from '../stock-input';
import { StockDifference } from '../StockDifference';
import { StockField } from '../StockField';
import type { Adjustment, AdjustmentControl, AdjustmentInputs } from './adjustment-form';

/** A stock-take has up to 200 lines, whose fields would be slow to render all at once. */
const MAX_SHOWN_LINES = 10;

interface AdjustmentLinesProps {
  control: AdjustmentControl;
  lines: AdjustmentInputs['lines'];
  products: Record<string, Product>;
  replaced: Adjustment | undefined;
  isDateChanged: boolean;
}

export function AdjustmentLines({
  control,
  lines,
  products,
  replaced,
  isDateChanged,
}: AdjustmentLinesProps) {
  const { t } = useLingui();
  const { errors } = useFormState({ control });
  const [search, setSearch] = useState('');
  const rows = lines.flatMap(({ productId }, index) => {
    const product = products[productId];
    return product ? { index, product } : [];
  });
  const matches = rows
    .filter(({ product }) => product.name.includes(search.trim()))
    .slice(0, MAX_SHOWN_LINES);
  const shownRows = rows.filter((row) => matches.includes(row) || errors.lines?.[row.index]);
  const hiddenCount = rows.length - shownRows.length;

  function getStockBefore({ index, product }: (typeof rows)[number]): number | undefined {
    if (isDateChanged) return undefined;
    const line = replaced?.lines[index];
    if (!line) return product.stock;
    return replaced.kind === 'loss' ? undefined : line.qty - line.delta;
  }

  return (
    <>
      {rows.length > MAX_SHOWN_LINES && (
        <SearchField label={t`Product name`} value={search} onChangeText={setSearch} />
      )}
      {shownRows.map((row) => (
        <LineCard key={row.index} {...row} control={control} stockBefore={getStockBefore(row)} />
      ))}
      <Notice
        tone="muted"
        message={
          hiddenCount > 0 &&
          plural(hiddenCount, {
            one: '# more product is saved as it is. Search to change it.',
            other: '# more products are saved as they are. Search to change one.',
          })
        }
      />
    </>
  );
}

interface LineProps {
  control: AdjustmentControl;
  index: number;
  product: Product;
}

/** `stockBefore` is undefined where the stock at the document's time is not known. */
function LineCard({ stockBefore, ...line }: LineProps & { stockBefore: number | undefined }) {
  const { t } = useLingui();
  const { control, index, product } = line;
  const [kind, quantity] = useWatch({ control, name: ['kind', `lines.${index}.quantity`] });
  const qty = parseStockInputs(quantity, product.perPack);
  const hasPreview = stockBefore !== undefined && qty !== undefined;
  return (
    <ProductLineCard name={product.name} details={product.spec}>
      {stockBefore !== undefined && (
        <DetailRow label={t`In the books`}>{formatStock(stockBefore, product)}</DetailRow>
      )}
      <StockField
        control={control}
        name={`lines.${index}.quantity`}
        label={kind === 'loss' ? t`Quantity lost` : t`Quantity counted`}
        units={product}
      />
      {hasPreview && kind === 'loss' && (
        <>
          <DetailRow label={t`Left afterwards`}>
            {formatStock(stockBefore - qty, product)}
          </DetailRow>
          <Notice tone="debt" message={qty > stockBefore && t`This is more than the books hold.`} />
        </>
      )}
      {hasPreview && kind === 'count' && (
        <DetailRow label={t`Against the books`}>
          <StockDifference difference={qty - stockBefore} product={product} />
        </DetailRow>
      )}
      {kind === 'opening' && <OpeningFields {...line} />}
    </ProductLineCard>
  );
}

function OpeningFields({ control, index, product }: LineProps) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const isCorrection = Boolean(useWatch({ control, name: 'replaces' }));
  return (
    <>
      {(isCostVisible || !isCorrection) && (
        <FormTextField
          control={control}
          name={`lines.${index}.packCost`}
          kind="money"
          label={t`Opening cost`}
          suffix={`/${product.packUnit}`}
        />
      )}
      {product.kind !== 'other' && (
        <>
          <FormTextField control={control} name={`lines.${index}.lot`} label={t`Lot`} />
          <FormDateField
            isOptional
            control={control}
            name={`lines.${index}.expiresOn`}
            label={t`Good until`}
          />
        </>
      )}
    </>
  );
}
