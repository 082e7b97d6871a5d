import { formatMoneyInput, getUnitPrice } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { formatStock, getUnitName } from '@/i18n/formats';
import { useRecord } from '@/shop';
import { Card, Chip, Column, Field, IconButton, Row, SegmentedChoice, Text } from '@/ui';
import { formatLineTerms, listUnitOptions } from '../sales/line-inputs';
import { createQuantityInputs } from './return-form';
import type { ReturnInputs, ReturnLineInputs } from './return-form';

interface ReturnLineCardProps<Output> {
  control: Control<ReturnInputs, unknown, Output>;
  index: number;
  initialLine: ReturnLineInputs;
  /** Undefined when there is no original sale. */
  saleLine: Sale['lines'][number] | undefined;
  onRemove: () => void;
}

export function ReturnLineCard<Output>({
  control,
  index,
  initialLine,
  saleLine,
  onRemove,
}: ReturnLineCardProps<Output>) {
  const { t } = useLingui();
  const { productId, perPack, returnableQty = 0 } = initialLine;
  const product = useRecord('products', productId)?.value;
  const unitField = useController({ control, name: `lines.${index}.unit` }).field;
  const quantityField = useController({ control, name: `lines.${index}.quantity` }).field;
  const priceField = useController({ control, name: `lines.${index}.price` }).field;
  if (!product) return null;

  const selectUnit = (unit: SaleUnit) => {
    unitField.onChange(unit);
    if (!saleLine) priceField.onChange(formatMoneyInput(getUnitPrice(product, unit)));
  };

  const returnAll = () => {
    const { unit, quantity } = createQuantityInputs(returnableQty, perPack, unitField.value);
    unitField.onChange(unit);
    quantityField.onChange(quantity);
  };

  const unitChoice = (product.looseAllowed || initialLine.unit === 'loose') && (
    <Field fill={saleLine !== undefined} label={t`Unit`}>
      <SegmentedChoice
        label={t`Unit`}
        options={listUnitOptions(product)}
        value={unitField.value}
        onChange={selectUnit}
      />
    </Field>
  );
  const terms = saleLine ? formatLineTerms(saleLine, product) : '';
  const returnable = formatStock(returnableQty, product);
  return (
    <Card role="group" aria-label={product.name} gap="sm">
      <Row gap="sm">
        <Column gap="none" fill>
          <Text variant="heading">{product.name}</Text>
          {saleLine && <Text variant="detail" tone="muted">{t`Bought ${terms}`}</Text>}
        </Column>
        {saleLine ? (
          <Chip label={t`All ${returnable}`} onPress={returnAll} />
        ) : (
          <IconButton label={t`Remove`} icon="close" tone="muted" onPress={onRemove} />
        )}
      </Row>
      <Row align="flex-start">
        <FormTextField
          fill
          control={control}
          name={quantityField.name}
          kind="decimal"
          label={t`Quantity returned`}
          suffix={getUnitName(unitField.value, product)}
        />
        {saleLine ? (
          unitChoice
        ) : (
          <FormTextField
            fill
            control={control}
            name={priceField.name}
            kind="money"
            label={t`Unit price`}
          />
        )}
      </Row>
      {!saleLine && unitChoice}
    </Card>
  );
}
