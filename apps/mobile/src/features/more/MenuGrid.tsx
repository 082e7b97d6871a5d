import type { Requirement } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop } from '@/shop';
import { Tile, TileGrid } from '@/ui';
import type { IconName } from '@/ui';

export type MenuItem = [
  pathname: string,
  label: MessageDescriptor,
  icon: IconName,
  requirement: Requirement,
];

export function filterPermittedItems(
  items: MenuItem[],
  hasPermission: (requirement: Requirement) => boolean,
): MenuItem[] {
  return items.filter(([, , , requirement]) => hasPermission(requirement));
}

interface MenuGridProps {
  items: MenuItem[];
  /** Passed to the route of every item. */
  params?: Record<string, string>;
  isInColumn?: boolean;
}

/** A tile for each of `items` that the member may open. */
export function MenuGrid({ items, params, isInColumn }: MenuGridProps) {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  return (
    <TileGrid>
      {filterPermittedItems(items, hasPermission).map(([pathname, label, icon]) => (
        <Tile
          key={pathname}
          icon={icon}
          label={t(label)}
          isInColumn={isInColumn}
          onPress={() => router.push({ pathname, params })}
        />
      ))}
    </TileGrid>
  );
}
