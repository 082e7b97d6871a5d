import { listCategories } from '@books/replica/queries/products';
import type { ReconciledCount } from '@books/replica/queries/stock-take';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShopQuery } from '@/shop';

/** The subsets of products that the list can show, and the selected one. */
export function useProductFilter(counts: ReconciledCount[]) {
  const { t } = useLingui();
  const [selectedId, setSelectedId] = useState<string>();
  const categories = useShopQuery(listCategories) ?? [];
  const countedIds = counts.map((count) => count.product.id);
  const differingIds = counts
    .filter((count) => count.difference !== 0)
    .map((count) => count.product.id);
  const countedCount = countedIds.length;
  const differingCount = differingIds.length;
  const allProducts = { id: 'all', label: t`All`, filter: {} };
  const progressOptions = [
    { id: 'uncounted', label: t`Not counted`, filter: { excludedIds: countedIds } },
    { id: 'counted', label: t`${countedCount} counted`, filter: { includedIds: countedIds } },
    {
      id: 'differing',
      label: plural(differingCount, { one: '# differs', other: '# differ' }),
      filter: { includedIds: differingIds },
    },
  ];
  const options = [
    allProducts,
    ...(countedCount > 0 ? progressOptions : []),
    ...categories.map((category) => ({
      id: `category/${category}`,
      label: category,
      filter: { category },
    })),
  ];
  const selected = options.find(({ id }) => id === selectedId) ?? allProducts;
  return { options, selected, isFiltered: selected !== allProducts, selectOption: setSelectedId };
}
