import { t } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';
import type { PurchaseLine } from './purchase-form';

export function describeLot({
  lot,
  producedOn,
  expiresOn,
}: Pick<PurchaseLine, 'lot' | 'producedOn' | 'expiresOn'>): string {
  return joinDetails(
    lot && t`Lot ${lot}`,
    producedOn && t`Made ${producedOn}`,
    expiresOn && t`Use by ${expiresOn}`,
  );
}
