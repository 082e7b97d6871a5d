import { usePreferences } from '@/preferences';
import { useShop } from './shop-context';

/** What the screen may show now: the member's permissions, less the one-tap hiding of profit. */
export function useVisibility(): { isProfitVisible: boolean; isCostVisible: boolean } {
  const { hasPermission } = useShop();
  const isHidden = usePreferences((preferences) => preferences.isProfitHidden);
  return {
    isProfitVisible: !isHidden && hasPermission('viewProfit'),
    isCostVisible: !isHidden && hasPermission('viewCost'),
  };
}
