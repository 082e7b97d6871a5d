import { listCategories } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { union } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useShopQuery } from '@/shop';
import { Chip, ChipScroller } from '@/ui';
import { useStockOverview } from './StockOverviewCard';

export type StatusFilter = 'lowStock' | 'archived';

interface ProductFilterChipsProps {
  filter: StatusFilter | undefined;
  category: string | undefined;
  onPickCategory: (category: string | undefined) => void;
}

export const ProductFilterChips = memo(function ProductFilterChips({
  filter,
  category,
  onPickCategory,
}: ProductFilterChipsProps) {
  const { t } = useLingui();
  const { productCount, lowStockCount = 0, archivedCount = 0 } = useStockOverview() ?? {};
  const categories = union(useShopQuery(listCategories) ?? [], category ? [category] : []);

  function getStatusProps(status: StatusFilter) {
    const isSelected = filter === status;
    return {
      isSelected,
      onPress: () => router.setParams({ filter: isSelected ? undefined : status }),
    };
  }

  function clearFilters() {
    router.setParams({ filter: undefined });
    onPickCategory(undefined);
  }

  if (productCount === 0 && archivedCount === 0 && !filter && !category) return null;
  return (
    <ChipScroller>
      <Chip label={t`All`} isSelected={!filter && !category} onPress={clearFilters} />
      <Chip
        label={lowStockCount > 0 ? t`${lowStockCount} running low` : t`Low stock`}
        {...getStatusProps('lowStock')}
      />
      {categories.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === category}
          onPress={() => onPickCategory(name === category ? undefined : name)}
        />
      ))}
      {(archivedCount > 0 || filter === 'archived') && (
        <Chip label={t`Archived`} {...getStatusProps('archived')} />
      )}
    </ChipScroller>
  );
});
