import { isRepackingSealedGoods } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { FormSwitchRow, FormTextField } from '@/forms';
import { Column, FieldMessage, Icon, Notice, Row } from '@/ui';
import { PresetChips } from './PresetChips';
import { useProductForm } from './product-form';
import { usePackSizeSuggestion } from './use-pack-size-suggestion';

export function PriceFields() {
  const { t } = useLingui();
  const { control } = useProductForm();
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <FormTextField fill control={control} name="packPrice" kind="money" label={t`Pack price`} />
        <FormTextField fill control={control} name="packUnit" label={t`Pack unit`} />
      </Row>
      <PresetChips
        presets={[t`bag`, t`bottle`, t`packet`, t`case`, t`drum`, t`roll`, t`piece`]}
        control={control}
        name="packUnit"
      />
    </Column>
  );
}

export function PackSizeFields({ isPackSizeLocked }: { isPackSizeLocked?: boolean }) {
  const { t } = useLingui();
  const { control } = useProductForm();
  const [kind, looseAllowed, looseUnit, perPack] = useWatch({
    control,
    name: ['kind', 'looseAllowed', 'looseUnit', 'perPack'],
  });
  usePackSizeSuggestion(!isPackSizeLocked);
  const repackingCaution =
    kind === 'seed'
      ? t`Packaged seed should be sold sealed. Selling it by weight can be against the law.`
      : t`The law forbids repacking pesticide. A case may be split into bottles, but a bottle may not be sold by weight or volume.`;
  return (
    <>
      <Column gap="xs">
        <Row align="flex-start">
          <FormTextField
            fill
            control={control}
            name="perPack"
            kind="integer"
            label={t`Units per pack`}
            readOnly={isPackSizeLocked}
            accessory={isPackSizeLocked && <Icon name="lock-outline" tone="muted" size={20} />}
          />
          <FormTextField fill control={control} name="looseUnit" label={t`Loose unit`} />
        </Row>
        <FieldMessage
          hint={
            isPackSizeLocked
              ? t`Locked because stock has moved. If it is wrong, use “Fix a wrong pack size” on the product’s page.`
              : t`50 for a 50kg bag, 20 for a case of 20`
          }
        />
        {!isPackSizeLocked && (looseAllowed || perPack !== '1') && (
          <PresetChips
            presets={['kg', t`jin`, t`bottle`, t`packet`, 'g', t`metre`]}
            control={control}
            name="looseUnit"
          />
        )}
      </Column>
      <FormSwitchRow control={control} name="looseAllowed" label={t`Sell loose`} />
      <Notice
        tone="debt"
        message={isRepackingSealedGoods({ kind, looseAllowed, looseUnit }) && repackingCaution}
      />
      {looseAllowed && (
        <FormTextField
          control={control}
          name="loosePrice"
          kind="money"
          label={t`Loose price`}
          suffix={`/${looseUnit}`}
        />
      )}
    </>
  );
}
