import { useLingui } from '@lingui/react/macro';
import { usePreferences } from '@/preferences';
import { useShop } from '@/shop';
import { IconButton } from '@/ui';
import type { ColorName } from '@/ui';

/** Hides every cost and profit with one tap, for when a farmer can see the screen. */
export function ProfitToggle({ tone }: { tone?: ColorName }) {
  const { t } = useLingui();
  const isProfitHidden = usePreferences((preferences) => preferences.isProfitHidden);
  if (!useShop().hasPermission('viewProfit')) return null;
  return (
    <IconButton
      tone={tone}
      icon={isProfitHidden ? 'eye-off-outline' : 'eye-outline'}
      label={isProfitHidden ? t`Show profit` : t`Hide profit`}
      onPress={() => usePreferences.setState({ isProfitHidden: !isProfitHidden })}
    />
  );
}
