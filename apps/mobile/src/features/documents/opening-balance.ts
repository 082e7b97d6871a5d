import type { PartyCollection } from '@books/replica/queries/party-ledger';
import { t } from '@lingui/core/macro';
import { string } from 'yup';
import type { Option } from '@/ui';

/** Users pick a side instead of typing a minus sign, which a decimal keypad lacks. */
const OPENING_SIDES = ['debt', 'credit'] as const;

type OpeningSide = (typeof OPENING_SIDES)[number];

export const openingSideInput = string().oneOf(OPENING_SIDES).required();

export function listOpeningSideOptions(collection: PartyCollection): Option<OpeningSide>[] {
  const isCustomer = collection === 'customers';
  return [
    { value: 'debt', label: isCustomer ? t`Owes` : t`We owe` },
    { value: 'credit', label: isCustomer ? t`In credit` : t`Advance` },
  ];
}

export function signOpeningAmount(amount: number, side: OpeningSide): number {
  return side === 'debt' ? amount : -amount;
}

export function getOpeningSide(signedAmount: number): OpeningSide {
  return signedAmount < 0 ? 'credit' : 'debt';
}
