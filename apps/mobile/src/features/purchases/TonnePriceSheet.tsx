import { convertTonnePrice, findPackGrams, formatQuantity } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import {
  FormTextField,
  parseInput,
  positiveMoneyInput,
  positiveQuantityInput,
  useValidatedForm,
} from '@/forms';
import { Button, Card, DetailRow, Money, Row, Sheet } from '@/ui';
import type { LineProduct } from './line-product';

// The weight is typed in kilograms, and a quantity is parsed into thousandths: grams.
const schema = object({ tonnePrice: positiveMoneyInput, packGrams: positiveQuantityInput });

interface TonnePriceSheetProps {
  product: LineProduct;
  onApply: (packCost: number) => void;
  onClose: () => void;
}

export function TonnePriceSheet({ product, onApply, onClose }: TonnePriceSheetProps) {
  const { t } = useLingui();
  const { packUnit } = product;
  const knownGrams = findPackGrams(product);
  const { control, handleSubmit, watch } = useValidatedForm(schema, {
    tonnePrice: '',
    packGrams: knownGrams ? formatQuantity(knownGrams) : '',
  });
  const submit = handleSubmit(({ tonnePrice, packGrams }) =>
    onApply(convertTonnePrice(tonnePrice, packGrams)),
  );
  const values = parseInput(schema, watch()).value;
  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={<Button label={t`Use this cost`} onPress={submit} />}
    >
      <Row align="flex-start">
        <FormTextField
          fill
          autoFocus
          control={control}
          name="tonnePrice"
          kind="money"
          label={t`Price per tonne`}
          onSubmitEditing={() => void submit()}
        />
        <FormTextField
          fill
          control={control}
          name="packGrams"
          kind="decimal"
          label={t`Weight per ${packUnit}`}
          suffix="kg"
        />
      </Row>
      <Card>
        <DetailRow label={t`Cost per ${packUnit}`}>
          {values ? (
            <Money fen={convertTonnePrice(values.tonnePrice, values.packGrams)} tone="accent" />
          ) : (
            '—'
          )}
        </DetailRow>
      </Card>
    </Sheet>
  );
}
