import type { Visible } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { formatDateTime } from '@/i18n/formats';
import { listShopContacts } from '../printing/slip-parts';

export interface SlipContext {
  shop: Visible<'shops'>;
  today: string;
  /** The time of the last sync. Set only while the device is offline. */
  staleSince?: number;
}

export function listFootnotes({ shop, staleSince }: SlipContext): string[] {
  if (staleSince === undefined) return listShopContacts(shop);
  const time = formatDateTime(staleSince, shop);
  return [
    t`Made offline. This device last synced at ${time}, and lacks what others recorded since.`,
    ...listShopContacts(shop),
  ];
}
