import { useLingui } from '@lingui/react/macro';
import { FormTextField } from '@/forms';
import { useProductForm } from './product-form';

export function NameFields({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useLingui();
  const { control } = useProductForm();
  return (
    <>
      <FormTextField autoFocus={autoFocus} control={control} name="name" label={t`Product name`} />
      <FormTextField
        control={control}
        name="spec"
        label={t`Spec`}
        placeholder={t`Such as 50kg or 200ml`}
      />
    </>
  );
}
