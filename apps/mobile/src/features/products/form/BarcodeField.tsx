import { parseLabel } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { Button, Notice } from '@/ui';
import { ScanButton } from '../../scanner/ScanButton';
import { useKeyboardScanner } from '../../scanner/use-keyboard-scanner';
import { useProductForm, USER_EDIT } from './product-form';

const LABEL_DETAILS = ['name', 'manufacturer', 'registrationNumber'] as const;

/** Takes a barcode, or a trace code, which also fills the empty fields that it has a value for. */
export function BarcodeField() {
  const { t } = useLingui();
  const { control, getValues, setValue } = useProductForm();
  const traceKey = useWatch({ control, name: 'traceKey' });

  function applyCode(code: string) {
    const label = parseLabel(code);
    if (label.barcode) setValue('barcode', label.barcode, USER_EDIT);
    if (label.traceKey) setValue('traceKey', label.traceKey, USER_EDIT);
    if (label.kind && getValues('kind') !== 'restrictedPesticide')
      setValue('kind', label.kind, USER_EDIT);
    for (const name of LABEL_DETAILS) {
      const value = label[name];
      if (value && !getValues(name)) setValue(name, value, USER_EDIT);
    }
  }

  useKeyboardScanner(applyCode);
  return (
    <>
      <FormTextField
        control={control}
        name="barcode"
        label={t`Barcode`}
        autoCapitalize="none"
        accessory={<ScanButton onScan={applyCode} />}
      />
      <Notice
        tone="accent"
        message={traceKey !== '' && t`Trace code linked. Scanning any pack finds this product.`}
      >
        <Button
          variant="plain"
          label={t`Unlink the trace code`}
          onPress={() => setValue('traceKey', '', USER_EDIT)}
        />
      </Notice>
    </>
  );
}
