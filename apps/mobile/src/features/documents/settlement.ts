import { formatMoney, formatMoneyInput } from '@books/ledger';
import type { Tender } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { mixed, object, string } from 'yup';
import { positiveMoneyInput } from '@/forms';
import { getTenderChoice, tenderInput } from './tenders';
import type { TenderChoice } from './tenders';

export type SettledCollection = 'purchases' | 'purchaseReturns';
export type SettlementExtent = 'full' | 'part' | 'none';

/** How much of a document's total changed hands at once. The rest goes on the account. */
export interface SettlementInputs {
  extent?: SettlementExtent;
  partAmount: string;
  tender: TenderChoice;
}

export function createSettlementSchema(total: number) {
  const maxAmount = formatMoney(total);
  return object({
    extent: string<SettlementExtent>().required(() => t`Choose one of these`),
    partAmount: mixed<number>().when('extent', ([extent], schema) =>
      extent === 'part' ? positiveMoneyInput.max(total, () => t`At most ${maxAmount}`) : schema,
    ),
    tender: tenderInput,
  });
}

/** Without a readable `amount`, no extent is preselected, and the user has to choose. */
export function createSettlementInputs(
  amount: number | undefined,
  document: (Tender & { total?: number }) | undefined,
): SettlementInputs {
  const inputs = { partAmount: '', tender: getTenderChoice(document) };
  if (amount === undefined) return inputs;
  if (amount === 0) return { ...inputs, extent: 'none' };
  if (amount === document?.total) return { ...inputs, extent: 'full' };
  return { ...inputs, extent: 'part', partAmount: formatMoneyInput(amount) };
}

export function getSettledAmount(
  extent: SettlementExtent,
  partAmount: number | undefined,
  total: number,
): number {
  return { full: total, part: partAmount ?? 0, none: 0 }[extent];
}

export function getSettlementLabels(collection: SettledCollection) {
  if (collection === 'purchases') {
    return {
      title: t`Settle the purchase`,
      question: t`Have you paid for these goods?`,
      full: t({ message: 'In full', context: 'paid' }),
      part: t({ message: 'In part', context: 'paid' }),
      none: t`Not yet`,
      partAmount: t`Paid now`,
      remainder: t`Put on account`,
    };
  }
  return {
    title: t`Settle the return`,
    question: t`Did the supplier pay you back?`,
    full: t({ message: 'In full', context: 'paid back' }),
    part: t({ message: 'In part', context: 'paid back' }),
    none: t`As credit`,
    partAmount: t`Paid back now`,
    remainder: t`Credited to you`,
  };
}
