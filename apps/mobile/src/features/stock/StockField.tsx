import { useLingui } from '@lingui/react/macro';
import { get, useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import type { Binding } from '@/forms';
import { Column, FieldMessage, Row, TextField } from '@/ui';
import type { StockInputs } from './stock-input';

interface StockFieldProps {
  label: string;
  hint?: string;
  units: { perPack: number; packUnit: string; looseUnit: string };
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** Takes a quantity as packs plus loose units. Its form value is a StockInputs. */
export function StockField<Inputs extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  units,
  autoFocus,
  onSubmitEditing,
}: StockFieldProps & Binding<Inputs, Output>) {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name });
  const inputs: StockInputs = field.value;
  const packsError: string | undefined =
    get(fieldState.error, 'packs.message') ?? fieldState.error?.message;
  const looseError: string | undefined = get(fieldState.error, 'loose.message');
  const sharedProps = {
    fill: true,
    kind: 'decimal',
    onBlur: field.onBlur,
    onSubmitEditing,
  } as const;
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <TextField
          {...sharedProps}
          ref={field.ref}
          autoFocus={autoFocus}
          label={label}
          suffix={units.packUnit}
          value={inputs.packs}
          error={packsError}
          onChangeText={(packs) => field.onChange({ ...inputs, packs })}
        />
        {units.perPack > 1 && (
          <TextField
            {...sharedProps}
            label={t`Plus loose`}
            aria-label={t`${label}, loose`}
            suffix={units.looseUnit}
            value={inputs.loose}
            error={looseError}
            onChangeText={(loose) => field.onChange({ ...inputs, loose })}
          />
        )}
      </Row>
      <FieldMessage hint={hint} />
    </Column>
  );
}
