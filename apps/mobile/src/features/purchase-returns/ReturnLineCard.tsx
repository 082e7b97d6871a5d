import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { formatStock, joinDetails } from '@/i18n/formats';
import { Notice } from '@/ui';
import { ProductLineCard } from '../products/ProductLineCard';
import { describeLot } from '../stock/describe-lot';
import { StockField } from '../stock/StockField';
import { previewLine } from './return-form';
import type { ReturnControl } from './return-form';

interface ReturnLineCardProps {
  control: ReturnControl;
  index: number;
  onRemove?: () => void;
}

export function ReturnLineCard({ control, index, onRemove }: ReturnLineCardProps) {
  const { t } = useLingui();
  const name = `lines.${index}` as const;
  const line = useWatch({ control, name });
  const { product, source } = line;
  const { qty, amount } = previewLine(line);
  const quantity = source && formatStock(source.returnableQty, product);
  const stock = formatStock(line.stock, product);
  const isPriceNeeded = !source || Object.values(line.quantity).some(Boolean);
  return (
    <ProductLineCard
      name={product.name}
      details={joinDetails(product.spec, describeLot({ lot: source?.lot }))}
      amount={amount}
      onRemove={onRemove}
    >
      <StockField
        control={control}
        name={`${name}.quantity`}
        label={t`Quantity`}
        hint={quantity && t`Up to ${quantity}`}
        units={product}
      />
      {isPriceNeeded && (
        <FormTextField
          control={control}
          name={`${name}.packPrice`}
          kind="money"
          label={t`Return price`}
          suffix={`/${product.packUnit}`}
        />
      )}
      <Notice
        tone="debt"
        message={qty > 0 && qty > line.stock && t`The books show only ${stock} in stock.`}
      />
    </ProductLineCard>
  );
}
