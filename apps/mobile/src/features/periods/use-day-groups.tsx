import { getShopDate } from '@books/ledger';
import { formatDayHeading } from '@/i18n/formats';
import { useShop, useToday } from '@/shop';
import { Section } from '@/ui';

/** Returns the RecordList props that group items by the shop's date of `getTime(item)`. */
export function useDayGroups<Item>(getTime: (item: Item) => number) {
  const { utcOffsetMinutes } = useShop().shop;
  const today = useToday();
  return {
    getGroup: (item: Item) => getShopDate(getTime(item), utcOffsetMinutes),
    renderGroupHeader: (date: string) => <Section title={formatDayHeading(date, today)} />,
  };
}
