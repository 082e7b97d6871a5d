import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { formatStock, joinDetails } from '@/i18n/formats';
import { Card, Notice, Row } from '@/ui';
import { describeLot } from '../purchases/describe-lot';
import { LineHeader } from '../purchases/LineHeader';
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
  const isPriceNeeded = !source || line.packs !== '' || line.looseQty !== '';
  return (
    <Card role="group" aria-label={product.name} gap="sm">
      <LineHeader
        name={product.name}
        details={joinDetails(product.spec, describeLot({ lot: source?.lot }))}
        amount={amount}
        onRemove={onRemove}
      />
      <Row align="flex-start">
        <FormTextField
          fill
          control={control}
          name={`${name}.packs`}
          kind="integer"
          label={t`Quantity`}
          suffix={product.packUnit}
          hint={quantity && t`Up to ${quantity}`}
        />
        {product.perPack > 1 && (
          <FormTextField
            fill
            control={control}
            name={`${name}.looseQty`}
            kind="decimal"
            label={t`Loose remainder`}
            suffix={product.looseUnit}
          />
        )}
      </Row>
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
    </Card>
  );
}
