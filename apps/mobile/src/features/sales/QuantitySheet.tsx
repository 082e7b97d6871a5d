import { getPackSize } from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { object, string } from 'yup';
import {
  FormChipChoice,
  FormTextField,
  positiveCountInput,
  positiveQuantityInput,
  useValidatedForm,
} from '@/forms';
import { Button, Sheet } from '@/ui';
import type { BillLine } from './bill';

const schema = object({
  unit: string<SaleUnit>().required(),
  quantity: positiveQuantityInput.when('unit', { is: 'pack', then: () => positiveCountInput }),
});

interface QuantitySheetProps {
  product: Product;
  onSubmit: (line: BillLine) => void;
  onClose: () => void;
}

export function QuantitySheet({ product, onSubmit, onClose }: QuantitySheetProps) {
  const { t } = useLingui();
  const { id: productId, perPack } = product;
  const { control, handleSubmit } = useValidatedForm(schema, { unit: 'pack', quantity: '1' });
  const submitLine = handleSubmit(({ unit, quantity }) => {
    onSubmit({
      productId,
      perPack,
      unit,
      qty: unit === 'pack' ? quantity * getPackSize(perPack) : quantity,
    });
    onClose();
  });
  const unitOptions = [
    { value: 'pack', label: product.packUnit },
    { value: 'loose', label: product.looseUnit },
  ];
  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={<Button label={t`Done`} onPress={submitLine} />}
    >
      {product.looseAllowed && (
        <FormChipChoice control={control} name="unit" label={t`Unit`} options={unitOptions} />
      )}
      <FormTextField control={control} name="quantity" kind="decimal" label={t`Quantity`} />
    </Sheet>
  );
}
