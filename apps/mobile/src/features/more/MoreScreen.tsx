import type { Requirement } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Screen, Section, Tile, TileGrid } from '@/ui';
import type { IconName } from '@/ui';

type MenuItem = [href: string, label: MessageDescriptor, icon: IconName, requirement: Requirement];

const MENU: { title: MessageDescriptor; items: MenuItem[] }[] = [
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
    title: msg`Money`,
    items: [
      ['/collections', msg`Collect debts`, 'bell-ring-outline', 'member'],
      ['/village-slips', msg`Village slips`, 'printer-outline', 'member'],
      ['/day-close', msg`Day close`, 'cash-register', 'member'],
      ['/reports', msg`Reports`, 'chart-box-outline', 'member'],
      ['/expenses', msg`Expenses`, 'wallet-outline', 'owner'],
      ['/activity', msg`Activity`, 'history', 'owner'],
    ],
  },
  {
    title: msg`Records`,
    items: [
      ['/legal-ledgers', msg`Legal ledgers`, 'book-open-outline', 'member'],
      ['/recall', msg`Recall`, 'magnify-scan', 'member'],
      ['/spreadsheets', msg`Import and export`, 'file-excel-outline', 'member'],
    ],
  },
  {
    title: msg`Shop`,
    items: [
      ['/staff', msg`Staff`, 'account-key-outline', 'owner'],
      ['/held-changes', msg`To review`, 'inbox-outline', 'owner'],
      ['/settings', msg`Settings`, 'cog-outline', 'member'],
    ],
  },
];

export function MoreScreen() {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  return (
    <Screen isTab title={t`More`}>
      {MENU.map(({ title, items }) => (
        <Section key={title.id} title={t(title)}>
          <TileGrid>
            {items
              .filter(([, , , requirement]) => hasPermission(requirement))
              .map(([href, label, icon]) => (
                <Tile key={href} icon={icon} label={t(label)} onPress={() => router.push(href)} />
              ))}
          </TileGrid>
        </Section>
      ))}
    </Screen>
  );
}
