import { PRODUCT_KINDS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { FormChipChoice, FormTextField } from '@/forms';
import { getKindName, listKindDetails } from '../product-kinds';
import { useProductForm } from './product-form';

export function KindFields() {
  const { t } = useLingui();
  const { control } = useProductForm();
  const kind = useWatch({ control, name: 'kind' });
  const options = PRODUCT_KINDS.map((value) => ({ value, label: getKindName(value) }));
  return (
    <>
      <FormChipChoice control={control} name="kind" label={t`Legal class`} options={options} />
      {listKindDetails(kind).map(({ name, label }) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={label}
          kind={name === 'shelfLifeMonths' ? 'integer' : 'text'}
        />
      ))}
    </>
  );
}
