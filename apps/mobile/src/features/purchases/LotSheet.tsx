import { addMonths } from '@books/ledger';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useController } from 'react-hook-form';
import { FormDateField, FormTextField } from '@/forms';
import { useToday } from '@/shop';
import { Button, DateField, Notice, Sheet } from '@/ui';
import type { LineProduct } from './line-product';
import type { PurchaseControl } from './purchase-form';

const COMMON_SHELF_LIVES = [12, 24, 36];

interface LotSheetProps {
  control: PurchaseControl;
  index: number;
  product: LineProduct;
  onClose: () => void;
}

/** Edits the purchase form directly, so closing it in any way loses nothing. */
export function LotSheet({
  control,
  index,
  product: { name, shelfLifeMonths },
  onClose,
}: LotSheetProps) {
  const { t } = useLingui();
  const today = useToday();
  const producedOn = useController({ control, name: `lines.${index}.producedOn` }).field;
  const expiresOn = useController({ control, name: `lines.${index}.expiresOn` }).field;
  const calculateExpiry = (date: string) =>
    date && shelfLifeMonths ? addMonths(date, shelfLifeMonths) : '';

  function changeProductionDate(date: string) {
    const isExpiryTyped =
      expiresOn.value !== '' && expiresOn.value !== calculateExpiry(producedOn.value);
    producedOn.onChange(date);
    expiresOn.onChange(isExpiryTyped ? expiresOn.value : calculateExpiry(date));
  }

  const shelfLives = shelfLifeMonths ? [shelfLifeMonths] : COMMON_SHELF_LIVES;
  const presets = producedOn.value
    ? shelfLives.map((monthCount) => ({
        label: plural(monthCount, { one: '# month', other: '# months' }),
        value: addMonths(producedOn.value, monthCount),
      }))
    : [];
  return (
    <Sheet title={name} onClose={onClose} footer={<Button label={t`Done`} onPress={onClose} />}>
      <FormTextField
        control={control}
        name={`lines.${index}.lot`}
        label={t`Lot number`}
        autoCapitalize="characters"
      />
      <DateField
        isOptional
        label={t`Production date`}
        value={producedOn.value}
        maximumDate={today}
        onChange={changeProductionDate}
      />
      <FormDateField
        isOptional
        control={control}
        name={`lines.${index}.expiresOn`}
        label={t`Expiry date`}
        presets={presets}
      />
      <Notice
        tone="debt"
        message={
          expiresOn.value !== '' &&
          expiresOn.value < today &&
          t`This lot has already expired. Check the date.`
        }
      />
    </Sheet>
  );
}
