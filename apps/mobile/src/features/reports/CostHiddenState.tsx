import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { EmptyState } from '@/ui';

/** Stands in for a report that consists of costs, while they are hidden. */
export function CostHiddenState() {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t`Costs and profit are hidden`}
      message={
        hasPermission('viewCost')
          ? t`Tap the eye at the top to show them.`
          : t`Ask the owner to give you the permission.`
      }
    />
  );
}
