import { getShopDate } from '@books/ledger';
import { formatShortDate } from '@/i18n/formats';
import { useShop } from '@/shop';

/** Returns a function that formats an instant as its date in the shop: `3月1日`. */
export function useShortDate(): (time: number) => string {
  const { shop, getToday } = useShop();
  return (time) => formatShortDate(getShopDate(time, shop.utcOffsetMinutes), getToday());
}
