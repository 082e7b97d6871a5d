import { listExpenseCategories } from '@books/replica/queries/expenses';
import { useLingui } from '@lingui/react/macro';
import { union } from 'es-toolkit';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '@/forms';
import type { Binding } from '@/forms';
import { useShopQuery } from '@/shop';
import { createStylesHook, Icon, RADIUS, Row, SPACE, Text, Touchable } from '@/ui';
import { getCategoryIcon, listPresetCategories } from './expense-categories';

/** A grid of the preset and previously used categories, and a field for typing another. */
export function ExpenseCategoryField<Inputs extends FieldValues, Output>(
  binding: Binding<Inputs, Output>,
) {
  const { t } = useLingui();
  const { value, onChange } = useController(binding).field;
  const categories = union(listPresetCategories(), useShopQuery(listExpenseCategories) ?? []);
  return (
    <>
      <Row role="radiogroup" aria-label={t`Spent on`} gap="none" align="stretch" wrap>
        {categories.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
      <FormTextField {...binding} label={t`Spent on`} placeholder={t`Pick one above, or type it`} />
    </>
  );
}

interface CategoryTileProps {
  category: string;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryTile({ category, isSelected, onPress }: CategoryTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <Icon name={getCategoryIcon(category)} tone={isSelected ? 'onAccent' : 'accent'} size={28} />
      <Text variant="detail" tone={isSelected ? 'onAccent' : 'text'} align="center">
        {category}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  selectedTile: { backgroundColor: colors.accent },
}));
