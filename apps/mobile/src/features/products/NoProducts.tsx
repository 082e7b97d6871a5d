import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useShop } from '@/shop';
import { EmptyState } from '@/ui';

interface NoProductsProps {
  isFiltered: boolean;
  /** Actions for a shop that has no products. */
  children?: ReactNode;
}

export function NoProducts({ isFiltered, children }: NoProductsProps) {
  const { t } = useLingui();
  const canAdd = useShop().canMakeChange('product.save');
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t`No product matches`}
        message={t`Try the name, its pinyin or its initials.`}
      />
    );
  }
  return (
    <EmptyState
      icon="sprout-outline"
      title={t`No products yet`}
      message={
        canAdd
          ? t`Add what you sell, and it appears here with its stock and price.`
          : t`Ask the owner to add what the shop sells.`
      }
    >
      {canAdd && children}
    </EmptyState>
  );
}
