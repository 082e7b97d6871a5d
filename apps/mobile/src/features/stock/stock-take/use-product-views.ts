import { listCategories } from '@books/replica/queries/products';
import type { ReconciledCount } from '@books/replica/queries/stock-take';
import { useLingui } from '@lingui/react/macro';
import { useShopQuery } from '@/shop';

/** The subsets of products that the list can show. */
export function useProductViews(counts: ReconciledCount[]) {
  const { t } = useLingui();
  const categories = useShopQuery(listCategories) ?? [];
  const countedIds = counts.map((count) => count.product.id);
  const differingIds = counts
    .filter((count) => count.difference !== 0)
    .map((count) => count.product.id);
  const countedCount = countedIds.length;
  const differingCount = differingIds.length;
  return [
    { id: 'all', label: t`All`, filter: {} },
    { id: 'uncounted', label: t`Not counted`, filter: { excludedIds: countedIds } },
    { id: 'counted', label: t`Counted: ${countedCount}`, filter: { includedIds: countedIds } },
    {
      id: 'differing',
      label: t`Differing: ${differingCount}`,
      filter: { includedIds: differingIds },
    },
    ...categories.map((category) => ({
      id: `category/${category}`,
      label: category,
      filter: { category },
    })),
  ];
}
