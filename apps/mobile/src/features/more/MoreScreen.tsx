import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Button, Screen, Section } from '@/ui';
import { filterPermittedItems, MenuGrid } from './MenuGrid';
import type { MenuItem } from './MenuGrid';
import { ShopCard } from './ShopCard';

const MENU: { title: MessageDescriptor; items: MenuItem[] }[] = [
  {
    title: msg`Money`,
    items: [
      ['/day-close', msg`Day close`, 'cash-register', 'member'],
      ['/reports', msg`Reports`, 'chart-box-outline', 'member'],
      ['/collections', msg`Collect debts`, 'bell-ring-outline', 'member'],
      ['/village-slips', msg`Village slips`, 'printer-outline', 'member'],
      ['/expenses', msg`Expenses`, 'wallet-outline', 'owner'],
      ['/activity', msg`Activity`, 'history', 'owner'],
    ],
  },
  {
    title: msg`Buying and stock`,
    items: [
      ['/purchases', msg`Purchases`, 'truck-outline', 'purchase'],
      ['/suppliers', msg`Suppliers`, 'factory', 'purchase'],
      ['/stock-take', msg`Stock-take`, 'clipboard-check-outline', 'manageProducts'],
      ['/adjustments', msg`Counts and losses`, 'clipboard-text-clock-outline', 'manageProducts'],
      ['/promotions', msg`Promotions`, 'tag-outline', 'promotions'],
      ['/expiry', msg`Expiry`, 'calendar-alert-outline', 'member'],
    ],
  },
  {
    title: msg`Records and staff`,
    items: [
      ['/legal-ledgers', msg`Legal ledgers`, 'book-open-outline', 'member'],
      ['/buyer-records', msg`Missing buyers`, 'card-account-details-outline', 'member'],
      ['/recall', msg`Recall`, 'magnify-scan', 'member'],
      ['/spreadsheets', msg`Import and export`, 'file-excel-outline', 'member'],
      ['/staff', msg`Staff`, 'account-key-outline', 'owner'],
      ['/held-changes', msg`To review`, 'inbox-outline', 'owner'],
    ],
  },
];
const ALL_ITEMS = MENU.flatMap(({ items }) => items);
/** Split into sections, so few tiles would leave some alone in their card. */
const MAX_UNGROUPED_ITEM_COUNT = 12;

export function MoreScreen() {
  const { t } = useLingui();
  const itemCount = filterPermittedItems(ALL_ITEMS, useShop().hasPermission).length;
  const settingsButton = (
    <Button
      variant="plain"
      icon="cog-outline"
      label={t`Settings`}
      onPress={() => router.push('/settings')}
    />
  );
  return (
    <Screen isTab title={t`More`} headerActions={settingsButton}>
      <ShopCard />
      {itemCount <= MAX_UNGROUPED_ITEM_COUNT ? (
        <MenuGrid items={ALL_ITEMS} />
      ) : (
        MENU.map(({ title, items }) => (
          <Section key={title.id} title={t(title)}>
            <MenuGrid items={items} />
          </Section>
        ))
      )}
    </Screen>
  );
}
