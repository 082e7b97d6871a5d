import type { ProductKind } from '@books/ledger';
import { listCategories } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { union } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { useShopQuery } from '@/shop';
import { Column } from '@/ui';
import { getKindName } from '../product-kinds';
import { PresetChips } from './PresetChips';
import { useProductForm, USER_EDIT } from './product-form';

const PRESET_KINDS: ProductKind[] = ['fertiliser', 'pesticide', 'seed', 'film'];

export function CategoryField() {
  const { t } = useLingui();
  const { control, setValue } = useProductForm();
  const [category, kind] = useWatch({ control, name: ['category', 'kind'] });
  const usedCategories = useShopQuery(listCategories) ?? [];

  /** A category named after a kind also sets the kind, unless the user has chosen another. */
  function setImpliedKind(pickedCategory: string) {
    const impliedKind = PRESET_KINDS.find((preset) => getKindName(preset) === pickedCategory);
    const isKindChosen = kind !== 'other' && getKindName(kind) !== category;
    if (impliedKind && !isKindChosen) setValue('kind', impliedKind, USER_EDIT);
  }

  return (
    <Column gap="xs">
      <FormTextField control={control} name="category" label={t`Category`} />
      <PresetChips
        presets={union(usedCategories, [...PRESET_KINDS.map(getKindName), t`Farm tools`])}
        control={control}
        name="category"
        onPick={setImpliedKind}
      />
    </Column>
  );
}
