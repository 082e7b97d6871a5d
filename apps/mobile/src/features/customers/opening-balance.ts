import { t } from '@lingui/core/macro';
import { string } from 'yup';
import type { Option } from '@/ui';

/** Users pick a side instead of typing a minus sign, which a decimal keypad lacks. */
type OpeningSide = 'debt' | 'credit';

export const openingSideInput = string<OpeningSide>().required();

export function listOpeningSideOptions(): Option<OpeningSide>[] {
  return [
    { value: 'debt', label: t`Owes` },
    { value: 'credit', label: t`In credit` },
  ];
}

export function signOpeningAmount(amount: number, side: OpeningSide): number {
  return side === 'debt' ? amount : -amount;
}

export function getOpeningSide(signedAmount: number): OpeningSide {
  return signedAmount < 0 ? 'credit' : 'debt';
}
