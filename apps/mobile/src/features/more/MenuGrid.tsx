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

/** A tile for each of `items` that the member may open. `params` are passed to its route. */
export function MenuGrid({
  items,
  params,
}: {
  items: MenuItem[];
  params?: Record<string, string>;
}) {
  const { t } = useLingui();
  const { hasPermission } = useShop();
  return (
    <TileGrid>
      {filterPermittedItems(items, hasPermission).map(([pathname, label, icon]) => (
        <Tile
          key={pathname}
          icon={icon}
          label={t(label)}
          onPress={() => router.push({ pathname, params })}
        />
      ))}
    </TileGrid>
  );
}
