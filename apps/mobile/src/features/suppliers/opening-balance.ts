import { t } from '@lingui/core/macro';
import { string } from 'yup';
import type { Option } from '@/ui';

/** Stands in for the sign of an opening balance, because a decimal keypad has no minus key. */
type BalanceDirection = 'owed' | 'prepaid';

export const directionInput = string<BalanceDirection>().required();

export function listDirectionOptions(): Option<BalanceDirection>[] {
  return [
    { value: 'owed', label: t`We owe` },
    { value: 'prepaid', label: t`Advance to supplier` },
  ];
}

export function getSignedBalance(direction: BalanceDirection, amount: number): number {
  return direction === 'prepaid' ? -amount : amount;
}
