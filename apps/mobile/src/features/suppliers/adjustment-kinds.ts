import type { Visible } from '@books/ledger';
import { t } from '@lingui/core/macro';

export type AdjustmentKind = Visible<'supplierAdjustments'>['kind'];

export function describeAdjustmentKind(kind: AdjustmentKind): { name: string; hint: string } {
  switch (kind) {
    case 'opening':
      return {
        name: t`Opening balance`,
        hint: t`What the paper book shows as unsettled with this supplier, if anything.`,
      };
    case 'rebate':
      return {
        name: t`Rebate`,
        hint: t`It lowers what you owe and counts in net profit. If it was paid out in money, also record a refund from the supplier.`,
      };
    case 'refund':
      return {
        name: t`Refund from supplier`,
        hint: t`Money received for an advance payment, a rebate or an earlier return.`,
      };
  }
}
