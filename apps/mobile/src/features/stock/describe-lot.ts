import { t } from '@lingui/core/macro';
import { compact } from 'es-toolkit';

/** Gives each detail a line of its own, because a date would otherwise wrap at a hyphen. */
export function describeLot({
  lot,
  producedOn,
  expiresOn,
}: {
  lot?: string;
  producedOn?: string;
  expiresOn?: string;
}): string {
  return compact([
    lot && t`Lot ${lot}`,
    producedOn && t`Made ${producedOn}`,
    expiresOn && t`Good until ${expiresOn}`,
  ]).join('\n');
}
