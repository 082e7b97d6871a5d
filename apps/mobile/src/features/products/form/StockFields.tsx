import { parseDecimal } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { StockField } from '../../stock/StockField';
import { useProductForm } from './product-form';

export function StockFields({ hasOpeningStock }: { hasOpeningStock: boolean }) {
  const { t } = useLingui();
  const { control } = useProductForm();
  const [packUnit, looseUnit, perPack, openingStock, openingCost] = useWatch({
    control,
    name: ['packUnit', 'looseUnit', 'perPack', 'openingStock', 'openingCost'],
  });
  const units = { packUnit, looseUnit, perPack: parseDecimal(perPack, 0) ?? 1 };
  const isCostShown = [openingStock.packs, openingStock.loose, openingCost].some(Boolean);
  return (
    <>
      {hasOpeningStock && (
        <StockField control={control} name="openingStock" label={t`Opening stock`} units={units} />
      )}
      {isCostShown && (
        <FormTextField
          control={control}
          name="openingCost"
          kind="money"
          label={t`Opening cost`}
          suffix={`/${packUnit}`}
          hint={t`What you paid for these goods. Profit is worked out from it.`}
        />
      )}
      <StockField control={control} name="lowStock" label={t`Low-stock level`} units={units} />
    </>
  );
}
