import type { ChangeType } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Tile, TileGrid } from '@/ui';
import type { IconName } from '@/ui';

const COLUMN_COUNT = 4;

interface QuickAction {
  icon: IconName;
  label: MessageDescriptor;
  href: string;
  changeType?: ChangeType;
}

/** In order of priority. The last ones are dropped where they would leave a row incomplete. */
const ACTIONS: QuickAction[] = [
  {
    icon: 'truck-outline',
    label: msg({ message: 'Restock', context: 'shortcut' }),
    href: '/purchases/new',
    changeType: 'purchase.post',
  },
  { icon: 'sprout-outline', label: msg`Products`, href: '/products' },
  { icon: 'account-multiple-outline', label: msg`Customers`, href: '/customers' },
  { icon: 'chart-box-outline', label: msg`Reports`, href: '/reports' },
  { icon: 'cash-register', label: msg`Day close`, href: '/day-close' },
  {
    icon: 'bell-ring-outline',
    label: msg({ message: 'Collect', context: 'shortcut' }),
    href: '/collections',
  },
  {
    icon: 'keyboard-return',
    label: msg`Return`,
    href: '/sale-returns/new',
    changeType: 'saleReturn.post',
  },
  {
    icon: 'wallet-outline',
    label: msg({ message: 'Expense', context: 'shortcut' }),
    href: '/expenses/new',
    changeType: 'expense.post',
  },
];

export function QuickActions() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const actions = ACTIONS.filter(({ changeType }) => !changeType || canMakeChange(changeType));
  const tileCount = actions.length - (actions.length % COLUMN_COUNT);
  return (
    <TileGrid>
      {actions.slice(0, tileCount).map(({ icon, label, href }) => (
        <Tile
          key={href}
          isCompact
          icon={icon}
          label={t(label)}
          onPress={() => router.navigate(href)}
        />
      ))}
    </TileGrid>
  );
}
